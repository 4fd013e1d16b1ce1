export * from "./render-solar";
export * from "./solar-factories";

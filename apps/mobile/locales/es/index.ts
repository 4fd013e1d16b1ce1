export { account } from "./account";
export { common } from "./common";
export { compare } from "./compare";
export { consumptionImport } from "./consumption-import";
export { home } from "./home";
export { offer } from "./offer";
export { signIn } from "./sign-in";
export { supply } from "./supply";

export const solarDesign = {};

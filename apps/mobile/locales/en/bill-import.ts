export const billImport = {};

export const jobImport = {};

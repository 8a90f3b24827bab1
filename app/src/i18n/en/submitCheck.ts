export const submitCheck = {};

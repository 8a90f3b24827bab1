export const jobForm = {};

export const adminJobs = {};

export const jobRefusals = {};

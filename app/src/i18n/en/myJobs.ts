export const myJobs = {};

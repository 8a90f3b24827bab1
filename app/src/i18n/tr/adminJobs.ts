import type * as en from '../en/adminJobs';

export const adminJobs: typeof en.adminJobs = {};

export const jobRefusals: typeof en.jobRefusals = {};

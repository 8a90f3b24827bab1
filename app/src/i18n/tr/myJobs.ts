import type * as en from '../en/myJobs';

export const myJobs: typeof en.myJobs = {};

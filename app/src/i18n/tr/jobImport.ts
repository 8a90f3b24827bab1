import type * as en from '../en/jobImport';

export const jobImport: typeof en.jobImport = {};

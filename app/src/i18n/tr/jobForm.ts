import type * as en from '../en/jobForm';

export const jobForm: typeof en.jobForm = {};

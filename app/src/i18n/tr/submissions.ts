import type * as en from '../en/submissions';

export const submissionRefusals: typeof en.submissionRefusals = {};

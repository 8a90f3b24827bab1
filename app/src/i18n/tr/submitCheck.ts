import type * as en from '../en/submitCheck';

export const submitCheck: typeof en.submitCheck = {};

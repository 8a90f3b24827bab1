import type * as en from '../en/inspectors';

export const inspectors: typeof en.inspectors = {};

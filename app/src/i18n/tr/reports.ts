import type * as en from '../en/reports';

export const reports: typeof en.reports = {};

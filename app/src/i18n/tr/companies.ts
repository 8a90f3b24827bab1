import type * as en from '../en/companies';

export const companies: typeof en.companies = {};

export const companyRefusals: typeof en.companyRefusals = {};

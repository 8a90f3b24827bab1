export const companies = {};

export const companyRefusals = {};

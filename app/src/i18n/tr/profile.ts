import type * as en from '../en/profile';

export const profile: typeof en.profile = {};

export const accountRefusals: typeof en.accountRefusals = {};

import type * as en from '../en/payouts';

export const payouts: typeof en.payouts = {};

export const payoutRefusals: typeof en.payoutRefusals = {};

export const payouts = {};

export const payoutRefusals = {};

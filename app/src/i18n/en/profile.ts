export const profile = {};

export const accountRefusals = {};

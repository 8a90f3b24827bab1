export const review = {};

export const reviewRefusals = {};

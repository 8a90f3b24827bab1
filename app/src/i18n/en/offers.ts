export const offers = {};

export const offerRefusals = {};

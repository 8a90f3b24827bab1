import type * as en from '../en/offers';

export const offers: typeof en.offers = {};

export const offerRefusals: typeof en.offerRefusals = {};

import type * as en from '../en/review';

export const review: typeof en.review = {};

export const reviewRefusals: typeof en.reviewRefusals = {};

import type * as en from '../en/offers';

export const offers: typeof en.offers = {};

export const offerRefusals: typeof en.offerRefusals = {
  offer_not_declined: 'Bu teklif reddedilmediği için neden belirtmeniz gerekmiyor.',
  release_after_submission: 'Bu işin formunu gönderdiğiniz için işi artık bırakamazsınız.',
  unavailable: 'Bu iş artık mevcut değil',
};

export { acceptOffer } from './acceptOffer';
export { countMatchingInspectors } from './countMatchingInspectors';
export { declineOffer } from './declineOffer';
export { getServerTime } from './getServerTime';
export { releaseAssignment } from './releaseAssignment';
export { sendOffers } from './sendOffers';
export { setDeclineReason } from './setDeclineReason';
export { updateOfferStatuses } from './updateOfferStatuses';

export const offers = {};

export const offerRefusals = {
  offer_not_declined: 'This offer was not declined, so it needs no reason.',
  release_after_submission: 'You have already submitted this job, so it cannot be released.',
  unavailable: 'This job is no longer available',
};

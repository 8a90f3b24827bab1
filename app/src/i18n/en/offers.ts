export const offers = {
  sortedFromPosition: 'Nearest first, from where you are',
  sortedFromHome: 'Nearest first, from your home',
  showMap: 'Map',
  showList: 'List',
  filters: { all: 'All', near_me: 'Near me', my_expertise: 'My expertise' },
  timeLeft: '{{duration}} left',
  lostTitle: 'Already taken',
  previousOffer: 'Previous offer',
  nextOffer: 'Next offer',

  emptyTitle: 'Nothing nearby yet',
  emptyMessage: 'No offers right now; keep your location current.',
  filteredOut: {
    near_me: {
      title: 'Nothing this close',
      message: 'All your offers are more than {{distance}} away.',
    },
    my_expertise: {
      title: 'Nothing in your fields',
      message: 'None of your offers matches your expertise. You can still take any of them.',
    },
  },
  showAll: 'Show all offers',
  farFromHomeTitle: 'You are {{distance}} from home',
  farFromHomeMessage: 'Offers follow your home location. Update it to hear about jobs around here.',
  notNow: 'Not now',

  detailTitle: 'Offer',
  distance: 'Distance',
  distanceFromHome: 'From home',
  starts: 'Starts',
  deadline: 'Deadline',
  accept: 'Accept',
  decline: 'Decline',
  accepted: 'The job is yours.',
  openMyJobs: 'Go to My jobs',
  alreadyDeclined: 'You declined this offer.',
  missingMessage: 'New offers appear in your list as soon as they are sent.',
  backToOffers: 'Back to offers',

  declinedTitle: 'Offer declined',
  declinedMessage: 'Tell us why, if you like.',
  reasonSent: 'Thanks for telling us.',
};

export const offerRefusals = {
  offer_not_declined: 'This offer was not declined, so it needs no reason.',
  release_after_submission: 'You have already submitted this job, so it cannot be released.',
  unavailable: 'This job is no longer available',
};

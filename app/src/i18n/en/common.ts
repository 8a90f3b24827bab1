export const common = {
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  fraction: '{{number}} of {{total}}',
  goBack: 'Go back',
  loading: 'Loading',
  moreActions: 'More actions',
  next: 'Next',
  nextStep: 'Next: {{step}}',
  openSettings: 'Open settings',
  optional: 'Optional',
  reasonRequired: 'Write a few words first.',
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  showMore: 'Show more',
  step: 'Step {{step}} of {{total}}',
  undo: 'Undo',
  noMatchesTitle: 'No matches',
  noMatchesMessage: 'Nothing matches your search. Check the spelling or try fewer words.',
  deletedAccount: 'Deleted account',
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you entered here is not saved yet.',
    confirm: 'Discard',
    dismiss: 'Keep editing',
  },
  language: {
    label: 'Language',
    device: 'Same as the phone',
    en: 'English',
    tr: 'Türkçe',
  },
  map: {
    label: 'Map with a pin at {{coordinates}}',
    unavailable: 'The map is not available in this version.',
  },
};

export const connection = {
  offline: 'Offline.',
  notRefreshed: 'Could not refresh.',
  updated: 'Updated {{time}}.',
  requiresConnection: 'You need a connection for this.',
  requiresSignIn: 'Sign in again to do this.',
  sessionLost: 'You were signed out. Your work is safe on this phone.',
  signIn: 'Sign in',
  signedOutTitle: 'Sign in to continue',
  offlineTitle: 'You are offline',
  offlineMessage: 'This will load as soon as you have a connection.',
  loadFailedTitle: 'Could not load this',
};

export const errors = {
  timeout: 'This is taking too long. Check your connection and try again.',
  unreachable: 'Orada could not be reached. Check your connection and try again.',
  signed_out: 'Sign in again to do this.',
  unexpected: 'Something went wrong. Please try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen had to close. Everything you saved is safe.',
  crashAction: 'Back to start',
  storageTitle: 'Your data could not be opened',
  storageMessage:
    'The phone’s storage could not be read. Nothing was deleted. Free some space or restart the phone, then try again.',
};

export const commonRefusals = {
  invalid_input: 'This could not be accepted. Check what you entered, or update the app.',
  not_found: 'This no longer exists.',
  not_permitted: 'Your account is not allowed to do this.',
};

export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'just now',
  ago: '{{duration}} ago',
  seconds: '{{count}}\u00a0s',
  minutes: '{{count}}\u00a0min',
  hours: '{{count}}\u00a0h',
  days_one: '{{count}}\u00a0day',
  days_other: '{{count}}\u00a0days',
};

export const formSummary = {
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  sections_one: '{{count}} section',
  sections_other: '{{count}} sections',
  size: '{{questions}} in {{sections}}',
  conditionalSize: 'Up to {{questions}} in {{sections}}',
  noPhotos: 'No photos needed',
  exactPhotos_one: '{{count}} photo',
  exactPhotos_other: '{{count}} photos',
  maxPhotos_one: 'Up to {{count}} photo',
  maxPhotos_other: 'Up to {{count}} photos',
  photoRange: '{{min}} to {{max}} photos',
  submitOnSite: 'Submit on site',
  withinRadius: 'Within {{distance}} of the pin',
};

export const tabs = {
  offers: 'Offers',
  myJobs: 'My jobs',
  earnings: 'Earnings',
  profile: 'Profile',
  jobs: 'Jobs',
  review: 'Review',
  inspectors: 'Inspectors',
  settings: 'Settings',
  withCount: '{{label}}, {{count}} waiting',
};

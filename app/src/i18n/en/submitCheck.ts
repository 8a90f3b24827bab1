export const submitCheck = {
  title: 'Submit check',
  submit: 'Submit',
  backToForm: 'Back to the form',
  backToJobs: 'Back to My jobs',
  liveNote: 'This updates as you move.',
  helpTitle: 'Already at the site?',
  helpMessage: 'The agency can correct the pin or widen the area. This screen then updates.',
  noTracking: 'No background tracking',
  privacyNote: 'Your position is sent once, with this form.',
  diagram: {
    label: 'Diagram of the site and the {{radius}} around it',
    north: 'N',
    you: 'You',
  },
  positionFailures: {
    services_off: 'Location is turned off on this phone. Turn it on and try again.',
    permission_denied: 'Orada is not allowed to use your location. Allow it in settings.',
    no_fix: 'Your position could not be found. Go outside or near a window and try again.',
  },
  states: {
    passed: { title: 'You are at the site', message: '{{company}} · {{address}}' },
    searching: {
      title: 'Finding your position',
      message: 'The search takes a few seconds. It is quicker outside or near a window.',
    },
    too_far: {
      title: 'You are {{distance}} from the site',
      message: 'Walk about {{remainingDistance}} {{direction}} to submit.',
      distantMessage: 'The site is to the {{direction}}, at {{address}}.',
    },
    inaccurate: {
      title: 'Your position is not precise enough',
      message:
        'The position must be accurate to {{maxAccuracy}}. Turn on Wi-Fi, go to an entrance or a window and wait a moment.',
    },
    timed_out: {
      title: 'Your position was not found',
      message:
        'The search goes on. Turn on Wi-Fi and go to an entrance or a window. Your answers are saved.',
    },
    mocked: {
      title: 'Your position is simulated',
      message:
        'An app is giving this phone a false position. Turn off mock locations in the developer options and try again.',
    },
    window_not_started: {
      title: 'It is too early to submit',
      message: 'The visit window opens {{windowStart}}. Your answers are saved until then.',
    },
    window_ended: {
      title: 'The visit window has closed',
      message:
        'The window closed {{windowEnd}}. Ask the agency to extend it. Your answers are saved.',
    },
    wrong_clock: {
      title: 'Your phone’s clock is wrong',
      message: 'Turn on automatic date and time in the phone’s settings and try again.',
    },
    services_off: {
      title: 'Location is turned off',
      message:
        'Turn on Location in the phone’s settings, so that Orada can confirm that you are at the site.',
    },
    approximate_permission: {
      title: 'Turn on precise location',
      message:
        'An approximate position cannot show that you are at the site. Turn on precise location for Orada in settings.',
    },
    permission_denied: {
      title: 'Allow location to submit',
      message:
        'Your position is the client’s proof that you visited the site, so a form cannot be submitted without it.',
    },
    preparing_photos: {
      title: 'Preparing your photos',
      message: 'This takes a few seconds. Stay at the site, and submit when they are ready.',
    },
    incomplete_form: {
      title: 'The form is not complete',
      message: 'Some answers are missing or need a correction. Finish them to submit.',
    },
  },
  directions: {
    north: 'north',
    northEast: 'north-east',
    east: 'east',
    southEast: 'south-east',
    south: 'south',
    southWest: 'south-west',
    west: 'west',
    northWest: 'north-west',
  },
  conditions: {
    distance: 'Distance',
    accuracy: 'Accuracy',
    fix: 'Position read',
    window: 'Visit window',
    form: 'Form',
  },
  results: { met: 'met', failed: 'not met', unknown: 'not known yet' },
  values: {
    unknown: 'Unknown',
    justNow: 'Just now',
    mocked: 'Simulated',
    wrongClock: 'Clock differs',
    window_open: 'Until {{time}}',
    window_not_started: 'Opens {{time}}',
    window_ended: 'Closed {{time}}',
  },
  notSubmitted: 'The form was not submitted',
  storageFailure:
    'It could not be saved on this phone. Stay at the site, free up some space and press Submit again.',
  confirmation: {
    queuedTitle: 'You can leave the site',
    queuedMessage:
      'Open Orada with a connection before <bold>{{deadline}}</bold> to send your form.',
    signInMessage:
      'You were signed out. Sign in before <bold>{{deadline}}</bold> to send your form.',
    sentTitle: 'Form submitted',
    sentMessage: 'You can leave the site. We will tell you when it has been reviewed.',
    locationConfirmed: 'Location confirmed',
    locationDetail: '{{distance}} from the site, {{time}}',
    form: { queued: 'Form waiting to send', sending: 'Sending the form', sent: 'Form sent' },
    savedAnswers_one: '{{count}} answer saved on this phone',
    savedAnswers_other: '{{count}} answers saved on this phone',
    receivedAnswers_one: '{{count}} answer received',
    receivedAnswers_other: '{{count}} answers received',
    photosPending: 'The rest follow automatically',
    photosDone: 'Nothing is left to send',
    fee: '{{fee}} after review',
    feeDetail: 'Follow it in Earnings',
    workKept: 'Nothing is lost',
    workKeptDetail: 'Your answers and photos are saved',
  },
};

export const registration = {
  title: 'Your application',
  submit: 'Send application',
  resubmit: 'Send again',
  sent: 'Your application is sent.',
  draftNotSaved:
    'This phone could not save what you entered. Keep the app open until you have sent it.',
  steps: {
    details: {
      label: 'Details',
      title: 'Tell us about you',
      message: 'Four short steps, then an administrator reviews your application.',
    },
    expertise: {
      label: 'Expertise',
      title: 'What do you do?',
      message: 'Choose one kind of work, or both.',
    },
    workArea: {
      label: 'Work area',
      title: 'Where do you work?',
      message: 'Put the pin on your home. You get offers for jobs within your travel distance.',
    },
    payment: {
      label: 'Payment',
      title: 'How do we pay you?',
      message: 'Approved earnings go to this bank account.',
    },
  },
  fullName: {
    label: 'Full name',
    hint: 'As it appears on your bank account.',
    errors: {
      incomplete: 'Enter your first name and your surname.',
      too_long: 'Use at most {{limit}} characters.',
    },
  },
  phone: {
    label: 'Phone number',
    errors: {
      empty: 'Enter your phone number.',
      invalid_format: 'Enter a number in Türkiye, such as 0532 123 45 67.',
    },
  },
  city: { label: 'City', required: 'Choose your city.' },
  types: {
    label: 'Kind of work',
    required: 'Choose at least one kind of work.',
    descriptions: {
      mystery: 'Visit as a customer and rate the service.',
      technical: 'Check equipment, buildings and safety.',
    },
  },
  expertise: {
    label: 'Areas of expertise (optional)',
    hint: 'Some jobs go only to inspectors who know the field.',
  },
  workArea: {
    useCurrentPosition: 'Use my current position',
    radiusLabel: 'How far will you travel?',
  },
  iban: {
    label: 'IBAN',
    newLabel: 'New IBAN',
    hint: 'Stored encrypted and used only to pay you.',
    keepHint: 'Leave it empty to keep {{iban}}.',
    errors: {
      empty: 'Enter your IBAN. You can copy it from your banking app.',
      invalid_country: 'The IBAN must start with TR. We pay only to accounts in Türkiye.',
      invalid_characters: 'After TR, an IBAN has only digits.',
      invalid_length: 'An IBAN has 24 digits after TR. This one has {{digitCount}}.',
      invalid_checksum: 'The check digits do not match. Look for a mistyped or swapped digit.',
    },
  },
  consents: {
    title: 'Your consent',
    required: 'Tick this box to apply.',
    location: {
      label: 'Orada may use my location',
      description:
        'My home to match jobs, and my position to confirm a visit. Never in the background.',
    },
    payment: {
      label: 'Orada may use my payment details',
      description: 'My name and IBAN, to pay my earnings through a bank.',
    },
  },
  pending: {
    title: 'We are reviewing your application',
    message: 'We will e-mail you when there is a decision.',
    sent: 'Application sent',
    inReview: 'In review',
    inReviewDetail: 'An administrator checks your details',
    offersStart: 'Offers start',
    offersStartDetail: 'Within {{radiusKm}}\u00a0km of your home in {{city}}',
  },
  rejected: {
    title: 'Your application was not approved',
    message: 'You can correct it and send it again.',
    edit: 'Edit and resubmit',
  },
  suspended: {
    title: 'Your account is suspended',
    message: 'You get no offers until you are reinstated. Approved earnings are still paid.',
    unsentTitle: 'Still on this phone',
    unsentMessage:
      'A form that you submitted before the suspension is still delivered, with its photos.',
  },
  reason: 'Reason',
  offlineForm: 'Fill this in now and send it later.',
};

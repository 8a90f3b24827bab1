export const jobForm = {
  steps: {
    details: {
      name: 'Details',
      title: 'What is the job?',
    },
    site: {
      name: 'Site',
      title: 'Where is the site?',
    },
    terms: {
      name: 'Dates and fee',
      title: 'Set dates and fee',
    },
  },
  fixErrors: 'Check the marked fields.',
  sendNow: 'Send offers right away',
  saveJob: 'Save job',
  paste: 'Paste',
  clipboardEmpty: 'There is nothing to paste. Copy it first.',
  draft: {
    restored: 'What you entered last time is restored.',
    notSaved: 'This phone could not save what you entered. Keep Orada open until you finish.',
  },
  company: {
    label: 'Company',
    required: 'Choose the company.',
  },
  type: 'Job type',
  title: {
    label: 'Title',
    hint: 'Hidden from inspectors until they accept.',
    required: 'Enter a title, such as the branch’s name.',
  },
  template: {
    label: 'Form',
    required: 'Choose the form to fill in.',
    outdated: 'This form has a newer version. Choose it again to use that one.',
    emptyTitle: 'No forms yet',
    emptyMessage: 'Publish a form, then come back. What you entered here stays.',
  },
  brief: {
    label: 'Brief',
    hint: 'Shown in offers, so leave out the client’s name.',
    required: 'Describe what the inspector should do.',
  },
  address: {
    label: 'Address',
    required: 'Enter the site’s address.',
  },
  coordinates: {
    label: 'Coordinates',
    hint: 'Copy them from a map app, such as 40.98412, 29.02631.',
    mapHint: 'Drag the map under the pin, or paste coordinates such as 40.98412, 29.02631.',
    outsideTurkiye: 'This point is outside Türkiye. Check that the latitude comes first.',
    errors: {
      empty: 'Set the location to continue.',
      invalid_format: 'Enter the latitude and then the longitude, such as 40.98412, 29.02631.',
      out_of_range: 'Latitude is at most 90 and longitude at most 180. Check the decimal points.',
    },
  },
  radius: {
    label: 'Allowed distance',
    other: 'Other',
    metres: 'Distance in metres',
    outOfRange: 'Enter a whole number from {{min}} to {{max}}.',
  },
  window: {
    label: 'Visit window',
    startDate: 'First day',
    endDate: 'Last day',
    startTime: 'Starts at',
    endTime: 'Ends at',
    hasTimes: 'Set exact times',
    allDayHint: 'Without times, both days count in full.',
    timesHint: 'In Türkiye time.',
  },
  fee: {
    label: 'Fee',
    hint: 'The inspector earns {{fee}}.',
    errors: {
      empty: 'Enter the fee.',
      invalid_format: 'Enter an amount such as 650 or 1,250.50.',
      out_of_range: 'Enter a fee above zero and up to {{max}}.',
    },
  },
  expertise: {
    label: 'Expertise',
    required: 'Experts only',
    requiredHint: 'Offers go only to inspectors with one of these.',
  },
  matches: {
    counting: 'Counting inspectors…',
    failed: 'The inspectors could not be counted.',
    mystery_one: '{{count}} mystery shopper covers this location.',
    mystery_other: '{{count}} mystery shoppers cover this location.',
    technical_one: '{{count}} technical inspector covers this location.',
    technical_other: '{{count}} technical inspectors cover this location.',
    expert_one: '{{count}} inspector with this expertise covers this location.',
    expert_other: '{{count}} inspectors with this expertise cover this location.',
    none: {
      mystery: 'No mystery shopper covers this location yet.',
      technical: 'No technical inspector covers this location yet.',
      expert: 'No inspector with this expertise covers this location yet.',
    },
  },
  edit: {
    title: 'Edit job',
    save: 'Save changes',
    saved: 'Your changes are saved.',
    withdrawsOffers:
      'Saving a change withdraws the current offers. You can send new ones afterwards.',
    accepted:
      'This job is accepted, so you can only extend the window, correct the pin and widen the distance. The inspector will be notified.',
  },
};

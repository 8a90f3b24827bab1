export const profile = {
  status: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  personalDetails: 'Personal details',
  expertise: 'Expertise',
  workArea: 'Work area',
  locationAge: 'Updated {{age}}',
  updateLocation: 'Update location',
  locationUpdated: 'Location updated. Offers now come from around here.',
  saved: 'Your changes are saved.',
  offlineMessage: 'Changes need a connection.',
  currentIban: 'Current IBAN',
  ibanChangeNote: 'For your safety, we e-mail you about every change.',
  contact: {
    call: 'Call the agency',
    write: 'Write to the agency',
    noApp: 'No app on this phone can open that.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'To sign in again you need a code sent to {{email}}.',
    unsentTitle: 'Some work is not sent yet',
    unsentMessage:
      'It stays on this phone, hidden from other accounts, until you sign in here again.',
    queuedFormWarning:
      'A submitted form must be sent within 24 hours, or you will have to go back to the site.',
    confirmAnyway: 'Sign out anyway',
  },
  unsentWork: {
    queuedFormCount_one: '{{count}} form waiting to send',
    queuedFormCount_other: '{{count}} forms waiting to send',
    draftCount_one: '{{count}} form not submitted',
    draftCount_other: '{{count}} forms not submitted',
    photoCount_one: '{{count}} photo not uploaded',
    photoCount_other: '{{count}} photos not uploaded',
  },
  deletion: {
    label: 'Delete account',
    title: 'Before you go',
    message: 'This cannot be undone. To work with Orada again, you would have to apply again.',
    erasedTitle: 'Erased for good',
    erasedDetail:
      'Your profile, IBAN and notifications, every unapproved form and photo, and your data on this phone',
    keptTitle: 'Kept without your details',
    keptDetail: 'Approved reports and the record of paid earnings',
    forfeitedTitle: 'You give up {{amount}}',
    forfeitedDetail: 'These earnings are not approved yet. Wait for the review to keep them.',
    releasedJobs: 'Jobs you release',
    confirmTitle: 'Delete for good?',
    confirmMessage: 'The account of {{email}} is erased now. Nobody can bring it back.',
    confirm: 'Delete for good',
    done: 'Your account is deleted.',
    blockedTitle: '{{amount}} is still to be paid to you',
    blockedMessage:
      'You can delete your account once your approved earnings are paid. We need your IBAN until then.',
    checkIban: 'Check your IBAN',
    progressTitle: 'Deleting your account',
    progressMessage: 'This takes a moment. It finishes even if you close the app.',
    interruptedTitle: 'Deletion is not finished yet',
    interruptedMessage:
      'Your account is closed. Finish erasing it now, or sign out and we will finish it for you.',
    finish: 'Finish now',
  },
};

export const accountRefusals = {
  account_missing: 'This account has been deleted.',
  account_status_changed: 'The status of this account has just changed, so nothing was done.',
  unpaid_earnings:
    'You have approved earnings that are not paid yet. You can delete your account once they are.',
};

export const inspectors = {
  search: 'Search inspectors',
  filters: {
    pending: 'Applications',
    approved: 'Approved',
    suspended: 'Suspended',
    rejected: 'Rejected',
  },
  empty: {
    pending: {
      title: 'No applications waiting',
      message: 'People who register in the app appear here for your decision.',
    },
    approved: {
      title: 'No inspectors yet',
      message: 'Approve an application, and that inspector starts to get offers.',
    },
    suspended: {
      title: 'Nobody is suspended',
      message: 'To stop someone’s offers, open their page and choose Suspend.',
    },
    rejected: {
      title: 'No rejected applications',
      message: 'A rejected application stays here until it is corrected and sent again.',
    },
  },
  bothTypes: 'Mystery and technical',
  applicationAge: 'Applied {{age}}',
  selection: {
    selectAll: 'Select all',
    order: 'Oldest first',
    select: 'Select {{name}}',
    clear: 'Clear',
    approve: 'Approve {{count}}',
    limit: 'You can approve at most {{limit}} at a time.',
  },
  detail: {
    applicationTitle: 'Application',
    inspectorTitle: 'Inspector',
    deletedMessage: 'This person deleted their account. Approved reports and paid earnings remain.',
    jobs: 'Jobs',
    unfinishedCount: 'Unfinished',
    approvedCount: 'Approved',
    cancelledCount: 'Cancelled',
    jobsUnavailable: 'The jobs could not be loaded.',
    unfinishedJobs: 'Unfinished jobs',
    unassignHint: 'A suspended inspector cannot finish these. Open a job to unassign or review it.',
    showPayouts: 'Show payments',
    noExpertise: 'No areas of expertise chosen',
    contact: 'Contact and payment',
    call: 'Call',
    sendEmail: 'Send an e-mail',
    ibanChanged: 'IBAN, changed {{date}}',
  },
  approve: {
    label: 'Approve',
    done_one: 'Application approved.',
    done_other: '{{count}} applications approved.',
    skipped: '{{count}} skipped: already rejected or deleted.',
  },
  reject: {
    label: 'Reject',
    title: 'Reject this application?',
    message: '{{name}} can correct the application and send it again.',
    confirm: 'Reject application',
    done: 'Application rejected.',
  },
  suspend: {
    label: 'Suspend',
    title: 'Suspend this inspector?',
    message:
      '{{name}}’s open offers are withdrawn and no new ones are sent. Approved earnings stay payable.',
    unfinishedWarning_one:
      '{{count}} unfinished job stays assigned. You can unassign or review it next.',
    unfinishedWarning_other:
      '{{count}} unfinished jobs stay assigned. You can unassign or review them next.',
    confirm: 'Suspend inspector',
    done: 'Inspector suspended.',
  },
  reinstate: {
    label: 'Reinstate',
    title: 'Reinstate this inspector?',
    message: '{{name}} can open their jobs again and gets offers for open jobs nearby.',
    confirm: 'Reinstate inspector',
    done: 'Inspector reinstated.',
  },
  reasonHint: 'They see this in the app and by e-mail.',
};

export const adminJobs = {
  newJob: 'New job',
  search: 'Search jobs',
  showOpenJobs: 'Show open jobs',
  ended: 'Ended {{day}}',
  timeLeft: '{{duration}} left',
  released: 'Released',
  expiredOffers_one: '{{count}} offer expired',
  expiredOffers_other: '{{count}} offers expired',
  reasonLabel: 'Reason, for the inspector',
  keep: 'Keep',
  filters: {
    all: 'All',
    needs_action: 'Needs action',
    open: 'Open',
    assigned: 'Assigned',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  stages: {
    not_sent: 'Not sent',
    offered: 'Offers sent',
    unmatched: 'No inspector',
    no_active_offers: 'No active offers',
    reopened: 'Reopened',
    window_ended: 'Dates passed',
    assigned: 'Assigned',
    overdue: 'Overdue',
    in_review: 'In review',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  actions: {
    send: 'Send offers',
    sendAgain: 'Send again',
    changeDates: 'Change dates',
    reassign: 'Reassign',
    review: 'Review',
    duplicate: 'Duplicate',
    unassign: 'Unassign',
    cancel: 'Cancel job',
  },
  empty: {
    needs_action: {
      title: 'All caught up',
      message: 'Jobs appear here when they are unsent, unanswered, released or overdue.',
    },
    open: {
      title: 'No open jobs',
      message: 'Create a job, or import a client’s branch list.',
    },
    assigned: {
      title: 'No assigned jobs',
      message: 'A job moves here when an inspector accepts it.',
    },
    completed: {
      title: 'No completed jobs',
      message: 'A job moves here when you approve its form.',
    },
    cancelled: {
      title: 'No cancelled jobs',
      message: 'Jobs that you cancel are kept here.',
    },
  },
  send: {
    sent_one: '{{count}} offer sent.',
    sent_other: '{{count}} offers sent.',
    noMatch: 'No offers were sent: no inspector matches this job.',
    allSkipped:
      'No new offers: every matching inspector already has one, declined, or had this job before.',
    job_not_open: 'No offers were sent: this job is no longer open.',
    job_changed: 'The job changed while it was being sent. Send it again.',
    window_ended: 'No offers were sent: the job’s dates have passed.',
  },
  bulkSend: {
    sendable_one: '{{count}} job needs offers',
    sendable_other: '{{count}} jobs need offers',
    action: 'Send all',
    title_one: 'Send offers for {{count}} job',
    title_other: 'Send offers for {{count}} jobs',
    message:
      'This covers the unsent and unanswered jobs of every company. Each inspector gets one notification.',
    label: 'Jobs sent',
    offerCount: 'Offers',
    unmatchedCount: 'Jobs without offers',
    unmatchedHint: 'No inspector covers those sites, or all of them declined.',
    resume: 'Resume',
  },
  notices: {
    unmatched:
      'No inspector matches this job. Check its pin, type and expertise, or send it again once you have approved someone nearby.',
    window_ended: 'The visit window has passed. Set new dates to offer this job again.',
    overdue:
      'The window ended over 24 hours ago, and the form has not arrived. Extend the window or reassign the job.',
    expired: 'Nobody accepted in time. Send again, or edit the fee or the dates first.',
    noRecipients:
      'No inspector has an open offer for this job. Check its pin, expertise and fee, then send again.',
  },
  cancellations: {
    released: '{{name}} released this job',
    unassigned: '{{name}} was unassigned',
    rejected: '{{name}}’s form was rejected',
    job_cancelled: 'Cancelled while assigned to {{name}}',
    account_deleted: 'The inspector deleted their account',
  },
  detail: {
    title: 'Job',
    notFound: 'Job not found',
    visit: 'Visit',
    accepted: 'Accepted {{time}}',
    openReview: 'Answers and photos',
    assignmentLoadFailed: 'The assignment could not be loaded.',
  },
  offers: {
    title: 'Offers',
    expiry: 'Until {{time}}',
    loadFailed: 'The offers could not be loaded.',
    listPending: 'These offers changed a moment ago. Their list will be ready in a few minutes.',
    statuses: {
      sent: 'Waiting for an answer',
      accepted: 'Accepted',
      declined: 'Declined',
      expired: 'Expired',
      withdrawn: 'Withdrawn',
    },
  },
  campaign: {
    title: 'Campaign',
    size: 'Campaign of {{total}} jobs',
    hint: 'Repeat, change or cancel together',
    message: 'All jobs with the same company, form and start as this one.',
    repeat: 'Repeat on new dates',
    edit: {
      action: 'Change dates or fee',
      title_one: 'Change {{count}} open job',
      title_other: 'Change {{count}} open jobs',
      changeFee: 'Set a new fee',
      progress: 'Jobs changed',
      done_one: '{{count}} job is saved. Send its offers from Jobs.',
      done_other: '{{count}} jobs are saved. Send their offers from Jobs.',
    },
    cancel: {
      action: 'Cancel the open jobs',
      title_one: 'Cancel {{count}} open job?',
      title_other: 'Cancel {{count}} open jobs?',
      message:
        'Their offers are withdrawn. Jobs that an inspector has accepted stay. This cannot be undone, but you can import the list again.',
      confirm: 'Cancel jobs',
      progress: 'Jobs cancelled',
      done_one: '{{count}} job is cancelled.',
      done_other: '{{count}} jobs are cancelled.',
    },
  },
  offlineForm: {
    title: 'A form may be waiting offline',
    message:
      'A form submitted without a connection can arrive until {{time}}. If you continue, it will be refused and not paid.',
  },
  unassign: {
    title: 'Unassign the inspector?',
    message: 'The inspector is notified, and you can offer the job to others.',
    endedMessage: 'The inspector is notified. Next, you set new dates to offer the job to others.',
    done: 'The job is open again.',
  },
  cancel: {
    title: 'Cancel this job?',
    openMessage: 'Its offers are withdrawn. This cannot be undone.',
    assignedMessage: 'The inspector is notified and earns nothing. This cannot be undone.',
    done: 'The job is cancelled.',
  },
  firstRun: {
    title: 'Set up your agency',
    message: 'Three steps to your first offers.',
    done: 'Done',
    company: {
      title: 'Add a client company',
      message: 'The business whose sites you inspect.',
      action: 'Add a company',
    },
    template: {
      title: 'Publish a form',
      message: 'What inspectors answer on site. Start from a ready-made one.',
      action: 'Create a form',
    },
    job: {
      title: 'Create your first job',
      message: 'One site, or a whole branch list at once.',
      action: 'Create a job',
    },
  },
};

export const jobRefusals = {
  import_column_ambiguous:
    'The header in row {{rowNumber}} has more than one $t(jobImport.columns.{{column}}) column. Remove or rename one.',
  import_column_missing:
    'The header in row {{rowNumber}} has no $t(jobImport.columns.{{column}}) column. Add it, or rename the column that holds it.',
  import_empty:
    'There are no branches to import. Choose a file, or paste the header and the rows under it.',
  import_encoding_unsupported:
    'This file’s text could not be read. Save it as .xlsx or CSV UTF-8 and try again.',
  import_file_too_large: 'The list is larger than {{limit}}\u00a0MB. Split it into smaller files.',
  import_header_missing:
    'No header was found. Above the branches, add a row that names the columns: Title, Address, Latitude, Longitude.',
  import_quote_unbalanced:
    'Row {{rowNumber}} has a stray quotation mark ("). Remove it, or save the list as .xlsx.',
  import_too_many_rows:
    'The list has more than {{limit, number}} rows. Split it into smaller files.',
  import_workbook_too_large:
    'This workbook is too large to open. Copy only the branch list into a new file.',
  import_workbook_unreadable:
    'This file is damaged or is not an Excel workbook. Save it as .xlsx or CSV UTF-8 and try again.',
  job_not_assigned: 'This job is no longer assigned. Go back to see what changed.',
  job_not_open: 'This job was accepted or cancelled in the meantime. Go back to see what changed.',
  radius_narrowed: 'After acceptance, the distance can only be widened.',
  tags_required: 'Choose at least one area of expertise.',
  window_in_past: 'This window is already over. Choose a later end.',
  window_reversed: 'The window must end after it starts.',
  window_shortened: 'After acceptance, the window can only be extended.',
  work_submitted:
    'The form was submitted, so this job cannot be unassigned or cancelled. Decide in its review.',
};

export const payouts = {
  filters: { unexported: 'To pay', exported: 'Exported', paid: 'Paid' },
  empty: {
    unexported: {
      title: 'Nothing to pay',
      message: 'An earning appears here when you approve its form.',
    },
    exported: {
      title: 'No exports yet',
      message: 'Select earnings under To pay and export them as a file for your bank.',
    },
    paid: { title: 'No payments yet', message: 'Earnings that you mark as paid appear here.' },
  },
  emptyForInspector: {
    unexported: {
      title: 'Nothing to pay',
      message: 'Look under Exported and Paid for this inspector’s other earnings.',
    },
    exported: {
      title: 'Not in this export',
      message: 'This export has no unpaid job of this inspector.',
    },
    paid: { title: 'No payments yet', message: 'No job of this inspector is marked as paid.' },
  },
  findInspector: 'Find an inspector',
  showAllInspectors: 'Show all inspectors',
  openInspector: 'Opens the inspector’s page',
  totals: {
    pending: 'In review',
    approved: 'Unpaid',
    paid: 'Paid',
    unavailable: 'The totals could not be loaded.',
  },
  selectAll: 'Select all',
  selectDay: 'Select all paid on {{date}}',
  clearSelection: 'Clear selection',
  inspectorCount_one: '{{count}} inspector',
  inspectorCount_other: '{{count}} inspectors',
  jobCount_one: '{{count}} job',
  jobCount_other: '{{count}} jobs',
  ibanChanged: 'IBAN changed {{date}}',
  ibanChangedAfterExport: 'IBAN changed after this export. The file has the old one.',
  showJobs: 'Show the jobs of {{name}}',
  hideJobs: 'Hide the jobs of {{name}}',
  approvedOn: 'Approved {{date}}',
  awaitingPayment: 'Awaiting payment',
  skipped_one: '{{count}} job was left out: someone else changed it, or its account is deleted.',
  skipped_other:
    '{{count}} jobs were left out: someone else changed them, or their account is deleted.',
  ibanCheck: {
    pending: 'You can continue once the IBANs are checked for changes.',
    warning: 'New IBAN since their last payout: {{names}}. Confirm it with them first.',
    deselect: 'Leave them out for now',
  },
  export: {
    action: 'Export',
    title: 'Export for the bank',
    message:
      'The file has one row per inspector: name, IBAN, amount and reference. These jobs move to Exported, so nobody exports them twice.',
    confirm: 'Export and share',
    progress: 'Exporting',
    done: 'Exported. Mark the jobs as paid once the bank has sent the money.',
    choose: 'Other exports',
    download: 'Download again',
    partlyPaid:
      'The file still lists the jobs that are already paid. To pay only the rest, undo the export and export them again.',
    deletedAccounts: 'If an inspector deletes their account, later downloads leave out their row.',
    allPaid: 'Every job in this export is paid.',
  },
  undoExport: {
    action: 'Undo export',
    title: 'Undo this export?',
    message:
      'Its unpaid jobs return to To pay, and the file can no longer be downloaded. Make sure that the bank will not process it.',
    unfinished: 'Undoing this export was interrupted. Undo it again to finish.',
    done: 'The export was undone.',
  },
  markPaid: {
    action: 'Mark as paid',
    title: 'Mark as paid',
    message: 'Do this once the bank has sent the money. The inspectors are notified.',
    dateLabel: 'Payment date',
    confirm: 'Confirm payment',
    progress: 'Marking as paid',
    done: 'Marked as paid.',
  },
  undoPayment: {
    action: 'Undo payment',
    title: 'Undo this payment?',
    message: 'These jobs show as approved and unpaid again, for the inspectors too.',
    progress: 'Undoing',
    done: 'The payment was undone.',
  },
  reasonLabel: 'Reason',
  reasonHint: 'Kept in the audit log.',
};

export const payoutRefusals = {
  export_closed: 'Another administrator has closed this export. Check it under Exported.',
  paid_date_in_future: 'The payment date cannot be in the future.',
};

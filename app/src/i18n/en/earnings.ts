export const earnings = {
  totals: { approved: 'Approved, to be paid', pending: 'Pending review', paid: 'Paid' },
  filters: { all: 'All', pending: 'Pending', approved: 'Approved', paid: 'Paid' },
  statuses: { pending: 'Pending', approved: 'Approved', paid: 'Paid' },
  dates: { pending: 'Submitted {{date}}', approved: 'Approved {{date}}', paid: 'Paid {{date}}' },
  empty: {
    all: {
      title: 'No earnings yet',
      message: 'A job’s fee appears here as soon as you submit its form.',
    },
    pending: {
      title: 'Nothing in review',
      message: 'A fee is pending from when you submit a form until it is reviewed.',
    },
    approved: {
      title: 'No payment is due',
      message: 'A fee appears here from when your form is approved until it is paid.',
    },
    paid: {
      title: 'No payments yet',
      message: 'Approved fees are paid to the IBAN in your profile.',
    },
  },
};

export const settings = {
  role: 'Administrator',
  agency: 'Your agency',
  companiesHint: 'The clients whose sites you inspect',
  templatesHint: 'The questions that inspectors answer',
  clientReport: 'Client report',
  clientReportHint: 'Approved visits, ready to share',
  account: 'Your account',
  version: 'Orada {{version}}',
};

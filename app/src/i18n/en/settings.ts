export const settings = {
  role: 'Administrator',
  agency: 'Your agency',
  companiesHint: 'The clients whose sites you inspect',
  templatesHint: 'What inspectors fill in on site',
  clientReportHint: 'Approved visits, ready to share',
  account: 'Your account',
  version: 'Orada {{version}}',
};

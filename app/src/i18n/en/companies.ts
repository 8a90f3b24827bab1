export const companies = {
  title: 'Companies',
  search: 'Search companies',
  new: 'New company',
  editTitle: 'Edit company',
  add: 'Add company',
  name: 'Company name',
  nameHint: 'Offers show the category, never the name.',
  renameHint: 'Existing jobs will show the change too.',
  nameRequired: 'Enter the company’s name.',
  category: 'Category',
  categoryRequired: 'Choose a category.',
  saved: '{{name}} is saved.',
  emptyTitle: 'No companies yet',
  emptyMessage: 'Add the clients whose sites you inspect.',
};

export const companyRefusals = {
  company_name_taken: 'You already have a company named {{name}}.',
};

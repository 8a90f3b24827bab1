/** Accounts of the demo data. Their sign-in codes arrive in the local inbox. */
export const TEST_LOGINS = {
  inspector: { email: 'deniz@example.com', name: 'Deniz Aydın', description: 'Inspector' },
  secondInspector: {
    email: 'mert@example.com',
    name: 'Mert Kaya',
    description: 'Second inspector',
  },
  admin: { email: 'admin@example.com', name: 'Agency office', description: 'Administrator' },
  pending: { email: 'elif@example.com', name: 'Elif Şahin', description: 'Pending applicant' },
  rejected: { email: 'burak@example.com', name: 'Burak Çelik', description: 'Rejected applicant' },
  suspended: { email: 'selin@example.com', name: 'Selin Koç', description: 'Suspended inspector' },
};

import type { AgencyContact } from '../app/src/types/configuration';

export const DEV_AGENCY_CONTACT: AgencyContact = {
  email: 'office@example.com',
  phone: '0850 000 00 00',
};

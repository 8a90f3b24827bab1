import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  role: 'Yönetici',
  agency: 'Ajansınız',
  companiesHint: 'Şubelerini denetlediğiniz müşteriler',
  templatesHint: 'Denetçilerin yanıtladığı sorular',
  clientReportHint: 'Paylaşmaya hazır onaylı ziyaretler',
  account: 'Hesabınız',
  version: 'Orada {{version}}',
};

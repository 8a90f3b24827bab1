import type * as en from '../en/earnings';

export const earnings: typeof en.earnings = {
  totals: { approved: 'Onaylandı, ödenecek', pending: 'İnceleme bekleyen', paid: 'Ödenen' },
  filters: { all: 'Tümü', pending: 'Bekleyen', approved: 'Onaylı', paid: 'Ödenen' },
  statuses: { pending: 'Bekliyor', approved: 'Onaylandı', paid: 'Ödendi' },
  dates: { pending: 'Gönderim: {{date}}', approved: 'Onay: {{date}}', paid: 'Ödeme: {{date}}' },
  empty: {
    all: {
      title: 'Henüz kazancınız yok',
      message: 'Bir işin formunu gönderdiğinizde ücreti burada görünür.',
    },
    pending: {
      title: 'İncelemede iş yok',
      message: 'Gönderdiğiniz formun ücreti, inceleme bitene kadar burada bekler.',
    },
    approved: {
      title: 'Bekleyen ödeme yok',
      message: 'Onaylanan formun ücreti, ödenene kadar burada görünür.',
    },
    paid: { title: 'Henüz ödeme yok', message: 'Onaylanan ücretler profilinizdeki IBAN’a ödenir.' },
  },
};

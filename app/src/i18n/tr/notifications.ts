import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  label: 'Bildirimler',
  blockedHint: 'Telefonunuzun ayarlarında kapalı.',
  permissionTitle: 'Tekliflerden ilk siz haberdar olun',
  permissionMessage:
    'İşi ilk kabul eden denetçi alır. Başvurunuzun sonucunu ve yeni teklifleri öğrenmek için bildirimlere izin verin.',
  offersMessage: 'İşi ilk kabul eden denetçi alır.',
  allow: 'Bildirimlere izin ver',
  reminders: {
    windowTitle: 'Bir işin süresi dolmak üzere',
    windowBody: 'Formunuzu yerinde gönderin. Son saat: {{time}}.',
    proofTitle: 'Gönderilmeyi bekleyen bir form var',
    proofBody:
      'Ziyareti tekrarlamak zorunda kalmamak için internete bağlanıp Orada’yı açın. Son saat: {{time}}.',
  },
};

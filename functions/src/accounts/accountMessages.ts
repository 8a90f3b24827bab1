import { formatMaskedIban } from '@orada/domain';

import type { UserMessage } from '../notifications/notifyUser';

export const APPROVAL_MESSAGE: UserMessage = {
  target: { screen: 'offers' },
  push: {
    en: { title: 'Your application is approved', body: 'You can now receive offers near you.' },
    tr: { title: 'Başvurunuz onaylandı', body: 'Artık yakınınızdaki teklifleri alabilirsiniz.' },
  },
  email: {
    en: {
      subject: 'Your Orada application is approved',
      text: 'Welcome to Orada. Open the app to see the offers near you.',
    },
    tr: {
      subject: 'Orada başvurunuz onaylandı',
      text: 'Orada’ya hoş geldiniz. Yakınınızdaki teklifleri görmek için uygulamayı açın.',
    },
  },
};

export const REINSTATEMENT_MESSAGE: UserMessage = {
  target: { screen: 'offers' },
  push: {
    en: { title: 'Your account is active again', body: 'You can receive offers again.' },
    tr: { title: 'Hesabınız yeniden etkin', body: 'Yeniden teklif alabilirsiniz.' },
  },
  email: {
    en: {
      subject: 'Your Orada account is active again',
      text: 'Your suspension has ended. Open the app to see your jobs and the offers near you.',
    },
    tr: {
      subject: 'Orada hesabınız yeniden etkin',
      text: 'Hesabınız yeniden etkinleştirildi. İşlerinizi ve teklifleri görmek için uygulamayı açın.',
    },
  },
};

export function createRejectionMessage(reason: string): UserMessage {
  return {
    push: {
      en: { title: 'Your application was not approved', body: 'Open Orada to see the reason.' },
      tr: { title: 'Başvurunuz onaylanmadı', body: 'Nedenini görmek için Orada’yı açın.' },
    },
    email: {
      en: {
        subject: 'Your Orada application was not approved',
        text: `Reason: ${reason}\n\nYou can edit your application in the app and send it again.`,
      },
      tr: {
        subject: 'Orada başvurunuz onaylanmadı',
        text: `Neden: ${reason}\n\nBaşvurunuzu uygulamada düzenleyip yeniden gönderebilirsiniz.`,
      },
    },
  };
}

export function createSuspensionMessage(reason: string): UserMessage {
  return {
    push: {
      en: { title: 'Your account is suspended', body: 'Open Orada to see the reason.' },
      tr: { title: 'Hesabınız askıya alındı', body: 'Nedenini görmek için Orada’yı açın.' },
    },
    email: {
      en: {
        subject: 'Your Orada account is suspended',
        text:
          `Reason: ${reason}\n\n` +
          'You get no offers while your account is suspended. Approved earnings are still paid.',
      },
      tr: {
        subject: 'Orada hesabınız askıya alındı',
        text:
          `Neden: ${reason}\n\n` +
          'Hesabınız askıdayken teklif almazsınız. Onaylanmış kazançlarınız yine de ödenir.',
      },
    },
  };
}

export function createIbanChangeMessage(ibanLast4: string): UserMessage {
  const maskedIban = formatMaskedIban(ibanLast4);
  return {
    email: {
      en: {
        subject: 'Your IBAN on Orada was changed',
        text:
          `Your earnings will now be paid to ${maskedIban}.\n\n` +
          'If you did not make this change, correct the IBAN in the app and contact the agency from there at once.',
      },
      tr: {
        subject: 'Orada’daki IBAN’ınız değiştirildi',
        text:
          `Kazançlarınız artık ${maskedIban} numaralı hesaba ödenecek.\n\n` +
          'Bu değişikliği siz yapmadıysanız IBAN’ı uygulamadan düzeltin ve uygulamadaki iletişim bilgilerinden hemen ajansa ulaşın.',
      },
    },
  };
}

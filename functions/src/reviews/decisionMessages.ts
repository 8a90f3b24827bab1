import type { ReviewDecision } from '@orada/domain';

import type { UserMessage } from '../notifications/notifyUser';

/** The reviewer's note stays in the app: it can name the client, and e-mails have previews too. */
export const DECISION_MESSAGES: Record<ReviewDecision, UserMessage> = {
  approve: {
    push: {
      en: { title: 'Your form was approved', body: 'The fee is now in your approved earnings.' },
      tr: { title: 'Formunuz onaylandı', body: 'Ücret, onaylanan kazançlarınıza eklendi.' },
    },
  },
  return: {
    push: {
      en: { title: 'A form needs a correction', body: 'Open Orada to see what to fix.' },
      tr: { title: 'Bir formunuz için düzeltme istendi', body: 'Notu görmek için Orada’yı açın.' },
    },
    email: {
      en: {
        subject: 'One of your Orada forms needs a correction',
        text:
          'Open Orada to see the reviewer’s note. You have at least 72 hours to correct the form.\n\n' +
          'Submitting it again needs a new location check, so you have to go back to the site.',
      },
      tr: {
        subject: 'Orada’daki bir formunuz için düzeltme istendi',
        text:
          'İnceleme notunu görmek için Orada’yı açın. Formu düzeltmek için en az 72 saatiniz var.\n\n' +
          'Yeniden gönderirken konumunuz tekrar kontrol edilir; bu yüzden işletmeye yeniden gitmeniz gerekir.',
      },
    },
  },
  reject: {
    push: {
      en: { title: 'A form was rejected', body: 'Open Orada to see the reason.' },
      tr: { title: 'Bir formunuz reddedildi', body: 'Nedenini görmek için Orada’yı açın.' },
    },
    email: {
      en: {
        subject: 'One of your Orada forms was rejected',
        text:
          'The job is no longer assigned to you, and its fee will not be paid.\n\n' +
          'Open Orada to see which job, and why.',
      },
      tr: {
        subject: 'Orada’daki bir formunuz reddedildi',
        text:
          'Bu işteki atamanız kaldırıldı ve ücreti ödenmeyecek.\n\n' +
          'İşi ve nedenini görmek için Orada’yı açın.',
      },
    },
  },
};

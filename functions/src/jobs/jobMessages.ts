import type { Assignment } from '@orada/domain';
import { mapValues } from 'es-toolkit';

import type { UserMessage } from '../notifications/notifyUser';

const CANCELLATION_TEXTS = {
  job_cancelled: {
    en: {
      title: 'One of your jobs was cancelled',
      body: 'You no longer need to make this visit. Open Orada to see which job, and why.',
    },
    tr: {
      title: 'İşlerinizden biri iptal edildi',
      body: 'Bu ziyareti yapmanıza gerek kalmadı. İşi ve nedenini görmek için Orada’yı açın.',
    },
  },
  unassigned: {
    en: {
      title: 'A job is no longer assigned to you',
      body: 'You no longer need to make this visit. Open Orada to see which job, and why.',
    },
    tr: {
      title: 'Bir işteki atamanız kaldırıldı',
      body: 'Bu ziyareti yapmanıza gerek kalmadı. İşi ve nedenini görmek için Orada’yı açın.',
    },
  },
};

export function createCancellationMessage(
  assignment: Assignment,
  cancelReason: keyof typeof CANCELLATION_TEXTS,
): UserMessage {
  const push = CANCELLATION_TEXTS[cancelReason];
  return {
    push,
    target: { screen: 'job', assignmentId: assignment.id },
    email: mapValues(push, ({ title, body }) => ({ subject: title, text: `${title}.\n\n${body}` })),
  };
}

export function createAmendmentMessage(assignment: Assignment): UserMessage {
  return {
    push: {
      en: { title: 'One of your jobs changed', body: 'Check its pin and deadline before you go.' },
      tr: {
        title: 'İşlerinizden biri güncellendi',
        body: 'Yola çıkmadan önce konumu ve son tarihi kontrol edin.',
      },
    },
    target: { screen: 'job', assignmentId: assignment.id },
  };
}

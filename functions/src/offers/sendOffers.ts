import {
  SECOND_MS,
  SEND_OFFERS_JOB_COUNT,
  SEND_OFFERS_TIMEOUT_MS,
  type SendResult,
} from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { notifyRecipients } from './notifyRecipients';
import { sendOfferPage } from './sendOfferPage';

/** Bounds the work of one call. A job with few candidates takes one page. */
const MAX_PAGE_COUNT = SEND_OFFERS_JOB_COUNT;

export const sendOffers = defineCallable(
  'sendOffers',
  { callers: ['admin'], memory: '512MiB', timeoutSeconds: SEND_OFFERS_TIMEOUT_MS / SECOND_MS },
  async (context, { sendId, jobIds }) => {
    const results: SendResult[] = [];
    for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
      const jobId = jobIds[results.length];
      if (jobId === undefined) break;
      const { recipients, outboxEntry, result } = await sendOfferPage(context, sendId, jobId);
      if (outboxEntry) await notifyRecipients(context, outboxEntry, recipients);
      if (result) results.push(result);
    }
    return { results };
  },
);

import { z } from 'zod/v3';

import type { CallableContracts } from '../contract';
import {
  assignmentSchema,
  countSchema,
  DECLINE_REASONS,
  emptyInputSchema,
  formTemplateSchema,
  idSchema,
  instantSchema,
  RELEASE_REASONS,
} from '../model';
import { jobCriteriaSchema } from './matching';

/** The most jobs that one `sendOffers` call takes. */
export const SEND_OFFERS_JOB_COUNT = 10;
export const SEND_OFFERS_TIMEOUT_MS = 120_000;

const sendResultSchema = z.object({
  jobId: idSchema,
  /** `job_changed`: an edit, a newer send or its own expiry ended this send before it finished. */
  outcome: z.enum(['sent', 'job_not_open', 'job_changed', 'window_ended']),
  /** Offers created by all calls with this `sendId`. */
  offerCount: countSchema,
  /** Matching inspectors who already hold an offer, or who are excluded from the job. */
  skippedCount: countSchema,
});
export type SendResult = z.infer<typeof sendResultSchema>;

export const OFFER_CONTRACTS = {
  sendOffers: {
    input: z.object({
      /** Random. Shared by all calls and retries of one send. */
      sendId: idSchema,
      jobIds: z.array(idSchema).min(1).max(SEND_OFFERS_JOB_COUNT),
    }),
    /** Results for a prefix of `jobIds`, which can be empty. The caller sends the rest again. */
    output: z.object({ results: z.array(sendResultSchema) }),
  },
  countMatchingInspectors: {
    input: jobCriteriaSchema,
    output: z.object({ inspectorCount: countSchema }),
  },
  acceptOffer: {
    input: z.object({ offerId: idSchema }),
    output: z.object({ assignment: assignmentSchema, template: formTemplateSchema }),
  },
  declineOffer: { input: z.object({ offerId: idSchema }), output: z.null() },
  setDeclineReason: {
    input: z.object({ offerId: idSchema, reason: z.enum(DECLINE_REASONS) }),
    output: z.null(),
  },
  releaseAssignment: {
    input: z.object({ assignmentId: idSchema, reason: z.enum(RELEASE_REASONS) }),
    output: z.null(),
  },
  getServerTime: { input: emptyInputSchema, output: z.object({ serverTime: instantSchema }) },
} satisfies CallableContracts;

export const OFFER_REFUSAL_REASONS = [
  'offer_not_declined',
  'release_after_submission',
  'unavailable',
] as const;

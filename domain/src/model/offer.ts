import { z } from 'zod/v3';

import { deriveId } from './deriveId';
import { jobTermsSchema } from './job';
import { idSchema, instantSchema } from './primitives';

export const OFFER_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'withdrawn'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const DECLINE_REASONS = [
  'too_far',
  'fee_too_low',
  'bad_timing',
  'not_my_field',
  'other',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const offerSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  inspectorId: idSchema,
  /** `Job.offerRound` at sending. */
  round: z.number().int().positive(),
  job: jobTermsSchema,
  status: z.enum(OFFER_STATUSES),
  sentAt: instantSchema,
  expiresAt: instantSchema,
  /** Time at which the status left `sent`. */
  closedAt: instantSchema.nullable(),
  /** Time at which the offer was withdrawn because another inspector accepted the job. */
  lostAt: instantSchema.nullable(),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

/** The id is deterministic, so an interrupted send can be repeated without duplicates. */
export function getOfferId(jobId: string, inspectorId: string, sendNumber: number): string {
  return deriveId([jobId, inspectorId, sendNumber]);
}

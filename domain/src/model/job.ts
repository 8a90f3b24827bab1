import { z } from 'zod/v3';

import { COMPANY_CATEGORIES, EXPERTISE_TAGS, JOB_TYPES } from '../catalogues';
import { DAY_MS } from '../time';
import {
  amountMinorSchema,
  countSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives';
import { formSummarySchema } from './template';

export const JOB_STATUSES = ['open', 'assigned', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const DEFAULT_SITE_RADIUS_M = 200;

export const siteSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.number().int().positive(),
});
export type Site = z.infer<typeof siteSchema>;

/** The part of a job that an offer reveals. It does not identify the client. */
export const jobTermsSchema = siteSchema.extend({
  companyCategory: z.enum(COMPANY_CATEGORIES),
  type: z.enum(JOB_TYPES),
  brief: z.string(),
  address: z.string(),
  windowStart: instantSchema,
  windowEnd: instantSchema,
  feeMinor: amountMinorSchema,
  currency: z.literal('TRY'),
  tags: z.array(z.enum(EXPERTISE_TAGS)),
  form: formSummarySchema,
});
export type JobTerms = z.infer<typeof jobTermsSchema>;

/** The part of a job that an assignment reveals. */
export const jobSnapshotSchema = jobTermsSchema.extend({
  companyId: idSchema,
  companyName: z.string(),
  title: z.string(),
  templateId: idSchema,
  templateVersion: z.number().int().positive(),
});
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;

export const jobSchema = jobSnapshotSchema.extend({
  id: idSchema,
  status: z.enum(JOB_STATUSES),
  requiresExpertise: z.boolean(),
  /** Increases when an open job is edited and when a job is reopened. */
  offerRound: z.number().int().positive(),
  /** Number of sends in all rounds. Part of each offer's id. */
  sendCount: countSchema,
  /** Expiry of the latest send of this round, or null if the round has none. */
  offersExpireAt: instantSchema.nullable(),
  /** The assignment that is not cancelled, if any. */
  assignmentId: idSchema.nullable(),
  /** The cancelled assignment that reopened the job, until the next send. */
  cancelledAssignmentId: idSchema.nullable(),
  /**
   * The instant from which the job needs an administrator's action, or null if it never will.
   * Without active offers it is in the past, with them it is `offersExpireAt`, and while an
   * inspector owes the form it is `getOverdueTime(job)`.
   */
  actionDueAt: instantSchema.nullable(),
  searchTokens: z.array(z.string()),
  createdAt: instantSchema,
  /** Time of the latest edit by an administrator. Initially `createdAt`. */
  editedAt: instantSchema,
});
export type Job = z.infer<typeof jobSchema>;

/** A form submitted offline can arrive until 24 h after the window. */
export function getOverdueTime(job: Pick<JobTerms, 'windowEnd'>): number {
  return job.windowEnd + DAY_MS;
}

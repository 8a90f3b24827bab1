import { z } from 'zod/v3';

import { EXPERTISE_TAGS, JOB_TYPES } from '../catalogues';
import { LIMITS } from '../limits';
import {
  amountMinorSchema,
  idSchema,
  instantSchema,
  type Job,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../model';

/** A smaller radius is within the error of a phone's position indoors. */
export const MIN_SITE_RADIUS_M = 50;
export const MAX_SITE_RADIUS_M = 5_000;
export const MAX_FEE_MINOR = 9_999_999_00;

/** What differs between the jobs of one import. */
export const branchSchema = z.object({
  title: nameSchema,
  address: z.string().trim().min(1).max(LIMITS.addressLength),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Branch = z.infer<typeof branchSchema>;

/** What the jobs of one import share. */
export const jobSettingsSchema = z.object({
  companyId: idSchema,
  type: z.enum(JOB_TYPES),
  brief: z.string().trim().min(1).max(LIMITS.briefLength),
  templateId: idSchema,
  templateVersion: z.number().int().positive(),
  radiusM: z.number().int().min(MIN_SITE_RADIUS_M).max(MAX_SITE_RADIUS_M),
  windowStart: instantSchema,
  windowEnd: instantSchema,
  feeMinor: amountMinorSchema.max(MAX_FEE_MINOR),
  tags: z.array(z.enum(EXPERTISE_TAGS)).max(EXPERTISE_TAGS.length),
  requiresExpertise: z.boolean(),
});
export type JobSettings = z.infer<typeof jobSettingsSchema>;

/** Everything that an administrator enters for a job. */
export const jobInputSchema = jobSettingsSchema.merge(branchSchema);
export type JobInput = z.infer<typeof jobInputSchema>;

/** The fields that can change after an inspector has accepted the job. */
export const jobAmendmentSchema = jobInputSchema.pick({
  lat: true,
  lng: true,
  radiusM: true,
  windowEnd: true,
});
export type JobAmendment = z.infer<typeof jobAmendmentSchema>;

type JobSettingsFailure = 'window_reversed' | 'window_in_past' | 'tags_required';
type JobAmendmentFailure = 'radius_narrowed' | 'window_shortened';

/** Returns every violated rule that involves several fields or the current time. */
export function validateJobSettings(
  settings: Pick<JobSettings, 'windowStart' | 'windowEnd' | 'tags' | 'requiresExpertise'>,
  now: number,
): JobSettingsFailure[] {
  const failures: JobSettingsFailure[] = [];
  if (settings.windowEnd <= settings.windowStart) failures.push('window_reversed');
  else if (settings.windowEnd <= now) failures.push('window_in_past');
  if (settings.requiresExpertise && settings.tags.length === 0) failures.push('tags_required');
  return failures;
}

/** An amendment must not make the job harder than the one that the inspector accepted. */
export function validateJobAmendment(
  job: Pick<Job, 'radiusM' | 'windowEnd'>,
  amendment: Pick<JobAmendment, 'radiusM' | 'windowEnd'>,
): JobAmendmentFailure[] {
  const failures: JobAmendmentFailure[] = [];
  if (amendment.radiusM < job.radiusM) failures.push('radius_narrowed');
  if (amendment.windowEnd < job.windowEnd) failures.push('window_shortened');
  return failures;
}

/** Returns the texts that the job search matches. */
export function listJobSearchTexts(job: Pick<Job, 'title' | 'companyName' | 'address'>): string[] {
  return [job.title, job.companyName, job.address];
}

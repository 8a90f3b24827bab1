import type { z } from 'zod/v3';

import type { ExpertiseTag } from '../catalogues';
import { calculateDistanceM } from '../geometry';
import { inspectorSchema, jobSchema } from '../model';

export const jobCriteriaSchema = jobSchema.pick({
  type: true,
  lat: true,
  lng: true,
  tags: true,
  requiresExpertise: true,
});
export type JobCriteria = z.infer<typeof jobCriteriaSchema>;

export const matchProfileSchema = inspectorSchema.pick({
  status: true,
  deletionStartedAt: true,
  types: true,
  expertise: true,
  homeLat: true,
  homeLng: true,
  radiusKm: true,
});
type MatchProfile = z.infer<typeof matchProfileSchema>;

export function listSharedTags(
  job: Pick<JobCriteria, 'tags'>,
  expertise: ExpertiseTag[],
): ExpertiseTag[] {
  return job.tags.filter((tag) => expertise.includes(tag));
}

/** The exact matching rule. The grid index only narrows the inspectors that it is applied to. */
export function isMatch(job: JobCriteria, inspector: MatchProfile): boolean {
  const home = { lat: inspector.homeLat, lng: inspector.homeLng };
  return (
    inspector.status === 'approved' &&
    inspector.deletionStartedAt === null &&
    inspector.types.includes(job.type) &&
    calculateDistanceM(home, job) <= inspector.radiusKm * 1000 &&
    (!job.requiresExpertise || listSharedTags(job, inspector.expertise).length > 0)
  );
}

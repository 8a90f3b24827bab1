import { z } from 'zod/v3';

import { deriveId } from './deriveId';
import { type Job, jobSnapshotSchema, siteSchema } from './job';
import { countSchema, idSchema, instantSchema } from './primitives';

export const ASSIGNMENT_STATUSES = [
  'assigned',
  'in_progress',
  'submitted',
  'returned',
  'approved',
  'cancelled',
] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

/** Statuses in which no form has been submitted yet. */
export const UNSUBMITTED_STATUSES: AssignmentStatus[] = ['assigned', 'in_progress'];
/** Statuses in which the inspector can edit and submit the form. */
export const EDITABLE_STATUSES: AssignmentStatus[] = [...UNSUBMITTED_STATUSES, 'returned'];
/** Statuses that are not final. */
export const ACTIVE_STATUSES: AssignmentStatus[] = [...EDITABLE_STATUSES, 'submitted'];

const CANCEL_REASONS = [
  'released',
  'unassigned',
  'rejected',
  'job_cancelled',
  'account_deleted',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const RELEASE_REASONS = ['cannot_make_it', 'site_closed', 'pin_is_wrong', 'other'] as const;
export type ReleaseReason = (typeof RELEASE_REASONS)[number];

export const assignmentSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  inspectorId: idSchema,
  job: jobSnapshotSchema,
  /** Every pin and radius that the job has had since acceptance. `siteVersion` is an index. */
  sites: z.array(siteSchema).min(1),
  status: z.enum(ASSIGNMENT_STATUSES),
  acceptedAt: instantSchema,
  /** Server time of the latest change to this document. */
  updatedAt: instantSchema,
  submissionCount: countSchema,
  latestSubmissionId: idSchema.nullable(),
  /** `submittedAt` of the latest submission. */
  submittedAt: instantSchema.nullable(),
  /** Time of the latest approval, return or rejection. */
  reviewedAt: instantSchema.nullable(),
  /** The note of the latest return. */
  reviewNote: z.string().nullable(),
  flaggedQuestionIds: z.array(idSchema),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** The administrator's explanation of a cancellation. */
  cancelNote: z.string().nullable(),
  releaseReason: z.enum(RELEASE_REASONS).nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** Returns the index of the current pin and radius in `assignment.sites`. */
export function getSiteVersion(assignment: Pick<Assignment, 'sites'>): number {
  return assignment.sites.length - 1;
}

/** A job has at most one assignment per offer round. */
export function getAssignmentId(jobId: string, offerRound: number): string {
  return deriveId([jobId, offerRound]);
}

export function createAssignment(job: Job, inspectorId: string, acceptedAt: number): Assignment {
  return {
    id: getAssignmentId(job.id, job.offerRound),
    jobId: job.id,
    inspectorId,
    job: jobSnapshotSchema.parse(job),
    sites: [siteSchema.parse(job)],
    status: 'assigned',
    acceptedAt,
    updatedAt: acceptedAt,
    submissionCount: 0,
    latestSubmissionId: null,
    submittedAt: null,
    reviewedAt: null,
    reviewNote: null,
    flaggedQuestionIds: [],
    cancelReason: null,
    cancelNote: null,
    releaseReason: null,
  };
}

import { calculateDistanceM } from '../geometry';
import {
  type Assignment,
  EDITABLE_STATUSES,
  getSiteVersion,
  type Inspector,
  type Site,
  type Submission,
} from '../model';
import { selectVisibleAnswers } from './answers';
import { findContentViolation } from './contentRules';
import type { FrozenForm, RuleViolation } from './contracts';
import { CLOCK_TOLERANCE_MS, getProofExpiry, validateLocationProof } from './locationProof';
import type { FormSections } from './visibility';

const MAX_DISTANCE_DIFFERENCE_M = 5;

type Proof = FrozenForm['proof'];

/** What the server knows when a form arrives. */
interface Receipt {
  assignment: Assignment;
  template: FormSections;
  inspector: Pick<Inspector, 'status' | 'suspendedAt'>;
  /** `fixTime` of the assignment's latest submission, or null before the first. */
  previousFixTime: number | null;
  receivedAt: number;
}

type Evaluation = { ok: true; submission: Submission } | { ok: false; violation: RuleViolation };

/** Returns why an assignment in this status accepts no new work. */
export function findStatusViolation({ status }: Pick<Assignment, 'status'>): RuleViolation | null {
  if (EDITABLE_STATUSES.includes(status)) return null;
  return {
    reason: status === 'submitted' ? 'form_already_received' : 'assignment_closed',
    message: `assignment status must be ${EDITABLE_STATUSES.join(' or ')}, is ${status}`,
  };
}

/** Returns the first failure of the location rule, measured to `site`. */
export function findLocationViolation(
  proof: Proof,
  { job }: Pick<Assignment, 'job'>,
  site: Site,
): RuleViolation | null {
  const [failure] = validateLocationProof(proof, { ...job, ...site });
  const distanceM = calculateDistanceM(proof, site);
  const isDistanceConfirmed = Math.abs(distanceM - proof.distanceM) <= MAX_DISTANCE_DIFFERENCE_M;
  if (failure === 'outside_radius' || !isDistanceConfirmed) {
    return {
      reason: 'location_mismatch',
      message: `distanceM is ${distanceM}, received ${proof.distanceM}; radiusM is ${site.radiusM}`,
    };
  }
  return failure ? { reason: failure, message: `location proof failed with ${failure}` } : null;
}

function isFixAfterReturn({ fixTime }: Proof, { assignment, previousFixTime }: Receipt): boolean {
  if (previousFixTime === null) return true;
  return fixTime > previousFixTime && fixTime >= (assignment.reviewedAt ?? 0) - CLOCK_TOLERANCE_MS;
}

function findProofViolation(proof: Proof, site: Site, receipt: Receipt): RuleViolation | null {
  const { submittedAt, fixTime } = proof;
  const { inspector, receivedAt } = receipt;
  if (inspector.status === 'suspended' && submittedAt >= (inspector.suspendedAt ?? 0)) {
    const message = `submittedAt ${submittedAt} must be before suspendedAt ${inspector.suspendedAt}`;
    return { reason: 'inspector_suspended', message };
  }
  if (receivedAt > getProofExpiry(submittedAt)) {
    const message = `receivedAt ${receivedAt} is more than 24 h after submittedAt ${submittedAt}`;
    return { reason: 'proof_expired', message };
  }
  if (submittedAt > receivedAt + CLOCK_TOLERANCE_MS) {
    const message = `submittedAt ${submittedAt} is after receivedAt ${receivedAt}`;
    return { reason: 'stale_fix', message };
  }
  if (!isFixAfterReturn(proof, receipt)) {
    const message = `fixTime ${fixTime} must be after the return and the previous fixTime`;
    return { reason: 'fix_before_return', message };
  }
  return findLocationViolation(proof, receipt.assignment, site);
}

function shiftProof(proof: Proof, offsetMs: number): Proof {
  return { ...proof, submittedAt: proof.submittedAt + offsetMs, fixTime: proof.fixTime + offsetMs };
}

/**
 * Applies every rule to a form that is not a replay. A violation has the parameter `clockOffsetMs`
 * if only the clock correction caused it: a delayed request looks like a slow device clock.
 */
export function evaluateSubmission(
  form: FrozenForm & { clientSentAt: number },
  receipt: Receipt,
): Evaluation {
  const { assignment, template, receivedAt } = receipt;
  const violation = findStatusViolation(assignment) ?? findContentViolation(template, form);
  if (violation) return { ok: false, violation };

  const { siteVersion } = form.proof;
  const site = assignment.sites[siteVersion];
  if (!site) {
    const message = `siteVersion must be below ${assignment.sites.length}, received ${siteVersion}`;
    return { ok: false, violation: { reason: 'location_mismatch', message } };
  }

  const clockDifferenceMs = receivedAt - form.clientSentAt;
  const clockOffsetMs = Math.abs(clockDifferenceMs) > CLOCK_TOLERANCE_MS ? clockDifferenceMs : 0;
  const proof = shiftProof(form.proof, clockOffsetMs);
  const proofViolation = findProofViolation(proof, site, receipt);
  if (proofViolation) {
    const isCausedByShift = findProofViolation(form.proof, site, receipt) === null;
    const parameters = isCausedByShift ? { clockOffsetMs } : undefined;
    return { ok: false, violation: { ...proofViolation, parameters } };
  }

  const submission: Submission = {
    id: form.submissionId,
    assignmentId: assignment.id,
    jobId: assignment.jobId,
    inspectorId: assignment.inspectorId,
    attemptNumber: assignment.submissionCount + 1,
    answers: selectVisibleAnswers(template, form.answers),
    photos: form.photos,
    submittedAt: proof.submittedAt,
    receivedAt,
    lat: proof.lat,
    lng: proof.lng,
    accuracyM: Number(proof.accuracyM),
    fixTime: proof.fixTime,
    distanceM: calculateDistanceM(proof, site),
    siteVersion,
    isSiteOutdated: siteVersion < getSiteVersion(assignment),
    clockOffsetMs,
  };
  return { ok: true, submission };
}

/** Returns `assignment` after it has received `submission`. */
export function applySubmission(assignment: Assignment, submission: Submission): Assignment {
  return {
    ...assignment,
    status: 'submitted',
    submissionCount: submission.attemptNumber,
    latestSubmissionId: submission.id,
    submittedAt: submission.submittedAt,
    updatedAt: submission.receivedAt,
  };
}

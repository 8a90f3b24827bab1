import { createHash } from 'node:crypto';

import {
  applySubmission,
  type Assignment,
  CALLABLE_CONTRACTS,
  createPendingEarning,
  DAY_MS,
  type Earning,
  evaluateSubmission,
  findPhotoFileViolation,
  findStoredPhotoViolation,
  findUploadViolation,
  type FormTemplate,
  type Inspector,
  type Job,
  type ParsedCallableInput,
  type PhotoMetadata,
  type RuleViolation,
  type Submission,
} from '@orada/domain';

import { ApiError } from '../../../app/src/services/api/ApiError';
import { getAssignmentTemplateVersionId } from '../../../app/src/services/fieldwork/records/Records';
import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import { buildAssignment, buildJob } from '../../../dev/seed/builders';

export type FieldworkCallable = 'getPhotoUrls' | 'startAssignment' | 'submitForm' | 'uploadPhoto';

interface ReceivedCall {
  caller: Inspector;
  name: FieldworkCallable;
  input: unknown;
}

function refuseViolation(violation: RuleViolation | null): void {
  if (violation) throw new ApiError(violation.reason, violation.parameters);
}

/** The server's documents in memory. The domain rules of the real functions decide every call. */
export class ModelServer {
  readonly assignments = new Map<string, Assignment>();
  readonly templates = new Map<string, FormTemplate>();
  readonly submissions: Submission[] = [];
  readonly earnings: Earning[] = [];
  readonly photos = new Map<string, PhotoMetadata & { assignmentId: string }>();
  readonly calls: ReceivedCall[] = [];
  readonly changeListeners = new ListenerSet<void>();
  isStoreRefusing = false;

  addAssignment(inspectorId: string, template: FormTemplate, job: Partial<Job> = {}): string {
    const assignment = buildAssignment(buildJob({ ...job, template }), inspectorId);
    this.templates.set(getAssignmentTemplateVersionId(assignment), template);
    this.saveAssignment(assignment);
    return assignment.id;
  }

  updateAssignment(assignmentId: string, changes: Partial<Assignment>): Assignment {
    const assignment = this.assignments.get(assignmentId)!;
    return this.saveAssignment({ ...assignment, ...changes, updatedAt: Date.now() });
  }

  returnAssignment(assignmentId: string): void {
    const job = { ...this.assignments.get(assignmentId)!.job, windowEnd: Date.now() + 3 * DAY_MS };
    this.updateAssignment(assignmentId, { status: 'returned', reviewedAt: Date.now(), job });
  }

  cancelAssignment(assignmentId: string): void {
    this.updateAssignment(assignmentId, { status: 'cancelled', cancelReason: 'job_cancelled' });
  }

  findSubmission(submissionId: string | null): Submission | undefined {
    return this.submissions.find(({ id }) => id === submissionId);
  }

  getInputs<Name extends FieldworkCallable>(name: Name) {
    const calls = this.calls.filter((call) => call.name === name);
    return calls.map((call) => call.input as ParsedCallableInput<Name>);
  }

  handleCall(call: ReceivedCall): unknown {
    this.calls.push(call);
    const input = CALLABLE_CONTRACTS[call.name].input.parse(call.input);
    return this[call.name](input as never, call.caller);
  }

  private startAssignment({ assignmentId }: ParsedCallableInput<'startAssignment'>) {
    const assignment = this.assignments.get(assignmentId)!;
    if (assignment.status !== 'assigned') return { assignment };
    return { assignment: this.updateAssignment(assignmentId, { status: 'in_progress' }) };
  }

  private submitForm(form: ParsedCallableInput<'submitForm'>, inspector: Inspector) {
    const assignment = this.assignments.get(form.assignmentId)!;
    if (this.findSubmission(form.submissionId)) return { assignment };
    const evaluation = evaluateSubmission(form, {
      assignment,
      inspector,
      template: this.templates.get(getAssignmentTemplateVersionId(assignment))!,
      previousFixTime: this.findSubmission(assignment.latestSubmissionId)?.fixTime ?? null,
      receivedAt: Date.now(),
    });
    if (!evaluation.ok) return refuseViolation(evaluation.violation);
    const { submission } = evaluation;
    this.submissions.push(submission);
    if (submission.attemptNumber === 1) {
      this.earnings.push(createPendingEarning(assignment, submission.receivedAt));
    }
    return { assignment: this.saveAssignment(applySubmission(assignment, submission)) };
  }

  private uploadPhoto(input: ParsedCallableInput<'uploadPhoto'>, inspector: Inspector) {
    const { assignmentId, photo } = input;
    const bytes = Buffer.from(input.base64, 'base64');
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    refuseViolation(findPhotoFileViolation(photo, { bytes, sha256 }));
    const storedPhoto = this.photos.get(photo.id);
    if (storedPhoto) {
      refuseViolation(findStoredPhotoViolation(photo, assignmentId, storedPhoto));
      return null;
    }
    refuseViolation(
      findUploadViolation(photo, {
        assignment: this.assignments.get(assignmentId)!,
        inspector,
        listedPhotos: this.submissions.flatMap((submission) => submission.photos),
        storedPhotoCount: this.photos.size,
      }),
    );
    if (this.isStoreRefusing) throw new ApiError('photo_store_refused');
    this.photos.set(photo.id, { ...photo, assignmentId });
    return null;
  }

  private getPhotoUrls({ photoIds }: ParsedCallableInput<'getPhotoUrls'>) {
    const entries = photoIds
      .filter((id) => this.photos.has(id))
      .map((id) => [id, `https://media.invalid/${id}`]);
    return { urlsByPhotoId: Object.fromEntries(entries) };
  }

  private saveAssignment(assignment: Assignment): Assignment {
    this.assignments.set(assignment.id, assignment);
    this.changeListeners.emitEvent();
    return assignment;
  }
}

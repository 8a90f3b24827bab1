import {
  type Assignment,
  findStatusViolation,
  type FrozenForm,
  getJsonByteLength,
  type Language,
} from '@orada/domain';

import type { PositionFix } from '../../../types/adapters';
import { ApiError } from '../../api/ApiError';
import type { FieldworkContext } from '../context';
import type { PhotoFiles } from '../photos/PhotoFiles';
import { type Attempt, EMPTY_DRAFT } from '../records/schemas';
import { freezeForm } from './freezeForm';
import { type QueueTask, QueueWorker } from './QueueWorker';
import { requireRefusal } from './requireRefusal';
import { calculateTransferTimeoutMs } from './timing';

/** Keeps an entry below the size that Android can read back, with 300 photos an attempt. */
const MAX_EARLIER_ATTEMPT_COUNT = 10;

function supersedeAttempt(attempt: Attempt): Attempt {
  const status = attempt.status === 'queued' ? 'withdrawn' : attempt.status;
  return { ...attempt, status, form: { ...attempt.form, answers: {} } };
}

/** Freezes forms and sends them. The worker sees an attempt only after it has been stored. */
export class SubmissionQueue {
  readonly worker: QueueWorker;
  /** By assignment id, the Submit tap that is being stored. A double tap shares its outcome. */
  private readonly pendingTaps = new Map<string, Promise<void>>();

  constructor(
    private readonly context: FieldworkContext,
    private readonly files: PhotoFiles,
    private readonly onReceived: (assignment: Assignment) => void,
  ) {
    this.worker = new QueueWorker(context, () => this.listTasks());
  }

  submitForm(assignmentId: string, fix: PositionFix, language: Language): Promise<void> {
    let tap = this.pendingTaps.get(assignmentId);
    if (!tap) {
      const clearTap = () => this.pendingTaps.delete(assignmentId);
      tap = this.enqueueForm(assignmentId, fix, language).finally(clearTap);
      this.pendingTaps.set(assignmentId, tap);
    }
    return tap;
  }

  async discardProof(assignmentId: string): Promise<void> {
    const attempt = this.context.records.attempts.get(assignmentId)?.at(-1);
    if (attempt) await this.updateAttempt(attempt.form, ['queued'], { status: 'withdrawn' });
  }

  async retrySubmission(assignmentId: string): Promise<void> {
    const attempt = this.context.records.attempts.get(assignmentId)?.at(-1);
    if (!attempt) return;
    await this.updateAttempt(attempt.form, ['refused'], { status: 'queued', refusal: null });
    await this.worker.drain();
  }

  private async enqueueForm(assignmentId: string, fix: PositionFix, language: Language) {
    const { clock, crypto, records, view } = this.context;
    const delivery = view.getWork(assignmentId)?.delivery;
    const isRepeatedTap = delivery && delivery.status !== 'refused';
    if (isRepeatedTap) return;

    const submittedAt = clock.now();
    await this.files.detectMissingFiles(assignmentId);
    // After a refusal the inspector continues from the draft, so it must hold all that is frozen.
    const isDraftStored = await records.drafts.flush(assignmentId);
    if (!isDraftStored) throw new Error(`draft of assignmentId ${assignmentId} is not stored`);

    const work = view.getWork(assignmentId);
    if (!work) throw new ApiError('assignment_closed');
    const { assignment, template, answers, formStatus } = work;
    const statusViolation = findStatusViolation(assignment);
    if (statusViolation) throw new ApiError(statusViolation.reason);
    if (!template || formStatus !== 'ready') {
      throw new Error(`formStatus must be ready, is ${formStatus}`);
    }
    // Waiting for the compression would leave the proof in memory only, where a kill loses it.
    if (work.photos.some((photo) => photo.previewUri !== null)) {
      throw new Error(`a photo of assignmentId ${assignmentId} is not stored yet`);
    }

    const { photos, editedAt } = records.drafts.get(assignmentId) ?? EMPTY_DRAFT;
    const content = { assignment, template, answers, photos, language };
    const form = freezeForm({ ...content, submissionId: crypto.createId(), fix, submittedAt });
    await this.appendAttempt({
      form,
      status: 'queued',
      refusal: null,
      priorSubmissionCount: assignment.submissionCount,
      draftEditedAt: editedAt,
      answerCount: Object.keys(form.answers).length,
    });
    this.worker.requestPass();
  }

  private listTasks(): QueueTask[] {
    return this.context.records.attempts
      .listValues()
      .flat()
      .filter((attempt) => attempt.status === 'queued')
      .sort((first, second) => first.form.proof.submittedAt - second.form.proof.submittedAt)
      .map(({ form }) => ({ id: form.submissionId, run: () => this.deliverForm(form) }));
  }

  private async deliverForm(form: FrozenForm): Promise<void> {
    const { view } = this.context;
    view.updateActivity(form.assignmentId, { isSending: true });
    try {
      const assignment = await this.sendForm(form).catch((error: unknown) => {
        // The server cannot tell a delayed request from a wrong clock, so it gets a second one.
        if ('clockOffsetMs' in requireRefusal(error).parameters) return this.sendForm(form);
        throw error;
      });
      this.onReceived(assignment);
      await this.updateAttempt(form, ['queued', 'withdrawn'], { status: 'sent' });
    } catch (error) {
      const refusal = requireRefusal(error);
      await this.updateAttempt(form, ['queued'], { status: 'refused', refusal });
    } finally {
      view.updateActivity(form.assignmentId, { isSending: false });
    }
  }

  private async sendForm(form: FrozenForm): Promise<Assignment> {
    const { clock, server } = this.context;
    const timeoutMs = calculateTransferTimeoutMs(getJsonByteLength(form));
    const input = { ...form, clientSentAt: clock.now() };
    return (await server.call('submitForm', input, { timeoutMs })).assignment;
  }

  private appendAttempt(attempt: Attempt): Promise<void> {
    return this.context.records.attempts.commit(attempt.form.assignmentId, (attempts = []) => [
      ...attempts.slice(-MAX_EARLIER_ATTEMPT_COUNT).map(supersedeAttempt),
      attempt,
    ]);
  }

  /** Applies `changes` to the attempt of `form` if its status is among `expectedStatuses`. */
  private async updateAttempt(
    { assignmentId, submissionId }: FrozenForm,
    expectedStatuses: Attempt['status'][],
    changes: Partial<Attempt>,
  ): Promise<void> {
    const { records } = this.context;
    if (!records.attempts.get(assignmentId)) return;
    const isTarget = ({ form, status }: Attempt) =>
      form.submissionId === submissionId && expectedStatuses.includes(status);
    await records.attempts.commit(assignmentId, (attempts = []) =>
      attempts.map((attempt) => (isTarget(attempt) ? { ...attempt, ...changes } : attempt)),
    );
  }
}

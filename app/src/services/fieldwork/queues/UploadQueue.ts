import {
  ACTIVE_STATUSES,
  type Assignment,
  EDITABLE_STATUSES,
  type PhotoMetadata,
  type RefusalReason,
} from '@orada/domain';

import { type FieldworkContext, getInspectorStatus } from '../context';
import type { PhotoFiles } from '../photos/PhotoFiles';
import { findCurrentAttempt, findReceivedAttempt } from '../records/attempts';
import type { UploadOutcomes } from '../records/schemas';
import { FILE_MISSING_REFUSAL } from '../view/describePhotos';
import { type QueueTask, QueueWorker } from './QueueWorker';
import { requireRefusal } from './requireRefusal';
import { calculateTransferTimeoutMs } from './timing';

type UploadOutcome = UploadOutcomes[string];

/** These end when the photo's form arrives or is returned, so they are retried like failures. */
const TEMPORARY_REFUSAL_REASONS: RefusalReason[] = ['form_already_received', 'inspector_suspended'];

/** Uploads the photos of drafts and submitted forms. Only final outcomes are stored. */
export class UploadQueue {
  readonly worker: QueueWorker;

  constructor(
    private readonly context: FieldworkContext,
    private readonly files: PhotoFiles,
  ) {
    this.worker = new QueueWorker(context, () => this.listTasks());
  }

  retryPhoto(assignmentId: string, photoId: string): void {
    this.clearRefusals(assignmentId, (id) => id === photoId);
    void this.worker.drain();
  }

  retryAllPhotos(): void {
    for (const assignmentId of this.context.records.uploads.listIds()) {
      this.clearRefusals(assignmentId, () => true);
    }
    void this.worker.drain();
  }

  countUnsentPhotos(): number {
    const { assignments, uploads } = this.context.records;
    return assignments.listValues().flatMap((assignment) => {
      const outcomes = uploads.get(assignment.id) ?? {};
      return this.listNeededPhotos(assignment).filter(({ id }) => outcomes[id] !== 'done');
    }).length;
  }

  /** Returns the photos that the server waits for, then those that it would accept early. */
  private listNeededPhotos(assignment: Assignment): PhotoMetadata[] {
    const { records } = this.context;
    if (!ACTIVE_STATUSES.includes(assignment.status)) return [];
    const attempts = records.attempts.get(assignment.id) ?? [];
    const currentAttempt = findCurrentAttempt(assignment, attempts);
    const acceptsDraftPhotos =
      EDITABLE_STATUSES.includes(assignment.status) &&
      getInspectorStatus(this.context) === 'approved';
    // If the record of what was submitted is damaged, the draft is the closest copy.
    const usesDraft = acceptsDraftPhotos || records.attempts.getFault(assignment.id) === 'damaged';
    const forms = [
      findReceivedAttempt(assignment, attempts)?.form,
      currentAttempt?.status === 'refused' ? undefined : currentAttempt?.form,
      usesDraft ? records.drafts.get(assignment.id) : undefined,
    ];
    const photos = forms.flatMap((form) => form?.photos ?? []);
    return [...new Map(photos.map((photo) => [photo.id, photo])).values()];
  }

  private listTasks(): QueueTask[] {
    const { assignments, uploads } = this.context.records;
    return assignments
      .listValues()
      .filter((assignment) => uploads.getFault(assignment.id) !== 'read_failed')
      .flatMap((assignment) =>
        this.listNeededPhotos(assignment)
          .filter((photo) => !uploads.get(assignment.id)?.[photo.id])
          .map((photo) => ({ id: photo.id, run: () => this.uploadPhoto(assignment.id, photo) })),
      );
  }

  private async uploadPhoto(assignmentId: string, photo: PhotoMetadata): Promise<void> {
    const { records, view } = this.context;
    const failedPhotoIds = new Set(view.getActivity(assignmentId).failedPhotoIds);
    view.updateActivity(assignmentId, { uploadingPhotoId: photo.id });
    try {
      const outcome = await this.sendPhoto(assignmentId, photo);
      failedPhotoIds.delete(photo.id);
      // The work may have been removed during the request.
      if (records.assignments.get(assignmentId)) {
        const outcomes = records.uploads.get(assignmentId);
        records.uploads.set(assignmentId, { ...outcomes, [photo.id]: outcome });
      }
    } catch (error) {
      failedPhotoIds.add(photo.id);
      throw error;
    } finally {
      const changes = { uploadingPhotoId: null, failedPhotoIds: [...failedPhotoIds] };
      view.updateActivity(assignmentId, changes);
    }
  }

  private async sendPhoto(assignmentId: string, photo: PhotoMetadata): Promise<UploadOutcome> {
    const { server } = this.context;
    const base64 = await this.files.readBase64(assignmentId, photo.id);
    if (base64 === null) {
      const uploadedPhotoIds = await server.fetchUploadedPhotoIds(assignmentId);
      return uploadedPhotoIds.includes(photo.id) ? 'done' : FILE_MISSING_REFUSAL;
    }
    try {
      const timeoutMs = calculateTransferTimeoutMs(base64.length);
      const input = { assignmentId, photo, base64 };
      await server.call('uploadPhoto', input, { timeoutMs, abortsOnTimeout: true });
      return 'done';
    } catch (error) {
      const refusal = requireRefusal(error);
      if (TEMPORARY_REFUSAL_REASONS.includes(refusal.reason)) throw error;
      return refusal;
    }
  }

  private clearRefusals(assignmentId: string, isSelected: (photoId: string) => boolean): void {
    const { uploads } = this.context.records;
    const entries = Object.entries(uploads.get(assignmentId) ?? {});
    const keptEntries = entries.filter(([id, outcome]) => outcome === 'done' || !isSelected(id));
    if (keptEntries.length < entries.length) {
      uploads.set(assignmentId, Object.fromEntries(keptEntries));
    }
  }
}

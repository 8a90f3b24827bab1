import { type AnswerValue, answerValueSchema, type PhotoMetadata } from '@orada/domain';

import type { FieldworkContext } from '../context';
import { type Draft, EMPTY_DRAFT } from '../records/schemas';

interface DraftEvents {
  onFirstEdit: () => void;
  onPhotoAdded: () => void;
}

/** Edits drafts. Every change is visible at once and saved in the background. */
export class Drafts {
  constructor(
    private readonly context: FieldworkContext,
    private readonly events: DraftEvents,
  ) {}

  setAnswer(assignmentId: string, questionId: string, value: AnswerValue | undefined): void {
    const answers = { ...this.getDraft(assignmentId).answers };
    if (!this.isEditable(assignmentId) || answers[questionId] === value) return;
    if (value === undefined) delete answers[questionId];
    // A value that JSON cannot hold, such as NaN, would make the whole draft unreadable.
    else answers[questionId] = answerValueSchema.parse(value);
    this.editDraft(assignmentId, { answers });
  }

  setSectionIndex(assignmentId: string, sectionIndex: number): void {
    const draft = this.getDraft(assignmentId);
    if (draft.sectionIndex !== sectionIndex) {
      this.saveDraft(assignmentId, { ...draft, sectionIndex });
    }
  }

  /** Records the photo even if the job was cancelled after it was picked. */
  addPhoto(assignmentId: string, photo: PhotoMetadata): void {
    this.insertPhoto(assignmentId, photo, this.getDraft(assignmentId).photos.length);
  }

  /** The file stays until the next start, so the returned function can restore the photo. */
  removePhoto(assignmentId: string, photoId: string): () => void {
    const { photos } = this.getDraft(assignmentId);
    const index = photos.findIndex(({ id }) => id === photoId);
    const photo = photos[index];
    if (photo && this.isEditable(assignmentId)) {
      this.editDraft(assignmentId, { photos: photos.filter(({ id }) => id !== photoId) });
    }
    return () => {
      if (photo && this.isEditable(assignmentId)) this.insertPhoto(assignmentId, photo, index);
    };
  }

  private insertPhoto(assignmentId: string, photo: PhotoMetadata, index: number): void {
    const { photos } = this.getDraft(assignmentId);
    if (photos.some(({ id }) => id === photo.id)) return;
    this.editDraft(assignmentId, {
      photos: [...photos.slice(0, index), photo, ...photos.slice(index)],
    });
    this.events.onPhotoAdded();
  }

  private editDraft(assignmentId: string, changes: Partial<Draft>): void {
    const draft = this.getDraft(assignmentId);
    // `editedAt` also identifies the revision, so it increases even if the clock is set back.
    const editedAt = Math.max(this.context.clock.now(), (draft.editedAt ?? 0) + 1);
    this.saveDraft(assignmentId, { ...draft, ...changes, editedAt });
    if (draft.editedAt === null) this.events.onFirstEdit();
  }

  /** Never replaces a draft that is loading, unreadable or waiting to be rebuilt. */
  private saveDraft(assignmentId: string, draft: Draft): void {
    const { records, view } = this.context;
    if (view.getWork(assignmentId)?.formStatus === 'ready') records.drafts.set(assignmentId, draft);
  }

  private getDraft(assignmentId: string): Draft {
    return this.context.records.drafts.get(assignmentId) ?? EMPTY_DRAFT;
  }

  private isEditable(assignmentId: string): boolean {
    return this.context.view.getWork(assignmentId)?.isEditable ?? false;
  }
}

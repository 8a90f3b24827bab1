import type { FormTemplate, Language } from '@orada/domain';

import type { FieldworkContext } from '../context';
import { EMPTY_DRAFT } from '../records/schemas';
import { rebuildDraft, toDraftFields } from './rebuildDraft';

/** Recreates a draft from a submitted copy of its form. */
export class DraftRecovery {
  constructor(
    private readonly context: FieldworkContext,
    private readonly onRecovered: (assignmentId: string) => Promise<void>,
  ) {}

  /** Rebuilds a returned form from the server. */
  async downloadDraft(submissionId: string, template: FormTemplate): Promise<void> {
    const { records, server, view } = this.context;
    const submission = await server.fetchSubmission(submissionId);
    const { assignmentId } = submission;
    const uploadedPhotoIds = await server.fetchUploadedPhotoIds(assignmentId);
    if (view.getWork(assignmentId)?.formStatus !== 'downloading') return;

    const outcomes = Object.fromEntries(uploadedPhotoIds.map((id) => [id, 'done' as const]));
    records.uploads.set(assignmentId, { ...records.uploads.get(assignmentId), ...outcomes });
    const localDraft = records.drafts.get(assignmentId) ?? EMPTY_DRAFT;
    const draft = rebuildDraft(template, submission, localDraft, this.getLanguage());
    records.drafts.set(assignmentId, draft);
    await this.onRecovered(assignmentId);
  }

  /** Replaces a damaged draft with the form of the latest Submit tap, or removes it. */
  async resetDamagedDraft(assignmentId: string): Promise<void> {
    const { records, view } = this.context;
    const work = view.getWork(assignmentId);
    if (!work?.template || work.formStatus !== 'damaged') return;
    const attempt = records.attempts.get(assignmentId)?.at(-1);
    if (!attempt) return records.drafts.remove(assignmentId);
    records.drafts.set(assignmentId, {
      ...EMPTY_DRAFT,
      ...toDraftFields(work.template, attempt.form, this.getLanguage()),
      editedAt: attempt.draftEditedAt,
    });
    await this.onRecovered(assignmentId);
  }

  private getLanguage(): Language {
    return this.context.account.getState().user?.language ?? 'tr';
  }
}

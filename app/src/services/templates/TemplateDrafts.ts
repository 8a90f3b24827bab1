import { countSchema, idSchema, instantSchema } from '@orada/domain';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../../types/adapters';
import { getUserKey } from '../storage/storageKeys';
import { StoredCollection } from '../storage/StoredCollection';
import { withCacheEviction } from '../storage/withCacheEviction';
import { type DraftContent, draftContentSchema } from './draftContent';

const templateDraftSchema = z.object({
  templateId: idSchema,
  /** The published version that the edits started from, or 0 for a new template. */
  baseVersion: countSchema,
  content: draftContentSchema,
  updatedAt: instantSchema,
});
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

type DraftAdapters = Pick<Adapters, 'storage' | 'crashReporter' | 'clock' | 'crypto'>;

interface TemplateDraftsState {
  drafts: TemplateDraft[];
  hasSaveError: boolean;
}

/** One administrator's unpublished edits. They exist only on this phone. */
export class TemplateDrafts {
  readonly store = createStore<TemplateDraftsState>(() => ({ drafts: [], hasSaveError: false }));
  private readonly collection: StoredCollection<TemplateDraft>;

  private constructor(
    private readonly adapters: DraftAdapters,
    userId: string,
  ) {
    this.collection = new StoredCollection({
      storage: withCacheEviction(adapters.storage, userId),
      crashReporter: adapters.crashReporter,
      keyPrefix: getUserKey(userId, 'templateDrafts/'),
      schema: templateDraftSchema,
      onChange: () => this.updateStore(),
    });
  }

  /**
   * Rejects if a read fails, so that no edit overwrites a draft that a retry could read.
   * A damaged draft is beyond repair: it is reported and counts as absent.
   */
  static async load(adapters: DraftAdapters, userId: string): Promise<TemplateDrafts> {
    const drafts = new TemplateDrafts(adapters, userId);
    const { collection } = drafts;
    await collection.load(await adapters.storage.getAllKeys());
    const unreadId = collection.listIds().find((id) => collection.getFault(id) === 'read_failed');
    if (unreadId) throw new Error(`cannot read the draft of template ${unreadId}`);
    return drafts;
  }

  getDraft(templateId: string): TemplateDraft | undefined {
    return this.collection.get(templateId);
  }

  /** Returns the id of the new template. */
  createDraft(content: DraftContent): string {
    const templateId = this.adapters.crypto.createId();
    this.saveDraft({ templateId, baseVersion: 0, content });
    return templateId;
  }

  saveDraft(draft: Omit<TemplateDraft, 'updatedAt'>): void {
    this.collection.set(draft.templateId, { ...draft, updatedAt: this.adapters.clock.now() });
  }

  removeDraft(templateId: string): void {
    this.collection
      .remove(templateId)
      .catch((error) => this.adapters.crashReporter.reportError(error));
  }

  /** Removes the draft. Edits made since `content` was sent stay, as edits to `version`. */
  markPublished({ templateId, content }: TemplateDraft, version: number): void {
    const currentDraft = this.getDraft(templateId);
    if (!currentDraft) return;
    if (currentDraft.content === content) this.removeDraft(templateId);
    else this.saveDraft({ ...currentDraft, baseVersion: version });
  }

  retrySaves(): Promise<void> {
    return this.collection.retry();
  }

  private updateStore(): void {
    const drafts = this.collection.listValues();
    const hasSaveError = drafts.some(
      ({ templateId }) => this.collection.getSaveState(templateId) === 'error',
    );
    this.store.setState({ drafts, hasSaveError });
  }
}

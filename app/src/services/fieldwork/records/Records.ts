import {
  type Assignment,
  assignmentSchema,
  type FormTemplate,
  formTemplateSchema,
  getTemplateVersionId,
} from '@orada/domain';
import { z } from 'zod/v3';

import type { Adapters, KeyValueStorage } from '../../../types/adapters';
import { getUserKey } from '../../storage/storageKeys';
import { StoredCollection } from '../../storage/StoredCollection';
import { withCacheEviction } from '../../storage/withCacheEviction';
import {
  type Attempt,
  attemptSchema,
  type Capture,
  captureSchema,
  type Draft,
  draftSchema,
  EMPTY_CAPTURE,
  type UploadOutcomes,
  uploadOutcomesSchema,
} from './schemas';

/** Returns the id of an assignment's template in `Records.templates`. */
export function getAssignmentTemplateVersionId({ job }: Assignment): string {
  return getTemplateVersionId(job.templateId, job.templateVersion);
}

/** What one user's fieldwork keeps in local storage. All but `templates` are by assignment id. */
export class Records {
  readonly assignments: StoredCollection<Assignment>;
  readonly templates: StoredCollection<FormTemplate>;
  readonly drafts: StoredCollection<Draft>;
  /** Oldest first. */
  readonly attempts: StoredCollection<Attempt[]>;
  readonly uploads: StoredCollection<UploadOutcomes>;
  readonly captures: StoredCollection<Capture>;
  private readonly storage: KeyValueStorage;

  constructor(
    { storage, crashReporter }: Pick<Adapters, 'storage' | 'crashReporter'>,
    userId: string,
    onWorkChange: (assignmentId: string) => void,
  ) {
    this.storage = withCacheEviction(storage, userId);
    const createCollection = <Value>(
      name: string,
      schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
      onChange = onWorkChange,
    ) => {
      const keyPrefix = `${getUserKey(userId, name)}/`;
      const options = { storage: this.storage, crashReporter, keyPrefix, schema, onChange };
      return new StoredCollection(options);
    };
    this.assignments = createCollection('assignments', assignmentSchema);
    this.templates = createCollection('templates', formTemplateSchema, (templateVersionId) => {
      for (const assignment of this.assignments.listValues()) {
        if (getAssignmentTemplateVersionId(assignment) === templateVersionId)
          onWorkChange(assignment.id);
      }
    });
    this.drafts = createCollection('drafts', draftSchema);
    this.attempts = createCollection('attempts', z.array(attemptSchema));
    this.uploads = createCollection('uploads', uploadOutcomesSchema);
    this.captures = createCollection('captures', captureSchema);
  }

  getCapture(assignmentId: string): Capture {
    return this.captures.get(assignmentId) ?? EMPTY_CAPTURE;
  }

  /** Ignores an assignment whose records have been removed. */
  updateCapture(assignmentId: string, changes: Partial<Capture>): void {
    if (!this.assignments.get(assignmentId)) return;
    this.captures.set(assignmentId, { ...this.getCapture(assignmentId), ...changes });
  }

  /** The assignment is last, so that an interrupted removal is found and repeated. */
  listWorkCollections() {
    return [this.captures, this.uploads, this.attempts, this.drafts, this.assignments];
  }

  /** Returns every assignment id that has any record, readable or not. */
  listAssignmentIds(): string[] {
    return [...new Set(this.listWorkCollections().flatMap((collection) => collection.listIds()))];
  }

  /** Rejects only if the keys cannot be listed. */
  async load(): Promise<void> {
    const storageKeys = await this.storage.getAllKeys();
    await Promise.all(this.listCollections().map((collection) => collection.load(storageKeys)));
  }

  /** Repeats every failed read and write, and waits for all writes. */
  async retry(): Promise<void> {
    await Promise.all(this.listCollections().map((collection) => collection.retry()));
  }

  async close(): Promise<void> {
    await Promise.all(this.listCollections().map((collection) => collection.close()));
  }

  private listCollections() {
    return [this.templates, ...this.listWorkCollections()];
  }
}

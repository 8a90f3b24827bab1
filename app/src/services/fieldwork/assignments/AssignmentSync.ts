import { ACTIVE_STATUSES, type Assignment, type FormTemplate } from '@orada/domain';
import { replaceEqualDeep } from '@tanstack/react-query';

import { type FieldworkContext, getInspectorStatus } from '../context';
import type { DraftRecovery } from '../drafts/DraftRecovery';
import type { PhotoFiles } from '../photos/PhotoFiles';
import { type QueueTask, QueueWorker } from '../queues/QueueWorker';
import { isWorkObsolete } from '../records/isWorkObsolete';
import { getAssignmentTemplateVersionId } from '../records/Records';

/** Keeps the stored assignments, and the forms that they need, in step with the server. */
export class AssignmentSync {
  readonly worker: QueueWorker;
  /** Assignments that have local records but were not in the latest list of active ones. */
  private unlistedIds = new Set<string>();

  constructor(
    private readonly context: FieldworkContext,
    private readonly files: PhotoFiles,
    private readonly draftRecovery: DraftRecovery,
    private readonly onFormDownloaded: (assignmentId: string) => Promise<void>,
  ) {
    this.worker = new QueueWorker(context, () => this.listTasks());
  }

  applySnapshot(activeAssignments: Assignment[]): void {
    const { records } = this.context;
    this.unlistedIds = new Set(records.listAssignmentIds());
    for (const { id, status } of records.assignments.listValues()) {
      if (!ACTIVE_STATUSES.includes(status)) this.unlistedIds.delete(id);
    }
    for (const assignment of activeAssignments) {
      this.unlistedIds.delete(assignment.id);
      this.storeAssignment(assignment);
    }
    this.worker.requestPass();
  }

  /** Stores the result of a callable, unless the listener has delivered a later state. */
  applyResponse(assignment: Assignment, template?: FormTemplate): void {
    const { assignments, templates } = this.context.records;
    const templateVersionId = getAssignmentTemplateVersionId(assignment);
    if (template && !templates.get(templateVersionId)) templates.set(templateVersionId, template);
    const stored = assignments.get(assignment.id);
    const isNewer =
      !stored ||
      assignment.updatedAt > stored.updatedAt ||
      assignment.submissionCount > stored.submissionCount;
    if (isNewer) this.storeAssignment(assignment);
    this.worker.requestPass();
  }

  /** Deletes the files and records of an assignment, and the templates that are then unused. */
  async removeWork(assignmentId: string): Promise<void> {
    const { records } = this.context;
    await this.files.deleteAssignmentFiles(assignmentId);
    for (const collection of records.listWorkCollections()) await collection.remove(assignmentId);
    for (const templateVersionId of records.templates.listIds()) {
      if (!this.isTemplateNeeded(templateVersionId))
        await records.templates.remove(templateVersionId);
    }
  }

  /** An unreadable assignment may need any template. */
  private isTemplateNeeded(templateVersionId: string): boolean {
    const { assignments } = this.context.records;
    return assignments.listIds().some((id) => {
      const assignment = assignments.get(id);
      return !assignment || getAssignmentTemplateVersionId(assignment) === templateVersionId;
    });
  }

  private storeAssignment(assignment: Assignment): void {
    const { assignments } = this.context.records;
    const stored = assignments.get(assignment.id);
    // A snapshot from before a submission can arrive after that submission's response.
    if (stored && assignment.submissionCount < stored.submissionCount) return;
    const isChanged = replaceEqualDeep(stored, assignment) !== stored;
    if (isChanged) assignments.set(assignment.id, assignment);
  }

  private listTasks(): QueueTask[] {
    const { records, view } = this.context;
    if (getInspectorStatus(this.context) !== 'approved') return [];
    const tasks = [...this.unlistedIds].map((id) => ({
      id: `fetch/${id}`,
      run: () => this.fetchFinalState(id),
    }));
    for (const assignment of records.assignments.listValues()) {
      const { id } = assignment;
      const work = view.getWork(id);
      if (isWorkObsolete(records, assignment)) {
        tasks.push({ id: `remove/${id}`, run: () => this.removeWork(id) });
      } else if (work?.formStatus === 'downloading') {
        tasks.push({ id: `download/${id}`, run: () => this.downloadForm(assignment) });
      } else if (assignment.status === 'assigned' && work?.assignment.status === 'in_progress') {
        tasks.push({ id: `start/${id}`, run: () => this.startAssignment(assignment) });
      }
    }
    return tasks;
  }

  private async fetchFinalState(assignmentId: string): Promise<void> {
    const { records, server } = this.context;
    const assignment = await server.fetchAssignment(assignmentId);
    const isStillUnlisted = this.unlistedIds.delete(assignmentId);
    if (!isStillUnlisted) return;
    const stored = records.assignments.get(assignmentId);
    if (assignment) this.storeAssignment(assignment);
    else if (stored) this.storeAssignment({ ...stored, status: 'cancelled' });
  }

  private async downloadForm(assignment: Assignment): Promise<void> {
    const { records, server, view } = this.context;
    const { id, latestSubmissionId } = assignment;
    const templateVersionId = getAssignmentTemplateVersionId(assignment);
    try {
      let template = records.templates.get(templateVersionId);
      if (!template) {
        template = await server.fetchTemplate(templateVersionId);
        records.templates.set(templateVersionId, template);
      }
      if (latestSubmissionId && view.getWork(id)?.formStatus === 'downloading') {
        await this.draftRecovery.downloadDraft(latestSubmissionId, template);
      }
      view.updateActivity(id, { hasDownloadFailed: false });
      void this.onFormDownloaded(id);
    } catch (error) {
      view.updateActivity(id, { hasDownloadFailed: true });
      throw error;
    }
  }

  private async startAssignment(stored: Assignment): Promise<void> {
    const { records, server } = this.context;
    const { assignment } = await server.call('startAssignment', { assignmentId: stored.id });
    // Anything that arrived during the request may be later than the response.
    if (records.assignments.get(stored.id) === stored) this.storeAssignment(assignment);
  }
}

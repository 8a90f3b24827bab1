import { AssignmentListener } from './assignments/AssignmentListener';
import { AssignmentSync } from './assignments/AssignmentSync';
import type { FieldworkContext } from './context';
import { DraftRecovery } from './drafts/DraftRecovery';
import { Drafts } from './drafts/Drafts';
import { PhotoCapture } from './photos/PhotoCapture';
import { PhotoFiles } from './photos/PhotoFiles';
import { PhotoProcessor } from './photos/PhotoProcessor';
import { PhotoUris } from './photos/PhotoUris';
import { SubmissionQueue } from './queues/SubmissionQueue';
import { UploadQueue } from './queues/UploadQueue';

/** Creates the modules of fieldwork and connects each one's events to those that react. */
export function createModules(context: FieldworkContext) {
  const files = new PhotoFiles(context);
  const uploads = new UploadQueue(context, files);
  const draftRecovery = new DraftRecovery(context, resumePhotoWork);
  const sync = new AssignmentSync(context, files, draftRecovery, resumePhotoWork);
  const listener = new AssignmentListener(context, (assignments) => {
    sync.applySnapshot(assignments);
    uploads.worker.requestPass();
  });
  const drafts = new Drafts(context, {
    onFirstEdit: () => sync.worker.requestPass(),
    onPhotoAdded: () => uploads.worker.requestPass(),
  });
  const processor = new PhotoProcessor(context, files, drafts);
  const submissions = new SubmissionQueue(context, files, (assignment) => {
    // A late response must not bring back work that has been removed.
    if (context.records.attempts.get(assignment.id)) sync.applyResponse(assignment);
    uploads.worker.requestPass();
  });
  const capture = new PhotoCapture(context, processor);
  const photoUris = new PhotoUris(context, files);

  /** Resumes the compression and the uploads that waited for a form to become ready. */
  async function resumePhotoWork(assignmentId: string): Promise<void> {
    await processor.processPendingPhotos();
    await files.detectMissingFiles(assignmentId);
    uploads.worker.requestPass();
  }

  return {
    capture,
    draftRecovery,
    drafts,
    files,
    listener,
    photoUris,
    processor,
    submissions,
    sync,
    uploads,
  };
}

export type FieldworkModules = ReturnType<typeof createModules>;

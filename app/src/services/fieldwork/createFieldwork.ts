import { isDeliveryPending } from '../myJobs/deliveries';
import type { FieldworkAdapters, FieldworkContext } from './context';
import { createModules } from './createModules';
import type { Fieldwork } from './Fieldwork';
import { FieldworkLifecycle } from './FieldworkLifecycle';
import type { FieldworkServer } from './FieldworkServer';
import { Records } from './records/Records';
import { WorkView } from './view/WorkView';

export function createFieldwork(
  adapters: FieldworkAdapters,
  userId: string,
  server: FieldworkServer,
  account: FieldworkContext['account'],
): Fieldwork {
  const records: Records = new Records(adapters, userId, (id) => view.refreshWork(id));
  const view = new WorkView(records, adapters.clock);
  const context = { ...adapters, userId, account, server, records, view };
  const modules = createModules(context);
  const lifecycle = new FieldworkLifecycle(context, modules);
  const { capture, drafts, processor, submissions, sync, uploads } = modules;

  return {
    store: view.store,
    start: () => lifecycle.start(),
    stop: () => lifecycle.stop(),

    storeAssignment: (assignment, template) => sync.applyResponse(assignment, template),
    discardWork: (id) => sync.removeWork(id),
    async refreshAssignments() {
      await Promise.all([modules.listener.restart(), sync.worker.drain()]);
    },

    setAnswer: (id, questionId, value) => drafts.setAnswer(id, questionId, value),
    setSectionIndex: (id, sectionIndex) => drafts.setSectionIndex(id, sectionIndex),
    retryStorage: () => lifecycle.retryStorage(),
    resetDamagedDraft: (id) => modules.draftRecovery.resetDamagedDraft(id),

    capturePhotos: (target, source) => capture.capturePhotos(target, source),
    dismissInterruptedCapture: () => capture.dismissInterruptedCapture(),
    removePhoto(id, photoId) {
      // On a full disk a photo can be pending, in the unwritten draft, or both.
      const restorePendingPhoto = processor.removePendingPhoto(id, photoId);
      const restoreDraftPhoto = drafts.removePhoto(id, photoId);
      return () => {
        restoreDraftPhoto();
        restorePendingPhoto();
      };
    },
    retryPhoto: (id, photoId) => uploads.retryPhoto(id, photoId),
    getPhotoUri: (id, photoId) => modules.photoUris.getPhotoUri(id, photoId),

    submitForm: (id, fix, language) => submissions.submitForm(id, fix, language),
    discardProof: (id) => submissions.discardProof(id),
    retrySubmission: (id) => submissions.retrySubmission(id),
    sendNow() {
      uploads.retryAllPhotos();
      return submissions.worker.drain();
    },
    async drainQueues() {
      // Forms go first: a background task can be ended at any time, and only proofs expire.
      await submissions.worker.drain();
      await processor.processPendingPhotos();
      await uploads.worker.drain();
      await records.retry();
    },
    getUnsentWork() {
      const works = Object.values(view.store.getState().workById);
      return {
        draftCount: works.filter((work) => work.isEditable && work.hasUnsentEdits).length,
        queuedFormCount: works.filter(({ delivery }) => isDeliveryPending(delivery)).length,
        photoCount: uploads.countUnsentPhotos(),
      };
    },
  };
}

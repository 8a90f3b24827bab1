import type { Assignment, Inspector } from '@orada/domain';

import { server } from '../../../tests/support/server';
import {
  addVisit,
  buildForm,
  buildUpload,
  updateAssignment,
} from '../../../tests/support/server/fieldworkCalls';
import { deleteAssignmentPhotos } from './assignmentPhotos';
import { getPendingUploads } from './pendingUploads';

let inspector: Inspector;
let assignment: Assignment;

/** The form lists `listed`, which has arrived, and `late`, which has not. */
let lateUpload: ReturnType<typeof buildUpload>;

beforeEach(async () => {
  ({ inspector, assignment } = await addVisit());
  const listedUpload = buildUpload(assignment, { id: 'listed' });
  lateUpload = buildUpload(assignment, { id: 'late' });
  await server.call(inspector, 'uploadPhoto', listedUpload);
  await server.call(inspector, 'uploadPhoto', buildUpload(assignment, { id: 'unlisted' }));
  const photos = [listedUpload.photo, lateUpload.photo];
  await server.call(inspector, 'submitForm', buildForm(assignment, { photos }));
});

async function runRemoval() {
  await server.functions.removeUnreferencedPhotos.run({ scheduleTime: '' });
}

async function expectStoredPhotos(photoIds: string[]) {
  const photos = await server.readCollection('photos');
  expect(photos.map(({ id }) => id)).toEqual(photoIds);
  const storedKeys = (server.mediaStore.files as Map<string, Uint8Array>).keys();
  expect([...storedKeys]).toEqual(photos.map(({ storageKey }) => storageKey));
}

/** Stores the bytes of `late` without its document. */
async function interruptUpload() {
  jest.spyOn(server.mediaStore, 'upload').mockImplementationOnce(async (file, key) => {
    server.mediaStore.files.set(key, file);
    throw new Error('connection lost after the write');
  });
  await expect(server.call(inspector, 'uploadPhoto', lateUpload)).rejects.toThrow();
}

describe('the scheduled removal', () => {
  test.each(['approved', 'cancelled'] as const)(
    'deletes the unlisted photos of an assignment that is %s',
    async (status) => {
      await updateAssignment(assignment, { status });
      await runRemoval();
      await expectStoredPhotos(['listed']);
    },
  );

  test.each(['submitted', 'returned'] as const)(
    'keeps every photo of an assignment that is %s',
    async (status) => {
      await updateAssignment(assignment, { status });
      await runRemoval();
      await expectStoredPhotos(['listed', 'unlisted']);
    },
  );

  test('deletes the bytes of an interrupted upload whose assignment is gone', async () => {
    await deleteAssignmentPhotos(server.context, assignment.id);
    await interruptUpload();
    await server.collections.assignments.doc(assignment.id).delete();
    await runRemoval();
    await expectStoredPhotos([]);
  });

  test('keeps the bytes of a listed photo whose duplicate upload was interrupted', async () => {
    const { storageKey } = await server.readDocument('photos', 'listed');
    await getPendingUploads(server.context).doc(storageKey).set({ assignmentId: assignment.id });
    await updateAssignment(assignment, { status: 'approved' });
    await runRemoval();
    await expectStoredPhotos(['listed']);
  });
});

describe('deleteAssignmentPhotos', () => {
  test('deletes all documents and bytes, including those of an interrupted upload', async () => {
    await interruptUpload();
    await deleteAssignmentPhotos(server.context, assignment.id);
    await expectStoredPhotos([]);
  });

  test('keeps the photos of other assignments', async () => {
    await deleteAssignmentPhotos(server.context, 'other-assignment');
    await expectStoredPhotos(['listed', 'unlisted']);
  });
});

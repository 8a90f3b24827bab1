import { type Assignment, type Inspector, LIMITS, type RefusalReason } from '@orada/domain';

import { buildJpeg, EXIF_SEGMENT } from '../../../tests/support/buildJpeg';
import { expectRefusal, server } from '../../../tests/support/server';
import {
  addVisit,
  buildForm,
  buildUpload,
  suspendInspector,
  updateAssignment,
} from '../../../tests/support/server/fieldworkCalls';

let inspector: Inspector;
let assignment: Assignment;
let upload: ReturnType<typeof buildUpload>;

beforeEach(async () => {
  ({ inspector, assignment } = await addVisit());
  upload = buildUpload(assignment);
});

function uploadPhoto(input = upload) {
  return server.call(inspector, 'uploadPhoto', input);
}

async function readStoredBase64() {
  const { storageKey } = await server.readDocument('photos', upload.photo.id);
  return Buffer.from(server.mediaStore.files.get(storageKey)).toString('base64');
}

async function fillPhotoLimit() {
  const batch = server.firestore.batch();
  for (let index = 0; index < LIMITS.assignmentPhotoCount; index++) {
    batch.set(server.firestore.doc(`photos/photo-${index}`), { assignmentId: assignment.id });
  }
  await batch.commit();
}

test('an upload stores the bytes and a document with their owner', async () => {
  await uploadPhoto();
  expect(await readStoredBase64()).toBe(upload.base64);
  const owner = { assignmentId: assignment.id, jobId: assignment.jobId, inspectorId: inspector.id };
  expect(await server.readCollection('photos')).toMatchObject([{ ...upload.photo, ...owner }]);
});

test('a replay succeeds after the assignment has closed', async () => {
  await uploadPhoto();
  await updateAssignment(assignment, { status: 'approved' });
  await expect(uploadPhoto()).resolves.toBeNull();
});

test('stored bytes cannot be replaced', async () => {
  await uploadPhoto();
  const replacement = buildUpload(assignment, { id: upload.photo.id });
  await expectRefusal(uploadPhoto(replacement), 'photo_mismatch');
  expect(await readStoredBase64()).toBe(upload.base64);
});

test('of two concurrent files with one id, the recorded one keeps its bytes', async () => {
  const inputs = [upload, buildUpload(assignment, { id: upload.photo.id })];
  const results = await Promise.allSettled(inputs.map((input) => uploadPhoto(input)));
  const acceptedInputs = inputs.filter((_, index) => results[index].status === 'fulfilled');
  expect(acceptedInputs).toMatchObject([{ base64: await readStoredBase64() }]);
});

test.each<[string, Buffer, RefusalReason]>([
  ['is not a JPEG', Buffer.from('<html></html>'), 'photo_not_jpeg'],
  ['has EXIF', buildJpeg({ segments: [EXIF_SEGMENT] }), 'photo_has_metadata'],
  ['is above 3 MB', buildJpeg({ scanData: 'x'.repeat(LIMITS.photoBytes) }), 'photo_too_large'],
])('a file that %s is refused', async (_, file, reason) => {
  await expectRefusal(uploadPhoto(buildUpload(assignment, { file })), reason);
});

test('bytes that differ from the checksum are refused', async () => {
  const { base64 } = buildUpload(assignment);
  await expectRefusal(uploadPhoto({ ...upload, base64 }), 'photo_mismatch');
});

test('another inspector cannot upload to the assignment', async () => {
  const other = await server.seeder.addInspector();
  await expectRefusal(server.call(other, 'uploadPhoto', upload), 'not_found');
});

test.each(['approved', 'cancelled'] as const)('no photo is added once %s', async (status) => {
  await updateAssignment(assignment, { status });
  await expectRefusal(uploadPhoto(), 'assignment_closed');
});

test("a suspended inspector cannot upload a draft's photo", async () => {
  await suspendInspector(inspector.id);
  await expectRefusal(uploadPhoto(), 'inspector_suspended');
});

test('the 601st photo of an assignment is refused with the limit', async () => {
  await fillPhotoLimit();
  await expect(uploadPhoto()).rejects.toMatchObject({
    details: { reason: 'assignment_photo_limit', parameters: { limit: 600 } },
  });
});

test('a failing store gives a retryable error and records no photo', async () => {
  server.mediaStore.mode = 'fail';
  await expect(uploadPhoto()).rejects.not.toHaveProperty('details');
  expect(await server.readCollection('photos')).toEqual([]);
});

test('a refusing store gives a refusal', async () => {
  server.mediaStore.mode = 'refuse';
  await expectRefusal(uploadPhoto(), 'photo_store_refused');
});

describe('after the form has been submitted', () => {
  beforeEach(async () => {
    await server.call(inspector, 'submitForm', buildForm(assignment, { photos: [upload.photo] }));
  });

  test.each([
    ['from an approved inspector', async () => {}],
    ['from a suspended inspector', () => suspendInspector(inspector.id)],
    ["beyond the assignment's limit", fillPhotoLimit],
  ])('a listed photo is accepted %s', async (_, prepareState) => {
    await prepareState();
    await uploadPhoto();
    expect(await readStoredBase64()).toBe(upload.base64);
  });

  test('bytes that differ from the listing are refused', async () => {
    const replacement = buildUpload(assignment, { id: upload.photo.id });
    await expectRefusal(uploadPhoto(replacement), 'photo_mismatch');
  });

  test('an unlisted photo is refused', async () => {
    await expectRefusal(uploadPhoto(buildUpload(assignment)), 'form_already_received');
  });
});

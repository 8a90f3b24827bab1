import { DAY_MS, MINUTE_MS } from '@orada/domain';

import {
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getStorageKey,
  getWork,
  phone,
  reconnectPhone,
  server,
} from '../../../../../tests/support/fieldwork';

function getUploadStates() {
  return getWork().photos.map((photo) => photo.uploadState);
}

test('a photo waits as local while offline', async () => {
  phone.setOnline(false);
  await attachPhotos(1);
  expect(getUploadStates()).toEqual(['local']);
});

test('photos upload before the form is submitted', async () => {
  const photoIds = await attachPhotos(2);
  expect([...server.photos.keys()]).toEqual(photoIds);
});

test('a photo removed before its upload is never sent', async () => {
  phone.setOnline(false);
  const [photoId] = await attachPhotos(1);
  phone.fieldwork.removePhoto(assignmentId, photoId);
  await reconnectPhone();
  expect(server.photos.size).toBe(0);
});

test('an upload that a kill interrupts completes after the restart', async () => {
  phone.connection.requestFaults.stallCalls('uploadPhoto');
  await attachPhotos(1);
  expect(getUploadStates()).toEqual(['uploading']);
  phone.connection.requestFaults.clearFaults();
  await phone.restart();
  await flushWork();
  expect(getUploadStates()).toEqual(['done']);
});

test('the photos of a submitted form upload days later', async () => {
  phone.connection.requestFaults.failCalls('uploadPhoto');
  await attachPhotos(2);
  await completeAndSubmit();
  phone.setOnline(false);
  phone.connection.requestFaults.clearFaults();
  await jest.advanceTimersByTimeAsync(3 * DAY_MS);
  await reconnectPhone();
  expect(getWork().delivery).toMatchObject({ status: 'sent', uploadedPhotoCount: 2 });
});

test('the photos of a submitted form upload although its queue entry is damaged', async () => {
  phone.connection.requestFaults.failCalls('uploadPhoto');
  const photoIds = await attachPhotos(2);
  await completeAndSubmit();
  await phone.storage.setItem(getStorageKey('attempts'), '{');
  phone.connection.requestFaults.clearFaults();
  await phone.restart();
  await flushWork();
  expect([...server.photos.keys()]).toEqual(photoIds);
});

describe('when the store fails on photo 4 of 5', () => {
  let photoIds: string[];

  beforeEach(async () => {
    phone.setOnline(false);
    photoIds = await attachPhotos(5);
    phone.connection.requestFaults.failCalls('uploadPhoto', new RegExp(photoIds[3]));
    await reconnectPhone();
  });

  test('the other photos arrive', () => {
    expect(getUploadStates()).toEqual(['done', 'done', 'done', 'failed', 'done']);
  });

  test('only that photo is sent again', async () => {
    server.calls.length = 0;
    phone.connection.requestFaults.clearFaults();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(server.getInputs('uploadPhoto').map(({ photo }) => photo.id)).toEqual([photoIds[3]]);
  });
});

describe('a refused photo', () => {
  let photoId: string;

  beforeEach(async () => {
    server.isStoreRefusing = true;
    [photoId] = await attachPhotos(1);
    server.isStoreRefusing = false;
  });

  test('keeps its reason and is not retried by itself', async () => {
    await phone.restart();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    const expected = { uploadState: 'failed', refusal: { reason: 'photo_store_refused' } };
    expect(getWork().photos).toMatchObject([expected]);
  });

  test('is sent again by Retry', async () => {
    phone.fieldwork.retryPhoto(assignmentId, photoId);
    await flushWork();
    expect(getUploadStates()).toEqual(['done']);
  });

  test('is sent again by Send now', async () => {
    await phone.fieldwork.sendNow();
    await flushWork();
    expect(getUploadStates()).toEqual(['done']);
  });
});

describe('with 60 photos and every upload stalled', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    for (const questionId of ['shelves', 'entrance', 'checkout']) {
      await attachPhotos(20, questionId);
    }
    phone.connection.requestFaults.stallCalls('uploadPhoto');
  });

  test('the form still reaches submitted', async () => {
    await reconnectPhone();
    await completeAndSubmit();
    expect(server.assignments.get(assignmentId).status).toBe('submitted');
    expect(getWork().delivery).toMatchObject({ photoCount: 60, uploadedPhotoCount: 0 });
  });

  test('one file is read, however many triggers fire', async () => {
    const readBytes = jest.spyOn(phone.documentFiles, 'readBytes');
    await reconnectPhone();
    phone.lifecycle.setForeground(true);
    await phone.fieldwork.sendNow();
    void phone.fieldwork.drainQueues();
    await flushWork();
    expect(readBytes).toHaveBeenCalledTimes(1);
  });
});

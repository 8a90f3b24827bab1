import {
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getWork,
  phone,
  server,
} from '../../../../../tests/support/fieldwork';

describe('processing', () => {
  test('a thumbnail is available before compression ends', async () => {
    phone.imageCompressor.faults.stallCalls('compressImage');
    await attachPhotos(1);
    const [previewUri] = phone.disk.listTemporaryFiles();
    expect(getWork()).toMatchObject({ photos: [{ previewUri }], saveState: 'saving' });
  });

  test('photos are compressed one at a time', async () => {
    const compressImage = jest.spyOn(phone.imageCompressor, 'compressImage');
    phone.imageCompressor.faults.stallCalls('compressImage');
    await attachPhotos(3);
    await attachPhotos(3, 'entrance');
    expect(compressImage).toHaveBeenCalledTimes(1);
  });

  test('photos are compressed to 1600 px at quality 0.7', async () => {
    await attachPhotos(1);
    expect(phone.imageCompressor.requestedOptions).toEqual([{ maxEdgePx: 1600, quality: 0.7 }]);
  });

  test('an unreadable image fails alone', async () => {
    phone.imageCompressor.faults.failNextCall('compressImage');
    expect(await attachPhotos(3)).toHaveLength(2);
    expect(getWork().captureFailures).toEqual({ shelves: 'unreadable_image' });
  });

  test('no temporary file remains', async () => {
    await attachPhotos(2);
    expect(phone.disk.listTemporaryFiles()).toEqual([]);
  });

  test('a photo whose compression was killed is finished after the restart', async () => {
    phone.imageCompressor.faults.stallCalls('compressImage');
    const [id] = await attachPhotos(1);
    phone.imageCompressor.faults.clearFaults();
    await phone.restart();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ id, uploadState: 'done' }]);
  });

  test('a photo whose compression kills the app three times fails alone', async () => {
    phone.imageCompressor.faults.stallCalls('compressImage');
    const [, secondId] = await attachPhotos(2);
    for (let restartCount = 0; restartCount < 2; restartCount += 1) {
      await phone.restart();
      await flushWork();
    }
    phone.imageCompressor.faults.clearFaults();
    await phone.restart();
    await flushWork();
    expect(getWork()).toMatchObject({
      photos: [{ id: secondId, uploadState: 'done' }],
      captureFailures: { shelves: 'unreadable_image' },
    });
  });

  test('a photo that waited for its template is finished after the download', async () => {
    phone.imageCompressor.faults.stallCalls('compressImage');
    const [id] = await attachPhotos(1);
    phone.imageCompressor.faults.clearFaults();
    const storageKeys = await phone.storage.getAllKeys();
    await phone.storage.removeItem(storageKeys.find((key) => key.includes('/templates/')));
    await phone.restart();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ id, uploadState: 'done' }]);
  });
});

describe('a photo that does not fit on the disk', () => {
  let photoId: string;

  beforeEach(async () => {
    const resumeCompression = phone.imageCompressor.faults.stallCalls('compressImage');
    [photoId] = await attachPhotos(1);
    phone.disk.capacityBytes = 0;
    resumeCompression();
    await flushWork();
  });

  async function retryStorage() {
    await phone.fieldwork.retryStorage();
    await flushWork();
  }

  test('stays visible, and the form is shown as not saved', () => {
    const [previewUri] = phone.disk.listTemporaryFiles();
    const expected = { photos: [{ previewUri, isProcessing: false }], saveState: 'error' };
    expect(getWork()).toMatchObject(expected);
  });

  test.each([
    ['Retry', retryStorage],
    ['a return to the foreground', async () => phone.lifecycle.setForeground(true)],
    ['a restart', () => phone.restart()],
  ])('is attached by %s once there is space', async (_, triggerRetry) => {
    phone.disk.capacityBytes = Infinity;
    await triggerRetry();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ id: photoId, uploadState: 'done' }]);
  });

  test('is kept however many retries fail', async () => {
    for (let retryCount = 0; retryCount < 5; retryCount += 1) await retryStorage();
    expect(getWork().photos).toMatchObject([{ id: photoId }]);
  });

  test('asks for another photo if the system has purged the picked file', async () => {
    phone.disk.deleteFile(getWork().photos[0].previewUri);
    await retryStorage();
    const expected = { photos: [], captureFailures: { shelves: 'unreadable_image' } };
    expect(getWork()).toMatchObject(expected);
  });

  test('can be deleted, so that the form is submitted without it', async () => {
    phone.fieldwork.removePhoto(assignmentId, photoId);
    await completeAndSubmit();
    expect(server.submissions).toMatchObject([{ photos: [] }]);
  });

  test('is restored by Undo after its deletion', async () => {
    const undoRemoval = phone.fieldwork.removePhoto(assignmentId, photoId);
    undoRemoval();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ id: photoId }]);
  });
});

describe('a photo whose draft cannot be written', () => {
  let photoId: string;

  beforeEach(async () => {
    phone.storage.faults.failCalls('setItem', /drafts/);
    [photoId] = await attachPhotos(1);
    phone.storage.faults.clearFaults();
  });

  test('survives a kill', async () => {
    await phone.restart();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ id: photoId, previewUri: null }]);
  });

  test('can be deleted', () => {
    phone.fieldwork.removePhoto(assignmentId, photoId);
    expect(getWork().photos).toEqual([]);
  });
});

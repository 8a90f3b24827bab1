import {
  assignmentId,
  attachPhotos,
  flushWork,
  getWork,
  phone,
  setAnswers,
} from '../../../../../tests/support/fieldwork';

async function openCamera() {
  void phone.fieldwork.capturePhotos({ assignmentId, questionId: 'shelves' }, 'camera');
  await flushWork();
}

function getInterruptedCapture() {
  return phone.fieldwork.store.getState().interruptedCapture;
}

describe('picking', () => {
  test('a camera photo records its source and the current time', async () => {
    await openCamera();
    expect(getWork().photos).toMatchObject([{ source: 'camera', takenAt: Date.now() }]);
  });

  test('a library photo records its own capture time', async () => {
    phone.photoPicker.libraryTakenAt = 1_700_000_000_000;
    await attachPhotos(1);
    expect(getWork().photos).toMatchObject([{ source: 'library', takenAt: 1_700_000_000_000 }]);
  });

  test('an impossible capture time does not damage the draft', async () => {
    phone.photoPicker.libraryTakenAt = -1;
    await attachPhotos(1);
    await phone.restart();
    expect(getWork().photos).toMatchObject([{ takenAt: Date.now() }]);
  });

  test('the library offers only the remaining count', async () => {
    await attachPhotos(18);
    expect(await attachPhotos(5)).toHaveLength(20);
  });

  test('a double tap opens the camera once', async () => {
    await Promise.all([openCamera(), openCamera()]);
    expect(getWork().photos).toHaveLength(1);
  });

  test('a denied camera is reported on its question', async () => {
    phone.photoPicker.isCameraPermitted = false;
    await openCamera();
    expect(getWork().captureFailures).toEqual({ shelves: 'camera_denied' });
  });

  test('a camera that fails to open is reported on its question', async () => {
    phone.photoPicker.faults.failCalls('takePhoto');
    await openCamera();
    expect(getWork().captureFailures).toEqual({ shelves: 'picker_failed' });
  });

  test('the next capture clears a failure', async () => {
    phone.photoPicker.isCameraPermitted = false;
    await openCamera();
    await attachPhotos(1);
    expect(getWork().captureFailures).toEqual({});
  });

  test('the camera stays closed while the draft cannot be stored', async () => {
    const takePhoto = jest.spyOn(phone.photoPicker, 'takePhoto');
    phone.storage.faults.failCalls('setItem', /drafts/);
    await setAnswers({ note: 'Raf boş' });
    await openCamera();
    expect(takePhoto).not.toHaveBeenCalled();
    expect(getWork().captureFailures).toEqual({ shelves: 'storage_full' });
  });
});

test('a kill during the eleventh photo keeps the answers and ten photos', async () => {
  await setAnswers({ note: 'Raf boş' });
  const photoIds = await attachPhotos(10);
  phone.photoPicker.faults.stallCalls('takePhoto');
  await openCamera();
  await phone.restart();
  expect(getWork().answers).toEqual({ note: 'Raf boş', shelves: photoIds });
});

describe('a kill while the camera is open', () => {
  beforeEach(async () => {
    phone.photoPicker.faults.stallCalls('takePhoto');
    await openCamera();
    phone.photoPicker.faults.clearFaults();
  });

  test('reopens the question', async () => {
    await phone.restart();
    expect(getInterruptedCapture()).toEqual({ assignmentId, questionId: 'shelves' });
  });

  test('attaches the photo that the system kept', async () => {
    phone.photoPicker.pendingPhotoCount = 1;
    await phone.restart();
    await flushWork();
    expect(getWork().photos).toMatchObject([{ questionId: 'shelves', source: 'camera' }]);
    expect(getWork().captureFailures).toEqual({});
  });

  test('asks for a retake if the system kept none', async () => {
    await phone.restart();
    expect(getWork().captureFailures).toEqual({ shelves: 'interrupted' });
  });

  test('still reopens the question after a start in the background', async () => {
    await phone.restart();
    await phone.fieldwork.drainQueues();
    await phone.restart();
    expect(getInterruptedCapture()).not.toBeNull();
  });

  test('reopens the question only once', async () => {
    await phone.restart();
    phone.fieldwork.dismissInterruptedCapture();
    await flushWork();
    await phone.restart();
    expect(getInterruptedCapture()).toBeNull();
  });

  test('attaches the photo on foreground if only the activity was destroyed', async () => {
    phone.photoPicker.pendingPhotoCount = 1;
    phone.lifecycle.setForeground(true);
    await flushWork();
    expect(getWork().photos).toHaveLength(1);
  });

  test('lets the camera open again if only the activity was destroyed', async () => {
    phone.lifecycle.setForeground(true);
    await openCamera();
    expect(getWork().photos).toHaveLength(1);
  });
});

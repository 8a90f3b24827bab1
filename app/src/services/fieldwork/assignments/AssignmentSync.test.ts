import { buildAssignment, buildInspector, buildJob } from '../../../../../dev/seed/builders';
import {
  addAssignment,
  assignmentId,
  attachPhotos,
  completeAndSubmit,
  flushWork,
  getStorageKey,
  getWork,
  inspector,
  phone,
  reconnectPhone,
  server,
  setAnswers,
} from '../../../../../tests/support/fieldwork';
import { VISIT_TEMPLATE } from '../../../../../tests/support/fieldwork/visitTemplate';
import { READ_TIMEOUT_MS } from '../../firestore/documents';

const NEXT_TEMPLATE = { ...VISIT_TEMPLATE, version: 2 };

async function listWorkKeys() {
  return (await phone.storage.getAllKeys()).filter((key) => !key.endsWith('SyncedAt'));
}

describe('the list of assignments', () => {
  test('is available after an offline start, with the time of its last update', async () => {
    const syncedAt = Date.now();
    phone.setOnline(false);
    await jest.advanceTimersByTimeAsync(60_000);
    await phone.restart();
    expect(getWork()).toMatchObject({ template: VISIT_TEMPLATE, isReadyOffline: true });
    expect(phone.fieldwork.store.getState().syncedAt).toBe(syncedAt);
  });

  test('reports an error when no snapshot arrives in time', async () => {
    phone.connection.isListenerConnected = false;
    await phone.restart();
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    expect(phone.fieldwork.store.getState().hasSyncError).toBe(true);
  });

  test('reports an error at once if it was never loaded and the phone is offline', async () => {
    phone.setOnline(false);
    await phone.launch(buildInspector());
    expect(phone.fieldwork.store.getState().hasSyncError).toBe(true);
  });

  test('reports an error at once if it was never loaded and the auth session is lost', async () => {
    phone.connection.isListenerConnected = false;
    await phone.launch(buildInspector());
    phone.account.setState({ authStatus: 'lost' });
    expect(phone.fieldwork.store.getState().hasSyncError).toBe(true);
  });

  test('gains an accepted job and its template without the listener', async () => {
    phone.connection.isListenerConnected = false;
    const acceptedId = await addAssignment(NEXT_TEMPLATE);
    phone.fieldwork.storeAssignment(server.assignments.get(acceptedId));
    await flushWork();
    expect(phone.getWork(acceptedId).isReadyOffline).toBe(true);
  });

  test('keeps an accepted job and its form when the link drops right after Accept', async () => {
    phone.setOnline(false);
    const acceptedId = await addAssignment(NEXT_TEMPLATE);
    phone.fieldwork.storeAssignment(server.assignments.get(acceptedId), NEXT_TEMPLATE);
    await flushWork();
    await phone.restart();
    expect(phone.getWork(acceptedId).formStatus).toBe('ready');
  });

  test('keeps each job on its own template version', async () => {
    const laterId = await addAssignment(NEXT_TEMPLATE);
    expect([getWork().template.version, phone.getWork(laterId).template.version]).toEqual([1, 2]);
  });

  test('ignores a response that is older than the stored assignment', async () => {
    const outdatedAssignment = server.assignments.get(assignmentId);
    await completeAndSubmit();
    phone.fieldwork.storeAssignment(outdatedAssignment);
    expect(getWork().assignment).toEqual(server.assignments.get(assignmentId));
  });

  test('drops an assignment that the server does not have', async () => {
    const unknownAssignment = buildAssignment(buildJob({ template: VISIT_TEMPLATE }), inspector.id);
    phone.fieldwork.storeAssignment(unknownAssignment);
    await phone.fieldwork.refreshAssignments();
    await flushWork();
    expect(phone.getWork(unknownAssignment.id)).toBeUndefined();
  });

  test('replaces a damaged assignment entry and keeps its draft', async () => {
    await setAnswers({ note: 'Raf boş' });
    await phone.storage.setItem(getStorageKey('assignments'), '{');
    await phone.restart();
    await flushWork();
    expect(getWork().answers).toEqual({ note: 'Raf boş' });
  });
});

describe('a failed template download', () => {
  let laterId: string;

  beforeEach(async () => {
    phone.connection.requestFaults.failCalls('fetchTemplate');
    laterId = await addAssignment(NEXT_TEMPLATE);
  });

  test('is reported', () => {
    const expected = { formStatus: 'downloading', hasDownloadFailed: true };
    expect(phone.getWork(laterId)).toMatchObject(expected);
  });

  test('is repeated by a refresh', async () => {
    phone.connection.requestFaults.clearFaults();
    await phone.fieldwork.refreshAssignments();
    expect(phone.getWork(laterId).formStatus).toBe('ready');
  });
});

describe('the first answer', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await setAnswers({ greeted: true });
  });

  test('makes the assignment in progress on the phone at once', () => {
    expect(getWork().assignment.status).toBe('in_progress');
  });

  test('makes it in progress on the server after a restart and a reconnect', async () => {
    await phone.restart();
    await reconnectPhone();
    expect(server.assignments.get(assignmentId).status).toBe('in_progress');
  });
});

describe('a job that is cancelled during a fill', () => {
  beforeEach(async () => {
    await setAnswers({ note: 'Raf boş' });
    await attachPhotos(1);
    server.cancelAssignment(assignmentId);
    await flushWork();
  });

  test('stays readable with its reason, also after a restart', async () => {
    await phone.restart();
    await flushWork();
    expect(getWork()).toMatchObject({
      assignment: { status: 'cancelled', cancelReason: 'job_cancelled' },
      answers: { note: 'Raf boş' },
      formStatus: 'ready',
      isEditable: false,
    });
    expect(phone.listDocumentFiles()).toHaveLength(1);
  });

  test('cannot be submitted', async () => {
    await expect(phone.submitForm(assignmentId)).rejects.toMatchObject({
      reason: 'assignment_closed',
    });
  });

  test('leaves nothing on the phone once it is discarded', async () => {
    await phone.fieldwork.discardWork(assignmentId);
    expect([...(await listWorkKeys()), ...phone.listDocumentFiles()]).toEqual([]);
  });
});

test('a cancelled job without work leaves the list', async () => {
  server.cancelAssignment(assignmentId);
  await flushWork();
  expect(getWork()).toBeUndefined();
});

test('a job that is cancelled while the camera is open keeps that photo', async () => {
  const closeCamera = phone.photoPicker.faults.stallCalls('takePhoto');
  const capture = phone.fieldwork.capturePhotos({ assignmentId, questionId: 'shelves' }, 'camera');
  await flushWork();
  server.cancelAssignment(assignmentId);
  await flushWork();
  closeCamera();
  await capture;
  expect(getWork().photos).toMatchObject([{ previewUri: null }]);
});

test('a job that is cancelled while Submit is being written shows the refusal', async () => {
  const id = await addAssignment({ ...NEXT_TEMPLATE, sections: VISIT_TEMPLATE.sections.slice(1) });
  const resumeWrites = phone.storage.faults.stallCalls('setItem', /attempts/);
  void phone.submitForm(id);
  await flushWork();
  server.cancelAssignment(id);
  await flushWork();
  resumeWrites();
  await flushWork();
  expect(phone.getWork(id).delivery).toMatchObject({ refusal: { reason: 'assignment_closed' } });
});

test('an approved job leaves nothing on the phone', async () => {
  await attachPhotos(2);
  await completeAndSubmit();
  server.updateAssignment(assignmentId, { status: 'approved' });
  await flushWork();
  expect([...(await listWorkKeys()), ...phone.listDocumentFiles()]).toEqual([]);
});

test('a template stays while another job uses it', async () => {
  const otherId = await addAssignment();
  server.cancelAssignment(assignmentId);
  await flushWork();
  phone.setOnline(false);
  await phone.restart();
  expect(phone.getWork(otherId).formStatus).toBe('ready');
});

import { buildQuestion, buildTemplate } from '../../../../../dev/seed/builders';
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
  setAnswers,
} from '../../../../../tests/support/fieldwork';
import { getQueryCacheKey } from '../../storage/storageKeys';

describe('autosave', () => {
  test('an answer survives a kill as it was typed', async () => {
    await setAnswers({ note: 'Raf boş', temperature: '-' });
    await phone.restart();
    expect(getWork().answers).toEqual({ note: 'Raf boş', temperature: '-' });
  });

  test('the open section survives a kill', async () => {
    phone.fieldwork.setSectionIndex(assignmentId, 1);
    await flushWork();
    await phone.restart();
    expect(getWork().sectionIndex).toBe(1);
  });

  test('two jobs with one template have separate drafts', async () => {
    const otherId = await addAssignment();
    await setAnswers({ greeted: true });
    await phone.restart();
    expect([getWork().answers, phone.getWork(otherId).answers]).toEqual([{ greeted: true }, {}]);
  });

  test('a change is shown as saved only after its write', async () => {
    const resumeWrites = phone.storage.faults.stallCalls('setItem', /drafts/);
    await setAnswers({ greeted: true });
    expect(getWork().saveState).toBe('saving');
    resumeWrites();
    await flushWork();
    expect(getWork().saveState).toBe('saved');
  });

  test('changes made during a write are combined into one more write', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem');
    const resumeWrites = phone.storage.faults.stallCalls('setItem', /drafts/);
    for (const note of ['R', 'Ra', 'Raf']) await setAnswers({ note });
    resumeWrites();
    await flushWork();
    const notes = setItem.mock.calls
      .filter(([key]) => key === getStorageKey('drafts'))
      .map(([, text]) => JSON.parse(text).value.answers.note);
    expect(notes).toEqual(['R', 'Raf']);
  });

  test('an answer typed just before sign-out is stored', async () => {
    phone.fieldwork.setAnswer(assignmentId, 'note', 'Raf boş');
    await phone.fieldwork.stop();
    await phone.restart();
    expect(getWork().answers).toEqual({ note: 'Raf boş' });
  });

  test('an answer keeps the identity of the photos and of the assignment', async () => {
    await attachPhotos(1);
    const previous = getWork();
    await setAnswers({ note: 'Raf' });
    expect(getWork().photos).toBe(previous.photos);
    expect(getWork().answers.shelves).toBe(previous.answers.shelves);
    expect(getWork().assignment).toBe(previous.assignment);
  });

  test('twenty drafts of a 432-question form fit in the storage limits of Android', async () => {
    const questions = Array.from({ length: 432 }, (_, index) =>
      buildQuestion({ id: `question-${index}`, type: 'text', label: 'Soru metni '.repeat(10) }),
    );
    const answers = Object.fromEntries(questions.map(({ id }) => [id, 'Yanıt metni '.repeat(5)]));
    const assignmentIds: string[] = [];
    for (let index = 0; index < 20; index++) {
      const id = await addAssignment(buildTemplate({ sections: [{ title: 'All', questions }] }));
      await setAnswers(answers, id);
      assignmentIds.push(id);
    }
    phone.setOnline(false);
    await phone.restart();
    for (const id of assignmentIds) {
      expect(phone.getWork(id)).toMatchObject({ answers, formStatus: 'ready' });
    }
  }, 60_000);
});

describe('a full disk', () => {
  beforeEach(async () => {
    await setAnswers({ note: 'first' });
    phone.storage.capacityBytes = 0;
    await setAnswers({ note: 'second' });
  });

  test('shows an error and keeps the answer on screen', () => {
    expect(getWork()).toMatchObject({ saveState: 'error', answers: { note: 'second' } });
  });

  test('leaves the previous draft readable', async () => {
    await phone.restart();
    expect(getWork().answers).toEqual({ note: 'first' });
  });

  test('is retried when the app returns to the foreground', async () => {
    phone.storage.capacityBytes = Infinity;
    phone.lifecycle.setForeground(true);
    await flushWork();
    await phone.restart();
    expect(getWork().answers).toEqual({ note: 'second' });
  });
});

test('the query cache is evicted to make room for a draft', async () => {
  await phone.storage.setItem(getQueryCacheKey(inspector.id), 'x'.repeat(10_000));
  phone.storage.capacityBytes = phone.storage.getUsedByteCount();
  await setAnswers({ note: 'Raf boş' });
  expect(getWork().saveState).toBe('saved');
});

describe('a draft that cannot be read', () => {
  beforeEach(() => setAnswers({ note: 'Raf boş' }));

  test('is not overwritten while it takes 2 s to load', async () => {
    phone.storage.faults.delayCalls('getItem', 2_000, /drafts/);
    const launch = phone.restart();
    await flushWork();
    await setAnswers({ greeted: true });
    await jest.advanceTimersByTimeAsync(2_000);
    await launch;
    expect(getWork().answers).toEqual({ note: 'Raf boş' });
  });

  test('is reported after a failed read', async () => {
    phone.storage.faults.failCalls('getItem', /drafts/);
    await phone.restart();
    expect(getWork()).toMatchObject({ formStatus: 'read_failed', isEditable: false });
  });

  test('is intact when a retry of the read succeeds', async () => {
    phone.storage.faults.failNextCall('getItem', /drafts/);
    await phone.restart();
    phone.fieldwork.setSectionIndex(assignmentId, 1);
    await phone.fieldwork.retryStorage();
    expect(getWork()).toMatchObject({ formStatus: 'ready', answers: { note: 'Raf boş' } });
  });
});

describe('a damaged draft', () => {
  const DAMAGED_TEXT = '{"schemaVersion":1,"val';

  async function damageDraft() {
    await phone.storage.setItem(getStorageKey('drafts'), DAMAGED_TEXT);
    await phone.restart();
  }

  test('is never overwritten by an edit', async () => {
    await damageDraft();
    await setAnswers({ greeted: true });
    expect(await phone.storage.getItem(getStorageKey('drafts'))).toBe(DAMAGED_TEXT);
  });

  test('costs no other draft', async () => {
    const otherId = await addAssignment();
    await setAnswers({ greeted: true }, otherId);
    await damageDraft();
    expect(getWork().formStatus).toBe('damaged');
    expect(phone.getWork(otherId).answers).toEqual({ greeted: true });
  });

  test('keeps its photo files', async () => {
    await attachPhotos(2);
    await damageDraft();
    expect(phone.listDocumentFiles()).toHaveLength(2);
  });

  test('can be reset to an empty form', async () => {
    await damageDraft();
    await phone.fieldwork.resetDamagedDraft(assignmentId);
    expect(getWork()).toMatchObject({ formStatus: 'ready', isEditable: true });
  });

  test('is restored from the queued copy when it is reset', async () => {
    phone.setOnline(false);
    const photoIds = await attachPhotos(1);
    await completeAndSubmit();
    await damageDraft();
    await phone.fieldwork.resetDamagedDraft(assignmentId);
    expect(getWork().answers).toEqual({ greeted: true, shelves: photoIds });
  });
});

describe('removing a photo', () => {
  test('can be undone, at the same index', async () => {
    const photoIds = await attachPhotos(3);
    const undoRemoval = phone.fieldwork.removePhoto(assignmentId, photoIds[1]);
    expect(getWork().answers.shelves).toEqual([photoIds[0], photoIds[2]]);
    undoRemoval();
    expect(getWork().answers.shelves).toEqual(photoIds);
  });

  test('deletes its file at the next start', async () => {
    const [removedId, keptId] = await attachPhotos(2);
    phone.fieldwork.removePhoto(assignmentId, removedId);
    await flushWork();
    await phone.restart();
    expect(phone.listDocumentFiles()).toEqual([expect.stringContaining(keptId)]);
  });
});

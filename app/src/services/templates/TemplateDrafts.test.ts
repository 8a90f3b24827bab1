import { randomUUID } from 'node:crypto';
import { setImmediate as waitForWrites } from 'node:timers/promises';

import { FakeCrashReporter } from '../../../../dev/fakes/FakeCrashReporter';
import { FakeKeyValueStorage } from '../../../../dev/fakes/FakeKeyValueStorage';
import { buildDraftContent } from '../../../../tests/support/templates/draftBuilders';
import { TemplateDrafts } from './TemplateDrafts';

const CONTENT = buildDraftContent(['a']);
const EDITED_CONTENT = buildDraftContent(['a', 'b']);

let storage: FakeKeyValueStorage;
let drafts: TemplateDrafts;
let templateId: string;

async function loadDrafts(userId = 'admin') {
  await waitForWrites();
  const adapters = {
    storage,
    crashReporter: new FakeCrashReporter(),
    clock: Date,
    crypto: { createId: randomUUID },
  };
  return TemplateDrafts.load(adapters, userId);
}

function saveEdit() {
  drafts.saveDraft({ templateId, baseVersion: 0, content: EDITED_CONTENT });
}

beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  drafts = await loadDrafts();
  templateId = drafts.createDraft(CONTENT);
  await waitForWrites();
});

test('an edit survives a restart', async () => {
  saveEdit();
  expect((await loadDrafts()).getDraft(templateId).content).toEqual(EDITED_CONTENT);
});

test('another user of the phone has no access to a draft', async () => {
  expect((await loadDrafts('other')).getDraft(templateId)).toBeUndefined();
});

test('a removed draft is gone after a restart', async () => {
  saveEdit();
  drafts.removeDraft(templateId);
  expect((await loadDrafts()).getDraft(templateId)).toBeUndefined();
});

test('a failed read is not taken for an absent draft', async () => {
  storage.faults.failCalls('getItem');
  await expect(loadDrafts()).rejects.toThrow(templateId);
});

test('publishing removes the draft', () => {
  drafts.markPublished(drafts.getDraft(templateId), 1);
  expect(drafts.getDraft(templateId)).toBeUndefined();
});

test('an edit made during publishing stays, on the new version', () => {
  const sentDraft = drafts.getDraft(templateId);
  saveEdit();
  drafts.markPublished(sentDraft, 1);
  expect(drafts.getDraft(templateId)).toMatchObject({ baseVersion: 1, content: EDITED_CONTENT });
});

describe('a failed save', () => {
  beforeEach(async () => {
    storage.faults.failCalls('setItem');
    saveEdit();
    await waitForWrites();
  });

  test('is reported', () => {
    expect(drafts.store.getState().hasSaveError).toBe(true);
  });

  test('is stored by a retry', async () => {
    storage.faults.clearFaults();
    await drafts.retrySaves();
    expect((await loadDrafts()).getDraft(templateId).content).toEqual(EDITED_CONTENT);
  });
});

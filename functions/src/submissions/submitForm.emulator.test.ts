import {
  type Assignment,
  calculateDestination,
  DAY_MS,
  HOUR_MS,
  type Inspector,
  MINUTE_MS,
  type RefusalReason,
  SECOND_MS,
} from '@orada/domain';

import { buildQuestion, MODA } from '../../../dev/seed/builders';
import { expectRefusal, server } from '../../../tests/support/server';
import {
  addVisit,
  buildForm,
  buildUpload,
  type FormOverrides,
  suspendInspector,
  updateAssignment,
} from '../../../tests/support/server/fieldworkCalls';

let inspector: Inspector;
let assignment: Assignment;

beforeEach(async () => {
  ({ inspector, assignment } = await addVisit());
});

/** Resolves to the stored submission. */
async function submitForm(overrides?: FormOverrides) {
  const form = buildForm(assignment, overrides);
  await server.call(inspector, 'submitForm', form);
  return server.readDocument('submissions', form.submissionId);
}

describe('an accepted form', () => {
  test('makes the assignment submitted', async () => {
    const { id } = await submitForm();
    expect(await server.readDocument('assignments', assignment.id)).toMatchObject({
      status: 'submitted',
      latestSubmissionId: id,
      submissionCount: 1,
      updatedAt: server.clock.now(),
    });
  });

  test('creates a pending earning equal to the fee', async () => {
    await submitForm();
    const expected = { id: assignment.id, status: 'pending', amountMinor: assignment.job.feeMinor };
    expect(await server.readCollection('earnings')).toMatchObject([expected]);
  });

  test('stops the job from becoming overdue', async () => {
    await submitForm();
    expect((await server.readDocument('jobs', assignment.jobId)).actionDueAt).toBeNull();
  });

  test("stores the server's distance", async () => {
    expect((await submitForm({ distanceM: 76 })).distanceM).toBeCloseTo(80);
  });

  test('stores no hidden or unknown answer', async () => {
    const { answers } = await submitForm({ answers: { greeted: true, complaint: 'x', other: 1 } });
    expect(answers).toEqual({ greeted: true });
  });

  test("is validated against the job's template version, not the latest", async () => {
    const sections = [{ title: 'New', questions: [buildQuestion({ id: 'added', type: 'text' })] }];
    await server.seeder.addTemplate({ id: assignment.job.templateId, version: 2, sections });
    expect((await submitForm()).answers).toEqual({ greeted: true });
  });

  test('is measured to the pin that the phone held, and marked if it has moved', async () => {
    const movedSite = { ...calculateDestination(MODA, 1_000, 0), radiusM: 200 };
    const job = { ...assignment.job, ...movedSite };
    await updateAssignment(assignment, { job, sites: [...assignment.sites, movedSite] });
    const expected = { distanceM: expect.closeTo(80), siteVersion: 0, isSiteOutdated: true };
    expect(await submitForm()).toMatchObject(expected);
  });
});

describe('a refused form', () => {
  test.each<[string, FormOverrides, RefusalReason]>([
    [
      'is 450 m away',
      { ...calculateDestination(MODA, 450, 0), distanceM: 450 },
      'location_mismatch',
    ],
    ['reports a distance that is 6 m off', { distanceM: 74 }, 'location_mismatch'],
    ['names an unknown site version', { siteVersion: 1 }, 'location_mismatch'],
    ['has a mocked fix', { isMocked: true }, 'mocked_fix'],
    ['has no accuracy', { accuracyM: null }, 'low_accuracy'],
    ['has an old fix', { fixTime: 0 }, 'stale_fix'],
    ['lacks a required answer', { answers: {} }, 'answers_invalid'],
  ])('%s', async (_, overrides, reason) => {
    await expectRefusal(submitForm(overrides), reason);
  });

  test('creates no earning for a cancelled job', async () => {
    await updateAssignment(assignment, { status: 'cancelled' });
    await expectRefusal(submitForm(), 'assignment_closed');
    expect(await server.readCollection('earnings')).toEqual([]);
  });

  test('follows another that awaits review', async () => {
    await submitForm();
    await expectRefusal(submitForm(), 'form_already_received');
  });

  test('comes from another inspector', async () => {
    const other = await server.seeder.addInspector();
    await expectRefusal(server.call(other, 'submitForm', buildForm(assignment)), 'not_found');
  });

  test("reuses the id of another assignment's submission", async () => {
    const other = await server.seeder.addAssignment(inspector.id, { status: 'submitted' });
    await expectRefusal(submitForm({ submissionId: other.latestSubmissionId }), 'invalid_input');
  });

  test('lists a photo of another assignment', async () => {
    const upload = buildUpload(await server.seeder.addAssignment(inspector.id));
    await server.call(inspector, 'uploadPhoto', upload);
    await expectRefusal(submitForm({ photos: [upload.photo] }), 'photo_mismatch');
  });

  test('was frozen later than it was sent', async () => {
    await expectRefusal(submitForm({ submittedAt: server.clock.now() + HOUR_MS }), 'stale_fix');
  });
});

describe('a late form', () => {
  test('is accepted after the window, 24 h after the tap', async () => {
    const submittedAt = server.clock.now();
    server.clock.advanceTime(DAY_MS);
    const expected = { submittedAt, receivedAt: server.clock.now(), clockOffsetMs: 0 };
    expect(await submitForm({ submittedAt })).toMatchObject(expected);
  });

  test('is refused after that', async () => {
    const submittedAt = server.clock.now();
    server.clock.advanceTime(DAY_MS + 1);
    await expectRefusal(submitForm({ submittedAt }), 'proof_expired');
  });

  test('is accepted from an inspector who was suspended after the tap', async () => {
    await suspendInspector(inspector.id);
    expect(await submitForm({ submittedAt: server.clock.now() - MINUTE_MS })).toBeDefined();
  });

  test('is refused from an inspector who was suspended before the tap', async () => {
    await suspendInspector(inspector.id);
    server.clock.advanceTime(MINUTE_MS);
    await expectRefusal(submitForm(), 'inspector_suspended');
  });
});

describe('a wrong device clock', () => {
  test('is ignored within 2 minutes', async () => {
    const clientSentAt = server.clock.now() - 2 * MINUTE_MS;
    const expected = { submittedAt: clientSentAt, clockOffsetMs: 0 };
    expect(await submitForm({ clientSentAt })).toMatchObject(expected);
  });

  test('is corrected and recorded beyond that', async () => {
    const now = server.clock.now();
    const expected = { submittedAt: now, fixTime: now, clockOffsetMs: -HOUR_MS };
    expect(await submitForm({ clientSentAt: now + HOUR_MS })).toMatchObject(expected);
  });

  test('cannot reopen a window that has ended', async () => {
    const clientSentAt = server.clock.now();
    server.clock.advanceTime(DAY_MS);
    await expect(submitForm({ clientSentAt })).rejects.toMatchObject({
      details: { reason: 'window_ended', parameters: { clockOffsetMs: DAY_MS } },
    });
  });

  test('is not named in a refusal that has another cause', async () => {
    const call = submitForm({ clientSentAt: server.clock.now() + HOUR_MS, isMocked: true });
    await expect(call).rejects.toHaveProperty('details.parameters', {});
  });
});

describe('a replay', () => {
  test('succeeds six times with one submission and one earning', async () => {
    const form = buildForm(assignment);
    const sendForm = () => server.call(inspector, 'submitForm', form);
    await Promise.all(Array.from({ length: 5 }, sendForm));
    await sendForm();
    expect(await server.readCollection('submissions')).toHaveLength(1);
    expect(await server.readCollection('earnings')).toHaveLength(1);
  });

  test('succeeds after approval and after the proof has expired', async () => {
    const { id, submittedAt } = await submitForm();
    await updateAssignment(assignment, { status: 'approved' });
    server.clock.advanceTime(2 * DAY_MS);
    expect((await submitForm({ submissionId: id, submittedAt })).receivedAt).toBe(submittedAt);
  });
});

describe('a resubmission', () => {
  async function submitAndReturn(reviewDelayMs: number) {
    const submission = await submitForm();
    server.clock.advanceTime(reviewDelayMs);
    await updateAssignment(assignment, { status: 'returned', reviewedAt: server.clock.now() });
    return submission;
  }

  test('stands, with one earning, when the first request is replayed', async () => {
    const first = await submitAndReturn(HOUR_MS);
    const second = await submitForm({ answers: { greeted: false } });
    await submitForm({ submissionId: first.id, submittedAt: first.submittedAt });
    expect(second).toMatchObject({ attemptNumber: 2, answers: { greeted: false } });
    const stored = await server.readDocument('assignments', assignment.id);
    expect(stored).toMatchObject({ status: 'submitted', latestSubmissionId: second.id });
    expect(await server.readCollection('earnings')).toHaveLength(1);
  });

  test('accepts a fix from 2 minutes before the return', async () => {
    await submitAndReturn(HOUR_MS);
    expect(await submitForm({ submittedAt: server.clock.now() - 2 * MINUTE_MS })).toBeDefined();
  });

  test('refuses an earlier fix', async () => {
    await submitAndReturn(HOUR_MS);
    const submittedAt = server.clock.now() - 2 * MINUTE_MS - 1;
    await expectRefusal(submitForm({ submittedAt }), 'fix_before_return');
  });

  test('refuses the fix of the previous submission', async () => {
    const { fixTime } = await submitAndReturn(30 * SECOND_MS);
    await expectRefusal(submitForm({ fixTime }), 'fix_before_return');
  });
});

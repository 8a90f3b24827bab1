import { HOUR_MS } from '@orada/domain';

import { buildSubmission } from '../../../dev/seed/builders';
import { readDatabaseText } from '../../../tests/support/accounts/readDatabaseText';
import { expectRefusal, server } from '../../../tests/support/server';
import { FirestorePushGateway } from '../notifications/FirestorePushGateway';
import { findAuthUser } from './findAuthUser';

const PAID = { status: 'approved', earning: { status: 'paid', paidAt: '2026-01-05' } };

let inspector;
beforeEach(async () => {
  inspector = await server.seeder.addInspector({ email: 'deniz@example.com' });
});

function deleteAccount() {
  return server.call(inspector, 'deleteAccount', {});
}

function buildPhotoMetadata(id) {
  return { id, questionId: 'shelf', sha256: 'a'.repeat(64), source: 'camera', takenAt: 1 };
}

async function addPhoto({ id: assignmentId, jobId, inspectorId }, id) {
  await server.mediaStore.upload(new Uint8Array(1), id);
  const storage = { storageKey: id, byteCount: 1, uploadedAt: 1 };
  await server.collections.photos
    .doc(id)
    .set({ ...buildPhotoMetadata(id), ...storage, assignmentId, jobId, inspectorId });
}

test('the summary lists the released jobs and the forfeited and unpaid amounts', async () => {
  const submitted = await server.seeder.addAssignment(inspector.id, {
    status: 'submitted',
    job: { feeMinor: 48_000 },
  });
  await server.seeder.addAssignment(inspector.id, {
    status: 'approved',
    job: { feeMinor: 90_000 },
  });
  await server.seeder.addAssignment(inspector.id, PAID);
  expect(await server.call(inspector, 'getDeletionSummary', {})).toEqual({
    unpaidMinor: 90_000,
    forfeitedMinor: 48_000,
    releasedJobs: [{ assignmentId: submitted.id, title: submitted.job.title, status: 'submitted' }],
  });
});

test('an unpaid approved earning refuses the deletion and changes nothing', async () => {
  await server.seeder.addAssignment(inspector.id, { status: 'approved' });
  await server.seeder.addAssignment(inspector.id);
  const databaseText = await readDatabaseText(server.firestore);
  await expectRefusal(deleteAccount(), 'unpaid_earnings');
  expect(await readDatabaseText(server.firestore)).toBe(databaseText);
});

describe('getDeletionStatus', () => {
  function getDeletionStatus(userId) {
    return server.call(null, 'getDeletionStatus', { userId });
  }

  test('reports a deleted account', async () => {
    await deleteAccount();
    expect(await getDeletionStatus(inspector.id)).toEqual({ isDeleted: true });
  });

  test('reports a deleted account that never registered', async () => {
    const { uid } = await server.auth.createUser({ email: 'umut@example.com' });
    await server.call({ id: uid }, 'deleteAccount', {});
    expect(await getDeletionStatus(uid)).toEqual({ isDeleted: true });
  });

  test('does not report a suspended account', async () => {
    await server.call(await server.seeder.addAdmin(), 'suspendInspector', {
      inspectorId: inspector.id,
      reason: 'Missed two visits.',
    });
    expect(await getDeletionStatus(inspector.id)).toEqual({ isDeleted: false });
  });

  test('does not report an unknown id', async () => {
    await deleteAccount();
    expect(await getDeletionStatus('unknown')).toEqual({ isDeleted: false });
  });
});

describe('a deletion', () => {
  test('leaves the name, e-mail, phone and home position in no document', async () => {
    const { id, fullName, email, phone, homeLat, homeLng } = inspector;
    const note = `Call ${fullName} on ${phone}.`;
    await server.seeder.addAssignment(id, { ...PAID, assignment: { reviewNote: note } });
    await server.seeder.addAssignment(id, {
      status: 'submitted',
      submission: { answers: { note } },
    });
    await server.seeder.addAssignment(id, {
      assignment: { status: 'cancelled', cancelNote: note },
    });
    await server.call(await server.seeder.addAdmin(), 'suspendInspector', {
      inspectorId: id,
      reason: note,
    });

    await deleteAccount();

    const databaseText = await readDatabaseText(server.firestore);
    for (const value of [fullName, email, phone, homeLat, homeLng]) {
      expect(databaseText).not.toContain(String(value));
    }
  });

  test('leaves only its audit entry of an account that never worked', async () => {
    const pushGateway = new FirestorePushGateway(server.firestore, server.clock);
    await pushGateway.register('token-1', 'ios', inspector.id);
    await pushGateway.send(inspector.id, 'New offer', 'Open Orada to see it.');
    await server.call(null, 'requestSignInCode', { email: inspector.email, language: 'en' });

    await deleteAccount();

    // A rate limit belongs to an IP address, which no document links to an account.
    const collections = await server.firestore.listCollections();
    expect(collections.map(({ id }) => id)).toEqual(['auditEntries', 'rateLimits']);
  });

  test('deletes the Auth user', async () => {
    await deleteAccount();
    expect(await findAuthUser(server.auth, { uid: inspector.id })).toBeUndefined();
  });

  test('deletes the Auth user of someone who never registered', async () => {
    const { uid } = await server.auth.createUser({ email: 'umut@example.com' });
    await server.call({ id: uid }, 'deleteAccount', {});
    expect(await findAuthUser(server.auth, { uid })).toBeUndefined();
  });

  test('withdraws open offers', async () => {
    await server.seeder.addOffer(await server.seeder.addJob(), inspector.id);
    await deleteAccount();
    expect(await server.readCollection('offers')).toMatchObject([{ status: 'withdrawn' }]);
  });

  test.each(['assigned', 'submitted', 'returned'])('releases a job that is %s', async (status) => {
    await server.seeder.addAssignment(inspector.id, { status });
    await deleteAccount();
    expect(await server.readCollection('assignments')).toMatchObject([
      { status: 'cancelled', cancelReason: 'account_deleted' },
    ]);
    expect(await server.readCollection('jobs')).toMatchObject([{ status: 'open' }]);
    expect(await server.readCollection('earnings')).toEqual([]);
  });

  test('keeps a paid earning', async () => {
    await server.seeder.addAssignment(inspector.id, PAID);
    await deleteAccount();
    expect(await server.readCollection('earnings')).toMatchObject([{ status: 'paid' }]);
  });

  test('keeps an approved submission, but not its returned attempt', async () => {
    const assignment = await server.seeder.addAssignment(inspector.id, PAID);
    await server.collections.submissions
      .doc('returned')
      .set(buildSubmission(assignment, { id: 'returned' }));
    await deleteAccount();
    expect(await server.readCollection('submissions')).toMatchObject([
      { id: assignment.latestSubmissionId },
    ]);
  });

  test('keeps only the photos of approved submissions', async () => {
    const submission = { photos: [buildPhotoMetadata('approved')] };
    const approvedAssignment = await server.seeder.addAssignment(inspector.id, {
      ...PAID,
      submission,
    });
    await addPhoto(approvedAssignment, 'approved');
    await addPhoto(approvedAssignment, 'replaced');
    await addPhoto(await server.seeder.addAssignment(inspector.id), 'unsubmitted');

    await deleteAccount();

    expect(await server.readCollection('photos')).toMatchObject([{ id: 'approved' }]);
    expect([...server.mediaStore.files.keys()]).toEqual(['approved']);
  });

  test('leaves the work of another inspector alone', async () => {
    const otherInspector = await server.seeder.addInspector();
    const assignment = await server.seeder.addAssignment(otherInspector.id, {
      status: 'submitted',
    });
    await deleteAccount();
    expect(await server.readCollection('assignments')).toEqual([assignment]);
  });

  test('changes nothing when it is repeated', async () => {
    await server.seeder.addAssignment(inspector.id, PAID);
    await deleteAccount();
    const databaseText = await readDatabaseText(server.firestore);
    await deleteAccount();
    expect(await readDatabaseText(server.firestore)).toBe(databaseText);
  });
});

describe('a deletion that stopped midway', () => {
  beforeEach(async () => {
    await addPhoto(await server.seeder.addAssignment(inspector.id), 'unsubmitted');
    jest.spyOn(server.mediaStore, 'delete').mockRejectedValueOnce(new Error('store failed'));
    await expect(deleteAccount()).rejects.toThrow('store failed');
  });

  async function expectErasedAccount() {
    expect(await server.readCollection('users')).toEqual([]);
    expect(await findAuthUser(server.auth, { uid: inspector.id })).toBeUndefined();
    expect(server.mediaStore.files.size).toBe(0);
  }

  test('has removed the inspector from matching', async () => {
    expect(await server.readDocument('users', inspector.id)).toMatchObject({ matchKeys: [] });
  });

  test('permits no other call', async () => {
    await expectRefusal(server.call(inspector, 'updateProfile', { radiusKm: 30 }), 'not_permitted');
  });

  test('is completed by another call', async () => {
    await deleteAccount();
    await expectErasedAccount();
  });

  test('is completed by the scheduled function', async () => {
    server.clock.advanceTime(HOUR_MS);
    await server.functions.finishAccountDeletions.run({});
    await expectErasedAccount();
  });

  test('is skipped by the scheduled function while its call may still run', async () => {
    await server.functions.finishAccountDeletions.run({});
    expect(await server.readCollection('users')).toHaveLength(1);
  });
});

test('the scheduled function leaves an active account alone', async () => {
  await server.functions.finishAccountDeletions.run({});
  expect(await server.readCollection('users')).toEqual([inspector]);
});

import { getJobMatchKey, HOUR_MS } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';

const REASON = 'We could not reach you by phone.';

let admin;
beforeEach(async () => {
  admin = await server.seeder.addAdmin();
});

function addSentJob() {
  return server.seeder.addJob({ sendCount: 1, offersExpireAt: server.clock.now() + HOUR_MS });
}

/** Each callable reads only the input fields of its own contract. */
async function callDecision(name, { id }) {
  await server.call(admin, name, { inspectorId: id, inspectorIds: [id], reason: REASON });
  return server.readDocument('users', id);
}

describe.each([
  {
    name: 'approveApplication',
    from: 'pending',
    to: 'approved',
    other: 'suspended',
    action: 'application_approved',
  },
  {
    name: 'rejectApplication',
    from: 'pending',
    to: 'rejected',
    other: 'approved',
    action: 'application_rejected',
  },
  {
    name: 'suspendInspector',
    from: 'approved',
    to: 'suspended',
    other: 'pending',
    action: 'inspector_suspended',
  },
  {
    name: 'reinstateInspector',
    from: 'suspended',
    to: 'approved',
    other: 'rejected',
    action: 'inspector_reinstated',
  },
])('$name', ({ name, from, to, other, action }) => {
  test(`changes the status from ${from} to ${to}`, async () => {
    const inspector = await server.seeder.addInspector({ status: from });
    expect(await callDecision(name, inspector)).toMatchObject({ status: to });
  });

  test('is audited, notified and e-mailed once when it is repeated', async () => {
    const inspector = await server.seeder.addInspector({ status: from });
    await callDecision(name, inspector);
    await callDecision(name, inspector);
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { action, actorId: admin.id, inspectorId: inspector.id },
    ]);
    expect(server.pushGateway.sends).toMatchObject([{ userId: inspector.id }]);
    expect(server.mailer.messages).toMatchObject([{ to: inspector.email }]);
  });

  test(`is refused for an inspector who is ${other}`, async () => {
    const inspector = await server.seeder.addInspector({ status: other });
    await expectRefusal(callDecision(name, inspector), 'account_status_changed');
  });

  test('is refused for an account that is being deleted', async () => {
    const inspector = await server.seeder.addInspector({ status: from, deletionStartedAt: 1 });
    await expectRefusal(callDecision(name, inspector), 'account_missing');
  });
});

describe('approval', () => {
  test('brings the offers of matching open jobs with one notification', async () => {
    const applicant = await server.seeder.addInspector({ status: 'pending' });
    await Promise.all([addSentJob(), addSentJob()]);
    await callDecision('approveApplication', applicant);
    expect(await server.readCollection('offers')).toHaveLength(2);
    expect(server.pushGateway.sends).toMatchObject([{ target: { screen: 'offers' } }]);
  });

  test('makes the inspector match later sends', async () => {
    const applicant = await server.seeder.addInspector({ status: 'pending' });
    const { matchKeys } = await callDecision('approveApplication', applicant);
    expect(matchKeys).toContain(getJobMatchKey(await server.seeder.addJob()));
  });

  test('of several applications skips those that were rejected or deleted', async () => {
    const applicants = await Promise.all(
      ['rejected', ...Array(6).fill('pending')].map((status) =>
        server.seeder.addInspector({ status }),
      ),
    );
    const inspectorIds = ['deleted-user', ...applicants.map(({ id }) => id)];
    expect(await server.call(admin, 'approveApplication', { inspectorIds })).toEqual({
      approvedCount: 6,
      skippedCount: 2,
    });
  });
});

describe('rejection', () => {
  test('gives the applicant the reason in the app and by e-mail', async () => {
    const applicant = await server.seeder.addInspector({ status: 'pending' });
    expect(await callDecision('rejectApplication', applicant)).toMatchObject({
      rejectionReason: REASON,
    });
    expect(server.mailer.messages[0].text).toContain(REASON);
  });

  test('needs a reason', async () => {
    const { id } = await server.seeder.addInspector({ status: 'pending' });
    await expectRefusal(
      server.call(admin, 'rejectApplication', { inspectorId: id, reason: ' ' }),
      'invalid_input',
    );
  });
});

describe('suspension', () => {
  test('records its reason and time', async () => {
    expect(
      await callDecision('suspendInspector', await server.seeder.addInspector()),
    ).toMatchObject({
      suspensionReason: REASON,
      suspendedAt: server.clock.now(),
    });
  });

  test('ends matching', async () => {
    const inspector = await server.seeder.addInspector();
    expect(await callDecision('suspendInspector', inspector)).toMatchObject({ matchKeys: [] });
  });

  test('withdraws open offers', async () => {
    const inspector = await server.seeder.addInspector();
    await server.seeder.addOffer(await addSentJob(), inspector.id);
    await callDecision('suspendInspector', inspector);
    expect(await server.readCollection('offers')).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('leaves assignments for the administrator to unassign', async () => {
    const inspector = await server.seeder.addInspector();
    const assignment = await server.seeder.addAssignment(inspector.id);
    await callDecision('suspendInspector', inspector);
    expect(await server.readCollection('assignments')).toEqual([assignment]);
  });

  test('of an administrator is refused', async () => {
    await expectRefusal(callDecision('suspendInspector', admin), 'account_missing');
  });

  test('leaves no trace on the user document after reinstatement', async () => {
    const inspector = await server.seeder.addInspector();
    await callDecision('suspendInspector', inspector);
    expect(await callDecision('reinstateInspector', inspector)).toEqual(inspector);
  });
});

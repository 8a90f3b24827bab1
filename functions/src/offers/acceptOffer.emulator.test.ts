import { getOverdueTime } from '@orada/domain';
import { countBy } from 'es-toolkit';

import {
  acceptOffer,
  addOfferedJob,
  commitJobEdit,
  declineOffer,
  readJob,
  readOffer,
  releaseAssignment,
  sendJob,
} from '../../../tests/support/offers/serverActions';
import { expectRefusal, server } from '../../../tests/support/server';

/** Runs `change` after `acceptOffer` has read the job and the offer, and before it commits. */
function runBeforeNextTransaction(change: () => unknown) {
  const runTransaction = server.firestore.runTransaction.bind(server.firestore);
  jest.spyOn(server.firestore, 'runTransaction').mockImplementationOnce(async (...parameters) => {
    await change();
    return runTransaction(...parameters);
  });
}

async function countOutcomes(calls: Promise<unknown>[]) {
  return countBy(await Promise.allSettled(calls), (result) =>
    result.status === 'fulfilled' ? 'success' : String(result.reason.details?.reason),
  );
}

describe('the first accept', () => {
  test('returns the assignment, which reveals the client, and its template', async () => {
    const { job, offers } = await addOfferedJob();
    expect(await acceptOffer(offers[0])).toMatchObject({
      assignment: {
        status: 'assigned',
        inspectorId: offers[0].inspectorId,
        job: { title: job.title, companyName: job.companyName },
      },
      template: { id: job.templateId, version: job.templateVersion },
    });
  });

  test('assigns the job', async () => {
    const { job, offers } = await addOfferedJob();
    const { assignment } = await acceptOffer(offers[0]);
    expect(await readJob(job)).toMatchObject({
      status: 'assigned',
      assignmentId: assignment.id,
      actionDueAt: getOverdueTime(job),
    });
  });

  test('withdraws the other open offers as lost', async () => {
    const { offers } = await addOfferedJob(3);
    await declineOffer(offers[2]);
    await acceptOffer(offers[0]);
    expect(await server.readCollection('offers')).toMatchObject([
      { status: 'accepted', lostAt: null },
      { status: 'withdrawn', lostAt: server.clock.now() },
      { status: 'declined', lostAt: null },
    ]);
  });

  test('succeeds 1 ms before the expiry', async () => {
    const { offers } = await addOfferedJob();
    server.clock.setTime(offers[0].expiresAt - 1);
    await acceptOffer(offers[0]);
    expect(await readOffer(offers[0])).toMatchObject({ status: 'accepted' });
  });
});

describe('a repeat by the winner', () => {
  test('returns the same assignment, also after the expiry', async () => {
    const { offers } = await addOfferedJob();
    const firstResponse = await acceptOffer(offers[0]);
    server.clock.setTime(offers[0].expiresAt);
    expect(await acceptOffer(offers[0])).toEqual(firstResponse);
  });

  test('returns the same assignment to both calls of a double tap', async () => {
    const { offers } = await addOfferedJob();
    const responses = await Promise.all([acceptOffer(offers[0]), acceptOffer(offers[0])]);
    expect(responses[1]).toEqual(responses[0]);
  });

  test('does not win a released job back', async () => {
    const { job, offers } = await addOfferedJob();
    await releaseAssignment((await acceptOffer(offers[0])).assignment);
    await acceptOffer(offers[0]);
    expect(await readJob(job)).toMatchObject({ status: 'open', assignmentId: null });
  });
});

describe('refusals', () => {
  test('an offer is unavailable once another inspector has accepted', async () => {
    const { offers } = await addOfferedJob(2);
    await acceptOffer(offers[0]);
    await expectRefusal(acceptOffer(offers[1]), 'unavailable');
  });

  test('an offer is unavailable at its expiry, while its stored status is still sent', async () => {
    const { offers } = await addOfferedJob();
    server.clock.setTime(offers[0].expiresAt);
    await expectRefusal(acceptOffer(offers[0]), 'unavailable');
  });

  test('an offer from before an edit cannot win, although it was not withdrawn', async () => {
    const { job, offers } = await addOfferedJob();
    await commitJobEdit(job);
    await expectRefusal(acceptOffer(offers[0]), 'unavailable');
  });

  test('an offer from before a reopening cannot win, although it was not withdrawn', async () => {
    const { offers } = await addOfferedJob(2);
    await releaseAssignment((await acceptOffer(offers[0])).assignment);
    await server.collections.offers.doc(offers[1].id).set(offers[1]);
    await expectRefusal(acceptOffer(offers[1]), 'unavailable');
  });

  test("another inspector's offer is not found", async () => {
    const { offers } = await addOfferedJob(2);
    const call = acceptOffer({ ...offers[0], inspectorId: offers[1].inspectorId });
    await expectRefusal(call, 'not_found');
  });
});

describe('races', () => {
  test('50 simultaneous accepts give one assignment and 49 refusals', async () => {
    const { offers } = await addOfferedJob(50);
    expect(await countOutcomes(offers.map(acceptOffer))).toEqual({ success: 1, unavailable: 49 });
    expect(await server.readCollection('assignments')).toHaveLength(1);
  });

  test('of a simultaneous accept and decline, exactly one takes effect', async () => {
    const { job, offers } = await addOfferedJob();
    const outcomes = await countOutcomes([acceptOffer(offers[0]), declineOffer(offers[0])]);
    const statuses = [(await readOffer(offers[0])).status, (await readJob(job)).status];
    expect(outcomes).toEqual({ success: 1, unavailable: 1 });
    expect([
      ['accepted', 'assigned'],
      ['declined', 'open'],
    ]).toContainEqual(statuses);
  });

  test('a decline just before the commit wins', async () => {
    const { offers } = await addOfferedJob(2);
    runBeforeNextTransaction(() => declineOffer(offers[0]));
    await expectRefusal(acceptOffer(offers[0]), 'unavailable');
  });

  test('an edit just before the commit wins', async () => {
    const { job, offers } = await addOfferedJob();
    runBeforeNextTransaction(() => commitJobEdit(job));
    await expectRefusal(acceptOffer(offers[0]), 'unavailable');
  });

  test('an expiry just before the commit wins', async () => {
    const { offers } = await addOfferedJob();
    runBeforeNextTransaction(() => server.clock.setTime(offers[0].expiresAt));
    await expectRefusal(acceptOffer(offers[0]), 'unavailable');
  });

  test('a suspension just before the commit wins', async () => {
    const { offers } = await addOfferedJob();
    const userReference = server.collections.users.doc(offers[0].inspectorId);
    runBeforeNextTransaction(() => userReference.update({ status: 'suspended' }));
    await expectRefusal(acceptOffer(offers[0]), 'not_permitted');
  });

  test('a new send just before the commit does not refuse the accept', async () => {
    const { job, offers } = await addOfferedJob();
    runBeforeNextTransaction(() => sendJob(job));
    await acceptOffer(offers[0]);
    expect(await readJob(job)).toMatchObject({ status: 'assigned', sendCount: 2 });
  });
});

import { DAY_MS, HOUR_MS } from '@orada/domain';

import {
  addOfferedJob,
  commitJobEdit,
  readJob,
  readOffer,
  readSentOffers,
  runScheduledUpdate,
  sendJob,
} from '../../../tests/support/offers/serverActions';
import { server } from '../../../tests/support/server';
import { withdrawInspectorOffers, withdrawOutdatedOffers } from './closeOffers';

describe('withdrawOutdatedOffers', () => {
  test('an offer that an edit withdraws is not marked as lost', async () => {
    const { job, offers } = await addOfferedJob();
    await commitJobEdit(job);
    await withdrawOutdatedOffers(server.context, job.id);
    expect(await readOffer(offers[0])).toMatchObject({ status: 'withdrawn', lostAt: null });
  });

  test('a late withdrawal leaves the offers of a newer round open', async () => {
    const { job } = await addOfferedJob();
    await commitJobEdit(job);
    await sendJob(job);
    await withdrawOutdatedOffers(server.context, job.id);
    expect(await readSentOffers()).toMatchObject([{ round: 2 }]);
  });

  test('a cancelled job loses all its offers, over several batches', async () => {
    const { job } = await addOfferedJob(410);
    await server.collections.jobs.doc(job.id).update({ status: 'cancelled' });
    await withdrawOutdatedOffers(server.context, job.id);
    expect(await readSentOffers()).toEqual([]);
  });
});

describe('withdrawInspectorOffers', () => {
  test("leaves other inspectors' offers open", async () => {
    const { offers } = await addOfferedJob(2);
    await withdrawInspectorOffers(server.context, offers[0].inspectorId);
    expect(await readSentOffers()).toEqual([offers[1]]);
  });

  test('makes a job need action now when it withdraws the last offer', async () => {
    const { job, offers } = await addOfferedJob();
    await withdrawInspectorOffers(server.context, offers[0].inspectorId);
    expect(await readJob(job)).toMatchObject({ actionDueAt: server.clock.now() });
  });
});

describe('updateOfferStatuses', () => {
  test('expires an offer at its expiry', async () => {
    const { offers } = await addOfferedJob();
    server.clock.setTime(offers[0].expiresAt);
    await runScheduledUpdate();
    expect(await readOffer(offers[0])).toMatchObject({ status: 'expired', lostAt: null });
  });

  test('leaves active offers unchanged', async () => {
    const { offers } = await addOfferedJob(2);
    await runScheduledUpdate();
    expect(await server.readCollection('offers')).toEqual(offers);
  });

  test('finishes the interrupted withdrawal of every assigned job', async () => {
    for (const winnerId of ['winner-1', 'winner-2']) {
      const { jobId } = await server.seeder.addAssignment(winnerId);
      await server.seeder.addOffer(await readJob({ id: jobId }), 'inspector-1');
    }
    await runScheduledUpdate();
    const lostOffer = { status: 'withdrawn', lostAt: server.clock.now() };
    expect(await server.readCollection('offers')).toMatchObject([lostOffer, lostOffer]);
  });

  test('makes a job need action when its offers expire before a later, empty send', async () => {
    const { job, offers } = await addOfferedJob(1, { windowEnd: server.clock.now() + 3 * DAY_MS });
    server.clock.advanceTime(HOUR_MS);
    await sendJob(job);
    server.clock.setTime(offers[0].expiresAt);
    await runScheduledUpdate();
    expect(await readJob(job)).toMatchObject({ actionDueAt: server.clock.now() });
  });
});

import { DAY_MS, HOUR_MS } from '@orada/domain';

import {
  acceptOffer,
  addInspectors,
  addOfferedJob,
  commitJobEdit,
  createHome,
  declineOffer,
  readJob,
  readSentOffers,
  releaseAssignment,
  sendJob,
  sendJobs,
} from '../../../tests/support/offers/serverActions';
import { server } from '../../../tests/support/server';

describe('matching', () => {
  test('a technical inspector gets the technical job at 10 km and not the mystery job', async () => {
    await server.seeder.addInspector({ types: ['technical'], radiusKm: 20, ...createHome(10) });
    const technicalJob = await server.seeder.addJob({ type: 'technical' });
    await sendJobs([technicalJob, await server.seeder.addJob({ type: 'mystery' })]);
    expect(await readSentOffers()).toMatchObject([{ jobId: technicalJob.id }]);
  });

  test('an inspector whose circle touches the cell but not the site gets no offer', async () => {
    await server.seeder.addInspector({ radiusKm: 5, ...createHome(5.1) });
    expect(await sendJob(await server.seeder.addJob())).toMatchObject({ offerCount: 0 });
  });

  test('a pending inspector gets no offer', async () => {
    await server.seeder.addInspector({ status: 'pending' });
    expect(await sendJob(await server.seeder.addJob())).toMatchObject({ offerCount: 0 });
  });

  test('countMatchingInspectors counts the inspectors that a send reaches', async () => {
    await server.seeder.addInspector({ expertise: ['retail'] });
    await server.seeder.addInspector({ expertise: ['lifts'] });
    await server.seeder.addInspector({ radiusKm: 5, ...createHome(6) });
    const job = await server.seeder.addJob({ tags: ['retail'], requiresExpertise: true });
    const admin = await server.seeder.addAdmin();
    expect(await server.call(admin, 'countMatchingInspectors', job)).toEqual({ inspectorCount: 1 });
    expect(await sendJob(job)).toMatchObject({ offerCount: 1 });
  });
});

describe('a first send', () => {
  test('an offer does not identify the client', async () => {
    const { job, offers } = await addOfferedJob(1, { title: 'Branch 114' });
    expect(JSON.stringify(offers)).not.toMatch(
      new RegExp([job.companyName, job.companyId, job.title].join('|')),
    );
  });

  test('the job needs action when its offers expire', async () => {
    const windowStart = server.clock.now() + 3 * HOUR_MS;
    const { job, offers } = await addOfferedJob(1, { windowStart });
    expect(offers).toMatchObject([{ expiresAt: windowStart }]);
    expect(job).toMatchObject({ offersExpireAt: windowStart, actionDueAt: windowStart });
  });

  test('a job that matches nobody still needs action', async () => {
    const { job } = await addOfferedJob(0);
    expect(job.actionDueAt).toBeLessThanOrEqual(server.clock.now());
  });

  test('a job that cannot be sent does not stop the others', async () => {
    await addInspectors(1);
    const results = await sendJobs([
      await server.seeder.addJob({ status: 'cancelled' }),
      await server.seeder.addJob({ windowEnd: server.clock.now() }),
      await server.seeder.addJob(),
    ]);
    expect(results).toMatchObject([
      { outcome: 'job_not_open', offerCount: 0 },
      { outcome: 'window_ended', offerCount: 0 },
      { outcome: 'sent', offerCount: 1 },
    ]);
  });
});

describe('sending again', () => {
  test('skips an inspector who holds an active offer', async () => {
    const { job } = await addOfferedJob();
    await addInspectors(1);
    expect(await sendJob(job)).toMatchObject({ offerCount: 1, skippedCount: 1 });
  });

  test('reaches an inspector whose offer expired', async () => {
    const { job } = await addOfferedJob(1, { windowEnd: server.clock.now() + 3 * DAY_MS });
    server.clock.advanceTime(DAY_MS);
    expect(await sendJob(job)).toMatchObject({ offerCount: 1, skippedCount: 0 });
  });

  test('skips an inspector who declined', async () => {
    const { job, offers } = await addOfferedJob();
    await declineOffer(offers[0]);
    expect(await sendJob(job)).toMatchObject({ offerCount: 0, skippedCount: 1 });
  });

  test('reaches an inspector who declined before an edit', async () => {
    const { job, offers } = await addOfferedJob();
    await declineOffer(offers[0]);
    await commitJobEdit(job);
    expect(await sendJob(job)).toMatchObject({ offerCount: 1 });
  });

  test('offers a released job to everyone but the inspector who released it', async () => {
    const { job, offers } = await addOfferedJob(2);
    await releaseAssignment((await acceptOffer(offers[0])).assignment);
    await sendJob(job);
    expect(await readSentOffers()).toMatchObject([
      { inspectorId: offers[1].inspectorId, round: 2 },
    ]);
  });

  test('clears the assignment that reopened the job', async () => {
    const job = await server.seeder.addJob({ cancelledAssignmentId: 'assignment-1' });
    await sendJob(job);
    expect(await readJob(job)).toMatchObject({ cancelledAssignmentId: null });
  });
});

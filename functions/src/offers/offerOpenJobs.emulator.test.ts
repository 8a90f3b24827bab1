import {
  addOfferedJob,
  createHome,
  declineOffer,
  readJob,
  readSentOffers,
} from '../../../tests/support/offers/serverActions';
import { server } from '../../../tests/support/server';
import { withdrawInspectorOffers } from './closeOffers';
import { offerOpenJobs } from './offerOpenJobs';

async function matchNewInspector(overrides = {}) {
  const inspector = await server.seeder.addInspector(overrides);
  return offerOpenJobs(server.context, inspector.id);
}

test('a new inspector joins a send that matched nobody, with its expiry', async () => {
  const { job } = await addOfferedJob(0);
  await matchNewInspector();
  expect(await readSentOffers()).toMatchObject([{ jobId: job.id, expiresAt: job.offersExpireAt }]);
});

test('the job stops needing action once it has an offer', async () => {
  const { job } = await addOfferedJob(0);
  await matchNewInspector();
  expect(await readJob(job)).toMatchObject({ actionDueAt: job.offersExpireAt });
});

test.each([0, 90, 180, 270])(
  'a job at the edge of the radius matches at bearing %i',
  async (bearing) => {
    await addOfferedJob(0);
    expect(await matchNewInspector({ radiusKm: 20, ...createHome(19.999, bearing) })).toBe(1);
  },
);

test('a job outside the radius is not offered', async () => {
  await addOfferedJob(0);
  expect(await matchNewInspector({ radiusKm: 20, ...createHome(20.001) })).toBe(0);
});

test('a job that was never sent is not offered', async () => {
  await server.seeder.addJob();
  expect(await matchNewInspector()).toBe(0);
});

test('a job whose latest send has expired is not offered', async () => {
  const { job } = await addOfferedJob(0);
  server.clock.setTime(job.offersExpireAt);
  expect(await matchNewInspector()).toBe(0);
});

test('an inspector who is not approved gets no offer', async () => {
  await addOfferedJob(0);
  expect(await matchNewInspector({ status: 'suspended' })).toBe(0);
});

test('an inspector who holds an offer gets no second one', async () => {
  const { offers } = await addOfferedJob();
  expect(await offerOpenJobs(server.context, offers[0].inspectorId)).toBe(0);
});

test('a declined offer does not return', async () => {
  const { offers } = await addOfferedJob();
  await declineOffer(offers[0]);
  expect(await offerOpenJobs(server.context, offers[0].inspectorId)).toBe(0);
});

test('an offer that a suspension withdrew returns on reinstatement', async () => {
  const { offers } = await addOfferedJob();
  await withdrawInspectorOffers(server.context, offers[0].inspectorId);
  await offerOpenJobs(server.context, offers[0].inspectorId);
  expect(await server.readCollection('offers')).toEqual(offers);
});

test('more jobs than fit in one transaction are all offered', async () => {
  const { job } = await addOfferedJob(0);
  const batch = server.firestore.batch();
  for (let index = 1; index < 35; index++) {
    batch.set(server.collections.jobs.doc(`job-${index}`), { ...job, id: `job-${index}` });
  }
  await batch.commit();
  expect(await matchNewInspector()).toBe(35);
});

import {
  type Admin,
  type Inspector,
  type Job,
  type JobInput,
  jobInputSchema,
  type Offer,
} from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';

let admin: Admin;
let inspector: Inspector;
let job: Job;
let offer: Offer;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  inspector = await server.seeder.addInspector();
  job = await server.seeder.addJob();
  await sendOffers('send-1');
  [offer] = await server.readCollection('offers');
});

function sendOffers(sendId: string) {
  return server.call(admin, 'sendOffers', { sendId, jobIds: [job.id] });
}

function updateJob(changes: Partial<JobInput>) {
  return server.call(admin, 'updateJob', {
    jobId: job.id,
    job: { ...jobInputSchema.parse(job), ...changes },
  });
}

test('an edit starts a round that is not sent yet', async () => {
  await updateJob({ feeMinor: 90_000 });
  expect(await server.readDocument('jobs', job.id)).toMatchObject({
    feeMinor: 90_000,
    offerRound: 2,
    offersExpireAt: null,
    actionDueAt: server.clock.now(),
  });
});

test('an edit withdraws the active offers', async () => {
  await updateJob({ feeMinor: 90_000 });
  expect(await server.readCollection('offers')).toMatchObject([{ status: 'withdrawn' }]);
});

test('an inspector who declined is offered the edited job', async () => {
  await server.call(inspector, 'declineOffer', { offerId: offer.id });
  server.clock.advanceTime(1);
  await updateJob({ feeMinor: 90_000 });
  expect(await sendOffers('send-2')).toMatchObject({ results: [{ offerCount: 1 }] });
});

test('a replay keeps the offers that were sent after the edit', async () => {
  await updateJob({ feeMinor: 90_000 });
  await sendOffers('send-2');
  await updateJob({ feeMinor: 90_000 });
  const offers = await server.readCollection('offers');
  expect(offers.sort((left, right) => left.round - right.round)).toMatchObject([
    { status: 'withdrawn' },
    { status: 'sent' },
  ]);
});

test('an edit keeps the template version after a newer one is published', async () => {
  await server.seeder.addTemplate({ id: job.templateId, version: 2, name: 'Store visit 2' });
  await updateJob({ feeMinor: 90_000 });
  expect(await server.readDocument('jobs', job.id)).toMatchObject({
    templateVersion: 1,
    form: job.form,
  });
});

test('a new title is searchable', async () => {
  await updateJob({ title: 'Fenerbahçe' });
  expect((await server.readDocument('jobs', job.id)).searchTokens).toContain('fenerbahce');
});

test('the fee of an accepted job cannot be changed', async () => {
  await server.call(inspector, 'acceptOffer', { offerId: offer.id });
  await expectRefusal(updateJob({ feeMinor: 100 }), 'job_not_open');
});

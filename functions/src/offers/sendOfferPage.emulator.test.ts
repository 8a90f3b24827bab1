import { SEND_OFFERS_JOB_COUNT } from '@orada/domain';

import {
  acceptOffer,
  addInspectors,
  commitJobEdit,
  readSentOffers,
  sendJob,
  sendJobs,
} from '../../../tests/support/offers/serverActions';
import { server } from '../../../tests/support/server';
import { CANDIDATE_PAGE_SIZE, sendOfferPage } from './sendOfferPage';

const SEND_ID = 'send-1';
const INSPECTOR_COUNT = CANDIDATE_PAGE_SIZE + 5;

/** Adds a job whose send stopped after the first of two pages. */
async function addPartlySentJob() {
  await addInspectors(INSPECTOR_COUNT);
  const job = await server.seeder.addJob();
  await sendOfferPage(server.context, SEND_ID, job.id);
  return job;
}

test('a repeat after an interruption completes the send and reports every offer', async () => {
  const job = await addPartlySentJob();
  expect(await sendJob(job, SEND_ID)).toMatchObject({
    outcome: 'sent',
    offerCount: INSPECTOR_COUNT,
  });
  expect(await readSentOffers()).toHaveLength(INSPECTOR_COUNT);
});

test('a repeat after a lost response reports the same result, also once the job is taken', async () => {
  await addInspectors(3);
  const job = await server.seeder.addJob();
  const firstResult = await sendJob(job, SEND_ID);
  await acceptOffer((await readSentOffers())[0]);
  expect(await sendJob(job, SEND_ID)).toEqual(firstResult);
});

test.each([
  ['one send', [SEND_ID, SEND_ID]],
  ['two sends', [SEND_ID, 'send-2']],
])('simultaneous calls of %s give each inspector one offer', async (_name, sendIds) => {
  await addInspectors(3);
  const job = await server.seeder.addJob();
  await Promise.all(sendIds.map((sendId) => sendJob(job, sendId)));
  expect(await readSentOffers()).toHaveLength(3);
});

test('a call stops at its page limit and leaves the remaining jobs to the next', async () => {
  await addInspectors(INSPECTOR_COUNT);
  const jobs = [await server.seeder.addJob()];
  while (jobs.length < SEND_OFFERS_JOB_COUNT) jobs.push(await server.seeder.addJob({ lat: 37 }));
  expect(await sendJobs(jobs, SEND_ID)).toHaveLength(SEND_OFFERS_JOB_COUNT - 1);
});

test('an accept between two pages ends the send', async () => {
  const job = await addPartlySentJob();
  await acceptOffer((await readSentOffers())[0]);
  expect(await sendJob(job, SEND_ID)).toMatchObject({
    outcome: 'job_not_open',
    offerCount: CANDIDATE_PAGE_SIZE,
  });
});

test('an accept during a send leaves no offer open', async () => {
  const job = await addPartlySentJob();
  const [offer] = await readSentOffers();
  await Promise.all([sendOfferPage(server.context, SEND_ID, job.id), acceptOffer(offer)]);
  expect(await readSentOffers()).toEqual([]);
});

test('an edit between two pages ends the send', async () => {
  const job = await addPartlySentJob();
  await commitJobEdit(job);
  expect(await sendJob(job, SEND_ID)).toMatchObject({
    outcome: 'job_changed',
    offerCount: CANDIDATE_PAGE_SIZE,
  });
});

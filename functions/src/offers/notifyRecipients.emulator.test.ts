import { SEND_OFFERS_TIMEOUT_MS } from '@orada/domain';

import {
  addInspectors,
  addOfferedJob,
  runScheduledUpdate,
  sendJob,
  sendJobs,
} from '../../../tests/support/offers/serverActions';
import { server } from '../../../tests/support/server';
import { sendOfferPage } from './sendOfferPage';

test('an inspector gets one notification for a send of several jobs and calls', async () => {
  const [inspector] = await addInspectors(1);
  await sendJobs([await server.seeder.addJob(), await server.seeder.addJob()], 'send-1');
  await sendJob(await server.seeder.addJob(), 'send-1');
  expect(server.pushGateway.sends).toMatchObject([
    { userId: inspector.id, target: { screen: 'offers' } },
  ]);
});

test('each send has its own notification', async () => {
  await addInspectors(1);
  await sendJob(await server.seeder.addJob(), 'send-1');
  await sendJob(await server.seeder.addJob(), 'send-2');
  expect(server.pushGateway.sends).toHaveLength(2);
});

test('a skipped inspector is not notified again', async () => {
  const { job } = await addOfferedJob();
  await sendJob(job);
  expect(server.pushGateway.sends).toHaveLength(1);
});

test('a finished send leaves no outbox entry', async () => {
  await addOfferedJob();
  expect((await server.firestore.collection('offerSendOutbox').get()).size).toBe(0);
});

describe('a send that stopped between its commit and its notifications', () => {
  let inspectorId: string;

  beforeEach(async () => {
    [{ id: inspectorId }] = await addInspectors(1);
    await sendOfferPage(server.context, 'send-1', (await server.seeder.addJob()).id);
  });

  test('is notified by the scheduled function', async () => {
    server.clock.advanceTime(SEND_OFFERS_TIMEOUT_MS);
    await runScheduledUpdate();
    expect(server.pushGateway.sends).toMatchObject([{ userId: inspectorId }]);
  });

  test('is left to its call until that call has timed out', async () => {
    server.clock.advanceTime(SEND_OFFERS_TIMEOUT_MS - 1);
    await runScheduledUpdate();
    expect(server.pushGateway.sends).toEqual([]);
  });

  test('is not notified twice if a later job of the send reached the inspector', async () => {
    await sendJob(await server.seeder.addJob(), 'send-1');
    server.clock.advanceTime(SEND_OFFERS_TIMEOUT_MS);
    await runScheduledUpdate();
    expect(server.pushGateway.sends).toHaveLength(1);
  });
});

import {
  type Admin,
  type Branch,
  DAY_MS,
  IMPORT_BATCH_SIZE,
  type JobSettings,
  jobSettingsSchema,
} from '@orada/domain';

import { seedJobInput } from '../../../tests/support/jobs/seedJobInput';
import { expectRefusal, server } from '../../../tests/support/server';

const MODA = { title: 'Moda', address: 'Moda Cd. 42', lat: 40.98412, lng: 29.02631 };
const ERENKOY = { title: 'Erenköy', address: 'Bağdat Cd. 1', lat: 40.96312, lng: 29.06431 };
let admin: Admin;
let settings: JobSettings;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  settings = jobSettingsSchema.parse(await seedJobInput(server.seeder));
});

function importJobs(branches: Branch[], changes: Partial<JobSettings> = {}) {
  return server.call(admin, 'importJobs', { settings: { ...settings, ...changes }, branches });
}

test('a preview creates nothing', async () => {
  const text = 'Title,Address,Lat,Lng\nModa,Moda Cd. 42,40.98412,29.02631';
  await server.call(admin, 'previewJobImport', { source: { kind: 'text', text } });
  expect(await server.readCollection('jobs')).toEqual([]);
});

test('each branch becomes an open job with the shared settings', async () => {
  const { unsentJobIds } = await importJobs([MODA, ERENKOY]);
  expect(
    await Promise.all(unsentJobIds.map((id) => server.readDocument('jobs', id))),
  ).toMatchObject([
    { ...settings, ...MODA, status: 'open' },
    { ...settings, ...ERENKOY, status: 'open' },
  ]);
});

test('a retry returns the same jobs and creates none', async () => {
  const { unsentJobIds } = await importJobs([MODA, ERENKOY]);
  expect(await importJobs([MODA, ERENKOY])).toEqual({ createdCount: 0, unsentJobIds });
});

test('importing an extended list adds only its new branch', async () => {
  await importJobs([MODA]);
  await importJobs([ERENKOY, MODA]);
  expect(await server.readCollection('jobs')).toHaveLength(2);
});

test('a corrected address replaces that of the unsent job', async () => {
  await importJobs([MODA]);
  await importJobs([{ ...MODA, address: 'Moda Cd. 24' }]);
  expect(await server.readCollection('jobs')).toMatchObject([{ address: 'Moda Cd. 24' }]);
});

test('the same list for another window creates new jobs', async () => {
  await importJobs([MODA]);
  expect(await importJobs([MODA], { windowEnd: settings.windowEnd + DAY_MS })).toMatchObject({
    createdCount: 1,
  });
});

test('a job whose window was edited is not imported again for that window', async () => {
  const [jobId] = (await importJobs([MODA])).unsentJobIds;
  const windowEnd = settings.windowEnd + DAY_MS;
  await server.call(admin, 'updateJob', { jobId, job: { ...settings, ...MODA, windowEnd } });
  expect(await importJobs([MODA], { windowEnd })).toMatchObject({ createdCount: 0 });
});

test('a job that was moved into the window replaces one that was moved out of it', async () => {
  const addDays = (dayCount) => ({ windowEnd: settings.windowEnd + dayCount * DAY_MS });
  const moveJob = (jobId, window) =>
    server.call(admin, 'updateJob', { jobId, job: { ...settings, ...MODA, ...window } });
  const [firstJobId] = (await importJobs([MODA])).unsentJobIds;
  const [secondJobId] = (await importJobs([MODA], addDays(1))).unsentJobIds;
  await moveJob(secondJobId, addDays(2));
  await moveJob(firstJobId, addDays(1));
  expect(await importJobs([MODA], addDays(1))).toMatchObject({ unsentJobIds: [firstJobId] });
});

test('a job whose pin was corrected is not imported again with that pin', async () => {
  const [jobId] = (await importJobs([MODA])).unsentJobIds;
  const correctedBranch = { ...MODA, lat: 40.98501 };
  await server.call(admin, 'updateJob', { jobId, job: { ...settings, ...correctedBranch } });
  expect(await importJobs([correctedBranch])).toMatchObject({ createdCount: 0 });
});

test('a job that was already sent is not returned for sending', async () => {
  const { unsentJobIds } = await importJobs([MODA]);
  await server.call(admin, 'sendOffers', { sendId: 'send-1', jobIds: unsentJobIds });
  expect(await importJobs([MODA])).toMatchObject({ unsentJobIds: [] });
});

describe('importing the same list with another fee', () => {
  let jobId: string;

  beforeEach(async () => {
    [jobId] = (await importJobs([MODA], { feeMinor: 65_00 })).unsentJobIds;
  });

  test('corrects a job that was never sent', async () => {
    await importJobs([MODA], { feeMinor: 650_00 });
    expect(await server.readCollection('jobs')).toMatchObject([{ feeMinor: 650_00 }]);
  });

  test.each(['0-first-id', 'z-last-id'])(
    'keeps the fee of a manually created job %s for the same branch',
    async (manualJobId) => {
      const job = { ...settings, ...MODA, feeMinor: 900_00 };
      await server.call(admin, 'createJob', { jobId: manualJobId, job });
      await importJobs([MODA], { feeMinor: 650_00 });
      expect(await server.readDocument('jobs', manualJobId)).toMatchObject({ feeMinor: 900_00 });
    },
  );

  test('keeps the fee of a job that was sent', async () => {
    await server.call(admin, 'sendOffers', { sendId: 'send-1', jobIds: [jobId] });
    await importJobs([MODA], { feeMinor: 650_00 });
    expect(await server.readCollection('jobs')).toMatchObject([{ feeMinor: 65_00 }]);
  });

  test('keeps the fee of a job that was edited', async () => {
    const job = { ...settings, ...MODA, feeMinor: 900_00 };
    await server.call(admin, 'updateJob', { jobId, job });
    await importJobs([MODA], { feeMinor: 650_00 });
    expect(await server.readCollection('jobs')).toMatchObject([{ feeMinor: 900_00 }]);
  });
});

describe('importing a cancelled branch again', () => {
  async function importAndCancelJob(): Promise<string> {
    const [jobId] = (await importJobs([MODA])).unsentJobIds;
    await server.call(admin, 'cancelJob', { jobId });
    return jobId;
  }

  test('creates an open job, however often the branch was cancelled', async () => {
    await importAndCancelJob();
    await importAndCancelJob();
    const [jobId] = (await importJobs([MODA])).unsentJobIds;
    expect(await server.readDocument('jobs', jobId)).toMatchObject({ ...MODA, status: 'open' });
  });

  test('keeps the cancelled job', async () => {
    const jobId = await importAndCancelJob();
    await importJobs([MODA]);
    expect(await server.readDocument('jobs', jobId)).toMatchObject({ status: 'cancelled' });
  });

  test('corrects the new job and not a manually created one', async () => {
    await importAndCancelJob();
    const { unsentJobIds } = await importJobs([MODA]);
    await server.call(admin, 'createJob', { jobId: 'z-last-id', job: { ...settings, ...MODA } });
    expect(await importJobs([MODA], { feeMinor: 900_00 })).toEqual({
      createdCount: 1,
      unsentJobIds,
    });
  });

  test('creates nothing on a retry', async () => {
    await importAndCancelJob();
    const { unsentJobIds } = await importJobs([MODA]);
    expect(await importJobs([MODA])).toEqual({ createdCount: 0, unsentJobIds });
  });
});

test('a past window is refused', async () => {
  await expectRefusal(importJobs([MODA], { windowStart: 1, windowEnd: 2 }), 'window_in_past');
});

test('a batch above the limit is refused', async () => {
  await expectRefusal(importJobs(Array(IMPORT_BATCH_SIZE + 1).fill(MODA)), 'invalid_input');
});

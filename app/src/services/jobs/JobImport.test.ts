import { type Branch, IMPORT_BATCH_SIZE, jobSettingsSchema } from '@orada/domain';

import { buildJob, MODA } from '../../../../dev/seed/builders';
import { JobImport } from './JobImport';

const TITLES = Array.from({ length: IMPORT_BATCH_SIZE + 1 }, (_, index) => `branch-${index}`);

async function createJobs(_name: string, { branches }: { branches: Branch[] }) {
  return { createdCount: branches.length, unsentJobIds: branches.map((branch) => branch.title) };
}

function createImport(call): JobImport {
  const branches = TITLES.map((title) => ({ title, address: 'Moda Cd. 42', ...MODA }));
  return new JobImport({ call }, jobSettingsSchema.parse(buildJob()), branches);
}

/** Resolves to an import whose second batch has failed. */
async function createInterruptedImport(): Promise<JobImport> {
  const call = jest.fn(createJobs);
  call.mockImplementationOnce(createJobs).mockRejectedValueOnce(new Error('unreachable'));
  const jobImport = createImport(call);
  await expect(jobImport.createRemainingJobs()).rejects.toThrow();
  return jobImport;
}

test('the progress counts only confirmed batches', async () => {
  const jobImport = await createInterruptedImport();
  expect(jobImport.store.getState().importedCount).toBe(IMPORT_BATCH_SIZE);
});

test('a resumed import ends with each job once', async () => {
  const jobImport = await createInterruptedImport();
  await jobImport.createRemainingJobs();
  expect(jobImport.store.getState().unsentJobIds).toEqual(TITLES);
});

test('a job that two batches return is listed once', async () => {
  const jobImport = createImport(async () => ({ createdCount: 0, unsentJobIds: ['job-1'] }));
  await jobImport.createRemainingJobs();
  expect(jobImport.store.getState().unsentJobIds).toEqual(['job-1']);
});

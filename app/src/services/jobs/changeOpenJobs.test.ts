import { buildJob } from '../../../../dev/seed/builders';
import { ApiError } from '../api/ApiError';
import { changeOpenJobs, CONCURRENT_CALL_COUNT } from './changeOpenJobs';

const JOBS = Array.from({ length: CONCURRENT_CALL_COUNT + 1 }, () => buildJob());

test('the progress is reported at the start and after each chunk', async () => {
  const doneCounts: number[] = [];
  await changeOpenJobs(JOBS, jest.fn(), ({ doneCount }) => doneCounts.push(doneCount));
  expect(doneCounts).toEqual([0, CONCURRENT_CALL_COUNT, JOBS.length]);
});

test('a job that is no longer open is skipped and not counted', async () => {
  const changeJob = jest.fn().mockRejectedValueOnce(new ApiError('job_not_open'));
  expect(await changeOpenJobs(JOBS, changeJob, jest.fn())).toBe(JOBS.length - 1);
});

test('a failed call stops the remaining chunks', async () => {
  const changeJob = jest.fn().mockRejectedValueOnce(new ApiError('unreachable'));
  await expect(changeOpenJobs(JOBS, changeJob, jest.fn())).rejects.toThrow('unreachable');
  expect(changeJob).toHaveBeenCalledTimes(CONCURRENT_CALL_COUNT);
});

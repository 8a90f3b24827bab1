import type { Job } from '@orada/domain';

import { ApiError } from '../api/ApiError';
import { splitIntoChunks } from '../splitIntoChunks';

export const CONCURRENT_CALL_COUNT = 5;

export interface ChangeProgress {
  totalCount: number;
  /** Includes the jobs that were skipped. */
  doneCount: number;
}

/**
 * Calls `changeJob` for each of `jobs`, and resolves to the number of jobs that it changed.
 * A job that is no longer open is skipped. Any other failure stops the remaining calls.
 */
export async function changeOpenJobs(
  jobs: Job[],
  changeJob: (job: Job) => Promise<unknown>,
  onProgress: (progress: ChangeProgress) => void,
): Promise<number> {
  let changedCount = 0;
  let doneCount = 0;

  async function changeJobIfOpen(job: Job): Promise<void> {
    try {
      await changeJob(job);
      changedCount++;
    } catch (error) {
      if (!(error instanceof ApiError && error.reason === 'job_not_open')) throw error;
    }
  }

  onProgress({ totalCount: jobs.length, doneCount });
  for (const chunk of splitIntoChunks(jobs, CONCURRENT_CALL_COUNT)) {
    await Promise.all(chunk.map(changeJobIfOpen));
    doneCount += chunk.length;
    onProgress({ totalCount: jobs.length, doneCount });
  }
  return changedCount;
}

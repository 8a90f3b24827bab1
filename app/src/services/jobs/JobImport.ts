import { type Branch, IMPORT_BATCH_SIZE, type JobSettings, MINUTE_MS } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/ApiClient';

interface ImportProgress {
  /** Branches whose job exists, whether or not this import created it. */
  importedCount: number;
  createdCount: number;
  unsentJobIds: string[];
}

/** Creates a job for each branch, in batches. */
export class JobImport {
  readonly store = createStore<ImportProgress>(() => ({
    importedCount: 0,
    createdCount: 0,
    unsentJobIds: [],
  }));

  constructor(
    private readonly api: ApiClient,
    private readonly settings: JobSettings,
    readonly branches: Branch[],
  ) {}

  /** Continues after the last confirmed batch. `signal` stops it between batches. */
  async createRemainingJobs(signal?: AbortSignal): Promise<void> {
    let progress = this.store.getState();
    while (progress.importedCount < this.branches.length && !signal?.aborted) {
      const { importedCount, createdCount, unsentJobIds } = progress;
      const branches = this.branches.slice(importedCount, importedCount + IMPORT_BATCH_SIZE);
      const batch = await this.api.call(
        'importJobs',
        { settings: this.settings, branches },
        { timeoutMs: MINUTE_MS },
      );
      progress = {
        importedCount: importedCount + branches.length,
        createdCount: createdCount + batch.createdCount,
        // Rows with a job's original and corrected pin both return its id.
        unsentJobIds: [...new Set([...unsentJobIds, ...batch.unsentJobIds])],
      };
      this.store.setState(progress);
    }
  }
}

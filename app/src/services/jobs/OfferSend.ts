import { SEND_OFFERS_JOB_COUNT, SEND_OFFERS_TIMEOUT_MS, type SendResult } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/ApiClient';

/** One send of any number of jobs. All its calls share `sendId`: an inspector is notified once. */
export class OfferSend {
  readonly store = createStore<{ results: SendResult[] }>(() => ({ results: [] }));

  constructor(
    private readonly api: ApiClient,
    private readonly sendId: string,
    readonly jobIds: string[],
  ) {}

  /** Continues after the last confirmed batch. `signal` stops it between batches. */
  async sendRemainingJobs(signal?: AbortSignal): Promise<SendResult[]> {
    let { results } = this.store.getState();
    while (results.length < this.jobIds.length && !signal?.aborted) {
      const jobIds = this.jobIds.slice(results.length, results.length + SEND_OFFERS_JOB_COUNT);
      const batch = await this.api.call(
        'sendOffers',
        { sendId: this.sendId, jobIds },
        { timeoutMs: SEND_OFFERS_TIMEOUT_MS },
      );
      results = [...results, ...batch.results];
      this.store.setState({ results });
    }
    return results;
  }
}

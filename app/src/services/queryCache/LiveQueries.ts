import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '../../types/adapters';
import { READ_TIMEOUT_MS } from '../firestore/documents';
import type { Subscribe } from '../firestore/listeners';
import { withTimeout } from '../withTimeout';

/** Feeds queries from Firestore listeners: one listener per query, while it has observers. */
export class LiveQueries {
  private readonly listeners = new Map<string, Unsubscribe>();

  constructor(private readonly queryClient: QueryClient) {
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'observerRemoved' && query.getObserversCount() === 0) {
        const wasListening = this.stopListener(query.queryHash);
        // A pending first snapshot can no longer arrive.
        if (wasListening) void query.cancel({ revert: true });
      }
    });
  }

  isListening(queryKey: QueryKey): boolean {
    return this.listeners.has(hashKey(queryKey));
  }

  /**
   * Starts or restarts the listener of `queryKey` and resolves to its first snapshot.
   * After a timeout the listener stays, so the query recovers when the connection does.
   */
  startListener<Data>(queryKey: QueryKey, subscribe: Subscribe<Data>): Promise<Data> {
    const queryHash = hashKey(queryKey);
    this.stopListener(queryHash);
    const firstSnapshot = new Promise<Data>((resolve, reject) => {
      let hasSnapshot = false;
      const unsubscribe = subscribe(
        (data) => {
          hasSnapshot = true;
          this.queryClient.setQueryData(queryKey, data);
          resolve(data);
        },
        (error) => {
          this.stopListener(queryHash);
          if (hasSnapshot) void this.queryClient.invalidateQueries({ queryKey, exact: true });
          reject(new Error(`listener of query ${queryHash} failed`, { cause: error }));
        },
      );
      this.listeners.set(queryHash, unsubscribe);
    });
    return withTimeout(firstSnapshot, READ_TIMEOUT_MS);
  }

  stopAllListeners(): void {
    for (const queryHash of this.listeners.keys()) this.stopListener(queryHash);
  }

  private stopListener(queryHash: string): boolean {
    this.listeners.get(queryHash)?.();
    return this.listeners.delete(queryHash);
  }
}

import type { EarningStatus } from '@orada/domain';
import {
  type Firestore,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';

import { fetchDocuments, getCollection, READ_TIMEOUT_MS } from '../firestore/documents';
import { watchDocuments } from '../firestore/listeners';
import { fetchPage, type PageCursor } from '../firestore/pages';
import { withTimeout } from '../withTimeout';

export type EarningFilter = EarningStatus | 'all';

/** Sums of `amountMinor`. */
export type EarningTotals = Record<EarningStatus, number>;

function queryEarnings(firestore: Firestore, inspectorId: string, filter: EarningFilter) {
  return query(
    getCollection(firestore, 'earnings'),
    where('inspectorId', '==', inspectorId),
    ...(filter === 'all' ? [] : [where('status', '==', filter)]),
  );
}

export function fetchEarningPage(
  firestore: Firestore,
  inspectorId: string,
  filter: EarningFilter,
  cursor: PageCursor | null,
) {
  const earningsQuery = queryEarnings(firestore, inspectorId, filter);
  return fetchPage(earningsQuery, { sortField: 'createdAt', direction: 'desc', cursor });
}

export async function fetchEarningTotals(
  firestore: Firestore,
  inspectorId: string,
): Promise<EarningTotals> {
  async function fetchTotal(status: EarningStatus): Promise<number> {
    const request = getAggregateFromServer(queryEarnings(firestore, inspectorId, status), {
      totalMinor: sum('amountMinor'),
    });
    return (await withTimeout(request, READ_TIMEOUT_MS)).data().totalMinor;
  }
  const [pending, approved, paid] = await Promise.all([
    fetchTotal('pending'),
    fetchTotal('approved'),
    fetchTotal('paid'),
  ]);
  return { pending, approved, paid };
}

function queryLatestChangedEarning(firestore: Firestore, inspectorId: string) {
  const earningsQuery = queryEarnings(firestore, inspectorId, 'all');
  return query(earningsQuery, orderBy('updatedAt', 'desc'), limit(1));
}

export function fetchLatestChangedEarning(firestore: Firestore, inspectorId: string) {
  return fetchDocuments(queryLatestChangedEarning(firestore, inspectorId));
}

/** Signals a change to any of the inspector's earnings, at the cost of one read. */
export function watchLatestChangedEarning(firestore: Firestore, inspectorId: string) {
  return watchDocuments(queryLatestChangedEarning(firestore, inspectorId));
}

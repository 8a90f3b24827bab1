import {
  type Earning,
  type EarningStatus,
  groupByInspector,
  type Inspector,
  type PayoutExport,
} from '@orada/domain';
import { type Firestore, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import { fetchCount, fetchDocuments, getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';
import { fetchInspectorsById } from './inspectors';

const UNPAID_PAGE_SIZE = 30;
const RECENT_EXPORT_COUNT = 10;

export const PAYOUT_FILTERS = ['unexported', 'exported', 'paid'] as const;
export type PayoutFilter = (typeof PAYOUT_FILTERS)[number];

export interface UnpaidScope {
  /** Null selects the earnings that are in no export. */
  exportId: string | null;
  /** Undefined selects the earnings of all inspectors. */
  inspectorId: string | undefined;
}

/** All unpaid earnings of one inspector in a list. */
export interface EarningGroup {
  inspectorId: string;
  inspector: Inspector | null;
  earnings: Earning[];
}

function queryEarnings(firestore: Firestore, status: EarningStatus, inspectorId?: string) {
  return query(
    getCollection(firestore, 'earnings'),
    where('status', '==', status),
    ...(inspectorId ? [where('inspectorId', '==', inspectorId)] : []),
  );
}

function queryUnpaidEarnings(firestore: Firestore, { exportId, inspectorId }: UnpaidScope) {
  const approvedQuery = queryEarnings(firestore, 'approved', inspectorId);
  return query(approvedQuery, where('exportId', '==', exportId));
}

export function fetchUnpaidEarnings(firestore: Firestore, scope: UnpaidScope) {
  return fetchDocuments(queryUnpaidEarnings(firestore, scope));
}

export function fetchUnpaidCount(firestore: Firestore, scope: UnpaidScope): Promise<number> {
  return fetchCount(queryUnpaidEarnings(firestore, scope));
}

/** Ordered by name. A page holds only whole groups, so that no total is partial. */
export async function fetchEarningGroupPage(
  firestore: Firestore,
  scope: UnpaidScope,
  cursor: PageCursor | null,
): Promise<Page<EarningGroup>> {
  const unpaidQuery = queryUnpaidEarnings(firestore, scope);
  const earnings = await fetchDocuments(
    query(
      unpaidQuery,
      orderBy('payeeSortKey'),
      startAfter(cursor?.[0] ?? ''),
      limit(UNPAID_PAGE_SIZE),
    ),
  );
  const groups = groupByInspector(earnings);
  const truncatedId = earnings[UNPAID_PAGE_SIZE - 1]?.inspectorId;
  if (truncatedId && groups.size > 1) {
    groups.delete(truncatedId);
  } else if (truncatedId) {
    const groupScope = { ...scope, inspectorId: truncatedId };
    groups.set(truncatedId, await fetchUnpaidEarnings(firestore, groupScope));
  }

  const inspectorsById = await fetchInspectorsById(firestore, [...groups.keys()]);
  const lastEarning = [...groups.values()].at(-1)?.[0];
  return {
    items: [...groups].map(([inspectorId, groupEarnings]) => ({
      inspectorId,
      inspector: inspectorsById[inspectorId] ?? null,
      earnings: groupEarnings,
    })),
    nextCursor: truncatedId && lastEarning ? [lastEarning.payeeSortKey, lastEarning.id] : null,
  };
}

export function fetchPaidEarningPage(
  firestore: Firestore,
  inspectorId: string | undefined,
  cursor: PageCursor | null,
) {
  return fetchPage(queryEarnings(firestore, 'paid', inspectorId), {
    sortField: 'paidAt',
    direction: 'desc',
    cursor,
  });
}

export function fetchEarningsPaidOn(
  firestore: Firestore,
  inspectorId: string | undefined,
  paidAt: string,
) {
  const paidQuery = queryEarnings(firestore, 'paid', inspectorId);
  return fetchDocuments(query(paidQuery, where('paidAt', '==', paidAt)));
}

/** Resolves to every export with unpaid earnings, then the recent paid ones, each newest first. */
export async function fetchPayoutExports(firestore: Firestore): Promise<PayoutExport[]> {
  const collection = getCollection(firestore, 'payoutExports');
  const [unpaidExports, recentExports] = await Promise.all([
    fetchDocuments(query(collection, where('unpaidCount', '>', 0))),
    fetchDocuments(query(collection, orderBy('createdAt', 'desc'), limit(RECENT_EXPORT_COUNT))),
  ]);
  return [
    ...unpaidExports.sort((left, right) => right.createdAt - left.createdAt),
    ...recentExports.filter(({ unpaidCount, undoneAt }) => unpaidCount === 0 && undoneAt === null),
  ];
}

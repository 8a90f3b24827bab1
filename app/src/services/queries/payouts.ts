import { type Earning, groupByInspector, type Inspector, type PayoutExport } from '@orada/domain';
import { type Firestore, limit, orderBy, query, startAfter, where } from 'firebase/firestore';

import { fetchCount, fetchDocuments, getCollection } from '../firestore/documents';
import { fetchPage, type Page, type PageCursor } from '../firestore/pages';
import { fetchInspectorsById } from './inspectors';

const UNPAID_PAGE_SIZE = 30;
const RECENT_EXPORT_COUNT = 10;

/** All unpaid earnings of one inspector in a list. */
export interface EarningGroup {
  inspectorId: string;
  inspector: Inspector | null;
  earnings: Earning[];
}

/** A null `exportId` selects the earnings that are in no export. */
function queryUnpaidEarnings(firestore: Firestore, exportId: string | null) {
  return query(
    getCollection(firestore, 'earnings'),
    where('status', '==', 'approved'),
    where('exportId', '==', exportId),
  );
}

function queryPaidEarnings(firestore: Firestore) {
  return query(getCollection(firestore, 'earnings'), where('status', '==', 'paid'));
}

export function fetchUnpaidEarnings(firestore: Firestore, exportId: string | null) {
  return fetchDocuments(queryUnpaidEarnings(firestore, exportId));
}

export function fetchUnexportedCount(firestore: Firestore): Promise<number> {
  return fetchCount(queryUnpaidEarnings(firestore, null));
}

/** A page holds only whole groups, so that no inspector is shown with part of their total. */
export async function fetchEarningGroupPage(
  firestore: Firestore,
  exportId: string | null,
  cursor: PageCursor | null,
): Promise<Page<EarningGroup>> {
  const unpaidQuery = queryUnpaidEarnings(firestore, exportId);
  const earnings = await fetchDocuments(
    query(
      unpaidQuery,
      orderBy('inspectorId'),
      startAfter(cursor?.[0] ?? ''),
      limit(UNPAID_PAGE_SIZE),
    ),
  );
  const groups = groupByInspector(earnings);
  const truncatedId = earnings[UNPAID_PAGE_SIZE - 1]?.inspectorId;
  if (truncatedId && groups.size > 1) {
    groups.delete(truncatedId);
  } else if (truncatedId) {
    const groupQuery = query(unpaidQuery, where('inspectorId', '==', truncatedId));
    groups.set(truncatedId, await fetchDocuments(groupQuery));
  }

  const inspectorIds = [...groups.keys()];
  const inspectorsById = await fetchInspectorsById(firestore, inspectorIds);
  const lastId = inspectorIds.at(-1);
  return {
    items: [...groups].map(([inspectorId, groupEarnings]) => ({
      inspectorId,
      inspector: inspectorsById[inspectorId] ?? null,
      earnings: groupEarnings,
    })),
    nextCursor: truncatedId && lastId ? [lastId, lastId] : null,
  };
}

export function fetchPaidEarningPage(firestore: Firestore, cursor: PageCursor | null) {
  return fetchPage(queryPaidEarnings(firestore), {
    sortField: 'paidAt',
    direction: 'desc',
    cursor,
  });
}

export function fetchEarningsPaidOn(firestore: Firestore, paidAt: string) {
  return fetchDocuments(query(queryPaidEarnings(firestore), where('paidAt', '==', paidAt)));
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

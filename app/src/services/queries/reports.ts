import {
  type AssignmentStatus,
  type ClientReportFilter,
  getDayEnd,
  getDayStart,
} from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '../firestore/documents';

function queryVisits(firestore: Firestore, filter: ClientReportFilter, status: AssignmentStatus) {
  return query(
    getCollection(firestore, 'assignments'),
    where('status', '==', status),
    where('job.companyId', '==', filter.companyId),
    where('job.templateId', '==', filter.templateId),
    where('job.templateVersion', '==', filter.templateVersion),
    where('submittedAt', '>=', getDayStart(filter.fromDate)),
    where('submittedAt', '<=', getDayEnd(filter.toDate)),
  );
}

/** Counts the rows of a client report, and the visits that it lacks because they await review. */
export async function fetchReportCounts(firestore: Firestore, filter: ClientReportFilter) {
  const [rowCount, unreviewedCount] = await Promise.all([
    fetchCount(queryVisits(firestore, filter, 'approved')),
    fetchCount(queryVisits(firestore, filter, 'submitted')),
  ]);
  return { rowCount, unreviewedCount };
}

import type { AssignmentStatus } from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { getCollection } from '../firestore/documents';

export function queryInspectorAssignments(
  firestore: Firestore,
  inspectorId: string,
  statuses: AssignmentStatus[],
) {
  return query(
    getCollection(firestore, 'assignments'),
    where('inspectorId', '==', inspectorId),
    where('status', 'in', statuses),
  );
}

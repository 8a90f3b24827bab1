import { type Firestore, orderBy, query, where } from 'firebase/firestore';

import { getCollection } from '../firestore/documents';
import { watchDocuments } from '../firestore/listeners';

/** Does not filter by the current time, because the device clock can be wrong. */
export function watchSentOffers(firestore: Firestore, inspectorId: string) {
  return watchDocuments(
    query(
      getCollection(firestore, 'offers'),
      where('inspectorId', '==', inspectorId),
      where('status', '==', 'sent'),
    ),
  );
}

export function watchLostOffers(firestore: Firestore, inspectorId: string, lostAfter: number) {
  return watchDocuments(
    query(
      getCollection(firestore, 'offers'),
      where('inspectorId', '==', inspectorId),
      where('lostAt', '>', lostAfter),
      orderBy('lostAt', 'desc'),
    ),
  );
}

import { type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import { getCollection } from '../firestore/documents';
import { watchDocuments } from '../firestore/listeners';

const MAX_LOST_OFFER_COUNT = 20;

// Neither query filters by the current time, because the device clock can be wrong.

export function watchSentOffers(firestore: Firestore, inspectorId: string) {
  return watchDocuments(
    query(
      getCollection(firestore, 'offers'),
      where('inspectorId', '==', inspectorId),
      where('status', '==', 'sent'),
    ),
  );
}

export function watchLostOffers(firestore: Firestore, inspectorId: string) {
  return watchDocuments(
    query(
      getCollection(firestore, 'offers'),
      where('inspectorId', '==', inspectorId),
      where('lostAt', '>', 0),
      orderBy('lostAt', 'desc'),
      limit(MAX_LOST_OFFER_COUNT),
    ),
  );
}

import {
  COLLECTION_NAMES,
  type CollectionName,
  createConverter,
  type DocumentOf,
} from '@orada/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

export type Collections = {
  [Name in CollectionName]: CollectionReference<DocumentOf<Name>, DocumentOf<Name>>;
};

/** Returns typed references whose documents are parsed on read. */
export function createCollections(firestore: Firestore): Collections {
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    firestore.collection(name).withConverter(createConverter(name)),
  ]);
  return Object.fromEntries(entries) as Collections;
}

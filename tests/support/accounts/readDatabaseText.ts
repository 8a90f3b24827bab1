import type { Firestore } from 'firebase-admin/firestore';

/** Resolves to the path and JSON of every document, in collections without a schema too. */
export async function readDatabaseText(firestore: Firestore): Promise<string> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((document) => `${document.ref.path} ${JSON.stringify(document.data())}`)
    .join('\n');
}

import type { CollectionName, DocumentOf } from '@orada/domain';
import { doc, type Firestore, onSnapshot, type Query } from 'firebase/firestore';

import type { Unsubscribe } from '../../types/adapters';
import { getCollection } from './documents';

/** Starts a listener. After `onError`, the caller must unsubscribe and subscribe again. */
export type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => Unsubscribe;

/** Without it, the SDK raises no event when the server confirms an unchanged cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Skips cached snapshots: offline, the SDK reports every document as missing. */
function createSnapshotHandler<Snapshot extends { metadata: { fromCache: boolean } }>(
  onServerSnapshot: (snapshot: Snapshot) => void,
  onError: (error: unknown) => void,
) {
  return (snapshot: Snapshot) => {
    try {
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    } catch (error) {
      onError(error);
    }
  };
}

export function watchDocuments<Data>(documentQuery: Query<Data>): Subscribe<Data[]> {
  return (onData, onError) =>
    onSnapshot(documentQuery, LISTEN_OPTIONS, {
      next: createSnapshotHandler(
        (snapshot) => onData(snapshot.docs.map((document) => document.data())),
        onError,
      ),
      error: onError,
    });
}

/** Emits null while the document does not exist. */
export function watchDocument<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  id: string,
): Subscribe<DocumentOf<Name> | null> {
  return (onData, onError) =>
    onSnapshot(doc(getCollection(firestore, name), id), LISTEN_OPTIONS, {
      next: createSnapshotHandler((snapshot) => onData(snapshot.data() ?? null), onError),
      error: onError,
    });
}

const RESUBSCRIBE_DELAY_MS = 30_000;

/** Returns a listener that reports each error and then subscribes again by itself. */
export function withResubscription<Data>(subscribe: Subscribe<Data>): Subscribe<Data> {
  return (onData, onError) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe;
    function startListener() {
      unsubscribe = subscribe(onData, (error) => {
        unsubscribe();
        timer = setTimeout(startListener, RESUBSCRIBE_DELAY_MS);
        onError(error);
      });
    }
    startListener();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

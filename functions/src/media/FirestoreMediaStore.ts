import { type Clock, PHOTO_URL_LIFETIME_MS } from '@orada/domain';
import { sortBy } from 'es-toolkit';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { GetSecret } from '../core/secrets';
import type { MediaStore } from './MediaStore';
import { createMediaUrl } from './mediaUrls';

/** A document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 1_000_000;

/** `bytes` is exempt from indexing, and the rules give no client access to the collection. */
interface Chunk {
  key: string;
  index: number;
  bytes: Uint8Array;
}

interface Options {
  firestore: Firestore;
  clock: Clock;
  getSecret: GetSecret;
  /** The URL under which each function is served by its name. */
  functionsUrl: string;
}

function getChunks(firestore: Firestore) {
  return firestore.collection('mediaChunks') as CollectionReference<Chunk>;
}

/** Resolves to null if no file is stored under `key`. */
export async function readMediaFile(firestore: Firestore, key: string): Promise<Buffer | null> {
  const snapshot = await getChunks(firestore).where('key', '==', key).get();
  if (snapshot.empty) return null;
  const chunks = snapshot.docs.map((document) => document.data());
  return Buffer.concat(sortBy(chunks, ['index']).map((chunk) => chunk.bytes));
}

/** Stores files as chunks in Firestore. `serveMedia` answers its URLs. */
export class FirestoreMediaStore implements MediaStore {
  constructor(private readonly options: Options) {}

  async upload(file: Uint8Array, key: string): Promise<{ storageKey: string }> {
    const { firestore } = this.options;
    // One batch, so that a file is never partly stored.
    const batch = firestore.batch();
    for (let index = 0; index * CHUNK_BYTE_COUNT < file.length; index++) {
      const bytes = file.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
      const reference = getChunks(firestore).doc(`${encodeURIComponent(key)}.${index}`);
      batch.set(reference, { key, index, bytes });
    }
    await batch.commit();
    return { storageKey: key };
  }

  async getUrl(key: string): Promise<string> {
    const { clock, functionsUrl, getSecret } = this.options;
    const grant = { key, expiresAt: clock.now() + PHOTO_URL_LIFETIME_MS };
    return createMediaUrl(`${functionsUrl}/serveMedia`, grant, getSecret('MEDIA_URL_KEY'));
  }

  async delete(key: string): Promise<void> {
    const { firestore } = this.options;
    const snapshot = await getChunks(firestore).where('key', '==', key).select().get();
    const batch = firestore.batch();
    for (const document of snapshot.docs) batch.delete(document.ref);
    await batch.commit();
  }
}

import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from '../mail/Mailer';
import type { MediaStore } from '../media/MediaStore';
import { type Collections, createCollections } from './collections';
import { createTransactionRunner } from './createTransactionRunner';
import type { ServerDependencies } from './dependencies';
import { createSecretReader, type GetSecret, type SecretName } from './secrets';

/** What a handler can use during one invocation. */
export interface ServerContext extends Pick<
  ServerDependencies,
  'firestore' | 'auth' | 'clock' | 'pushGateway'
> {
  collections: Collections;
  /** Use it instead of `firestore.runTransaction`, which can fail under contention. */
  runTransaction: Firestore['runTransaction'];
  mailer: Mailer;
  mediaStore: MediaStore;
  getSecret: GetSecret;
}

export function createContext(
  dependencies: ServerDependencies,
  secretNames: readonly SecretName[],
): ServerContext {
  const { firestore, auth, clock, pushGateway } = dependencies;
  const getSecret = createSecretReader(secretNames);
  return {
    firestore,
    auth,
    clock,
    pushGateway,
    collections: createCollections(firestore),
    runTransaction: createTransactionRunner(firestore),
    mailer: dependencies.createMailer(getSecret),
    mediaStore: dependencies.createMediaStore(getSecret),
    getSecret,
  };
}

import type { Clock } from '@orada/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from '../mail/Mailer';
import type { MediaStore } from '../media/MediaStore';
import type { PushGateway } from '../notifications/PushGateway';
import type { GetSecret } from './secrets';

/** Everything that differs between production, the emulator and tests. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  pushGateway: PushGateway;
  /** Factories, because secrets and parameters have values only while a function runs. */
  createMailer(getSecret: GetSecret): Mailer;
  createMediaStore(getSecret: GetSecret): MediaStore;
}

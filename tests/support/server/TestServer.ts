import { randomUUID } from 'node:crypto';

import {
  CALLABLE_CONTRACTS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CollectionName,
  type DocumentOf,
} from '@orada/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeMailer } from '../../../dev/fakes/FakeMailer';
import { FakeMediaStore } from '../../../dev/fakes/FakeMediaStore';
import { FakePushGateway } from '../../../dev/fakes/FakePushGateway';
import { clearEmulators } from '../../../dev/seed/clearEmulators';
import { Seeder } from '../../../dev/seed/Seeder';
import { createCollections } from '../../../functions/src/core/collections';
import { createContext } from '../../../functions/src/core/context';
import type { ServerDependencies } from '../../../functions/src/core/dependencies';
import { type SecretName, SECRETS } from '../../../functions/src/core/secrets';
import { createFunctions } from '../../../functions/src/createFunctions';

/** The real functions on an empty emulator project of their own, with fakes for the rest. */
export class TestServer {
  readonly projectId = `demo-${randomUUID().slice(0, 18)}`;
  private readonly app = initializeApp({ projectId: this.projectId }, this.projectId);
  readonly firestore = getFirestore(this.app);
  readonly auth = getAuth(this.app);
  readonly collections = createCollections(this.firestore);
  readonly seeder = new Seeder(this.firestore, this.auth);
  readonly clock = new FakeClock(Date.now());
  readonly mailer = new FakeMailer();
  readonly mediaStore = new FakeMediaStore();
  readonly pushGateway = new FakePushGateway();
  readonly dependencies: ServerDependencies = {
    firestore: this.firestore,
    auth: this.auth,
    clock: this.clock,
    pushGateway: this.pushGateway,
    // The fakes read the secrets that the production implementations read.
    createMailer: (getSecret) => ({
      sendMail: async (message) => {
        getSecret('SMTP_URL');
        await this.mailer.sendMail(message);
      },
    }),
    createMediaStore: (getSecret) => ({
      upload: (file, key) => this.mediaStore.upload(file, key),
      delete: (key) => this.mediaStore.delete(key),
      getUrl: async (key) => {
        getSecret('MEDIA_URL_KEY');
        return this.mediaStore.getUrl(key);
      },
    }),
  };
  readonly functions = createFunctions(this.dependencies);
  /** For calling server modules that are not functions. It can read every secret. */
  readonly context = createContext(this.dependencies, Object.keys(SECRETS) as SecretName[]);

  /** Calls `name` as `caller`, or signed out if `caller` is null. */
  async call<Name extends CallableName>(
    caller: { id: string; role?: string } | null,
    name: Name,
    input: CallableInput<Name>,
    headers = {},
  ): Promise<CallableOutput<Name>> {
    const auth = caller ? { uid: caller.id, token: { admin: caller.role === 'admin' } } : undefined;
    const request = { data: input, auth, rawRequest: { headers } };
    return CALLABLE_CONTRACTS[name].output.parse(await this.functions[name].run(request as never));
  }

  async readDocument<Name extends CollectionName>(name: Name, id: string) {
    return (await this.collections[name].doc(id).get()).data() as DocumentOf<Name> | undefined;
  }

  async readCollection<Name extends CollectionName>(name: Name) {
    const snapshot = await this.collections[name].get();
    return snapshot.docs.map((document) => document.data() as DocumentOf<Name>);
  }

  async close() {
    await this.firestore.terminate();
    await deleteApp(this.app);
    await clearEmulators(this.projectId);
  }
}

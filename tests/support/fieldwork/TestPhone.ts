import { calculateDestination, type Inspector } from '@orada/domain';
import { createStore } from 'zustand/vanilla';

import type { FieldworkContext } from '../../../app/src/services/fieldwork/context';
import { createFieldwork } from '../../../app/src/services/fieldwork/createFieldwork';
import type { Fieldwork } from '../../../app/src/services/fieldwork/Fieldwork';
import type { PositionFix } from '../../../app/src/types/adapters';
import type { Work } from '../../../app/src/types/fieldwork';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeCryptoProvider } from '../../../dev/fakes/FakeCryptoProvider';
import { FakeDisk } from '../../../dev/fakes/FakeDisk';
import { FakeDocumentFiles } from '../../../dev/fakes/FakeDocumentFiles';
import { FakeImageCompressor } from '../../../dev/fakes/FakeImageCompressor';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { FakePhotoPicker } from '../../../dev/fakes/FakePhotoPicker';
import { FakeTemporaryFiles } from '../../../dev/fakes/FakeTemporaryFiles';
import { MODA } from '../../../dev/seed/builders';
import { ModelConnection } from './ModelConnection';
import type { ModelServer } from './ModelServer';

type AwaitStep = () => Promise<void>;

/** Returns `adapter` with `awaitStep` before and after the effect of each method. */
function interceptCalls<Adapter extends object>(adapter: Adapter, awaitStep: AwaitStep): Adapter {
  return new Proxy(adapter, {
    get:
      (target, methodName) =>
      async (...parameters: unknown[]) => {
        await awaitStep();
        const method = Reflect.get(target, methodName) as (...values: unknown[]) => unknown;
        const result = await method.apply(target, parameters);
        await awaitStep();
        return result;
      },
  });
}

/** A phone that runs the real fieldwork service. Its fakes and their faults outlive a kill. */
export class TestPhone {
  readonly storage = new FakeKeyValueStorage();
  readonly disk = new FakeDisk();
  readonly documentFiles = new FakeDocumentFiles(this.disk);
  readonly imageCompressor = new FakeImageCompressor(this.disk);
  readonly photoPicker = new FakePhotoPicker(this.disk);
  readonly lifecycle = new FakeAppLifecycle();
  readonly crashReporter = new FakeCrashReporter();
  readonly connection: ModelConnection;
  /** Device time minus server time. */
  clockOffsetMs = 0;
  account!: FieldworkContext['account'];
  fieldwork!: Fieldwork;
  private process = { isKilled: false };

  /** `scheduleStep` decides when each storage, file or network step proceeds. */
  constructor(
    server: ModelServer,
    private readonly scheduleStep: AwaitStep = async () => {},
  ) {
    this.connection = new ModelConnection(server);
  }

  /** Kills the running process, if any, and starts a new one for `user`. */
  launch(user: Inspector): Promise<void> {
    this.process.isKilled = true;
    const process = (this.process = { isKilled: false });
    const awaitStep = async () => {
      if (!process.isKilled) await this.scheduleStep();
      if (process.isKilled) await new Promise(() => {});
    };
    const adapters = {
      clock: { now: () => Date.now() + this.clockOffsetMs, getMonotonicTime: () => Date.now() },
      crashReporter: this.crashReporter,
      crypto: new FakeCryptoProvider(),
      lifecycle: this.lifecycle,
      network: this.connection.network,
      storage: interceptCalls(this.storage, awaitStep),
      documentFiles: interceptCalls(this.documentFiles, awaitStep),
      imageCompressor: interceptCalls(this.imageCompressor, awaitStep),
      photoPicker: interceptCalls(this.photoPicker, awaitStep),
      temporaryFiles: interceptCalls(new FakeTemporaryFiles(this.disk), awaitStep),
    };
    this.account = createStore(() => ({ user, authStatus: 'active' }));
    const client = this.connection.createClient(this.account, awaitStep);
    this.fieldwork = createFieldwork(adapters, user.id, client, this.account);
    return this.fieldwork.start();
  }

  restart(): Promise<void> {
    return this.launch(this.account.getState().user as Inspector);
  }

  setOnline(isOnline: boolean): void {
    this.connection.network.setOnline(isOnline);
  }

  getWork(assignmentId: string): Work {
    return this.fieldwork.store.getState().workById[assignmentId]!;
  }

  listDocumentFiles(): string[] {
    return this.disk.listFiles(this.disk.documentDirectoryUri);
  }

  /** Taps Submit with a fresh fix, 80 m from the site. */
  submitForm(assignmentId: string, overrides: Partial<PositionFix> = {}): Promise<void> {
    const fix = {
      ...calculateDestination(MODA, 80, 225),
      accuracyM: 30,
      fixTime: Date.now() + this.clockOffsetMs,
      isMocked: false,
      ...overrides,
    };
    return this.fieldwork.submitForm(assignmentId, fix, 'tr');
  }
}

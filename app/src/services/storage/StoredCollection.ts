import { Mutex } from 'async-mutex';
import type { z } from 'zod/v3';

import type { CrashReporter, KeyValueStorage } from '../../types/adapters';
import type { SaveState } from '../../types/fieldwork';
import { DamagedEntryError, StoredValue } from './StoredValue';

type ReadFault = 'read_failed' | 'damaged';

interface Options<Value> {
  storage: KeyValueStorage;
  crashReporter: CrashReporter;
  keyPrefix: string;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  onChange: (id: string) => void;
}

/** Values by id, held in memory and stored under one key each. At most one write is in flight. */
export class StoredCollection<Value> {
  private readonly values = new Map<string, Value>();
  private readonly faults = new Map<string, ReadFault>();
  /** Ids whose latest value waits for a write, or is being written. */
  private readonly pendingIds = new Set<string>();
  private readonly failedIds = new Set<string>();
  private readonly writeMutex = new Mutex();
  private isClosed = false;

  constructor(private readonly options: Options<Value>) {}

  /** Reads the entries among `storageKeys`. An entry that cannot be read gets a fault. */
  async load(storageKeys: readonly string[]): Promise<void> {
    const { keyPrefix } = this.options;
    for (const key of storageKeys) {
      // An entry counts as unreadable until it has been read, so it is never taken for absent.
      if (key.startsWith(keyPrefix)) this.faults.set(key.slice(keyPrefix.length), 'read_failed');
    }
    await this.readUnreadEntries();
  }

  /** Includes the ids of unreadable entries. */
  listIds(): string[] {
    return [...this.values.keys(), ...this.faults.keys()];
  }

  listValues(): Value[] {
    return [...this.values.values()];
  }

  get(id: string): Value | undefined {
    return this.values.get(id);
  }

  getFault(id: string): ReadFault | undefined {
    return this.faults.get(id);
  }

  getSaveState(id: string): SaveState {
    if (this.failedIds.has(id)) return 'error';
    return this.pendingIds.has(id) ? 'saving' : 'saved';
  }

  /**
   * Publishes `value` at once and writes it in the background. Changes made during a write are
   * combined into the next one. It replaces an unreadable entry, so check `getFault` first.
   */
  set(id: string, value: Value): void {
    if (this.isClosed) return;
    this.scheduleWrite(id);
    this.publish(id, value);
  }

  /** Waits for the writes, repeating a failed one. Resolves to whether the value is stored. */
  async flush(id: string): Promise<boolean> {
    if (this.failedIds.has(id)) this.scheduleWrite(id);
    await this.writeMutex.waitForUnlock();
    return !this.failedIds.has(id);
  }

  /** Stores the result of `update`, and publishes it only then. Rejects if the write fails. */
  async commit(id: string, update: (value: Value | undefined) => Value): Promise<void> {
    if (this.isClosed) throw new Error(`collection ${this.options.keyPrefix} is closed`);
    this.pendingIds.add(id);
    try {
      await this.writeMutex.runExclusive(async () => {
        const value = update(this.values.get(id));
        await this.createStoredValue(id).write(value);
        this.publish(id, value);
      });
    } finally {
      this.pendingIds.delete(id);
      this.options.onChange(id);
    }
  }

  async remove(id: string): Promise<void> {
    if (this.isClosed) return;
    for (const index of [this.values, this.faults, this.pendingIds, this.failedIds]) {
      index.delete(id);
    }
    this.options.onChange(id);
    await this.writeMutex.runExclusive(() => this.createStoredValue(id).remove());
  }

  /** Repeats every failed read and write, and waits for all writes. */
  async retry(): Promise<void> {
    for (const id of this.failedIds) this.scheduleWrite(id);
    await Promise.all([this.readUnreadEntries(), this.writeMutex.waitForUnlock()]);
  }

  /** Resolves after the last write. Later changes are ignored. */
  async close(): Promise<void> {
    for (const id of this.failedIds) this.scheduleWrite(id);
    this.isClosed = true;
    await this.writeMutex.waitForUnlock();
  }

  private async readUnreadEntries(): Promise<void> {
    const ids = [...this.faults.keys()].filter((id) => this.faults.get(id) === 'read_failed');
    await Promise.all(ids.map((id) => this.readEntry(id)));
  }

  /** Discards the result if the entry was set or removed during the read. */
  private async readEntry(id: string): Promise<void> {
    try {
      const value = await this.createStoredValue(id).read();
      if (this.faults.delete(id) && value !== undefined) this.values.set(id, value);
    } catch (error) {
      if (error instanceof DamagedEntryError && this.faults.has(id)) this.faults.set(id, 'damaged');
      this.options.crashReporter.reportError(error);
    }
    this.options.onChange(id);
  }

  private scheduleWrite(id: string): void {
    if (this.isClosed) return;
    this.pendingIds.add(id);
    void this.writeMutex.runExclusive(() => this.writeLatestValue(id));
  }

  private async writeLatestValue(id: string): Promise<void> {
    const value = this.values.get(id);
    if (value === undefined || !this.pendingIds.has(id)) return;
    try {
      await this.createStoredValue(id).write(value);
      this.failedIds.delete(id);
    } catch (error) {
      if (!this.failedIds.has(id)) this.options.crashReporter.reportError(error);
      if (this.values.has(id)) this.failedIds.add(id);
    }
    if (this.values.get(id) === value) this.pendingIds.delete(id);
    this.options.onChange(id);
  }

  private publish(id: string, value: Value): void {
    this.values.set(id, value);
    this.faults.delete(id);
    this.options.onChange(id);
  }

  private createStoredValue(id: string): StoredValue<Value> {
    const { storage, keyPrefix, schema } = this.options;
    return new StoredValue(storage, keyPrefix + id, schema);
  }
}

import { Mutex } from 'async-mutex';
import { z } from 'zod/v3';

import type { KeyValueStorage } from '../../types/adapters';

const SCHEMA_VERSION = 1;

const entrySchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() });

/** The entry was read, but is not valid JSON of the expected schema. A retry cannot help. */
export class DamagedEntryError extends Error {}

/** One versioned value under one storage key. Operations run in the order of their calls. */
export class StoredValue<Value> {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  ) {}

  /** Resolves to undefined only if the key is absent. A failed read rejects. */
  async read(): Promise<Value | undefined> {
    const text = await this.mutex.runExclusive(() => this.storage.getItem(this.key));
    if (text === null) return undefined;
    try {
      return this.schema.parse(entrySchema.parse(JSON.parse(text)).value);
    } catch {
      // The parser's error is dropped because it can quote the stored text.
      throw new DamagedEntryError(`storage key ${this.key} holds an invalid entry`);
    }
  }

  write(value: Value): Promise<void> {
    const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
    return this.mutex.runExclusive(() => this.storage.setItem(this.key, text));
  }

  remove(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeItem(this.key));
  }
}

/** Reads a value that can be obtained again, so a damaged entry counts as absent. */
export async function readReplaceableValue<Value>(
  storedValue: StoredValue<Value>,
): Promise<Value | undefined> {
  try {
    return await storedValue.read();
  } catch (error) {
    if (error instanceof DamagedEntryError) return undefined;
    throw error;
  }
}

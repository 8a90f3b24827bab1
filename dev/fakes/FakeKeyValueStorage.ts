import type { KeyValueStorage } from '../../app/src/types/adapters';
import { FaultInjector } from './FaultInjector';

const MEBIBYTE = 1024 * 1024;
/** The size of Android's SQLite cursor window. */
const MAX_READABLE_ROW_BYTES = 2 * MEBIBYTE;

/** AsyncStorage with Android's limits. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly faults = new FaultInjector<keyof KeyValueStorage>();
  /** Set it to 0 for a full disk. */
  capacityBytes = 6 * MEBIBYTE;
  /** The sum of the keys and values of all successful writes. */
  writtenByteCount = 0;
  private rows = new Map<string, { value: string; byteCount: number }>();

  async getItem(key: string): Promise<string | null> {
    await this.faults.applyFaults('getItem', key);
    const row = this.rows.get(key);
    if (row && row.byteCount > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row?.value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.faults.applyFaults('setItem', key);
    const byteCount = new TextEncoder().encode(key + value).length;
    const replacedByteCount = this.rows.get(key)?.byteCount ?? 0;
    if (this.getUsedByteCount() - replacedByteCount + byteCount > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.rows.set(key, { value, byteCount });
    this.writtenByteCount += byteCount;
  }

  async removeItem(key: string): Promise<void> {
    await this.faults.applyFaults('removeItem', key);
    this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.faults.applyFaults('getAllKeys');
    return [...this.rows.keys()];
  }

  getUsedByteCount(): number {
    return [...this.rows.values()].reduce((sum, row) => sum + row.byteCount, 0);
  }

  /** Returns an independent storage with the same rows and capacity, and no faults. */
  clone(): FakeKeyValueStorage {
    const copy = new FakeKeyValueStorage();
    copy.rows = new Map(this.rows);
    copy.capacityBytes = this.capacityBytes;
    return copy;
  }
}

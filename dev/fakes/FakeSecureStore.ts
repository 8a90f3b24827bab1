import { FaultInjector } from './FaultInjector';

const KEY_PATTERN = /^[\w.-]+$/;

type Operation = 'getItemAsync' | 'setItemAsync' | 'deleteItemAsync';

/** The asynchronous functions of expo-secure-store, with its rule for keys. */
export class FakeSecureStore {
  readonly faults = new FaultInjector<Operation>();
  readonly items = new Map<string, string>();

  async getItemAsync(key: string): Promise<string | null> {
    await this.beginOperation('getItemAsync', key);
    return this.items.get(key) ?? null;
  }

  async setItemAsync(key: string, value: string): Promise<void> {
    await this.beginOperation('setItemAsync', key);
    this.items.set(key, value);
  }

  async deleteItemAsync(key: string): Promise<void> {
    await this.beginOperation('deleteItemAsync', key);
    this.items.delete(key);
  }

  private async beginOperation(operation: Operation, key: string): Promise<void> {
    if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received ${key}`);
    await this.faults.applyFaults(operation, key);
  }
}

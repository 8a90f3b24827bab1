import { type Language, LANGUAGES } from '@orada/domain';
import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../types/adapters';
import { getDeviceKey } from '../storage/storageKeys';
import { StoredValue } from '../storage/StoredValue';

/** The language chosen on this phone. Null follows the device's language. */
export class LanguagePreference {
  readonly store = createStore<{ language: Language | null }>(() => ({ language: null }));
  private readonly storedLanguage: StoredValue<Language | null>;

  constructor(storage: KeyValueStorage) {
    const schema = z.enum(LANGUAGES).nullable();
    this.storedLanguage = new StoredValue(storage, getDeviceKey('language'), schema);
  }

  async restore(): Promise<void> {
    this.store.setState({ language: (await this.storedLanguage.read()) ?? null });
  }

  async setLanguage(language: Language | null): Promise<void> {
    await this.storedLanguage.write(language);
    this.store.setState({ language });
  }
}

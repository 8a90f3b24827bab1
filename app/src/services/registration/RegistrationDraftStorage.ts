import { countSchema, EXPERTISE_TAGS, JOB_TYPES, PROVINCES } from '@orada/domain';
import { z } from 'zod/v3';

import type { KeyValueStorage } from '../../types/adapters';
import { getUserKey } from '../storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../storage/StoredValue';
import { type ApplicationValues, EMPTY_APPLICATION } from './applicationValues';

export interface RegistrationDraft {
  stepIndex: number;
  values: ApplicationValues;
}

/** Parsing drops every other field, which keeps the IBAN and the consents out of storage. */
const storedDraftSchema = z.object({
  stepIndex: countSchema,
  values: z.object({
    fullName: z.string(),
    phone: z.string(),
    city: z.enum(PROVINCES).nullable(),
    types: z.array(z.enum(JOB_TYPES)),
    expertise: z.array(z.enum(EXPERTISE_TAGS)),
    coordinates: z.string(),
    radiusKm: z.number(),
  }),
});

/** Keeps one user's half-filled registration across a restart. */
export class RegistrationDraftStorage {
  private readonly storedDraft: StoredValue<z.infer<typeof storedDraftSchema>>;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storedDraft = new StoredValue(
      storage,
      getUserKey(userId, 'registration'),
      storedDraftSchema,
    );
  }

  async readDraft(): Promise<RegistrationDraft> {
    const draft = await readReplaceableValue(this.storedDraft);
    return { stepIndex: draft?.stepIndex ?? 0, values: { ...EMPTY_APPLICATION, ...draft?.values } };
  }

  async writeDraft(draft: RegistrationDraft): Promise<void> {
    await this.storedDraft.write(storedDraftSchema.parse(draft));
  }

  removeDraft(): Promise<void> {
    return this.storedDraft.remove();
  }
}

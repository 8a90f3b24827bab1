import { countSchema, EXPERTISE_TAGS, JOB_TYPES, PROVINCES } from '@orada/domain';
import { useCallback } from 'react';
import { z } from 'zod/v3';

import {
  type ApplicationValues,
  EMPTY_APPLICATION,
} from '../services/registration/applicationValues';
import { useStoredDraft } from './useStoredDraft';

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

/** Keeps a half-filled registration across a restart. */
export function useRegistrationDraft() {
  const { initialDraft, saveDraft, ...draftState } = useStoredDraft(
    'registration',
    storedDraftSchema,
  );
  return {
    ...draftState,
    initialDraft: {
      stepIndex: initialDraft?.stepIndex ?? 0,
      values: { ...EMPTY_APPLICATION, ...initialDraft?.values },
    },
    saveDraft: useCallback(
      (draft: RegistrationDraft) => saveDraft(storedDraftSchema.parse(draft)),
      [saveDraft],
    ),
  };
}

import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { z } from 'zod/v3';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { getUserKey } from '../services/storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../services/storage/StoredValue';

export interface StoredDraft<Draft> {
  isLoading: boolean;
  /** The draft that was stored at mount. Null if there was none, or if it cannot be read. */
  initialDraft: Draft | null;
  hasReadError: boolean;
  hasSaveError: boolean;
  retryRead: () => void;
  saveDraft: (draft: Draft) => void;
  removeDraft: () => void;
}

/** Keeps a form's input under the user's key `name`, across a restart and a new sign-in. */
export function useStoredDraft<Draft>(
  name: string,
  schema: z.ZodType<Draft, z.ZodTypeDef, unknown>,
): StoredDraft<Draft> {
  const { storage, crashReporter } = useServices();
  const { userId } = useUserServices();
  const [storedValue] = useState(() => new StoredValue(storage, getUserKey(userId, name), schema));
  const [hasSaveError, setHasSaveError] = useState(false);

  const {
    data: initialDraft = null,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['storedDraft', name],
    queryFn: async () => (await readReplaceableValue(storedValue)) ?? null,
    staleTime: 'static',
    gcTime: 0,
  });

  const saveDraft = useCallback(
    (draft: Draft) => {
      storedValue.write(draft).then(
        () => setHasSaveError(false),
        () => setHasSaveError(true),
      );
    },
    [storedValue],
  );
  const removeDraft = useCallback(() => {
    storedValue.remove().catch((error) => crashReporter.reportError(error));
  }, [crashReporter, storedValue]);

  return {
    isLoading: isPending,
    initialDraft,
    hasReadError: isError,
    hasSaveError,
    retryRead: () => void refetch(),
    saveDraft,
    removeDraft,
  };
}

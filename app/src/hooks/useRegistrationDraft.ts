import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import {
  type RegistrationDraft,
  RegistrationDraftStorage,
} from '../services/registration/RegistrationDraftStorage';

export function useRegistrationDraft() {
  const { storage, crashReporter } = useServices();
  const { userId } = useUserServices();
  const [draftStorage] = useState(() => new RegistrationDraftStorage(storage, userId));
  const [hasSaveError, setHasSaveError] = useState(false);

  // Read once per mount. From then on the form holds the current values.
  const draftQuery = useQuery({
    queryKey: ['registrationDraft'],
    queryFn: () => draftStorage.readDraft(),
    staleTime: Infinity,
    gcTime: 0,
  });

  const saveDraft = useCallback(
    (draft: RegistrationDraft) => {
      draftStorage.writeDraft(draft).then(
        () => setHasSaveError(false),
        () => setHasSaveError(true),
      );
    },
    [draftStorage],
  );

  function removeDraft() {
    draftStorage.removeDraft().catch((error) => crashReporter.reportError(error));
  }

  return { draftQuery, hasSaveError, saveDraft, removeDraft };
}

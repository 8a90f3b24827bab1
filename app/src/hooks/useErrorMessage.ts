import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/ApiError';
import { TimeoutError } from '../services/withTimeout';

/** Returns a function that gives the user's text for any error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof TimeoutError) return t('errors.timeout');
      if (!(error instanceof ApiError)) return t('errors.unexpected');
      switch (error.reason) {
        case 'timeout':
        case 'unreachable':
        case 'signed_out':
          return t(`errors.${error.reason}`);
        default:
          return t(`refusals.${error.reason}`, { replace: error.parameters });
      }
    },
    [t],
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../common/QueryFallback';
import { Screen, StateMessage } from '../ui';

interface JobFallbackProps {
  header: ReactNode;
  /** Its `data` is null if the server has no such document. */
  query: UseQueryResult;
  skeleton?: ReactNode;
}

/** The screen for a job or a form that is loading, cannot be loaded or does not exist. */
export function JobFallback({ header, query, skeleton }: JobFallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      {query.data === null ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title={t('myJobs.notFound.title')}
          message={t('myJobs.notFound.message')}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}

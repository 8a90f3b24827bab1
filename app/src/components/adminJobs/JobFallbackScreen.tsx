import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../shared/QueryFallback';
import { DetailSkeleton, Screen, ScreenHeader, StateMessage } from '../ui';

interface JobFallbackScreenProps {
  title: string;
  /** Its `data` is null if the job does not exist. */
  query: ComponentProps<typeof QueryFallback>['query'] & { data: unknown };
}

/** The screen of a job that is loading, cannot be loaded or does not exist. */
export function JobFallbackScreen({ title, query }: JobFallbackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      {query.data === null ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title={t('adminJobs.detail.notFound')}
          message={t('refusals.not_found')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

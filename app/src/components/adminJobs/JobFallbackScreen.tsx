import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import {
  DocumentFallbackScreen,
  type DocumentFallbackScreenProps,
} from '../common/DocumentFallbackScreen';
import { DetailSkeleton } from '../ui';

/** The screen of a job that is loading, cannot be loaded or does not exist. */
export function JobFallbackScreen(props: Pick<DocumentFallbackScreenProps, 'title' | 'query'>) {
  const { t } = useTranslation();
  return (
    <DocumentFallbackScreen
      skeleton={<DetailSkeleton />}
      missingState={{
        icon: SearchX,
        title: t('adminJobs.detail.notFound'),
        message: t('refusals.not_found'),
      }}
      {...props}
    />
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import {
  DocumentFallbackScreen,
  type DocumentFallbackScreenProps,
} from '../common/DocumentFallbackScreen';

/** The screen for a job or a form that is loading, cannot be loaded or does not exist. */
export function JobFallback(props: Omit<DocumentFallbackScreenProps, 'missingState'>) {
  const { t } = useTranslation();
  return (
    <DocumentFallbackScreen
      {...props}
      missingState={{
        icon: SearchX,
        title: t('myJobs.notFound.title'),
        message: t('myJobs.notFound.message'),
      }}
    />
  );
}

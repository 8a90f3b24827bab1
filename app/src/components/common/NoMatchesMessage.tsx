import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../ui';

/** The state of a list whose search has no results. */
export function NoMatchesMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatchesTitle')}
      message={t('common.noMatchesMessage')}
    />
  );
}

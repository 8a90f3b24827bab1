import type { InspectorStatus } from '@orada/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../ui';

interface InspectorListEmptyStateProps {
  status: InspectorStatus;
  isSearching: boolean;
}

export function InspectorListEmptyState({ status, isSearching }: InspectorListEmptyStateProps) {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title={t('common.noMatchesTitle')}
        message={t('common.noMatchesMessage')}
      />
    );
  }
  return (
    <StateMessage
      icon={status === 'pending' ? Inbox : UsersRound}
      title={t(`inspectors.empty.${status}.title`)}
      message={t(`inspectors.empty.${status}.message`)}
    />
  );
}

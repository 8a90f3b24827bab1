import type { InspectorStatus } from '@orada/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { NoMatchesMessage } from '../common/NoMatchesMessage';
import { StateMessage } from '../ui';

interface InspectorListEmptyStateProps {
  status: InspectorStatus;
  isSearching: boolean;
}

export function InspectorListEmptyState({ status, isSearching }: InspectorListEmptyStateProps) {
  const { t } = useTranslation();
  if (isSearching) return <NoMatchesMessage />;
  return (
    <StateMessage
      icon={status === 'pending' ? Inbox : UsersRound}
      title={t(`inspectors.empty.${status}.title`)}
      message={t(`inspectors.empty.${status}.message`)}
    />
  );
}

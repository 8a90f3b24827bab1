import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { JobFilter } from '../../services/queries/jobs';
import { NoMatchesMessage } from '../common/NoMatchesMessage';
import { StateMessage } from '../ui';

interface JobListEmptyStateProps {
  filter: JobFilter;
  isSearching: boolean;
  onFilterChange: (filter: JobFilter) => void;
}

export function JobListEmptyState({ filter, isSearching, onFilterChange }: JobListEmptyStateProps) {
  const { t } = useTranslation();
  if (isSearching || filter === 'all') {
    return <NoMatchesMessage />;
  }
  const texts = {
    title: t(`adminJobs.empty.${filter}.title`),
    message: t(`adminJobs.empty.${filter}.message`),
  };
  if (filter !== 'needs_action') return <StateMessage icon={Briefcase} {...texts} />;
  return (
    <StateMessage
      icon={CircleCheck}
      tone="success"
      action={{ label: t('adminJobs.showOpenJobs'), onPress: () => onFilterChange('open') }}
      {...texts}
    />
  );
}

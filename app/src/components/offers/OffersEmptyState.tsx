import { NEAR_DISTANCE_M, type OfferFilter } from '@orada/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateHomeAction } from '../profile/useUpdateHomeAction';
import { StateMessage } from '../ui';

interface OffersEmptyStateProps {
  /** The filter that hides every open offer, or `all` if there is none to hide. */
  filter: OfferFilter;
  onShowAll: () => void;
}

export function OffersEmptyState({ filter, onShowAll }: OffersEmptyStateProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const updateHomeAction = useUpdateHomeAction();

  if (filter !== 'all') {
    return (
      <StateMessage
        icon={ListFilter}
        title={t(`offers.filteredOut.${filter}.title`)}
        message={t(`offers.filteredOut.${filter}.message`, {
          distance: formatDistance(NEAR_DISTANCE_M),
        })}
        action={{ label: t('offers.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <StateMessage
      icon={Radar}
      title={t('offers.emptyTitle')}
      message={t('offers.emptyMessage')}
      action={{ ...updateHomeAction, icon: LocateFixed }}
    />
  );
}

import { filterOffers, type ListedOffer, OFFER_FILTERS, type OfferFilter } from '@orada/domain';
import House from 'lucide-react-native/icons/house';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useDistanceOrigin } from '../../hooks/useOffers';
import { Chip, FilterChips, PageHeader } from '../ui';

interface OffersHeaderProps {
  /** Unfiltered, for the count of each filter. */
  offers: ListedOffer[];
  filter: OfferFilter;
  isMapShown: boolean;
  onFilterChange: (filter: OfferFilter) => void;
  onToggleMap: () => void;
}

export function OffersHeader({
  offers,
  filter,
  isMapShown,
  onFilterChange,
  onToggleMap,
}: OffersHeaderProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isFromHome } = useDistanceOrigin();
  return (
    <>
      <PageHeader
        title={t('tabs.offers')}
        subtitle={t(isFromHome ? 'offers.sortedFromHome' : 'offers.sortedFromPosition')}
        subtitleIcon={isFromHome ? House : LocateFixed}
        trailing={
          MapView && (
            <Chip
              icon={isMapShown ? ListIcon : MapIcon}
              label={t(isMapShown ? 'offers.showList' : 'offers.showMap')}
              onPress={onToggleMap}
            />
          )
        }
      />
      <FilterChips
        options={OFFER_FILTERS.map((value) => ({
          value,
          label: t(`offers.filters.${value}`),
          count: filterOffers(offers, value).length,
        }))}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}

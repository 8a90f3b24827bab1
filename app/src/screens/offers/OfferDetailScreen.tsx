import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';

import { DocumentFallbackScreen } from '../../components/common/DocumentFallbackScreen';
import { OfferReview } from '../../components/offers/OfferReview';
import { DetailSkeleton } from '../../components/ui';
import { useOffer } from '../../hooks/useOffers';
import type { ScreenProps } from '../../types/navigation';

export function OfferDetailScreen({ navigation, route }: ScreenProps<'OfferDetail'>) {
  const { t } = useTranslation();
  const { offerId } = route.params;
  const { offer, query } = useOffer(offerId);
  const goBack = () => navigation.goBack();

  if (offer) {
    return (
      <OfferReview
        key={offerId}
        offer={offer}
        onBack={goBack}
        onOpenMyJobs={() => navigation.popTo('InspectorTabs', { screen: 'MyJobs' })}
        onDeclined={() =>
          navigation.popTo('InspectorTabs', {
            screen: 'Offers',
            params: { declinedOfferId: offerId },
          })
        }
      />
    );
  }
  return (
    <DocumentFallbackScreen
      title={t('offers.detailTitle')}
      query={query}
      skeleton={<DetailSkeleton />}
      missingState={{
        icon: CircleSlash,
        title: t('refusals.unavailable'),
        message: t('offers.missingMessage'),
        action: { label: t('offers.backToOffers'), onPress: goBack },
      }}
    />
  );
}

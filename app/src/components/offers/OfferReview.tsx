import type { Offer } from '@orada/domain';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';

import { type OfferDecision, useOfferDecision } from '../../hooks/useOfferDecision';
import { playSuccessHaptic } from '../../services/haptics';
import { Banner, Button, Screen, ScreenHeader, showToast } from '../ui';
import { OfferActions } from './OfferActions';
import { OfferCountdown } from './OfferCountdown';
import { OfferTerms } from './OfferTerms';

interface OfferReviewProps {
  offer: Offer;
  onBack: () => void;
  onOpenMyJobs: () => void;
  onDeclined: () => void;
}

/** The content of Offer detail once the offer is known. */
export function OfferReview({ offer, onBack, onOpenMyJobs, onDeclined }: OfferReviewProps) {
  const { t } = useTranslation();
  const { state, pendingDecision, error, sendDecision } = useOfferDecision(offer);

  function confirmAcceptance() {
    playSuccessHaptic();
    showToast({ message: t('offers.accepted') });
    onOpenMyJobs();
  }

  function handleDecision(decision: OfferDecision) {
    sendDecision(decision, { onSuccess: decision === 'accept' ? confirmAcceptance : onDeclined });
  }

  function renderFooter() {
    switch (state) {
      case 'open':
        return (
          <OfferActions pendingDecision={pendingDecision} error={error} onDecide={handleDecision} />
        );
      case 'accepted':
        return (
          <>
            <Banner tone="success" message={t('offers.accepted')} />
            <Button label={t('offers.openMyJobs')} onPress={onOpenMyJobs} />
          </>
        );
      case 'declined':
        return (
          <>
            <Banner message={t('offers.alreadyDeclined')} />
            <Button label={t('offers.backToOffers')} onPress={onDeclined} />
          </>
        );
      case 'unavailable':
        return (
          <>
            <Banner tone="danger" icon={CircleSlash} message={t('refusals.unavailable')} />
            <Button label={t('offers.backToOffers')} onPress={onBack} />
          </>
        );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('offers.detailTitle')}
          onBack={onBack}
          trailing={state === 'open' && <OfferCountdown expiresAt={offer.expiresAt} />}
        />
      }
      footer={renderFooter()}
    >
      <OfferTerms job={offer.job} />
    </Screen>
  );
}

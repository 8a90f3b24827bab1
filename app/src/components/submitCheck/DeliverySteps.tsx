import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatPhotoProgress, formatRefusal } from '../../i18n/deliveryTexts';
import { findPhotoRefusal } from '../../services/myJobs/deliveries';
import type { ActiveDelivery, Work } from '../../types/fieldwork';
import { InfoRow, ListCard, Spinner } from '../ui';

interface DeliveryStepsProps {
  work: Work;
  delivery: ActiveDelivery;
}

function PhotoStep({ work, delivery }: DeliveryStepsProps) {
  const { t } = useTranslation();
  const row = { icon: Images, title: formatPhotoProgress(t, delivery) };
  if (delivery.uploadedPhotoCount === delivery.photoCount) {
    return <InfoRow {...row} tone="success" subtitle={t('submitCheck.confirmation.photosDone')} />;
  }
  const refusal = findPhotoRefusal(work);
  if (refusal) return <InfoRow {...row} tone="danger" subtitle={formatRefusal(t, refusal)} />;
  return <InfoRow {...row} tone="warning" subtitle={t('submitCheck.confirmation.photosPending')} />;
}

/** What has reached the server, and what is still waiting on this phone. */
export function DeliverySteps({ work, delivery }: DeliveryStepsProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatMoney } = useFormatters();
  const { status, distanceM, submittedAt, answerCount, photoCount } = delivery;
  const isSent = status === 'sent';
  const answersKey = isSent ? 'receivedAnswers' : 'savedAnswers';
  return (
    <ListCard>
      <InfoRow
        icon={MapPinCheck}
        tone="success"
        title={t('submitCheck.confirmation.locationConfirmed')}
        subtitle={t('submitCheck.confirmation.locationDetail', {
          distance: formatDistance(distanceM),
          time: formatDateTime(submittedAt, 'inline'),
        })}
      />
      <InfoRow
        icon={isSent ? CircleCheck : Clock}
        tone={isSent ? 'success' : 'warning'}
        title={t(`submitCheck.confirmation.form.${status}`)}
        subtitle={t(`submitCheck.confirmation.${answersKey}`, { count: answerCount })}
        trailing={status === 'sending' && <Spinner />}
      />
      {photoCount > 0 && <PhotoStep work={work} delivery={delivery} />}
      <InfoRow
        icon={Wallet}
        tone="neutral"
        title={t('submitCheck.confirmation.fee', {
          fee: formatMoney(work.assignment.job.feeMinor),
        })}
        subtitle={t('submitCheck.confirmation.feeDetail')}
      />
    </ListCard>
  );
}

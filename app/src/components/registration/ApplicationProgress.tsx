import type { Inspector } from '@orada/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { NotificationPermissionCard } from '../notifications/NotificationPermissionCard';
import { InfoRow, ListCard, StateMessage } from '../ui';

export function ApplicationProgress({ inspector }: { inspector: Inspector }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { appliedAt, radiusKm, city } = inspector;
  return (
    <>
      <StateMessage
        isInline
        icon={Hourglass}
        title={t('registration.pending.title')}
        message={t('registration.pending.message')}
      />
      <ListCard>
        <InfoRow
          icon={Check}
          tone="success"
          title={t('registration.pending.sent')}
          subtitle={formatDateTime(appliedAt)}
        />
        <InfoRow
          icon={Search}
          tone="warning"
          title={t('registration.pending.inReview')}
          subtitle={t('registration.pending.inReviewDetail')}
        />
        <InfoRow
          icon={Inbox}
          tone="neutral"
          title={t('registration.pending.offersStart')}
          subtitle={t('registration.pending.offersStartDetail', { radiusKm, city })}
        />
      </ListCard>
      <NotificationPermissionCard />
    </>
  );
}

import { HOUR_MS } from '@orada/domain';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServerTimeSelector } from '../../hooks/useServerClock';
import { Badge } from '../ui';

const URGENT_DURATION_MS = 2 * HOUR_MS;

/** Subscribes to the time by itself, so that a tick re-renders nothing around it. */
export function OfferCountdown({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const duration = useServerTimeSelector((now) => formatDuration(expiresAt - now));
  const isUrgent = useServerTimeSelector((now) => expiresAt - now < URGENT_DURATION_MS);
  return (
    <Badge
      icon={Timer}
      label={t('offers.timeLeft', { duration })}
      tone={isUrgent ? 'warning' : 'neutral'}
    />
  );
}

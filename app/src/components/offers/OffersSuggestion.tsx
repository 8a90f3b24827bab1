import { calculateDistanceM, isFarOutsideRadius } from '@orada/domain';
import Bell from 'lucide-react-native/icons/bell';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useInspector } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationPermission } from '../../hooks/useNotifications';
import { useDistanceOrigin } from '../../hooks/useOffers';
import { useUpdateHomeAction } from '../profile/useUpdateHomeAction';
import { Banner } from '../ui';

function useHomeSuggestion() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { radiusKm } = useInspector();
  const { origin, home } = useDistanceOrigin();
  const action = useUpdateHomeAction();
  const distanceM = calculateDistanceM(origin, home);
  if (action.isDisabled || !isFarOutsideRadius(distanceM, radiusKm)) return null;
  return {
    icon: Navigation,
    title: t('offers.farFromHomeTitle', { distance: formatDistance(distanceM) }),
    message: t('offers.farFromHomeMessage'),
    action,
  };
}

/** Pending asks for this permission, but an approved inspector on a new phone never sees it. */
function useNotificationSuggestion() {
  const { t } = useTranslation();
  const { notifyEnabled } = useInspector();
  const { permission, requestPermission } = useNotificationPermission();
  if (!notifyEnabled || permission !== 'undetermined') return null;
  return {
    icon: Bell,
    title: t('notifications.permissionTitle'),
    message: t('notifications.offersMessage'),
    action: { label: t('notifications.allow'), onPress: requestPermission },
  };
}

/** At most one suggestion that helps the inspector to hear about jobs. */
export function OffersSuggestion({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const homeSuggestion = useHomeSuggestion();
  const notificationSuggestion = useNotificationSuggestion();
  const suggestion = homeSuggestion ?? notificationSuggestion;
  if (!suggestion) return null;

  const { action, ...content } = suggestion;
  return (
    <View style={styles.container}>
      <Banner
        tone="primary"
        actions={[action, { label: t('offers.notNow'), onPress: onDismiss }]}
        {...content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

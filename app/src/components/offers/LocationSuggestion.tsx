import { calculateDistanceM, isFarOutsideRadius } from '@orada/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useInspector } from '../../hooks/useAccount';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceOrigin } from '../../hooks/useOffers';
import { useUpdateHomeLocation } from '../profile/useUpdateHomeLocation';
import { Banner } from '../ui';

/** Renders nothing unless the inspector is online and far outside their radius. */
export function LocationSuggestion({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { radiusKm } = useInspector();
  const { origin, home } = useDistanceOrigin();
  const connectionStatus = useConnectionStatus();
  const { updateHomeLocation, isUpdating } = useUpdateHomeLocation();
  const distanceM = calculateDistanceM(origin, home);
  if (connectionStatus !== 'online' || !isFarOutsideRadius(distanceM, radiusKm)) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone="primary"
        icon={Navigation}
        title={t('offers.farFromHomeTitle', { distance: formatDistance(distanceM) })}
        message={t('offers.farFromHomeMessage')}
        actions={[
          { label: t('offers.updateLocation'), isLoading: isUpdating, onPress: updateHomeLocation },
          { label: t('offers.notNow'), onPress: onDismiss },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});

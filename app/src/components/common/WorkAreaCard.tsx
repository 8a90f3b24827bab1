import type { Inspector } from '@orada/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { Button, type ButtonProps, Card, Column, Row, Text } from '../ui';
import { SiteMap } from './SiteMap';

interface WorkAreaCardProps {
  inspector: Inspector;
  action?: ButtonProps;
}

export function WorkAreaCard({ inspector, action }: WorkAreaCardProps) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatters();
  const { homeLat, homeLng, radiusKm, city, locationUpdatedAt } = inspector;
  const radiusM = radiusKm * 1000;
  return (
    <Card>
      <SiteMap center={{ lat: homeLat, lng: homeLng }} radiusM={radiusM} style={styles.map} />
      <Row wrap justify="space-between" lineGap="none">
        <Column style={styles.texts}>
          <Text weight="bold">{`${city} · ${formatDistance(radiusM)}`}</Text>
          <Text variant="caption" color="textMuted">
            {t('profile.locationAge', { age: formatAge(locationUpdatedAt) })}
          </Text>
        </Column>
        {action && <Button variant="link" {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 116 },
  texts: { maxWidth: '100%' },
});

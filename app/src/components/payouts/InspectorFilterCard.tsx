import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { Card, IconButton, Pressable, Row, Text } from '../ui';
import { InspectorTotals } from './InspectorTotals';

interface InspectorFilterCardProps {
  inspectorId: string;
  onClear: () => void;
}

/** The inspector to whom the lists of earnings are limited. */
export function InspectorFilterCard({ inspectorId, onClear }: InspectorFilterCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useInspectorNames([inspectorId]);
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Pressable
          accessibilityHint={t('payouts.openInspector')}
          onPress={() => navigation.navigate('InspectorDetail', { inspectorId })}
          style={styles.name}
        >
          <Text variant="cardTitle" color="primary">
            {getName(inspectorId) || t('inspectors.detail.inspectorTitle')}
          </Text>
        </Pressable>
        <IconButton
          icon={X}
          color="textMuted"
          label={t('payouts.showAllInspectors')}
          onPress={onClear}
        />
      </Row>
      <InspectorTotals inspectorId={inspectorId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  heading: { marginRight: -SPACING.md },
  name: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
});

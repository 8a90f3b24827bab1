import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { SubmitCheck } from '../../services/location/evaluateSubmitCheck';
import { Icon, ListCard, Row, Text } from '../ui';
import { type Condition, type ConditionResult, listConditions } from './listConditions';

const OUTCOME_STYLES = {
  met: { icon: CircleCheck, iconColor: 'success', valueColor: 'text' },
  failed: { icon: CircleX, iconColor: 'danger', valueColor: 'danger' },
  unknown: { icon: CircleDashed, iconColor: 'textMuted', valueColor: 'textMuted' },
} as const;

function getOutcome(result: ConditionResult): keyof typeof OUTCOME_STYLES {
  if (!result) return 'unknown';
  return result.isMet ? 'met' : 'failed';
}

function ConditionRow({ name, result }: Condition) {
  const { t } = useTranslation();
  const outcome = getOutcome(result);
  const { icon, iconColor, valueColor } = OUTCOME_STYLES[outcome];
  const label = t(`submitCheck.conditions.${name}`);
  const spokenParts = [label, result?.value, t(`submitCheck.results.${outcome}`)];
  return (
    <Row
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      gap="md"
      style={styles.row}
    >
      <Icon icon={icon} color={iconColor} size={22} />
      <Row fill wrap lineGap="none" justify="space-between">
        <Text>{label}</Text>
        <Text weight="bold" color={valueColor}>
          {result?.value ?? '–'}
        </Text>
      </Row>
    </Row>
  );
}

export function ConditionList({ check }: { check: SubmitCheck }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <ListCard>
      {listConditions({ ...check, t, formatters }).map((condition) => (
        <ConditionRow key={condition.name} {...condition} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});

import type { Inspector } from '@orada/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { InspectorStatusBadge } from '../common/InspectorStatusBadge';
import { Avatar, Column, Icon, Pressable, Row, SelectionMark, Text } from '../ui';

interface InspectorRowProps {
  inspector: Inspector;
  isStatusShown: boolean;
  /** Shows a checkbox instead of the avatar. */
  selection?: { isSelected: boolean; onToggle: () => void };
  onPress: () => void;
}

export function InspectorRow({ inspector, isStatusShown, selection, onPress }: InspectorRowProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const isLargeText = useIsLargeText();
  const { fullName, city, types, status, appliedAt } = inspector;
  const [firstType] = types;
  const typeText =
    firstType && types.length === 1
      ? t(`catalogue.inspectorType.${firstType}`)
      : t('inspectors.bothTypes');
  return (
    <Row gap="none" align="stretch">
      {selection && (
        <Pressable
          role="checkbox"
          aria-checked={selection.isSelected}
          aria-label={t('inspectors.selection.select', { name: fullName })}
          onPress={selection.onToggle}
          style={styles.checkbox}
        >
          <SelectionMark role="checkbox" isSelected={selection.isSelected} />
        </Pressable>
      )}
      <Pressable onPress={onPress} style={styles.content}>
        {!selection && !isLargeText && <Avatar name={fullName} />}
        <Column fill>
          <Text weight="bold">{fullName}</Text>
          <Text variant="caption" color="textMuted">{`${city} · ${typeText}`}</Text>
          {isStatusShown && (
            <Row style={styles.status}>
              <InspectorStatusBadge status={status} />
            </Row>
          )}
          {selection && (
            <Text variant="caption" color="textMuted">
              {t('inspectors.applicationAge', { age: formatAge(appliedAt) })}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: SIZES.touchTarget,
    justifyContent: 'center',
    marginLeft: -SPACING.md,
    paddingLeft: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  status: { paddingTop: SPACING.xs },
});

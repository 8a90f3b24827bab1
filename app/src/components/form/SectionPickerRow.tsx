import type { Progress } from '@orada/domain';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Badge, Column, Icon, Pressable, Row, Text } from '../ui';

interface SectionPickerRowProps {
  sectionNumber: number;
  title: string;
  progress: Progress;
  isFlagged: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SectionPickerRow({
  sectionNumber,
  title,
  progress: { answeredCount, issueCount, questionCount },
  isFlagged,
  isSelected,
  onPress,
}: SectionPickerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isComplete = issueCount === 0 && answeredCount > 0;
  const counts = [
    t('form.section.answered', { answered: answeredCount, total: questionCount }),
    issueCount > 0 && t('form.section.remaining', { count: issueCount }),
  ];
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row gap="md" style={[styles.row, isSelected && styles.selectedRow]}>
        <View aria-hidden style={[styles.mark, isComplete && styles.completeMark]}>
          {isComplete ? (
            <Icon icon={Check} color="onPrimary" size={18} />
          ) : (
            <Text variant="caption" weight="bold" maxFontSizeMultiplier={1}>
              {sectionNumber}
            </Text>
          )}
        </View>
        <Column fill align="flex-start">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {questionCount > 0 ? counts.filter(Boolean).join(' · ') : t('form.section.noQuestions')}
          </Text>
          {isFlagged && (
            <View style={styles.flag}>
              <Badge icon={Flag} tone="warning" label={t('form.question.flagged')} />
            </View>
          )}
        </Column>
      </Row>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.button },
  selectedRow: { backgroundColor: colors.primaryTint },
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  completeMark: { borderColor: colors.success, backgroundColor: colors.success },
  flag: { maxWidth: '100%', paddingTop: SPACING.xs },
}));

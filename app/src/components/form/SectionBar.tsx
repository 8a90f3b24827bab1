import type { FormProgress, Progress } from '@orada/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Icon, Pressable, ProgressBar, Row, Text } from '../ui';

/** A longer title is set smaller, and can take two lines. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface SectionBarProps {
  title: string;
  sectionIndex: number;
  progress: FormProgress;
  onPress: () => void;
}

/** A started section that blocks nothing is full, even with optional questions left. */
function getFraction({ answeredCount, issueCount, questionCount }: Progress): number {
  if (questionCount === 0) return 1;
  return answeredCount === 0 ? 0 : answeredCount / (answeredCount + issueCount);
}

/** The title of the open section, which opens the section picker, and one segment per section. */
export function SectionBar({ title, sectionIndex, progress, onPress }: SectionBarProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const position = { number: sectionIndex + 1, total: progress.sections.length };
  const positionText = t('form.section.position', position);
  useAnnouncement(`${title}, ${positionText}`);
  return (
    <Column gap="sm" style={styles.bar}>
      <Pressable
        aria-label={t('form.section.choose', { title })}
        hitSlop={{ bottom: SPACING.xl }}
        onPress={onPress}
      >
        <Row gap="md">
          <Row fill gap="xs">
            <Text
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
            <Icon icon={ChevronDown} />
          </Row>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {isLargeText ? `${position.number}/${position.total}` : positionText}
          </Text>
        </Row>
      </Pressable>
      <View style={styles.progress}>
        <ProgressBar
          label={t('form.section.progress')}
          fractions={progress.sections.map(getFraction)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -SPACING.sm, paddingBottom: SPACING.xs },
  // The bar lies in the title's hit slop.
  progress: { pointerEvents: 'none' },
});

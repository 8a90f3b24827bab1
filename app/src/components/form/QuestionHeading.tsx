import type { Question } from '@orada/domain';
import type { TFunction } from 'i18next';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, TEXT_VARIANTS } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatPhotoRange } from '../../i18n/formSummaryTexts';
import { Button, Column, Icon, Row, Text } from '../ui';

interface QuestionHeadingProps {
  question: Question;
  /** Shows the Clear link. */
  onClear?: () => void;
}

function getInstruction(t: TFunction, { type, minPhotos, maxPhotos }: Question): string | null {
  if (type === 'single_choice') return t('form.question.chooseOne');
  if (type === 'multi_choice') return t('form.question.chooseMany');
  return type === 'photo' ? formatPhotoRange(t, minPhotos, maxPhotos) : null;
}

/** The label and the hint of a question. An arrow marks a question that follows from an answer. */
export function QuestionHeading({ question, onClear }: QuestionHeadingProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hint = [!question.required && t('common.optional'), getInstruction(t, question)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row align="flex-start">
      {question.visibleIf && !isLargeText && (
        <View style={styles.arrow}>
          <Icon icon={CornerDownRight} color="textMuted" size={18} />
        </View>
      )}
      <Column fill>
        <Text role="heading" variant="cardTitle" weight="medium">
          {question.label}
        </Text>
        {hint ? (
          <Row>
            <Text variant="caption" color="textMuted" fill>
              {hint}
            </Text>
            {onClear && (
              <Button
                variant="link"
                label={t('form.question.clear')}
                accessibilityLabel={t('form.question.clearLabel', { question: question.label })}
                onPress={onClear}
                style={styles.clear}
              />
            )}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  arrow: { paddingTop: 3 },
  // The link takes the height of the hint, so that the options do not move when it appears.
  clear: { marginVertical: (TEXT_VARIANTS.caption.lineHeight - SIZES.touchTarget) / 2 },
});

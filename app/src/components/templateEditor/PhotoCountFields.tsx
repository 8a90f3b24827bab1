import { LIMITS } from '@orada/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { setMaxPhotos, setMinPhotos } from '../../services/templates/questionFields';
import { Field, IconButton, Row, Text, useControlStyles } from '../ui';
import type { QuestionFieldProps } from './QuestionFieldProps';

export function PhotoCountFields({ question, onEdit }: QuestionFieldProps) {
  const { t } = useTranslation();
  const limit = LIMITS.questionPhotoCount;
  return (
    <Field
      label={t('templates.types.photo')}
      isLabelHidden
      hint={
        question.maxPhotos >= limit ? t('templates.issues.too_many_photos', { limit }) : undefined
      }
    >
      <Row wrap align="flex-end" lineGap="md">
        <PhotoCountStepper
          label={t('templates.photos.minimum')}
          count={question.minPhotos}
          minCount={0}
          onChange={(count) => onEdit((current) => setMinPhotos(current, count))}
        />
        <PhotoCountStepper
          label={t('templates.photos.maximum')}
          count={question.maxPhotos}
          minCount={1}
          onChange={(count) => onEdit((current) => setMaxPhotos(current, count))}
        />
      </Row>
    </Field>
  );
}

interface PhotoCountStepperProps {
  label: string;
  count: number;
  minCount: number;
  onChange: (count: number) => void;
}

function PhotoCountStepper({ label, count, minCount, onChange }: PhotoCountStepperProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const isLargeText = useIsLargeText();

  function setCount(nextCount: number) {
    onChange(nextCount);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextCount}`);
  }

  return (
    <View style={isLargeText ? styles.fullWidth : styles.halfWidth}>
      <Field label={label}>
        <View style={[controlStyles.box, styles.stepper]}>
          <IconButton
            icon={Minus}
            color="primary"
            label={t('templates.photos.decrease', { label })}
            isDisabled={count <= minCount}
            onPress={() => setCount(count - 1)}
          />
          <Text weight="bold" align="center" fill>
            {count}
          </Text>
          <IconButton
            icon={Plus}
            color="primary"
            label={t('templates.photos.increase', { label })}
            isDisabled={count >= LIMITS.questionPhotoCount}
            onPress={() => setCount(count + 1)}
          />
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
  stepper: { gap: 0, paddingHorizontal: 0 },
});

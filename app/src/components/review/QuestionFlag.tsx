import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Pressable } from '../ui';

interface QuestionFlagProps {
  questionLabel: string;
  isFlagged: boolean;
  /** Without it, the flag is read-only. */
  onToggle?: () => void;
}

/** Marks a question that the inspector has to fix. */
export function QuestionFlag({ questionLabel, isFlagged, onToggle }: QuestionFlagProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isFlagged}
      aria-label={t('review.flag', { question: questionLabel })}
      disabled={!onToggle}
      onPress={onToggle}
      style={styles.flag}
    >
      <View aria-hidden>
        <Flag
          size={20}
          color={isFlagged ? colors.warning : colors.controlBorder}
          fill={isFlagged ? colors.warning : 'none'}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  flag: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

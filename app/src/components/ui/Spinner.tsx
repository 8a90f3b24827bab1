import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}

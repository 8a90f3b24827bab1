import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const initials = [firstWord, otherWords.at(-1) ?? ''].map((word) => [...word][0] ?? '');
  return initials.join('').toLocaleUpperCase('tr');
}

export function Avatar({ name, size = 'regular' }: AvatarProps) {
  const styles = useStyles();
  const isLarge = size === 'large';
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <Text
        variant={isLarge ? 'cardTitle' : 'body'}
        weight="bold"
        color={isLarge ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  regular: { width: 44, height: 44, backgroundColor: colors.primaryTint },
  large: { width: 56, height: 56, backgroundColor: colors.primary },
}));

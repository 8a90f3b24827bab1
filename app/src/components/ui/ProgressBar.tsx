import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';

const MAX_SPACED_SEGMENT_COUNT = 12;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** The filled part of each segment, from 0 to 1. A plain bar has one segment. */
  fractions: number[];
}

export function ProgressBar({ label, fractions }: ProgressBarProps) {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('width');
  const meanFraction = fractions.reduce((sum, fraction) => sum + fraction, 0) / fractions.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(meanFraction * 100)}
      style={[styles.bar, fractions.length > MAX_SPACED_SEGMENT_COUNT && styles.denseBar]}
    >
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <Animated.View style={[styles.fill, { width: `${fraction * 100}%` }, transitionStyle]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  denseBar: { gap: 2 },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));

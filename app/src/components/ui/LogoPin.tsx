import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';

const LOGO_PIN_ASPECT_RATIO = 30 / 40;

interface LogoPinProps {
  height: number;
  color?: ColorName;
  checkColor?: ColorName;
}

/** The map pin with a check mark. Its tip is at the centre of its bottom edge. */
export function LogoPin({ height, color = 'primary', checkColor = 'onPrimary' }: LogoPinProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={height * LOGO_PIN_ASPECT_RATIO} height={height} viewBox="0 0 30 40">
        <Path d="M15 40C9 33 0 24.5 0 15a15 15 0 0 1 30 0c0 9.5-9 18-15 25Z" fill={colors[color]} />
        <Path
          d="m9 15.5 4.2 4.2L21 11.5"
          fill="none"
          stroke={colors[checkColor]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

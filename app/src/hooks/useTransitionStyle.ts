import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../constants/theme';

/** Returns a style for an `Animated.View` that animates changes of `transitionProperty`. */
export function useTransitionStyle(transitionProperty: 'opacity' | 'transform' | 'width') {
  return { transitionProperty, transitionDuration: useReducedMotion() ? 0 : ANIMATION_DURATION_MS };
}

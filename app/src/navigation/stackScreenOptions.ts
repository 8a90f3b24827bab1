import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which takes over a drag on a slider or a map.
  fullScreenGestureEnabled: false,
};

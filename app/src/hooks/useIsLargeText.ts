import { useWindowDimensions } from 'react-native';

/** The screen width, in units of scaled text, below which side-by-side layouts stop fitting. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Returns whether the system text size calls for stacked layouts. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

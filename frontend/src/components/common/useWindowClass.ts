import { useWindowDimensions } from 'react-native';

/** In points, divided by the font scale. */
const MIN_REGULAR_HEIGHT = 660;
const MIN_REGULAR_WIDTH = 280;

/** Whether a small phone or large text leaves no room for decoration. */
export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

/** Whether large text leaves room for only two or three words on a line. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

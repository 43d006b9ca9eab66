import { useWindowDimensions } from 'react-native';

/** Window height, divided by the font scale, below which the full layout hides the instructions. */
const MIN_HEIGHT_FOR_FULL_LAYOUT = 660;

export function useIsCompactWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_FULL_LAYOUT;
}

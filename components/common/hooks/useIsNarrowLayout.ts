import { useWindowDimensions } from 'react-native';

/** In dp at 100% font scale. A 360 dp screen at 130% holds as much text as a 277 dp one. */
const MIN_REGULAR_WIDTH = 300;

/** True when the screen is too narrow for its font scale to hold tiles side by side. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_MAX_WIDTH = 374;

/** True on phones where long titles and labels need the next smaller text size. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width <= NARROW_SCREEN_MAX_WIDTH;
}

import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_SIDE } from '../theme/layout';

/** Follows the window, not the device, so a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

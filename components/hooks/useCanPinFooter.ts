import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../ui/useTextScale';

const TALL_WINDOW_HEIGHT = 740;

/** Whether a screen can pin its optional footer controls without covering its main content. */
export function useCanPinFooter(): boolean {
  const { height } = useWindowDimensions();
  return !useIsLargeText() && height >= TALL_WINDOW_HEIGHT;
}

import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { typeScale, type TextVariant } from '../../lib/theme/metrics';

const MIN_STACKING_SCALE = 1.3;

/** Replaces the phone's text size for a subtree. */
export const TextScaleContext = createContext<number | null>(null);

function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(TextScaleContext) ?? fontScale;
}

/** Whether side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useTextScale() >= MIN_STACKING_SCALE;
}

/** Returns the variant's metrics at the phone's text size, never below the type scale. */
export function useFontMetrics(variant: TextVariant, maxScale = typeScale[variant].maxScale) {
  const scale = Math.min(Math.max(useTextScale(), 1), maxScale);
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { fontFamilies, type TextVariant } from '../../lib/theme/metrics';
import { preventUnitBreaks } from './lineBreaks';
import { useColors } from './useColors';
import { useFontMetrics } from './useTextScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Regular for `caption` and `body`, otherwise bold. */
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the phone's text size where space is fixed, such as on a chart axis. */
  maxScale?: number;
}

const TIGHT_SPACING_MIN_SIZE = 30;

export function Text({
  variant = 'body',
  weight = variant === 'caption' || variant === 'body' ? 'regular' : 'bold',
  color = 'text',
  align,
  maxScale,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const metrics = useFontMetrics(variant, maxScale);
  const isTight = weight === 'bold' && metrics.fontSize >= TIGHT_SPACING_MIN_SIZE;
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        metrics,
        {
          color: colors[color],
          fontFamily: fontFamilies[weight],
          letterSpacing: isTight ? metrics.fontSize * -0.02 : 0,
          textAlign: align,
        },
        style,
      ]}
      {...props}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? preventUnitBreaks(child) : child,
      )}
    </NativeText>
  );
}

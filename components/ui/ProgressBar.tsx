import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { ColorName } from '../../lib/theme/colors';
import { useColors } from './useColors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
  /** Without a label the bar only illustrates the text beside it. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'brand', height = 6, label }: ProgressBarProps) {
  const colors = useColors();
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(fraction * 100),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={{ alignSelf: 'stretch' }}>
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.divider}
      />
    </View>
  );
}

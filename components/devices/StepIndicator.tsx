import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../lib/theme/metrics';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

interface StepIndicatorProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  title: string;
  message?: string;
}

/** The top of a pairing step: its position, heading and instruction. */
export function StepIndicator({ stepNumber, stepCount, title, message }: StepIndicatorProps) {
  const colors = useColors();
  return (
    <View style={styles.indicator}>
      <View aria-hidden style={styles.bars}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor: index < stepNumber ? colors.brand : colors.divider },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        Step {stepNumber} of {stepCount}
      </Text>
      <Text role="heading" variant="heading" aria-live="polite">
        {title}
      </Text>
      {message ? <Text color="secondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: spacing.sm, marginBottom: spacing.xs },
  bars: { flexDirection: 'row', gap: spacing.xs },
  bar: { flex: 1, height: 6, borderRadius: radius.pill },
});

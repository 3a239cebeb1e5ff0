import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { spacing, type TextVariant } from '../../lib/theme/metrics';
import { Text } from './Text';
import { useIsLargeText } from './useTextScale';

interface QuantityProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

interface MetricProps extends QuantityProps {
  label: string;
  /** Shown under the value: a note or a bar. */
  children?: ReactNode;
}

interface LabelledValueProps {
  label: string;
  value: string;
  color?: ColorName;
}

const METRIC_WIDTH = 68;

const UNIT_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  heading: 'body',
  display: 'body',
  giant: 'title',
};

/** A bold number with its smaller unit on the same baseline. */
export function Quantity({
  value,
  unit,
  variant = 'subtitle',
  color,
  unitColor = 'secondary',
}: QuantityProps) {
  const unitVariant = UNIT_VARIANTS[variant];
  return (
    <View style={[styles.quantity, { columnGap: unitVariant ? 8 : 4 }]}>
      <Text variant={variant} weight="bold" color={color}>
        {value}
      </Text>
      {unit ? (
        <Text variant={unitVariant ?? 'caption'} weight="regular" color={unitColor}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

/** A label above a quantity, read as one element. */
export function Metric({ label, children, ...quantity }: MetricProps) {
  const isLargeText = useIsLargeText();
  const accessibilityLabel = [`${label}:`, quantity.value, quantity.unit].filter(Boolean).join(' ');
  return (
    <View style={[styles.metric, isLargeText && styles.wideMetric]}>
      <View accessible role="group" aria-label={accessibilityLabel}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Quantity {...quantity} />
      </View>
      {children}
    </View>
  );
}

/** Lays out `Metric`s side by side, and wraps them when they do not fit. */
export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.metricRow}>{children}</View>;
}

/** Two `Metric`s of a `MetricRow` that wrap together, so that four never wrap as three and one. */
export function MetricPair({ children }: { children: ReactNode }) {
  return <View style={[styles.metricRow, styles.metricPair]}>{children}</View>;
}

/** A label on the left and its bold value on the right. */
export function LabelledValue({ label, value, color }: LabelledValueProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.labelledValue}>
      <Text color="secondary" style={styles.shrinking}>
        {label}
      </Text>
      <Text weight="bold" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap' },
  metric: { flexGrow: 1, flexBasis: METRIC_WIDTH, gap: spacing.xs },
  wideMetric: { flexBasis: 140 },
  metricRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metricPair: { flexGrow: 1, flexBasis: 2 * METRIC_WIDTH + spacing.sm },
  labelledValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});

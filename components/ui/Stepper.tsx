import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, spacing } from '../../lib/theme/metrics';
import { formatNumber, parseDecimalInput } from '../../lib/units/numbers';
import { Card } from './Card';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColors } from './useColors';
import { useFontMetrics } from './useTextScale';

interface StepperProps {
  label: string;
  unit: string;
  /** Spoken instead of `unit`: "units" for "U". */
  spokenUnit?: string;
  /** The text as typed. The buttons replace it; typing is never rewritten. */
  value: string;
  onChangeText: (text: string) => void;
  step: number;
  min: number;
  max: number;
  error?: string | null;
  hint?: string | null;
  /** Related controls, in the same card. */
  children?: ReactNode;
}

const MAX_DISPLAY_LENGTH = 4;
const STEP_TOLERANCE = 1e-9;

/** A card with one large number, which is typed or stepped. */
export function Stepper({
  label,
  unit,
  spokenUnit = unit,
  value,
  onChangeText,
  step,
  min,
  max,
  error,
  hint,
  children,
}: StepperProps) {
  const colors = useColors();
  const isLong = value.length > MAX_DISPLAY_LENGTH;
  const { fontSize } = useFontMetrics(isLong ? 'heading' : 'display');
  const currentValue = parseDecimalInput(value) ?? 0;
  const lowerValue = Math.ceil(currentValue / step - 1 - STEP_TOLERANCE) * step;
  const higherValue = Math.floor(currentValue / step + 1 + STEP_TOLERANCE) * step;
  const stepTo = (nextValue: number) =>
    onChangeText(formatNumber(Math.min(Math.max(nextValue, min), max)));

  return (
    <Card hasError={Boolean(error)} style={styles.card}>
      <Text weight="bold" aria-hidden>
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          isTinted
          isDisabled={currentValue <= min}
          onPress={() => stepTo(lowerValue)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label={`${label}, ${spokenUnit}`}
            allowFontScaling={false}
            inputMode="decimal"
            placeholder="0"
            placeholderTextColor={colors.outline}
            cursorColor={colors.brand}
            value={value}
            onChangeText={onChangeText}
            style={[
              styles.input,
              {
                color: error ? colors.danger : colors.text,
                fontSize,
                width: Math.max(56, estimateTextWidth(value, fontSize)),
              },
            ]}
          />
          <Text color="secondary" maxScale={1.3} aria-hidden style={styles.unit}>
            {unit}
          </Text>
        </View>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          isTinted
          isDisabled={currentValue >= max}
          onPress={() => stepTo(higherValue)}
        />
      </View>
      <FieldMessage error={error} hint={hint} isCentered />
      {children}
    </Card>
  );
}

/** An upper bound for Inter Bold: a digit is at most 0.68 em wide and a decimal mark 0.34 em. */
function estimateTextWidth(text: string, fontSize: number): number {
  const markCount = text.replace(/[^.,]/g, '').length;
  return (text.length - markCount / 2) * 0.68 * fontSize + spacing.xs;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: {
    flexShrink: 1,
    height: 72,
    padding: 0,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { marginTop: spacing.lg },
});

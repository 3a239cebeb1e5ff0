import { StyleSheet, View } from 'react-native';

import { spacing, type TextVariant } from '../../lib/theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ValueStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  variant?: TextVariant;
}

/** Steps a value that is not typed, such as an hour or a duration. */
export function ValueStepper(props: ValueStepperProps) {
  const { label, value, min, max, step, formatValue, onChange, variant = 'subtitle' } = props;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        isTinted
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text
        variant={variant}
        align="center"
        aria-label={`${label}: ${formatValue(value)}`}
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        isTinted
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});

import { StyleSheet, TextInput, View } from 'react-native';

import { radius, spacing } from '../../lib/theme/metrics';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

interface PairingCodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
  isDisabled: boolean;
}

export const PAIRING_CODE_LENGTH = 6;

/** One input lies over the six boxes, so that paste, delete and screen readers work as usual. */
export function PairingCodeField({ code, onChange, hasError, isDisabled }: PairingCodeFieldProps) {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => {
          const isNext = index === code.length;
          const idleColor = isNext ? colors.brand : colors.outline;
          const appearance = {
            backgroundColor: colors.card,
            borderColor: hasError ? colors.danger : idleColor,
            borderWidth: isNext || hasError ? 2 : 1,
          };
          return (
            <View key={index} style={[styles.box, appearance]}>
              <Text variant="heading">{code.charAt(index)}</Text>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Pairing code, 6 digits"
        autoFocus
        caretHidden
        inputMode="numeric"
        readOnly={isDisabled}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});

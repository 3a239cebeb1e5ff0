import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { controlHeight, fontFamilies, radius, spacing } from '../../lib/theme/metrics';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColors } from './useColors';
import { useFontMetrics } from './useTextScale';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  error?: string | null;
  hint?: string | null;
  /** Hides the text and adds a control that shows it. */
  isPassword?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * A labelled input. For every number pass `inputMode="decimal"`, whole ones too: a digits-only
 * keypad drops a pasted decimal mark and turns 7,5 into 75.
 */
export function TextField({
  label,
  unit,
  error,
  hint,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const { fontSize } = useFontMetrics('body');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const activeColor = isFocused ? colors.brand : colors.outline;
  const borderColor = error ? colors.danger : activeColor;
  const emphasis = (isFocused || error) && { boxShadow: `0 0 0 1px ${borderColor}` };

  return (
    <View style={[styles.field, style]}>
      <Text weight="bold" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, { borderColor, backgroundColor: colors.card }, emphasis || null]}>
        <TextInput
          aria-label={unit ? `${label}, ${unit}` : label}
          allowFontScaling={false}
          autoCorrect={false}
          autoCapitalize={isPassword ? 'none' : undefined}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.brand}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text, fontSize }]}
          {...inputProps}
        />
        {unit ? (
          <Text variant="caption" color="secondary" aria-hidden style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.main - 2,
    paddingLeft: 16,
    paddingRight: spacing.xs,
    fontFamily: fontFamilies.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { marginRight: spacing.sm },
});

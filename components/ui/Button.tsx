import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 48 high instead of 56, for a button inside a row. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'onBrand', fill: 'brand' },
  secondary: { text: 'text', fill: 'card', border: 'outline' },
  accent: { text: 'brand', border: 'brand' },
  danger: { text: 'danger', fill: 'card', border: 'danger' },
  destructive: { text: 'onAlarm', fill: 'alarm' },
  link: { text: 'brand' },
  dangerLink: { text: 'danger' },
  onAlarm: { text: 'alarm', fill: 'onAlarm' },
  onAlarmOutline: { text: 'onAlarm', border: 'onAlarm' },
} satisfies Record<string, Appearance>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const isLink = variant === 'link' || variant === 'dangerLink';
  const disabledAppearance: Appearance = {
    text: 'secondary',
    fill: isLink ? undefined : 'divider',
  };
  const { text, fill, border }: Appearance = isDisabled ? disabledAppearance : VARIANTS[variant];
  const isSmallLabel = isCompact || isLink;

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[
        styles.button,
        { minHeight: isSmallLabel ? controlHeight.compact : controlHeight.main },
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: isCompact ? 1.5 : 2 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <Text
        variant={isSmallLabel ? 'body' : 'subtitle'}
        weight="bold"
        color={text}
        align="center"
        maxScale={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { controlHeight, radius } from '../../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
  isTinted = false,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useColors();
  const backgroundColor = isDisabled ? colors.divider : colors.brandTint;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isTinted && { backgroundColor }]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} size={isTinted ? 24 : 26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: controlHeight.compact,
    height: controlHeight.compact,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

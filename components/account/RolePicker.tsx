import { StyleSheet, View } from 'react-native';

import type { Role } from '../../lib/api/types';
import { radius, spacing } from '../../lib/theme/metrics';
import { useCardSurface } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useColors } from '../ui/useColors';
import { useIsLargeText } from '../ui/useTextScale';

interface RolePickerProps {
  value: Role | undefined;
  onChange: (role: Role) => void;
  error?: string;
}

const ROLE_OPTIONS = [
  { role: 'wearer', label: 'I wear a patch', icon: 'bandage', tone: 'brand' },
  { role: 'guardian', label: 'I’m a guardian', icon: 'people', tone: 'carbs' },
] as const;

export function RolePicker({ value, onChange, error }: RolePickerProps) {
  const colors = useColors();
  const surface = useCardSurface();
  const isLargeText = useIsLargeText();
  const idleBorderColor = error ? colors.danger : colors.card;

  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label="Your role"
        style={[styles.options, !isLargeText && styles.row]}
      >
        {ROLE_OPTIONS.map(({ role, label, icon, tone }) => (
          <Touchable
            key={role}
            role="radio"
            aria-label={label}
            aria-checked={role === value}
            onPress={() => onChange(role)}
            style={[
              styles.option,
              !isLargeText && styles.column,
              surface,
              { borderColor: role === value ? colors.brand : idleBorderColor },
            ]}
          >
            <View style={styles.icons}>
              <IconTile name={icon} tone={tone} />
              <Icon
                name={role === value ? 'checkmark-circle' : 'ellipse-outline'}
                color={role === value ? 'brand' : 'outline'}
                size={24}
              />
            </View>
            <Text weight="bold">{label}</Text>
          </Touchable>
        ))}
      </View>
      <FieldMessage error={error} hint="You can’t change this later." isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: { gap: spacing.xs, padding: 14, borderWidth: 2, borderRadius: radius.card },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/colors';
import { radius, spacing } from '../../lib/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './useColors';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={16} />}
      <Text variant="caption" weight="bold" color={tone} maxScale={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});

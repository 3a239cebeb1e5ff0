import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { useCardSurface } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useTextScale';

const SHORTCUTS = [
  { label: 'Basal', spokenLabel: 'Basal', icon: 'analytics', color: 'insulin', href: '/basal' },
  {
    label: 'Carbs',
    spokenLabel: 'Log carbs',
    icon: 'restaurant',
    color: 'carbs',
    href: '/log/carbs',
  },
  {
    label: 'Exercise',
    spokenLabel: 'Log exercise',
    icon: 'walk',
    color: 'exercise',
    href: '/log/exercise',
  },
  {
    label: 'Glucose',
    spokenLabel: 'Log glucose',
    icon: 'water',
    color: 'inRange',
    href: '/log/glucose',
  },
  { label: 'Pair', spokenLabel: 'Pair', icon: 'bluetooth', color: 'brand', href: '/devices' },
] as const;

export function HomeShortcuts() {
  const surface = useCardSurface();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.shortcuts, isLargeText && styles.wrapped]}>
      {SHORTCUTS.map(({ label, spokenLabel, icon, color, href }) => (
        <Touchable
          key={label}
          aria-label={spokenLabel}
          onPress={() => router.navigate(href)}
          style={[styles.shortcut, isLargeText && styles.wideShortcut]}
        >
          <View style={[styles.tile, surface]}>
            <Icon name={icon} color={color} size={24} />
          </View>
          <Text variant="caption" weight="semibold" maxScale={1.6}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  shortcut: { minWidth: 56, alignItems: 'center', gap: 4 },
  wideShortcut: { flexGrow: 1, flexBasis: '33%' },
  tile: {
    width: 56,
    height: controlHeight.compact,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});

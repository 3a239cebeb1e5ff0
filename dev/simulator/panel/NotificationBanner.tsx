import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BrandMark } from '../../../components/ui/BrandMark';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useColors } from '../../../components/ui/useColors';
import { radius, spacing } from '../../../lib/theme/metrics';
import type { ReceivedNotification } from '../notificationCenter';
import type { Simulator } from '../startSimulator';

const DISPLAY_DURATION_MS = 6000;

/** Shows the newest notification over the app, as the system would. */
export function NotificationBanner({ simulator }: { simulator: Simulator }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const newest = useStore(simulator.notificationCenter, ({ received }) => received.at(-1));
  const [dismissed, setDismissed] = useState<ReceivedNotification | undefined>(newest);

  useEffect(() => {
    const timer = setTimeout(() => setDismissed(newest), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newest]);

  if (!newest || newest === dismissed) return null;
  return (
    <Touchable
      onPress={() => {
        setDismissed(newest);
        if (newest.tap) simulator.controls.tapNotification(newest.tap);
      }}
      style={[styles.banner, { top: insets.top + spacing.xs, backgroundColor: colors.card }]}
    >
      <BrandMark />
      <View style={styles.text}>
        <Text variant="caption" weight="bold">
          {newest.title}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {newest.body}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
    boxShadow: '0 6px 28px rgba(0, 0, 0, 0.35)',
  },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNowMs } from '../../../components/hooks/useNowMs';
import { useAppState } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/useColors';
import { radius, spacing } from '../../../lib/theme/metrics';
import { formatTime } from '../../../lib/units/dateFormat';

/** Draws a status bar and a home indicator in the safe-area insets that screenshots emulate. */
export function SystemBars() {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const nowMs = useNowMs();
  const isOnline = useAppState((state) => state.isOnline);
  if (insets.top === 0) return null;

  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text variant="caption" weight="semibold" maxScale={1} style={styles.time}>
          {formatTime(nowMs)}
        </Text>
        <Icon name={isOnline ? 'wifi' : 'airplane'} size={17} />
        <Icon name="battery-full" />
      </View>
      {insets.bottom > 0 && <View style={[styles.indicator, { backgroundColor: colors.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  time: { flex: 1 },
  indicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: radius.pill,
  },
});

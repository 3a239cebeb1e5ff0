import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeAlarm } from '../../lib/report/alarmText';
import { formatDangerTitle, listOpenDangers } from '../../lib/sharing/dangers';
import { toWearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { radius, spacing } from '../../lib/theme/metrics';
import { MINUTE_MS } from '../../lib/units/time';
import { useServices } from '../hooks/useServices';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useColors } from '../ui/useColors';
import { openGuardianHome } from './openGuardianHome';
import { useIsSignalled } from './useAlertActions';
import { useSelectedWearer } from './useSelectedWearer';

/** Bounded, since a backgrounded app never learns that the danger has ended. Pushes go on repeating. */
export const SOUND_DURATION_MS = MINUTE_MS;

/** Sounds while the comma-separated `alarmIds` is not empty; each change restarts the duration. */
function useDangerSound(alarmIds: string): void {
  const { alarmSound, clock, logger } = useServices().adapters;
  const lastCommand = useRef(Promise.resolve());

  useEffect(() => {
    if (!alarmIds) return;
    // Chained, so that a stop never overtakes the start before it.
    const sendCommand = (command: 'start' | 'stop') => {
      lastCommand.current = lastCommand.current
        .then(() => alarmSound[command]())
        .catch((error: unknown) => logger.logError(`alarmSound.${command} failed`, error));
    };
    sendCommand('start');
    const stopTimer = clock.startTimer(() => sendCommand('stop'), SOUND_DURATION_MS);
    return () => {
      stopTimer();
      sendCommand('stop');
    };
  }, [alarmIds, alarmSound, clock, logger]);
}

/** Sounds for a guardian's new dangers on every screen. Away from Home it shows a bar that leads there. */
export function DangerSignal() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const { wearers = [], unit } = useSelectedWearer();
  const isSignalled = useIsSignalled();
  const dangers = listOpenDangers(wearers.map(toWearerSnapshot)).filter(isSignalled);
  const [danger] = dangers;
  const text =
    danger && `${formatDangerTitle(danger, unit)} · ${describeAlarm(danger.alarm, unit).detail}`;

  useDangerSound(dangers.map(({ alarm }) => alarm.id).join());
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!danger || pathname === '/') return null;
  const params = { wearerId: danger.wearer.id, alertId: danger.alarm.id };
  return (
    <View style={[styles.position, { top: insets.top + spacing.xs }]}>
      <Touchable
        aria-label={`${text}. View`}
        onPress={() => openGuardianHome(params)}
        style={[styles.bar, { backgroundColor: colors.alarm }]}
      >
        <Icon name="warning" color="onAlarm" />
        <Text weight="bold" color="onAlarm" maxScale={1.4} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-forward" color="onAlarm" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});

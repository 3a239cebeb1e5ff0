import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../lib/theme/metrics';
import { useAppState, useWearer } from '../hooks/useServices';
import { useAlerts } from '../sharing/useAlerts';
import { useShares } from '../sharing/useShares';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { describeGuardianStatus } from './guardianStatusText';

/** Whether each guardian has been alerted, has seen the alarm or has responded. */
export function GuardianStatus({ alarmId }: { alarmId: string }) {
  const colors = useColors();
  const { records, sync } = useWearer();
  const { isRetrying, pendingCount, failedCount } = useStore(sync.state);
  const isOnline = useAppState((state) => state.isOnline);
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  const alerts = useAlerts(records.accountId);
  const shares = useShares();

  const connectionBlocker = !isOnline || isRetrying ? 'offline' : null;
  const lines = describeGuardianStatus({
    alert: alerts.data?.find((alert) => alert.id === alarmId),
    shares: shares.data,
    isUploaded: pendingCount + failedCount === 0,
    uploadBlocker: isSignInRequired ? 'signInRequired' : connectionBlocker,
  });

  return (
    <View aria-live="polite" style={styles.status}>
      <View style={[styles.divider, { backgroundColor: colors.onAlarm }]} />
      {lines.map(({ icon, text }, index) => (
        <View key={index} style={styles.line}>
          <Icon name={icon} color="onAlarm" />
          <Text color="onAlarm" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  divider: { height: 1, marginVertical: spacing.xs, opacity: 0.25 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});

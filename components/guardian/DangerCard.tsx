import { StyleSheet, View } from 'react-native';

import { describeError } from '../../lib/api/apiError';
import type { GlucoseUnit } from '../../lib/api/types';
import { describeAlarm, getAlarmGlucose } from '../../lib/report/alarmText';
import { describeDangerProgress, formatDangerTitle, type Danger } from '../../lib/sharing/dangers';
import { radius, spacing } from '../../lib/theme/metrics';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { formatReadingValue, GLUCOSE_UNIT_LABELS } from '../../lib/units/glucose';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useAccount } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { CardHeader } from '../ui/Card';
import { Quantity } from '../ui/Figures';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';
import { useDangerResponse, useIsSignalled, useMarkAlertSeen } from './useAlertActions';

interface DangerCardProps {
  danger: Danger;
  unit: GlucoseUnit;
}

export function DangerCard({ danger, unit }: DangerCardProps) {
  const colors = useColors();
  const nowMs = useNowMs();
  const { id: guardianId } = useAccount();
  const response = useDangerResponse(danger);
  const markSeen = useMarkAlertSeen();
  const isSignalled = useIsSignalled();

  const { alarm, wearer } = danger;
  const title = formatDangerTitle(danger, unit);
  const { detail } = describeAlarm(alarm, unit);
  const glucose = getAlarmGlucose(alarm);
  const responses = danger.alerts[0]?.responses ?? [];
  const isResponding = responses.some((item) => item.guardianId === guardianId);
  const respondLabel = responses.length > 0 ? 'I’m on it too' : 'I’m on it';
  const actionLabel = isResponding ? 'I can’t help after all' : respondLabel;

  return (
    <View
      role="region"
      aria-label={`${title}, ${detail}`}
      style={[styles.card, { backgroundColor: colors.alarm }]}
    >
      <View>
        <CardHeader>
          <View style={styles.title}>
            <Icon name="warning" color="onAlarm" />
            <Text role="heading" weight="bold" color="onAlarm" style={styles.shrinking}>
              {title}
            </Text>
          </View>
          <Text variant="caption" color="onAlarm">
            {formatAge(alarm.raisedAt, nowMs)}
          </Text>
        </CardHeader>
        <View style={styles.value}>
          <View style={styles.shrinking}>
            <Quantity
              variant={glucose ? 'display' : 'title'}
              value={glucose ? formatReadingValue(glucose, unit) : detail}
              unit={glucose && !glucose.meterLimit ? GLUCOSE_UNIT_LABELS[unit] : undefined}
              color="onAlarm"
              unitColor="onAlarm"
            />
          </View>
          {isSignalled(danger) && (
            <View style={[styles.silence, { backgroundColor: colors.alarmPanel }]}>
              <IconButton
                icon="volume-mute"
                label="Silence"
                color="onAlarm"
                onPress={() => markSeen.mutate(alarm.id)}
              />
            </View>
          )}
        </View>
      </View>
      <Text color="onAlarm">{describeDangerProgress(danger, unit, nowMs)}</Text>
      {responses.map((item) => (
        <DangerNote
          key={item.guardianId}
          icon="checkmark-circle"
          text={`${item.guardianId === guardianId ? 'You’re' : `${item.guardianName} is`} on it · ${formatRecentTime(item.respondedAt, nowMs)}`}
        />
      ))}
      {response.error && (
        <View role="alert">
          <DangerNote
            icon="alert-circle"
            text={`Your answer wasn’t sent. ${describeError(response.error)}`}
          />
        </View>
      )}
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel}, for ${wearer.name}`}
        variant={responses.length > 0 ? 'onAlarmOutline' : 'onAlarm'}
        isCompact={responses.length > 0}
        isBusy={response.isPending}
        onPress={() => response.mutate(!isResponding)}
      />
    </View>
  );
}

function DangerNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={[styles.note, { backgroundColor: useColors().alarmPanel }]}>
      <Icon name={icon} color="onAlarm" />
      <Text weight="semibold" color="onAlarm" style={styles.shrinking}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  silence: { borderRadius: radius.pill },
  note: { flexDirection: 'row', gap: 8, padding: spacing.sm, borderRadius: radius.field },
  shrinking: { flexShrink: 1 },
});

import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getAlarmAdvice } from '../../lib/alarms/alarmAdvice';
import type { AlarmType } from '../../lib/alarms/types';
import type { Alarm } from '../../lib/api/types';
import { describeAlarm } from '../../lib/report/alarmText';
import { radius, spacing } from '../../lib/theme/metrics';
import { formatRecentTime } from '../../lib/units/dateFormat';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

interface WarningNoticesProps {
  /** Types that the screen already shows in another way. */
  hiddenTypes: AlarmType[];
}

/** `alarm` is the newest of `group`, and dismissing it dismisses them all. */
function WarningNotice({ alarm, group }: { alarm: Alarm; group: Alarm[] }) {
  const colors = useColors();
  const nowMs = useNowMs();
  const { alarms, patch } = useWearer();
  const unit = useStore(patch.state, (state) => state.settings.unit);
  const dismissal = useMutation({
    mutationFn: () => Promise.all(group.map(({ id }) => alarms.dismissWarning(id))),
    onError: () => showSnackbar('The warning couldn’t be dismissed. Try again.'),
  });
  const { title, detail } = describeAlarm(alarm, unit);
  const earlierText = group.length > 1 ? `, and ${group.length - 1} earlier in History` : '';

  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.warningTint }]}>
      <Icon name="alert-circle" color="warning" size={24} />
      <View style={styles.texts}>
        <Text weight="bold" color="warning">
          {title}: {detail}
        </Text>
        <Text variant="caption">
          {formatRecentTime(alarm.raisedAt, nowMs)}
          {earlierText}. {getAlarmAdvice(alarm).action}
        </Text>
      </View>
      <View style={styles.dismissal}>
        <IconButton
          icon="close"
          label={`Dismiss warning: ${title}`}
          color="warning"
          onPress={() => dismissal.mutate()}
        />
      </View>
    </View>
  );
}

/** One notice for each type of open warning. */
export function WarningNotices({ hiddenTypes }: WarningNoticesProps) {
  const warnings = useStore(useWearer().alarms.state, (state) => state.warnings);
  const newestByType = new Map(warnings.map((alarm) => [alarm.type, alarm]));
  hiddenTypes.forEach((type) => newestByType.delete(type));
  return [...newestByType.values()].map((alarm) => (
    <WarningNotice
      key={alarm.type}
      alarm={alarm}
      group={warnings.filter(({ type }) => type === alarm.type)}
    />
  ));
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  dismissal: { marginTop: -spacing.sm },
  texts: { flex: 1, gap: 2, marginLeft: spacing.sm },
});

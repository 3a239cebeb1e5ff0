import { set } from 'date-fns/set';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { formatRelativeDay, formatTime } from '../../lib/units/dateFormat';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { PickerButton } from '../ui/PickerButton';
import { Text } from '../ui/Text';

interface EntryTimeCardProps {
  /** Null means the moment of saving. */
  timeMs: number | null;
  nowMs: number;
  error: string | null;
  onChange: (timeMs: number) => void;
}

function combineDayAndTime(day: Date, time: Date): number {
  const clockTime = { hours: time.getHours(), minutes: time.getMinutes() };
  return set(day, { ...clockTime, seconds: 0, milliseconds: 0 }).getTime();
}

export function EntryTimeCard({ timeMs, nowMs, error, onChange }: EntryTimeCardProps) {
  const value = new Date(timeMs ?? nowMs);
  return (
    <Card style={styles.card}>
      <Text weight="bold">When</Text>
      <View style={styles.pickers}>
        <PickerButton
          mode="date"
          title="Day"
          value={value}
          valueText={formatRelativeDay(value, nowMs)}
          maximumDate={new Date(nowMs)}
          hasError={error !== null}
          onChange={(day) => onChange(combineDayAndTime(day, value))}
        />
        <PickerButton
          mode="time"
          title="Time"
          value={value}
          valueText={timeMs === null ? 'Now' : formatTime(value)}
          hasError={error !== null}
          onChange={(time) => onChange(combineDayAndTime(value, time))}
        />
      </View>
      <FieldMessage error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

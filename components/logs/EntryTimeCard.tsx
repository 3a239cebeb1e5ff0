import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { formatRelativeDay, formatTime } from '../../lib/units/dateFormat';
import { MINUTE_MS } from '../../lib/units/time';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { DatePickerButton } from '../ui/DatePickerButton';
import { Text } from '../ui/Text';

interface EntryTimeCardProps {
  /** Null means the moment of saving. */
  timeMs: number | null;
  nowMs: number;
  error: string | null;
  onChange: (timeMs: number) => void;
}

export function EntryTimeCard({ timeMs, nowMs, error, onChange }: EntryTimeCardProps) {
  const value = new Date(timeMs ?? nowMs);
  const selectTime = (time: Date) => onChange(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS);
  return (
    <Card style={styles.card}>
      <Text weight="bold">When</Text>
      <View style={styles.pickers}>
        <DatePickerButton
          mode="date"
          title="Day"
          value={value}
          valueText={formatRelativeDay(value, nowMs)}
          maximumDate={new Date(nowMs)}
          hasError={error !== null}
          onChange={selectTime}
        />
        <DatePickerButton
          mode="time"
          title="Time"
          value={value}
          valueText={timeMs === null ? 'Now' : formatTime(value)}
          hasError={error !== null}
          onChange={selectTime}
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

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '../../lib/stats/calendar';
import {
  checkDateRange,
  formatCalendarDate,
  getSelectionDates,
  type DateRange,
  type PeriodSelection,
} from '../../lib/stats/period';
import { spacing } from '../../lib/theme/metrics';
import { useNowMs } from '../hooks/useNowMs';
import { Chips } from '../ui/Chips';
import { ConfirmDialog } from '../ui/Dialog';
import { DatePickerButton } from '../ui/DatePickerButton';
import { Text } from '../ui/Text';

interface PeriodDialogProps {
  selection: PeriodSelection;
  timeZone: string;
  onSelect: (selection: PeriodSelection) => void;
  onDismiss: () => void;
}

const PRESET_OPTIONS = [7, 14, 30, 90].map((value) => ({ value, label: `${value} days` }));
const DATE_FIELDS = [
  { name: 'firstDate', title: 'From' },
  { name: 'lastDate', title: 'To' },
] as const;

export function PeriodDialog({ selection, timeZone, onSelect, onDismiss }: PeriodDialogProps) {
  const nowMs = useNowMs();
  const [dates, setDates] = useState<DateRange>(() =>
    getSelectionDates(selection, nowMs, timeZone),
  );
  const error = checkDateRange(dates, nowMs, timeZone);

  function select(nextSelection: PeriodSelection) {
    onSelect(nextSelection);
    onDismiss();
  }

  return (
    <ConfirmDialog
      title="Choose a period"
      confirmLabel="Show these dates"
      isConfirmDisabled={error !== null}
      error={error}
      onConfirm={() => select({ kind: 'custom', ...dates })}
      onDismiss={onDismiss}
    >
      <Chips
        label="Recent periods"
        options={PRESET_OPTIONS}
        value={selection.kind === 'lastDays' ? selection.dayCount : null}
        onChange={(dayCount) => select({ kind: 'lastDays', dayCount })}
      />
      {DATE_FIELDS.map(({ name, title }) => (
        <View key={name} style={styles.field}>
          <Text weight="bold" aria-hidden>
            {title}
          </Text>
          <DatePickerButton
            mode="date"
            title={title}
            // Noon, since after travel the picker's zone differs from the one that Date has kept.
            value={parseISO(`${dates[name]}T12:00`)}
            valueText={formatCalendarDate(dates[name], 'fullDate')}
            maximumDate={parseISO(`${toCalendarDate(nowMs, timeZone)}T23:59`)}
            hasError={error !== null}
            onChange={(date) => setDates({ ...dates, [name]: format(date, 'yyyy-MM-dd') })}
          />
        </View>
      ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

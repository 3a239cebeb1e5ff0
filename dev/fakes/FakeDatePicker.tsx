import { format, isMatch, parse } from 'date-fns';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import type { DatePickerProps } from '../../lib/platform/types';

const FIELDS = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd', hint: 'Year-month-day' },
  time: { label: 'Time', pattern: 'HH:mm', hint: 'Hours:minutes, on the 24-hour clock' },
};

/** Stands in for the system's picker, which a browser lacks. */
export function FakeDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onClose,
}: DatePickerProps) {
  const { label, pattern, hint } = FIELDS[mode];
  const [text, setText] = useState(format(value, pattern));

  function findError(): string | null {
    if (!isMatch(text, pattern)) return `Type it like ${format(value, pattern)}.`;
    // As on Android, the bounds restrict only the day.
    if (mode === 'time') return null;
    const day = format(parse(text, pattern, value), pattern);
    const isTooEarly = minimumDate && day < format(minimumDate, pattern);
    const isTooLate = maximumDate && day > format(maximumDate, pattern);
    return isTooEarly || isTooLate ? 'This day can’t be chosen.' : null;
  }

  function confirm() {
    const fullText = mode === 'date' ? `${text} ${format(value, 'HH:mm')}` : text;
    onClose(parse(fullText, mode === 'date' ? `${pattern} HH:mm` : pattern, value));
  }

  const error = findError();
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Done"
      isConfirmDisabled={error !== null}
      onConfirm={confirm}
      onDismiss={() => onClose(null)}
    >
      <TextField label={label} value={text} onChangeText={setText} hint={hint} error={error} />
    </ConfirmDialog>
  );
}

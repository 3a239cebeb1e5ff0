import { createManualReading } from '../../lib/records/manualReading';
import {
  formatGlucose,
  formatGlucoseValue,
  getGlucoseRules,
  parseGlucoseField,
} from '../../lib/units/glucose';
import { EntryForm } from './EntryForm';
import type { LoadedEntry } from './EntryLoader';

export function GlucoseForm({ stored, settings }: LoadedEntry<'glucose_readings'>) {
  const { unit } = settings;
  const storedText = stored ? formatGlucoseValue(stored.valueMgdl, unit) : '';
  return (
    <EntryForm
      noun="glucose"
      amountLabel="Glucose"
      amountRules={getGlucoseRules(unit)}
      amountHint="A low or high reading raises an alarm."
      stored={stored && { id: stored.id, at: stored.takenAt, amountText: storedText }}
      // mmol/L text is rounded, so untouched text keeps the stored value.
      parseAmount={(text) =>
        stored && text === storedText
          ? { isValid: true, value: stored.valueMgdl }
          : parseGlucoseField(text, unit)
      }
      buildEntry={({ id, amount, at }) => ({
        table: 'glucose_readings',
        payload: createManualReading(id, amount, at),
      })}
      describeAmount={(valueMgdl) => formatGlucose(valueMgdl, unit)}
    />
  );
}

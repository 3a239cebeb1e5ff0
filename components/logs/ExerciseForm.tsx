import { useState } from 'react';

import { INTENSITY_LABELS } from '../../lib/report/recordText';
import { EXERCISE_RULES } from '../../lib/units/entryRules';
import { formatNumber, parseNumberField } from '../../lib/units/numbers';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';
import { EntryForm } from './EntryForm';
import type { LoadedEntry } from './EntryLoader';

const INTENSITY_OPTIONS = (['light', 'moderate', 'hard'] as const).map((value) => ({
  value,
  label: INTENSITY_LABELS[value],
}));

export function ExerciseForm({ stored }: LoadedEntry<'exercise_entries'>) {
  const initialIntensity = stored?.intensity ?? 'moderate';
  const [intensity, setIntensity] = useState(initialIntensity);
  return (
    <EntryForm
      noun="exercise"
      amountLabel="Duration"
      amountRules={EXERCISE_RULES}
      amountHint="This doesn’t change your basal rate."
      presets={[15, 30, 45, 60]}
      stored={stored && { ...stored, amountText: formatNumber(stored.minutes) }}
      hasOtherChanges={intensity !== initialIntensity}
      parseAmount={(text) => parseNumberField(text, EXERCISE_RULES)}
      buildEntry={({ id, amount, at }) => ({
        table: 'exercise_entries',
        payload: { id, minutes: amount, intensity, at },
      })}
      describeAmount={(minutes) => `${minutes} min exercise`}
    >
      <Card>
        <Text weight="bold">Intensity</Text>
        <Chips
          label="Intensity"
          options={INTENSITY_OPTIONS}
          value={intensity}
          onChange={setIntensity}
        />
      </Card>
    </EntryForm>
  );
}

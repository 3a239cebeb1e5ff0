import { View } from 'react-native';

import type { BasalSegment } from '../../lib/api/types';
import { calculateDailyUnits } from '../../lib/dosing/basalProgram';
import { formatDose } from '../../lib/units/insulin';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/Figures';
import { TextField } from '../ui/TextField';
import { BasalGraph } from './BasalGraph';
import { SegmentEditor } from './SegmentEditor';
import type { ProgramForm } from './useProgramForm';

interface ProgramFieldsProps {
  form: ProgramForm;
  /** The saved rates of the program that is being edited. */
  previousSegments?: BasalSegment[];
}

export function ProgramFields({ form, previousSegments }: ProgramFieldsProps) {
  const { segments } = form.draft;
  const dailyTotal = formatDose(calculateDailyUnits(segments));
  const previousTotal = previousSegments && formatDose(calculateDailyUnits(previousSegments));
  const comparison =
    previousTotal && previousTotal !== dailyTotal ? `${previousTotal} → ${dailyTotal}` : dailyTotal;
  const hasSeveralSegments = segments.length > 1;

  const graph = (
    <Card>
      <LabelledValue
        label="Daily total"
        value={form.areRatesValid ? comparison : '–'}
        color="insulin"
      />
      {/* A missing or refused rate is drawn as 0, so the graph is dimmed until it is valid. */}
      <View style={{ opacity: form.areRatesValid ? 1 : 0.35 }}>
        <BasalGraph
          segments={segments}
          previousSegments={previousSegments}
          height={96}
          selectedIndex={hasSeveralSegments ? form.selectedIndex : undefined}
          onSelect={form.selectSegment}
        />
      </View>
    </Card>
  );

  // An empty graph above the first rate field would push that field off a small screen.
  return (
    <>
      {form.hasSavedRates && graph}
      <SegmentEditor form={form} />
      {form.canAddSegment && (
        <Button label="Add a segment" icon="add" variant="link" onPress={form.addSegment} />
      )}
      {!form.hasSavedRates && graph}
      <Card>
        <TextField
          label="Program name"
          placeholder="For example, Weekend"
          value={form.name}
          onChangeText={form.setName}
          error={form.name === '' ? null : form.nameError}
        />
      </Card>
    </>
  );
}

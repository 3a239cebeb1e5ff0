import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/metrics';
import { GLUCOSE_UNIT_LABELS } from '../../lib/units/glucose';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useIsLargeText } from '../ui/useTextScale';
import type { BolusForm } from './useBolusForm';

/** "1" and "16" are out of range, but only on the way to "160". */
const COMPLETE_GLUCOSE_LENGTH = 3;

export function BolusEntryCard({ form }: { form: BolusForm }) {
  const { carbs, glucose, prefilledReading } = form;
  const { unit } = usePatchState().settings;
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const [isGlucoseFocused, setIsGlucoseFocused] = useState(false);
  const isTypingGlucose = isGlucoseFocused && glucose.text.length < COMPLETE_GLUCOSE_LENGTH;
  const fieldStyle = !isLargeText && styles.half;

  return (
    <Card style={styles.card}>
      <View style={[styles.fields, isLargeText && styles.stacked]}>
        <TextField
          label="Carbs"
          unit="g"
          inputMode="decimal"
          value={carbs.text}
          onChangeText={form.setCarbsText}
          error={carbs.error}
          style={fieldStyle}
        />
        <TextField
          label="Glucose"
          unit={GLUCOSE_UNIT_LABELS[unit]}
          inputMode="decimal"
          value={glucose.text}
          onChangeText={form.setGlucoseText}
          onFocus={() => setIsGlucoseFocused(true)}
          onBlur={() => setIsGlucoseFocused(false)}
          error={isTypingGlucose ? null : glucose.error}
          style={fieldStyle}
        />
      </View>
      {prefilledReading && (
        <Text variant="caption" color="secondary" align={isLargeText ? 'left' : 'right'}>
          {prefilledReading.source === 'meter' ? 'From your meter' : 'Saved reading'},{' '}
          {formatAge(prefilledReading.takenAt, nowMs)}
        </Text>
      )}
      {form.areCarbsLogged && <FieldMessage hint="These carbs won’t be logged twice." />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
  half: { flex: 1 },
});

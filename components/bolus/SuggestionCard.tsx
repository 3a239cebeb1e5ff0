import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '../../lib/api/types';
import type { NoSuggestionReason } from '../../lib/dosing/bolusSuggestion';
import { spacing } from '../../lib/theme/metrics';
import { convertFromMgdl, formatGlucoseValue, formatReading } from '../../lib/units/glucose';
import { formatDose, formatDoseInWords } from '../../lib/units/insulin';
import { formatNumber } from '../../lib/units/numbers';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { usePatchState } from '../patch/usePatchState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { LabelledValue } from '../ui/Figures';
import { preventLineBreaks } from '../ui/lineBreaks';
import { Text } from '../ui/Text';
import type { BolusForm } from './useBolusForm';

interface NoSuggestionProps {
  form: BolusForm;
  reason: NoSuggestionReason;
  message: string;
}

export function SuggestionCard({ form }: { form: BolusForm }) {
  const { settings } = usePatchState();
  const { suggestion, carbs, glucose } = form;
  if (form.hasEntryError && !form.isLow) {
    const message = 'The suggestion appears once carbs and glucose are valid.';
    return <NoSuggestion form={form} reason="noInput" message={message} />;
  }
  if (suggestion.suggestedU === null) return <NoSuggestion form={form} {...suggestion} />;

  const { suggestedU, carbsU, correctionU, insulinOnBoardU } = suggestion;
  const isUsed = form.amount.value === suggestedU;
  return (
    <Card style={styles.card}>
      {carbsU !== null && (
        <LabelledValue
          label={`Carbs ${carbs.value} ÷ ${formatNumber(settings.carbRatio ?? 0)}`}
          value={formatDose(carbsU)}
        />
      )}
      {correctionU !== null && (
        <LabelledValue
          label={`Correction ${formatCorrectionFormula(glucose.value ?? 0, settings)}`}
          value={`${correctionU < 0 ? '−' : '+'} ${formatDose(Math.abs(correctionU))}`}
        />
      )}
      <LabelledValue
        label="Insulin on board"
        value={`${insulinOnBoardU > 0 ? '− ' : ''}${formatDose(insulinOnBoardU)}`}
      />
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.total}>
        <View style={styles.totalText}>
          <Text variant="subtitle">Suggested {preventLineBreaks(formatDose(suggestedU))}</Text>
          {suggestedU > 0 && <FieldMessage hint="Rounded down" />}
        </View>
        {suggestedU > 0 && (
          <Button
            label={isUsed ? 'Used' : 'Use'}
            accessibilityLabel={`${isUsed ? 'Using' : 'Use'} ${formatDoseInWords(suggestedU)}`}
            variant="accent"
            isCompact
            isDisabled={isUsed}
            onPress={() => form.fillSuggestedAmount(suggestedU)}
          />
        )}
      </View>
    </Card>
  );
}

function formatCorrectionFormula(glucoseMgdl: number, settings: Settings): string {
  const { unit, targetMgdl, sensitivity } = settings;
  const difference = `${formatGlucoseValue(glucoseMgdl, unit)} − ${formatGlucoseValue(targetMgdl ?? 0, unit)}`;
  return `(${difference}) ÷ ${formatNumber(convertFromMgdl(sensitivity ?? 0, unit), 1)}`;
}

function NoSuggestion({ form, reason, message }: NoSuggestionProps) {
  const { unit } = usePatchState().settings;
  const nowMs = useNowMs();
  const { glucose, recentReading } = form;

  const cause =
    glucose.value === null && recentReading
      ? `Last reading: ${formatReading(recentReading, unit)}, ${formatAge(recentReading.takenAt, nowMs)}. `
      : '';

  return (
    <>
      {reason === 'lowGlucose' && (
        <Banner
          tone="danger"
          icon="warning"
          title="No suggestion while you’re low"
          message={cause + message}
        />
      )}
      {reason === 'meterHigh' && (
        <Banner tone="warning" icon="warning" title="No suggestion" message={cause + message} />
      )}
      {reason === 'notSetUp' && (
        <Banner
          tone="brand"
          icon="calculator"
          title="The calculator isn’t set up"
          message={message}
          action={{ label: 'Set it up', onPress: () => router.navigate('/settings') }}
        />
      )}
      <Card style={styles.card}>
        <LabelledValue label="Insulin on board" value={formatDose(form.insulinOnBoardU)} />
        {reason === 'noInput' && <FieldMessage hint={message} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 16 },
  divider: { marginVertical: spacing.xs },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  totalText: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import type { GlucoseReading, GlucoseUnit } from '../../lib/api/types';
import { GLUCOSE_LEVEL_TONES } from '../../lib/theme/colors';
import {
  classifyGlucose,
  formatReading,
  formatReadingValue,
  GLUCOSE_LEVEL_LABELS,
  GLUCOSE_UNIT_LABELS,
  type AlertThresholds,
} from '../../lib/units/glucose';
import { formatAge, isStale } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { Badge } from '../ui/Badge';
import { Card, CardHeader } from '../ui/Card';
import { Quantity } from '../ui/Figures';
import { Text } from '../ui/Text';
import { GlucoseSparkline, SPARKLINE_SPAN_MS } from './GlucoseSparkline';

interface GlucoseCardProps {
  latestReading: GlucoseReading;
  /** In any order. Those of the last `SPARKLINE_SPAN_MS` are drawn. */
  readings: readonly GlucoseReading[];
  unit: GlucoseUnit;
  thresholds: AlertThresholds;
}

const LEVEL_ICONS = {
  low: 'arrow-down-circle',
  inRange: 'checkmark-circle',
  high: 'arrow-up-circle',
} as const;

export function GlucoseCard({ latestReading, readings, unit, thresholds }: GlucoseCardProps) {
  const nowMs = useNowMs();
  const level = classifyGlucose(latestReading.valueMgdl, thresholds);
  const isOld = isStale(latestReading.takenAt, nowMs);
  const source = latestReading.source === 'meter' ? 'Meter' : 'Typed in';
  const age = formatAge(latestReading.takenAt, nowMs);
  const levelLabel = isOld ? 'Old reading' : GLUCOSE_LEVEL_LABELS[level];
  const freshColor = level === 'inRange' ? 'text' : GLUCOSE_LEVEL_TONES[level];
  const recentReadings = readings
    .filter((reading) => nowMs - Date.parse(reading.takenAt) <= SPARKLINE_SPAN_MS)
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`Glucose: ${formatReading(latestReading, unit)}, ${levelLabel}, ${age}`}
      >
        <CardHeader>
          <Text variant="caption" color="secondary">
            {source} · {age}
          </Text>
          <Badge
            label={levelLabel}
            tone={isOld ? 'exercise' : GLUCOSE_LEVEL_TONES[level]}
            icon={isOld ? 'time' : LEVEL_ICONS[level]}
          />
        </CardHeader>
        <Quantity
          variant="display"
          value={formatReadingValue(latestReading, unit)}
          unit={latestReading.meterLimit ? undefined : GLUCOSE_UNIT_LABELS[unit]}
          color={isOld ? 'secondary' : freshColor}
        />
      </View>
      {recentReadings.length > 0 && (
        <GlucoseSparkline
          readings={recentReadings}
          unit={unit}
          thresholds={thresholds}
          nowMs={nowMs}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
});

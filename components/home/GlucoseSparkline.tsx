import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { GlucoseReading, GlucoseUnit } from '../../lib/api/types';
import { MAX_LINE_GAP_MS } from '../../lib/stats/glucoseLine';
import { GLUCOSE_LEVEL_MARKS } from '../../lib/theme/colors';
import {
  classifyGlucose,
  formatGlucose,
  formatGlucoseValue,
  RANGE_HIGH_MGDL,
  RANGE_LOW_MGDL,
  type AlertThresholds,
} from '../../lib/units/glucose';
import { formatCount } from '../../lib/units/numbers';
import { HOUR_MS } from '../../lib/units/time';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

interface GlucoseSparklineProps {
  /** Oldest first, within `SPARKLINE_SPAN_MS`, and at least one. */
  readings: readonly GlucoseReading[];
  unit: GlucoseUnit;
  thresholds: AlertThresholds;
  nowMs: number;
}

export const SPARKLINE_SPAN_MS = 12 * HOUR_MS;
const HEIGHT = 72;
const DOT_INSET = 6;

export function GlucoseSparkline({ readings, unit, thresholds, nowMs }: GlucoseSparklineProps) {
  const colors = useColors();
  const values = readings.map((reading) => reading.valueMgdl);
  const lowestMgdl = Math.min(...values);
  const highestMgdl = Math.max(...values);
  const minMgdl = Math.min(lowestMgdl, RANGE_LOW_MGDL);
  const maxMgdl = Math.max(highestMgdl, RANGE_HIGH_MGDL);
  const getY = (valueMgdl: number) =>
    DOT_INSET + ((maxMgdl - valueMgdl) / (maxMgdl - minMgdl)) * (HEIGHT - 2 * DOT_INSET);
  const points = readings.map(({ id, takenAt, valueMgdl }) => {
    const ageMs = Math.max(0, nowMs - Date.parse(takenAt));
    const color = colors[GLUCOSE_LEVEL_MARKS[classifyGlucose(valueMgdl, thresholds)]];
    return { id, ageMs, color, x: `${98 - (96 * ageMs) / SPARKLINE_SPAN_MS}%`, y: getY(valueMgdl) };
  });
  const band = {
    top: getY(RANGE_HIGH_MGDL),
    height: getY(RANGE_LOW_MGDL) - getY(RANGE_HIGH_MGDL),
    backgroundColor: colors.inRangeTint,
  };
  const summary = `Last 12 hours: ${formatCount(readings.length, 'reading')}, lowest ${formatGlucose(lowestMgdl, unit)}, highest ${formatGlucose(highestMgdl, unit)}`;
  const axisLabels = [
    '12 h ago',
    `Range ${formatGlucoseValue(RANGE_LOW_MGDL, unit)}–${formatGlucoseValue(RANGE_HIGH_MGDL, unit)}`,
    'Now',
  ];

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={[styles.band, band]} />
      <View>
        <Svg width="100%" height={HEIGHT}>
          {points.map((point, index) => {
            const previous = points[index - 1];
            if (!previous || previous.ageMs - point.ageMs > MAX_LINE_GAP_MS) return null;
            const ends = { x1: previous.x, y1: previous.y, x2: point.x, y2: point.y };
            return <Line key={point.id} {...ends} stroke={colors.outline} strokeWidth={2} />;
          })}
          {points.map(({ id, x, y, color }) => (
            <Circle
              key={id}
              cx={x}
              cy={y}
              r={5}
              fill={color}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.axis}>
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" color="secondary" maxScale={1.15}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, borderRadius: 6 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});

import { StyleSheet, View } from 'react-native';

import type { GlucoseUnit } from '../../lib/api/types';
import type { PeriodAnalysis } from '../../lib/stats/analysis';
import {
  formatFigure,
  formatSummaryFigures,
  type AmountFigures,
  type SummaryFigures,
} from '../../lib/stats/figures';
import type { PeriodSummary } from '../../lib/stats/summary';
import { radius, spacing } from '../../lib/theme/metrics';
import { Card, Divider } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { Metric, MetricRow } from '../ui/Figures';
import { Text } from '../ui/Text';
import { useColors } from '../ui/useColors';

interface TrendSummaryProps {
  analysis: PeriodAnalysis;
  unit: GlucoseUnit;
}

export function TrendSummary({ analysis, unit }: TrendSummaryProps) {
  const figures = formatSummaryFigures(analysis, unit);
  const { inRange, average, readingCount, daily, noDeliveryDuration } = figures;
  return (
    <Card>
      <MetricRow>
        <Metric label={inRange.label} value={formatFigure(inRange)} />
        <Metric {...average} />
        <Metric {...readingCount} />
      </MetricRow>
      {analysis.summary.readingCount > 0 && (
        <RangeShares summary={analysis.summary} figures={figures} />
      )}
      {daily && <Amounts title="Daily average" figures={daily} />}
      <Amounts title="Total" figures={figures.totals} />
      <View>
        <FieldMessage hint={figures.dailyNote} />
        <FieldMessage hint={noDeliveryDuration && `No basal insulin for ${noDeliveryDuration}.`} />
        <FieldMessage hint={figures.unconfirmedNote} />
      </View>
    </Card>
  );
}

function RangeShares({ summary, figures }: { summary: PeriodSummary; figures: SummaryFigures }) {
  const colors = useColors();
  const shares = [
    { figure: figures.low, count: summary.lowCount, color: colors.danger },
    { figure: figures.inRange, count: summary.bandCounts.inRange, color: colors.inRange },
    { figure: figures.high, count: summary.highCount, color: colors.warningMark },
  ];
  return (
    <View style={styles.shares}>
      <View aria-hidden style={styles.bar}>
        {shares
          .filter(({ count }) => count > 0)
          .map(({ count, color }) => (
            <View key={color} style={[styles.share, { flexGrow: count, backgroundColor: color }]} />
          ))}
      </View>
      <View style={styles.line}>
        {shares.map(({ figure }) => (
          <Text key={figure.label} variant="caption" color="secondary">
            {formatFigure(figure)} {figure.label.toLowerCase()}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Amounts({ title, figures }: { title: string; figures: AmountFigures }) {
  const { insulin, basal, bolus, carbs, exercise } = figures;
  return (
    <View role="group" aria-label={title} style={styles.amounts}>
      <Divider />
      <View style={styles.line}>
        <Text weight="bold">{title}</Text>
        {insulin.unit !== '' && (
          <Text variant="caption" color="secondary">
            {formatFigure(insulin)} of insulin
          </Text>
        )}
      </View>
      <MetricRow>
        {[basal, bolus, carbs, exercise].map((figure) => (
          <Metric key={figure.label} {...figure} />
        ))}
      </MetricRow>
    </View>
  );
}

const styles = StyleSheet.create({
  shares: { gap: spacing.xs },
  bar: { flexDirection: 'row', gap: 3 },
  share: { minWidth: 6, height: 12, borderRadius: radius.pill },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amounts: { gap: 8 },
});

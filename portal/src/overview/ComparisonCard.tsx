import { describeError } from '../../../lib/api/apiError';
import type { GlucoseUnit } from '../../../lib/api/types';
import type { PeriodAnalysis } from '../../../lib/stats/analysis';
import { formatFigure, formatSummaryFigures, MISSING_VALUE } from '../../../lib/stats/figures';
import { formatDateRange, getPreviousDates, type DateRange } from '../../../lib/stats/period';
import { useWearer } from '../data/useWearer';
import { Card } from '../ui/Card';
import { DataTable } from '../ui/DataTable';
import { countDaysWithData, formatChange } from './comparison';

interface ComparisonCardProps {
  range: DateRange;
  analysis: PeriodAnalysis;
  /** Undefined while loading and after a failure. */
  previousAnalysis: PeriodAnalysis | undefined;
  error: Error | null;
}

const TITLE = 'Compared with the period before';

function listColumns(analysis: PeriodAnalysis, unit: GlucoseUnit, scope: 'daily' | 'totals') {
  const figures = formatSummaryFigures(analysis, unit);
  const days = { label: 'Days with data', value: String(countDaysWithData(analysis)), unit: '' };
  const { readingCount, average, low, inRange, high } = figures;
  const { basal, bolus, carbs, exercise } = figures[scope] ?? figures.totals;
  return [days, readingCount, average, low, inRange, high, basal, bolus, carbs, exercise];
}

export function ComparisonCard({ range, analysis, previousAnalysis, error }: ComparisonCardProps) {
  const { unit } = useWearer().settings;
  const previousText = formatDateRange(getPreviousDates(range));
  if (!previousAnalysis?.summary.hasData) {
    const pendingText = error ? describeError(error) : 'Loading…';
    return (
      <Card title={TITLE}>
        <p className="secondary">
          {previousAnalysis ? `No data for ${previousText}.` : pendingText}
        </p>
      </Card>
    );
  }

  const scope = analysis.dailyAverages && previousAnalysis.dailyAverages ? 'daily' : 'totals';
  const columns = listColumns(analysis, unit, scope);
  const previousColumns = listColumns(previousAnalysis, unit, scope);
  const changes = columns.map((figure, index) => {
    const previous = previousColumns[index];
    return (previous && formatChange(figure, previous)) ?? MISSING_VALUE;
  });
  return (
    <Card
      title={TITLE}
      aside={`Insulin, carbs and exercise are ${scope === 'daily' ? 'daily averages' : 'totals'}`}
    >
      <DataTable
        label="Comparison"
        headers={['Period', ...columns.map((figure) => figure.label)]}
        rows={[
          [formatDateRange(range), ...columns.map(formatFigure)],
          [previousText, ...previousColumns.map(formatFigure)],
          ['Change', ...changes],
        ]}
      />
    </Card>
  );
}

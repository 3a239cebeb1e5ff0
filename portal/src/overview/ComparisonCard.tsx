import { describeError } from '../../../lib/api/apiError';
import { formatFigure, MISSING_VALUE, type SummaryFigures } from '../../../lib/stats/figures';
import { formatDateRange, getPreviousDates, type DateRange } from '../../../lib/stats/period';
import { Card } from '../ui/Card';
import { DataTable } from '../ui/DataTable';
import { formatChange } from './comparison';

interface ComparisonCardProps {
  range: DateRange;
  figures: SummaryFigures;
  /** Null while loading, after a failure, and with no data. */
  previousFigures: SummaryFigures | null;
  isLoaded: boolean;
  error: Error | null;
}

const TITLE = 'Compared with the period before';

function listColumns(figures: SummaryFigures, scope: 'daily' | 'totals') {
  const { readingCount, average, low, inRange, high } = figures;
  const { basal, bolus, carbs, exercise } = figures[scope] ?? figures.totals;
  return [readingCount, average, low, inRange, high, basal, bolus, carbs, exercise];
}

export function ComparisonCard(props: ComparisonCardProps) {
  const { range, figures, previousFigures, isLoaded, error } = props;
  const previousText = formatDateRange(getPreviousDates(range));
  if (!previousFigures) {
    const pendingText = error ? describeError(error) : 'Loading…';
    return (
      <Card title={TITLE}>
        <p className="secondary">{isLoaded ? `No data for ${previousText}.` : pendingText}</p>
      </Card>
    );
  }

  const scope = figures.daily && previousFigures.daily ? 'daily' : 'totals';
  const columns = listColumns(figures, scope);
  const previousColumns = listColumns(previousFigures, scope);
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

import {
  formatBandRange,
  formatFigure,
  GLUCOSE_BANDS,
  type SummaryFigures,
} from '../../../lib/stats/figures';
import type { PeriodSummary } from '../../../lib/stats/summary';
import { GLUCOSE_LEVEL_MARKS } from '../../../lib/theme/colors';
import { GLUCOSE_UNIT_LABELS } from '../../../lib/units/glucose';
import { useWearer } from '../data/useWearer';
import { Card } from '../ui/Card';
import { FieldList } from '../ui/FieldList';

interface RangeCardProps {
  summary: PeriodSummary;
  figures: SummaryFigures;
}

export function RangeCard({ summary, figures }: RangeCardProps) {
  const { unit } = useWearer().settings;
  const shares = [
    { level: 'low', count: summary.lowCount },
    { level: 'inRange', count: summary.bandCounts.inRange },
    { level: 'high', count: summary.highCount },
  ] as const;
  const fields = GLUCOSE_BANDS.map(({ band, label }) => ({
    label: `${label}, ${formatBandRange(band, unit)}`,
    value: String(summary.bandCounts[band]),
  }));

  return (
    <Card title="Readings in range" aside={GLUCOSE_UNIT_LABELS[unit]}>
      {summary.readingCount === 0 ? (
        <p className="card-placeholder">No readings in this period.</p>
      ) : (
        <>
          <div className="range-bar">
            {shares
              .filter(({ count }) => count > 0)
              .map(({ level, count }) => (
                <span
                  key={level}
                  style={{ flexGrow: count, background: `var(--${GLUCOSE_LEVEL_MARKS[level]})` }}
                />
              ))}
          </div>
          <p className="range-labels caption">
            {shares.map(({ level }) => (
              <span key={level}>
                {formatFigure(figures[level])} {figures[level].label.toLowerCase()}
              </span>
            ))}
          </p>
          <FieldList fields={fields} />
        </>
      )}
    </Card>
  );
}

import {
  formatFigure,
  MISSING_VALUE,
  type Figure,
  type SummaryFigures,
} from '../../../lib/stats/figures';
import { describeChange, getMainAmounts } from './comparison';

interface KeyFiguresProps {
  figures: SummaryFigures;
  /** Left out where no comparison is shown; its figures are null until they have loaded. */
  previous?: { figures: SummaryFigures | null; dayCount: number };
}

function listTiles(figures: SummaryFigures): { label: string; figure: Figure; note: string }[] {
  const { insulin, basal, bolus, carbs, exercise } = getMainAmounts(figures);
  const { average, inRange, readingCount, glucoseSpan, daily } = figures;
  const readingNoun = readingCount.value === '1' ? 'reading' : 'readings';
  return [
    {
      label: 'Average glucose',
      figure: average,
      note: glucoseSpan ? `Min–max ${glucoseSpan}` : 'No readings',
    },
    {
      label: 'In range',
      figure: inRange,
      note: glucoseSpan ? `of ${readingCount.value} ${readingNoun}` : 'No readings',
    },
    {
      label: daily ? 'Daily insulin' : 'Total insulin',
      figure: insulin,
      note:
        insulin.value === MISSING_VALUE
          ? 'No insulin recorded'
          : `${basal.value} basal · ${bolus.value} bolus`,
    },
    {
      label: daily ? 'Daily carbs' : 'Total carbs',
      figure: carbs,
      note: `${formatFigure(exercise)} exercise${daily ? ' a day' : ''}`,
    },
  ];
}

export function KeyFigures({ figures, previous }: KeyFiguresProps) {
  const previousTiles = previous?.figures ? listTiles(previous.figures) : [];
  return (
    <dl className="key-figures">
      {listTiles(figures).map(({ label, figure, note }) => {
        // Matching by label never compares a total with a daily average.
        const previousFigure = previousTiles.find((tile) => tile.label === label)?.figure;
        return (
          <div key={label} className="card">
            <dt className="caption">{label}</dt>
            <dd className="value">
              <strong>{figure.value}</strong> {figure.unit}
            </dd>
            <dd className="caption">{note}</dd>
            {previous && (
              <dd className="caption change">
                {previousFigure && describeChange(figure, previousFigure, previous.dayCount)}
              </dd>
            )}
          </div>
        );
      })}
    </dl>
  );
}

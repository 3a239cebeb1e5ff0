import type { PeriodAnalysis } from '../../../lib/stats/analysis';
import type { AmountFigures, Figure, SummaryFigures } from '../../../lib/stats/figures';
import { formatCount, formatNumber, parseDecimalInput } from '../../../lib/units/numbers';

/** The amounts that a period leads with: daily averages where it has them, or else its totals. */
export function getMainAmounts(figures: SummaryFigures): AmountFigures {
  return figures.daily ?? figures.totals;
}

export function countDaysWithData({ days }: Pick<PeriodAnalysis, 'days'>): number {
  return days.filter((day) => day.hasData).length;
}

/** A few days of data cannot stand for "the 90 days before". */
export function isRepresentative(analysis: Pick<PeriodAnalysis, 'days'>): boolean {
  return countDaysWithData(analysis) >= analysis.days.length / 2;
}

/** Subtracts the rounded values, so that the difference agrees with the figures beside it. */
function calculateChange(current: Figure, previous: Figure): number | null {
  const [currentValue, previousValue] = [current, previous].map(({ value }) =>
    parseDecimalInput(value),
  );
  if (typeof currentValue !== 'number' || typeof previousValue !== 'number') return null;
  return Math.round((currentValue - previousValue) * 10) / 10;
}

/** "+6", "−0.3" or "0". Null when either figure has no number. */
export function formatChange(current: Figure, previous: Figure): string | null {
  const change = calculateChange(current, previous);
  if (change === null) return null;
  if (change === 0) return '0';
  return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))}`;
}

/** "6 mg/dL below previous 30 days". The unit ties it to the tile's figure, not to its note. */
export function describeChange(current: Figure, previous: Figure, dayCount: number): string | null {
  const change = calculateChange(current, previous);
  if (change === null) return null;
  const previousText = dayCount === 1 ? 'previous day' : `previous ${dayCount} days`;
  if (change === 0) return `Same as ${previousText}`;
  const direction = change > 0 ? 'above' : 'below';
  const amount = Math.abs(change);
  const amountText =
    current.unit === '%' ? formatCount(amount, 'point') : `${formatNumber(amount)} ${current.unit}`;
  return `${amountText} ${direction} ${previousText}`;
}

import { useDeferredValue } from 'react';

import { formatFigure, formatSummaryFigures } from '../../../lib/stats/figures';
import { getPreviousDates } from '../../../lib/stats/period';
import { usePeriodData } from '../data/usePeriodData';
import { useWearer } from '../data/useWearer';
import {
  DayTableCard,
  GlucoseByDayCard,
  InsulinByDayCard,
  TimeOfDayCard,
} from '../overview/ChartCards';
import { isRepresentative } from '../overview/comparison';
import { ComparisonCard } from '../overview/ComparisonCard';
import { FigureNotes } from '../overview/FigureNotes';
import { KeyFigures } from '../overview/KeyFigures';
import { RangeCard } from '../overview/RangeCard';
import { EmptyPeriod, PeriodPage } from '../shell/PeriodPage';
import type { RangeContentProps } from '../shell/RangePage';
import { Card } from '../ui/Card';
import { FieldList } from '../ui/FieldList';

function Overview({ range, analysis }: RangeContentProps) {
  const { unit } = useWearer().settings;
  // This component mounts with the period's data, so the comparison never delays that data.
  const previous = usePeriodData(getPreviousDates(range));
  // The charts by day are drawn after the first paint, which they would otherwise delay.
  const areDayChartsShown = useDeferredValue(true, false);
  if (!analysis.summary.hasData) return <EmptyPeriod />;

  const figures = formatSummaryFigures(analysis, unit);
  const previousAnalysis = previous.data?.analysis;
  const previousFigures =
    previousAnalysis && isRepresentative(previousAnalysis)
      ? formatSummaryFigures(previousAnalysis, unit)
      : null;
  const totals = Object.values(figures.totals).map((figure) => ({
    label: figure.label,
    value: formatFigure(figure),
  }));

  return (
    <>
      <KeyFigures
        figures={figures}
        previous={{ figures: previousFigures, dayCount: analysis.days.length }}
      />
      <FigureNotes figures={figures} />
      <TimeOfDayCard analysis={analysis} />
      <div className="card-row">
        {areDayChartsShown ? <InsulinByDayCard analysis={analysis} /> : <div className="card" />}
        <RangeCard summary={analysis.summary} figures={figures} />
      </div>
      <div className="card-row">
        {areDayChartsShown ? <GlucoseByDayCard analysis={analysis} /> : <div className="card" />}
        <Card title="Period totals">
          <FieldList fields={totals} />
        </Card>
      </div>
      <ComparisonCard
        range={range}
        analysis={analysis}
        previousAnalysis={previousAnalysis}
        error={previous.error}
      />
      <DayTableCard analysis={analysis} />
    </>
  );
}

export function OverviewPage() {
  return <PeriodPage title="Overview" Content={Overview} />;
}

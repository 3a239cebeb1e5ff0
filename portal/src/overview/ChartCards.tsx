import { useMemo } from 'react';
import { useNavigate } from 'react-router';

import type { PeriodAnalysis } from '../../../lib/stats/analysis';
import { describePeriodSummary } from '../../../lib/stats/figures';
import { buildDayTable, buildTimeBlockTable } from '../../../lib/stats/figureTables';
import { buildTimeOfDayProfile, TIME_BLOCK_HOURS } from '../../../lib/stats/timeOfDay';
import { GLUCOSE_UNIT_LABELS } from '../../../lib/units/glucose';
import { buildGlucoseByDayOption, buildInsulinByDayOption } from '../charts/byDayOptions';
import { Chart } from '../charts/Chart';
import { buildTimeOfDayOption } from '../charts/timeOfDayOption';
import { useViewParameters } from '../data/useViewParameters';
import { useWearer } from '../data/useWearer';
import { Card } from '../ui/Card';
import { DataTable } from '../ui/DataTable';
import { Disclosure } from '../ui/Disclosure';
import { useColors } from '../ui/theme';

interface ChartCardProps {
  analysis: PeriodAnalysis;
}

const TABLE_HINT = 'The figures are in the table “Day by day”.';
const NO_READINGS = <p className="card-placeholder">No readings in this period.</p>;

function useOpenDay({ days }: PeriodAnalysis) {
  const navigate = useNavigate();
  const { buildSearch } = useViewParameters();
  return (dayIndex: number) =>
    navigate({ pathname: '/daily', search: buildSearch({ date: days[dayIndex]?.date ?? null }) });
}

export function TimeOfDayCard({ analysis: { summary, timeZone } }: ChartCardProps) {
  const { settings } = useWearer();
  const colors = useColors();
  const profile = useMemo(
    () => buildTimeOfDayProfile(summary.series.glucose, timeZone),
    [summary, timeZone],
  );
  const option = useMemo(
    () => buildTimeOfDayOption(profile, summary, settings, colors),
    [profile, summary, settings, colors],
  );
  const title = 'Readings by time of day';
  if (summary.readingCount === 0) return <Card title={title}>{NO_READINGS}</Card>;

  const boxText = profile.blocks.some((block) => block.quartiles)
    ? `median and middle 50% per ${TIME_BLOCK_HOURS} hours`
    : 'too few for medians';
  return (
    <Card
      title={title}
      aside={`Each dot is a reading · ${boxText} · ${GLUCOSE_UNIT_LABELS[settings.unit]}`}
    >
      <Chart
        size="medium"
        option={option}
        description={describePeriodSummary(summary, settings.unit)}
      />
      <Disclosure
        className="table-disclosure"
        summary="Show as a table"
        renderContent={() => (
          <DataTable label="Time blocks" {...buildTimeBlockTable(profile.blocks, settings.unit)} />
        )}
      />
    </Card>
  );
}

export function InsulinByDayCard({ analysis }: ChartCardProps) {
  const colors = useColors();
  const option = useMemo(() => buildInsulinByDayOption(analysis, colors), [analysis, colors]);
  const openDay = useOpenDay(analysis);
  const legend = (
    <>
      <span className="legend bolus">Bolus</span>
      <span className="legend basal">Basal</span>
    </>
  );
  return analysis.summary.insulinU === 0 ? (
    <Card title="Insulin by day">
      <p className="card-placeholder">No insulin recorded in this period.</p>
    </Card>
  ) : (
    <Card title="Insulin by day" aside={legend}>
      <Chart
        size="small"
        option={option}
        description={`Basal and bolus units of each day. ${TABLE_HINT}`}
        onSelectIndex={openDay}
      />
    </Card>
  );
}

export function GlucoseByDayCard({ analysis }: ChartCardProps) {
  const { settings } = useWearer();
  const colors = useColors();
  const option = useMemo(
    () => buildGlucoseByDayOption(analysis, settings, colors),
    [analysis, settings, colors],
  );
  const openDay = useOpenDay(analysis);
  if (analysis.summary.readingCount === 0) return <Card title="Glucose by day">{NO_READINGS}</Card>;
  return (
    <Card
      title="Glucose by day"
      aside={`Lowest to highest, with the average · ${GLUCOSE_UNIT_LABELS[settings.unit]}`}
    >
      <Chart
        size="small"
        option={option}
        description={`Lowest, average and highest glucose of each day. ${TABLE_HINT}`}
        onSelectIndex={openDay}
      />
    </Card>
  );
}

export function DayTableCard({ analysis }: ChartCardProps) {
  const { unit } = useWearer().settings;
  function renderTable() {
    const { note, ...table } = buildDayTable([...analysis.days].reverse(), unit);
    return (
      <>
        <p className="caption">{note}</p>
        <DataTable label="Day by day" {...table} />
      </>
    );
  }
  return (
    <Disclosure
      className="card card-disclosure"
      summary={<h2>Day by day</h2>}
      renderContent={renderTable}
    />
  );
}

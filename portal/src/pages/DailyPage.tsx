import { calendarOutline, chevronBack, chevronForward } from 'ionicons/icons';
import { useMemo, useState } from 'react';

import { listLogbookEntries } from '../../../lib/report/logbook';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '../../../lib/stats/calendar';
import { describePeriodSummary, formatSummaryFigures } from '../../../lib/stats/figures';
import { checkDateRange, formatCalendarDate, toWholeDayPeriod } from '../../../lib/stats/period';
import { Chart } from '../charts/Chart';
import { buildDayTimelineOption } from '../charts/dayTimelineOption';
import { useNowMs } from '../data/useNowMs';
import { useViewParameters } from '../data/useViewParameters';
import { useWearer } from '../data/useWearer';
import { EntryList } from '../logbook/EntryList';
import { usePagedEntries } from '../logbook/usePagedEntries';
import { FigureNotes } from '../overview/FigureNotes';
import { KeyFigures } from '../overview/KeyFigures';
import { RangePage, type RangeContentProps } from '../shell/RangePage';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { EmptyState } from '../ui/States';
import { useColors } from '../ui/theme';

interface DayControlsProps {
  date: CalendarDate;
  today: CalendarDate;
  isValidDate(date: string): boolean;
}

function DayControls({ date, today, isValidDate }: DayControlsProps) {
  const { setParameters } = useViewParameters();
  // A half-typed date stays in the field without replacing the day that is shown.
  const [typedDate, setTypedDate] = useState<string | null>(null);
  const selectDate = (nextDate: CalendarDate) =>
    setParameters({ date: nextDate === today ? null : nextDate });

  const renderStepButton = (dayCount: number, label: string, icon: string) => {
    const nextDate = addCalendarDays(isValidDate(date) ? date : today, dayCount);
    return (
      <button
        className="button icon-only"
        aria-label={label}
        aria-disabled={!isValidDate(nextDate)}
        onClick={() => isValidDate(nextDate) && selectDate(nextDate)}
      >
        <Icon source={icon} />
      </button>
    );
  };

  return (
    <div className="chips" role="group" aria-label="Day">
      {renderStepButton(-1, 'Previous day', chevronBack)}
      <input
        className="button"
        type="date"
        aria-label="Date"
        value={typedDate ?? date}
        max={today}
        onBlur={() => setTypedDate(null)}
        onChange={({ target: { value } }) => {
          setTypedDate(value);
          if (isValidDate(value)) selectDate(value);
        }}
      />
      {renderStepButton(1, 'Next day', chevronForward)}
      <button className="button" aria-pressed={date === today} onClick={() => selectDate(today)}>
        Today
      </button>
    </div>
  );
}

function Day({ range: { firstDate: date }, records, analysis }: RangeContentProps) {
  const { settings } = useWearer();
  const colors = useColors();
  const { summary, period } = analysis;
  const option = useMemo(() => {
    const wholeDay = toWholeDayPeriod({ firstDate: date, lastDate: date }, settings.timeZone);
    return buildDayTimelineOption(summary, wholeDay, settings, colors);
  }, [date, summary, settings, colors]);
  const entries = listLogbookEntries(records, period);
  const { shownEntries, footer } = usePagedEntries(entries);

  if (!summary.hasData && entries.length === 0) {
    const message = 'Use the arrows or the date above to choose another day.';
    return <EmptyState icon={calendarOutline} title="No data on this day" message={message} />;
  }
  const figures = formatSummaryFigures(analysis, settings.unit);
  const legend = (
    <>
      <span className="legend carbs">Carbs</span>
      <span className="legend exercise">Exercise</span>
      <span className="legend temporary">Temporary basal</span>
      <span className="legend stopped">No delivery</span>
    </>
  );
  return (
    <>
      <KeyFigures figures={figures} />
      <FigureNotes figures={figures} />
      <Card title="Timeline" aside={legend}>
        <Chart
          size="large"
          option={option}
          description={describePeriodSummary(summary, settings.unit)}
        />
      </Card>
      {entries.length > 0 && (
        <section>
          <div className="list-header">
            <h2>Entries</h2>
          </div>
          <EntryList entries={shownEntries} />
        </section>
      )}
      {footer}
    </>
  );
}

export function DailyPage() {
  const { timeZone } = useWearer().settings;
  const nowMs = useNowMs();
  const today = toCalendarDate(nowMs, timeZone);
  const date = useViewParameters().getParameter('date') ?? today;
  const isValidDate = (candidate: string) =>
    checkDateRange({ firstDate: candidate, lastDate: candidate }, nowMs, timeZone) === null;
  const isValid = isValidDate(date);

  return (
    <RangePage
      title="Daily"
      range={{ firstDate: date, lastDate: date }}
      rangeText={isValid ? formatCalendarDate(date, 'weekdayDate') : null}
      refusal={isValid ? null : 'Choose today or an earlier date.'}
      controls={<DayControls date={date} today={today} isValidDate={isValidDate} />}
      Content={Day}
    />
  );
}

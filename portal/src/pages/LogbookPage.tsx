import { useMemo } from 'react';
import { Link } from 'react-router';

import {
  groupEntriesByDay,
  listLogbookEntries,
  LOGBOOK_FILTERS,
} from '../../../lib/report/logbook';
import { joinDetails } from '../../../lib/report/recordDescription';
import type { DaySummary } from '../../../lib/stats/analysis';
import { formatInsulinTotal } from '../../../lib/stats/figures';
import { formatCalendarDate } from '../../../lib/stats/period';
import { useViewParameters } from '../data/useViewParameters';
import { EntryList } from '../logbook/EntryList';
import { usePagedEntries } from '../logbook/usePagedEntries';
import { EmptyPeriod, PeriodPage } from '../shell/PeriodPage';
import type { RangeContentProps } from '../shell/RangePage';

function formatDayTotals({ insulinU, carbsG }: DaySummary): string {
  return joinDetails(
    insulinU > 0 && `${formatInsulinTotal(insulinU)} U insulin`,
    carbsG > 0 && `${carbsG} g carbs`,
  );
}

function Logbook({ records, analysis }: RangeContentProps) {
  const { getParameter, setParameters, buildSearch } = useViewParameters();
  const filter =
    LOGBOOK_FILTERS.find(({ value }) => value === getParameter('type'))?.value ?? 'all';
  const entries = useMemo(
    () => listLogbookEntries(records, analysis.period, filter).reverse(),
    [records, analysis.period, filter],
  );
  const { shownEntries, footer } = usePagedEntries(entries);

  return (
    <>
      <div className="chips" role="group" aria-label="Type">
        {LOGBOOK_FILTERS.map(({ value, label }) => (
          <button
            key={value}
            className="button"
            aria-pressed={value === filter}
            onClick={() => setParameters({ type: value === 'all' ? null : value })}
          >
            {label}
          </button>
        ))}
      </div>
      {entries.length === 0 && (
        <EmptyPeriod
          title={`No entries ${filter === 'all' ? '' : 'of this type '}in this period`}
        />
      )}
      {groupEntriesByDay(shownEntries, analysis.timeZone).map(({ date, entries: dayEntries }) => {
        const day = analysis.days.find((candidate) => candidate.date === date);
        return (
          <section key={date}>
            <div className="list-header">
              <h2>
                <Link to={{ pathname: '/daily', search: buildSearch({ date }) }}>
                  {formatCalendarDate(date, 'weekdayDate')}
                </Link>
              </h2>
              <p className="caption">{day && formatDayTotals(day)}</p>
            </div>
            <EntryList entries={dayEntries} />
          </section>
        );
      })}
      {footer}
    </>
  );
}

export function LogbookPage() {
  return <PeriodPage title="Logbook" Content={Logbook} />;
}

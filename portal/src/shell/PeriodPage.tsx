import { downloadOutline, statsChartOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { formatDateRange, MAX_PERIOD_DAYS } from '../../../lib/stats/period';
import { PRESET_DAY_COUNTS, usePeriodSelection } from '../data/usePeriodSelection';
import { useViewParameters } from '../data/useViewParameters';
import { Icon } from '../ui/Icon';
import { EmptyState } from '../ui/States';
import { DateRangeDialog } from './DateRangeDialog';
import { RangePage, type RangeContentProps } from './RangePage';

interface PeriodPageProps {
  title: string;
  hasExportLink?: boolean;
  Content(props: RangeContentProps): ReactNode;
}

export function EmptyPeriod({ title = 'No data in this period' }: { title?: string }) {
  const { presetDayCount, selectPreset } = usePeriodSelection();
  return (
    <EmptyState
      icon={statsChartOutline}
      title={title}
      message="Entries appear here as soon as the Kindose app syncs them."
      action={
        presetDayCount !== MAX_PERIOD_DAYS && (
          <button className="button primary" onClick={() => selectPreset(MAX_PERIOD_DAYS)}>
            Show the last {MAX_PERIOD_DAYS} days
          </button>
        )
      }
    />
  );
}

/** A page with the period selector. */
export function PeriodPage({ title, hasExportLink = true, Content }: PeriodPageProps) {
  const { range, presetDayCount, refusal, selectPreset, selectRange } = usePeriodSelection();
  const { buildSearch } = useViewParameters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const controls = (
    <>
      <div className="chips" role="group" aria-label="Period">
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <button
            key={dayCount}
            className="button"
            aria-label={`Last ${dayCount} days`}
            aria-pressed={dayCount === presetDayCount}
            onClick={() => selectPreset(dayCount)}
          >
            {dayCount} d
          </button>
        ))}
        <button
          className="button"
          aria-haspopup="dialog"
          aria-pressed={presetDayCount === null}
          onClick={() => setIsDialogOpen(true)}
        >
          Custom
        </button>
      </div>
      {hasExportLink && (
        <Link className="button export-link" to={{ pathname: '/report', search: buildSearch() }}>
          <Icon source={downloadOutline} />
          Export
        </Link>
      )}
      {isDialogOpen && (
        <DateRangeDialog
          initialRange={range}
          onSelect={selectRange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );

  return (
    <RangePage
      title={title}
      range={range}
      rangeText={refusal ? null : formatDateRange(range, presetDayCount ? 'date' : 'fullDate')}
      refusal={refusal}
      controls={controls}
      Content={Content}
    />
  );
}

import { calendarOutline, cloudOfflineOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { joinDetails } from '../../../lib/report/recordDescription';
import type { DateRange } from '../../../lib/stats/period';
import { formatTime } from '../../../lib/units/dateFormat';
import { formatAge } from '../../../lib/units/time';
import { useNowMs } from '../data/useNowMs';
import { usePeriodData, type PeriodData } from '../data/usePeriodData';
import { useWearer } from '../data/useWearer';
import { Banner } from '../ui/Banner';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';
import { Page } from './Page';
import { StatusBanners } from './StatusBanners';

export interface RangeContentProps extends PeriodData {
  range: DateRange;
}

interface RangeLoaderProps {
  range: DateRange;
  Content(props: RangeContentProps): ReactNode;
}

interface RangePageProps extends RangeLoaderProps {
  title: string;
  rangeText: string | null;
  /** Why `range` is refused, or null. */
  refusal: string | null;
  controls: ReactNode;
}

const BROWSER_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function Subtitle({ rangeText }: Pick<RangePageProps, 'rangeText'>) {
  const { displayName, isOwnAccount, lastSyncAt, settings } = useWearer();
  const nowMs = useNowMs();
  return (
    <>
      {!isOwnAccount && (
        <>
          <bdi>{displayName}</bdi> ·{' '}
        </>
      )}
      {joinDetails(
        rangeText,
        settings.timeZone !== BROWSER_TIME_ZONE && `${settings.timeZone} time`,
        lastSyncAt ? `updated ${formatAge(lastSyncAt, nowMs)}` : 'not synced yet',
      )}
    </>
  );
}

function RangeLoader({ range, Content }: RangeLoaderProps) {
  const { data, error, refetch } = usePeriodData(range);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon={cloudOfflineOutline}
          action={
            <button className="button plain" onClick={() => refetch()}>
              Try again
            </button>
          }
        >
          Can’t reach Kindose. This is as of {formatTime(data.loadedAtMs, data.analysis.timeZone)}.
        </Banner>
      )}
      <Content key={range.firstDate + range.lastDate} range={range} {...data} />
    </>
  );
}

/** A page about a range of days, with its refused, loading, failed and offline states. */
export function RangePage({ title, rangeText, refusal, controls, ...loader }: RangePageProps) {
  return (
    <Page title={title} subtitle={<Subtitle rangeText={rangeText} />} controls={controls}>
      <StatusBanners />
      {refusal ? (
        <EmptyState
          icon={calendarOutline}
          tone="warning"
          title="Choose other dates"
          message={refusal}
        />
      ) : (
        <RangeLoader {...loader} />
      )}
    </Page>
  );
}

import { formatAge, isStale, MINUTE_MS } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { Banner } from '../ui/Banner';
import type { RecordView } from './RecordViewProvider';

/** Tells a guardian that a silent phone, and not a quiet day, is why the records end. */
export function LastSyncBanner({ view: { lastSyncAt } }: { view: RecordView }) {
  const nowMs = useNowMs(MINUTE_MS);
  if (!lastSyncAt || !isStale(lastSyncAt, nowMs)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={`Last updated ${formatAge(lastSyncAt, nowMs)}`}
      message="Anything newer is missing here."
    />
  );
}

import { timeOutline, warning } from 'ionicons/icons';

import type { Alarm, WearerStatus } from '../../../lib/api/types';
import { describeAlarm } from '../../../lib/report/alarmText';
import { joinDetails } from '../../../lib/report/recordDescription';
import { formatRecentTime } from '../../../lib/units/dateFormat';
import { isStale } from '../../../lib/units/time';
import { useNowMs } from '../data/useNowMs';
import { useWearer } from '../data/useWearer';
import { Banner } from '../ui/Banner';

export function listOpenAlarms({ alerts }: WearerStatus): Alarm[] {
  return alerts.flatMap(({ isOpen, alarm }) => (isOpen && alarm ? [alarm] : []));
}

/** Shows the present, whatever the period. It has no ticking age, which a screen reader would repeat. */
export function StatusBanners() {
  const wearer = useWearer();
  const { lastSyncAt, displayName, isOwnAccount, settings, loadedAtMs } = wearer;
  const nowMs = useNowMs();
  const formatEventTime = (time: string) => formatRecentTime(time, nowMs, settings.timeZone);

  return (
    <>
      {listOpenAlarms(wearer).map((alarm) => {
        const { title, detail } = describeAlarm(alarm, settings.unit);
        return (
          <Banner key={alarm.id} tone="danger" icon={warning}>
            <strong>{joinDetails(title, detail)}</strong> at {formatEventTime(alarm.raisedAt)}.{' '}
            {alarm.ackAt ? 'Acknowledged on the phone.' : 'Not acknowledged on the phone yet.'}
          </Banner>
        );
      })}
      {/* Judged at the last load, so that the portal's own outage is not blamed on the phone. */}
      {lastSyncAt && isStale(lastSyncAt, loadedAtMs) && (
        <Banner tone="warning" icon={timeOutline}>
          {isOwnAccount ? 'Your' : `${displayName}’s`} phone hasn’t synced since{' '}
          {formatEventTime(lastSyncAt)}. Anything newer is missing here.
        </Banner>
      )}
    </>
  );
}

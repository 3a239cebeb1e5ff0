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

/** What is true now, whatever period the page shows. Times, not ages, keep the alerts from repeating. */
export function StatusBanners() {
  const wearer = useWearer();
  const { lastSyncAt, displayName, isOwnAccount, settings } = wearer;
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
      {lastSyncAt && isStale(lastSyncAt, nowMs) && (
        <Banner tone="warning" icon={timeOutline}>
          {isOwnAccount ? 'Your' : `${displayName}’s`} phone hasn’t synced since{' '}
          {formatEventTime(lastSyncAt)}. Anything newer is missing here.
        </Banner>
      )}
    </>
  );
}

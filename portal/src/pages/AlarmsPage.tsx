import { useQuery } from '@tanstack/react-query';
import { shieldCheckmarkOutline } from 'ionicons/icons';

import type { Alarm, Alert } from '../../../lib/api/types';
import { describeAlarm } from '../../../lib/report/alarmText';
import { listLogbookEntries } from '../../../lib/report/logbook';
import { SEVERITY_LABELS } from '../../../lib/report/recordText';
import { MISSING_VALUE } from '../../../lib/stats/figures';
import { formatDate, formatTime } from '../../../lib/units/dateFormat';
import { formatDuration, MINUTE_MS } from '../../../lib/units/time';
import { usePollIntervalMs, usePortal } from '../data/usePortal';
import { useWearer } from '../data/useWearer';
import { usePagedEntries } from '../logbook/usePagedEntries';
import { PeriodPage } from '../shell/PeriodPage';
import type { RangeContentProps } from '../shell/RangePage';
import { Card } from '../ui/Card';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/States';

const HEADERS = ['Time', 'Alarm', 'Severity', 'Acknowledged', 'Guardian response'];

const CATEGORIES: { label: string; types: Alarm['type'][] }[] = [
  { label: 'Low glucose', types: ['low_glucose'] },
  { label: 'High glucose', types: ['high_glucose'] },
  { label: 'Delivery', types: ['occlusion', 'patch_expired', 'delivery_failed', 'no_delivery'] },
  { label: 'Other', types: ['low_reservoir', 'lost_connection'] },
];

function formatDelay(alarm: Alarm, time: string): string {
  const delayMs = Date.parse(time) - Date.parse(alarm.raisedAt);
  return delayMs < MINUTE_MS ? 'within 1 min' : `after ${formatDuration(delayMs)}`;
}

function describeAcknowledgement(alarm: Alarm): string {
  if (alarm.ackAt) return `Yes, ${formatDelay(alarm, alarm.ackAt)}`;
  return alarm.resolvedAt ? `No, ended ${formatDelay(alarm, alarm.resolvedAt)}` : 'No';
}

/** The server lists only recent alerts, so an alarm without one says nothing about responses. */
function describeResponses(alarm: Alarm, alert: Alert | undefined): string {
  if (!alert || alert.deliveries.length === 0) return MISSING_VALUE;
  const responseTexts = alert.responses.map(
    ({ guardianName, respondedAt }) => `${guardianName}, ${formatDelay(alarm, respondedAt)}`,
  );
  return responseTexts.join('; ') || 'None';
}

function Alarms({ records, analysis: { period, timeZone } }: RangeContentProps) {
  const { api } = usePortal();
  const { id: wearerId, settings } = useWearer();
  const alerts = useQuery({
    queryKey: ['wearers', wearerId, 'alerts'],
    queryFn: ({ signal }) => api.listAlerts(wearerId, signal),
    refetchInterval: usePollIntervalMs(),
  });
  const alarms = listLogbookEntries(records, period, 'alarms')
    .flatMap((entry) => (entry.table === 'alarms' ? [entry.payload] : []))
    .reverse();
  const { shownEntries, footer } = usePagedEntries(alarms);

  if (alarms.length === 0) {
    const message = 'Glucose and patch alarms appear here as soon as the Kindose app syncs them.';
    return (
      <EmptyState
        icon={shieldCheckmarkOutline}
        title="No alarms in this period"
        message={message}
      />
    );
  }

  const rows = shownEntries.map((alarm) => {
    const { title, detail } = describeAlarm(alarm, settings.unit);
    const alert = alerts.data?.find(({ id }) => id === alarm.id);
    return [
      `${formatDate(alarm.raisedAt, 'weekdayDate', timeZone)}, ${formatTime(alarm.raisedAt, timeZone)}`,
      <span key="alarm">
        <strong>{title}</strong> <span className="secondary">{detail}</span>
      </span>,
      <span key="severity" className="badge" data-tone={alarm.severity}>
        {SEVERITY_LABELS[alarm.severity]}
      </span>,
      describeAcknowledgement(alarm),
      describeResponses(alarm, alert),
    ];
  });
  return (
    <>
      <dl className="key-figures">
        {CATEGORIES.map(({ label, types }) => (
          <div key={label} className="card">
            <dt className="caption">{label}</dt>
            <dd className="value">
              <strong>{alarms.filter(({ type }) => types.includes(type)).length}</strong>
            </dd>
          </div>
        ))}
      </dl>
      <Card
        title="All alarms"
        aside={alerts.isError ? 'Guardian responses couldn’t be loaded' : 'Newest first'}
      >
        <DataTable label="Alarms" variant="text" headers={HEADERS} rows={rows} />
      </Card>
      {footer}
    </>
  );
}

export function AlarmsPage() {
  return <PeriodPage title="Alarms" Content={Alarms} />;
}

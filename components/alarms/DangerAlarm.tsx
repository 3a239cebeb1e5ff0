import { useQuery } from '@tanstack/react-query';

import { getAlarmAdvice } from '../../lib/alarms/alarmAdvice';
import type { AlarmType } from '../../lib/alarms/types';
import type { Alarm } from '../../lib/api/types';
import { selectInsulinOnBoard } from '../../lib/patch/selectors';
import { readLatestReading } from '../../lib/records/readingQueries';
import { describeAlarm, getAlarmGlucose } from '../../lib/report/alarmText';
import { formatReading, formatReadingValue, GLUCOSE_UNIT_LABELS } from '../../lib/units/glucose';
import { formatDose } from '../../lib/units/insulin';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useServices, useWearer } from '../hooks/useServices';
import { usePatchState } from '../patch/usePatchState';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AlarmActions } from './AlarmActions';
import { AlarmLayout, AlarmPanel } from './AlarmLayout';
import { GuardianStatus } from './GuardianStatus';

interface DangerAlarmProps {
  alarm: Alarm;
  queuedAlarms: Alarm[];
}

const ICONS: Record<AlarmType, IconName> = {
  low_glucose: 'warning',
  high_glucose: 'arrow-up',
  occlusion: 'ban',
  patch_expired: 'hourglass',
  low_reservoir: 'flask',
  delivery_failed: 'alert',
  no_delivery: 'pause',
  lost_connection: 'bluetooth',
};

const SOURCE_LABELS = { meter: 'from your meter', manual: 'entered by you' };
const LIMIT_LABELS = { low: 'Too low to measure', high: 'Too high to measure' };

/** Returns the reading that caused a glucose alarm, and the latest one if that is newer. */
function useAlarmReadings({ sourceId }: Alarm) {
  const { clock } = useServices().adapters;
  const { records } = useWearer();
  return useQuery({
    queryKey: ['records', 'alarmReadings', sourceId],
    async queryFn() {
      const reading = sourceId ? await records.getRecord('glucose_readings', sourceId) : null;
      if (!reading) return null;
      const latest = await readLatestReading(records, clock.getTimeMs());
      const isNewer = latest && Date.parse(latest.takenAt) > Date.parse(reading.takenAt);
      return { reading, newerReading: isNewer ? latest : undefined };
    },
  }).data;
}

export function DangerAlarm({ alarm, queuedAlarms }: DangerAlarmProps) {
  const nowMs = useNowMs();
  const patchState = usePatchState();
  const { reading, newerReading } = useAlarmReadings(alarm) ?? {};
  const { unit } = patchState.settings;
  const { title, detail } = describeAlarm(alarm, unit);
  const advice = getAlarmAdvice(alarm);
  const glucose = getAlarmGlucose(alarm);
  const insulinOnBoardU = glucose ? selectInsulinOnBoard(patchState, nowMs) : 0;
  const [nextAlarm] = queuedAlarms;
  const hasExtraContent = Boolean(glucose && (nextAlarm ?? newerReading ?? patchState.activeBolus));

  const unitLabel = glucose?.meterLimit
    ? LIMIT_LABELS[glucose.meterLimit]
    : GLUCOSE_UNIT_LABELS[unit];
  const source = reading && !reading.meterLimit && SOURCE_LABELS[reading.source];
  const origin = [source, formatAge(alarm.raisedAt, nowMs)].filter(Boolean).join(' ');

  return (
    <AlarmLayout
      icon={hasExtraContent ? undefined : ICONS[alarm.type]}
      title={title}
      value={glucose ? formatReadingValue(glucose, unit) : undefined}
      caption={glucose ? `${unitLabel} · ${origin}` : `${detail}\nAlarm raised ${origin}`}
      queueText={
        nextAlarm &&
        `${queuedAlarms.length + 1} alarms · Next: ${describeAlarm(nextAlarm, unit).title}`
      }
      actions={<AlarmActions alarm={alarm} />}
    >
      {newerReading && (
        <AlarmPanel>
          <Text weight="bold" color="onAlarm" align="center">
            Newer reading: {formatReading(newerReading, unit)},{' '}
            {formatAge(newerReading.takenAt, nowMs)}
          </Text>
        </AlarmPanel>
      )}
      <AlarmPanel>
        <Text weight="bold" color="onAlarm">
          {advice.heading}
        </Text>
        <Text color="onAlarm">
          {advice.action}
          {insulinOnBoardU > 0 && ` You have ${formatDose(insulinOnBoardU)} on board.`}
        </Text>
        {advice.caution && (
          <Text variant="caption" color="onAlarm">
            {advice.caution}
          </Text>
        )}
        <GuardianStatus alarmId={alarm.id} />
      </AlarmPanel>
    </AlarmLayout>
  );
}

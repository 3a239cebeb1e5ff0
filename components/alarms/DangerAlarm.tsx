import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getAlarmAdvice } from '../../lib/alarms/alarmAdvice';
import type { AlarmType } from '../../lib/alarms/types';
import type { Alarm } from '../../lib/api/types';
import { selectInsulinOnBoard } from '../../lib/patch/selectors';
import { describeAlarm, getAlarmGlucose } from '../../lib/report/alarmText';
import { formatReadingValue, GLUCOSE_UNIT_LABELS } from '../../lib/units/glucose';
import { formatDose } from '../../lib/units/insulin';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { useWearer } from '../hooks/useServices';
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

function useReadingSource({ sourceId }: Alarm): string | null {
  const { records } = useWearer();
  const { data: reading } = useQuery({
    queryKey: ['records', 'alarmReading', sourceId],
    queryFn: () => (sourceId ? records.getRecord('glucose_readings', sourceId) : null),
  });
  return reading ? SOURCE_LABELS[reading.source] : null;
}

export function DangerAlarm({ alarm, queuedAlarms }: DangerAlarmProps) {
  const nowMs = useNowMs();
  const patchState = useStore(useWearer().patch.state);
  const source = useReadingSource(alarm);
  const { unit } = patchState.settings;
  const { title, detail } = describeAlarm(alarm, unit);
  const advice = getAlarmAdvice(alarm);
  const glucose = getAlarmGlucose(alarm);
  const insulinOnBoardU = glucose ? selectInsulinOnBoard(patchState, nowMs) : 0;
  const [nextAlarm] = queuedAlarms;

  const unitLabel = glucose?.meterLimit
    ? LIMIT_LABELS[glucose.meterLimit]
    : GLUCOSE_UNIT_LABELS[unit];
  const origin = [source, formatAge(alarm.raisedAt, nowMs)].filter(Boolean).join(' ');

  return (
    <AlarmLayout
      icon={ICONS[alarm.type]}
      title={title}
      value={glucose ? formatReadingValue(glucose, unit) : undefined}
      caption={`${glucose ? unitLabel : detail} · ${origin}`}
      queueText={
        nextAlarm &&
        `${queuedAlarms.length + 1} alarms · Next: ${describeAlarm(nextAlarm, unit).title}`
      }
      actions={<AlarmActions alarm={alarm} />}
    >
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

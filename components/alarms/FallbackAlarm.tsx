import { getAlarmAdvice } from '../../lib/alarms/alarmAdvice';
import type { Alarm } from '../../lib/api/types';
import { describeAlarm } from '../../lib/report/alarmText';
import { usePatchState } from '../patch/usePatchState';
import { Text } from '../ui/Text';
import { AlarmActions } from './AlarmActions';
import { AlarmLayout, AlarmPanel } from './AlarmLayout';

/** Shown when `DangerAlarm` fails to render, so it reads no record and no server data. */
export function FallbackAlarm({ alarm }: { alarm: Alarm }) {
  const { title, detail } = describeAlarm(alarm, usePatchState().settings.unit);
  const { action, caution } = getAlarmAdvice(alarm);
  return (
    <AlarmLayout
      icon="warning"
      title={title}
      caption={detail}
      actions={<AlarmActions alarm={alarm} />}
    >
      <AlarmPanel>
        <Text color="onAlarm">
          {action} {caution}
        </Text>
      </AlarmPanel>
    </AlarmLayout>
  );
}

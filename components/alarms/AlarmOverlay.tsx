import { useStore } from 'zustand';

import type { AlarmService } from '../../lib/alarms/types';
import { useAppState } from '../hooks/useServices';
import { AlarmWindow } from './AlarmWindow';
import { DangerAlarm } from './DangerAlarm';
import { TestAlarm } from './TestAlarm';

function OpenAlarm({ alarms }: { alarms: AlarmService }) {
  const { dangers, isTestAlarmOpen } = useStore(alarms.state);
  const [alarm, ...queuedAlarms] = dangers;
  if (!alarm && !isTestAlarmOpen) return null;
  return (
    <AlarmWindow>
      {alarm ? (
        <DangerAlarm key={alarm.id} alarm={alarm} queuedAlarms={queuedAlarms} />
      ) : (
        <TestAlarm />
      )}
    </AlarmWindow>
  );
}

/** Covers the app while a danger awaits acknowledgement, also on the sign-in screen after a 401. */
export function AlarmOverlay() {
  const wearer = useAppState((state) => state.wearer);
  return wearer && <OpenAlarm alarms={wearer.alarms} />;
}

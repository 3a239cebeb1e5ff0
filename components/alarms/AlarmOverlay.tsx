import { useStore } from 'zustand';

import type { AlarmService } from '../../lib/alarms/types';
import { useAppState } from '../hooks/useServices';
import { RenderBoundary } from '../ui/RenderBoundary';
import { AlarmWindow } from './AlarmWindow';
import { DangerAlarm } from './DangerAlarm';
import { FallbackAlarm } from './FallbackAlarm';
import { TestAlarm } from './TestAlarm';

function OpenAlarm({ alarms }: { alarms: AlarmService }) {
  const { dangers, isTestAlarmOpen } = useStore(alarms.state);
  const [alarm, ...queuedAlarms] = dangers;
  if (!alarm && !isTestAlarmOpen) return null;
  return (
    <AlarmWindow>
      {alarm ? (
        <RenderBoundary key={alarm.id} fallback={<FallbackAlarm alarm={alarm} />}>
          <DangerAlarm alarm={alarm} queuedAlarms={queuedAlarms} />
        </RenderBoundary>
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

import type { ErrorBoundaryProps } from 'expo-router';

import { AlarmOverlay } from '../alarms/AlarmOverlay';
import { CancelBolusButton } from '../bolus/BolusControls';
import { useAppState } from '../hooks/useServices';
import { usePatchState } from '../patch/usePatchState';
import { Button } from '../ui/Button';
import { RenderBoundary } from '../ui/RenderBoundary';
import { closeScreen } from '../ui/ScreenHeader';
import { FailureScreen } from './StartupScreens';

const TITLE = 'This screen couldn’t be shown';

function ActiveBolusCancel() {
  return usePatchState().activeBolus && <CancelBolusButton />;
}

/** The screen that failed may have held the only Cancel of a running bolus. */
function BolusCancelFallback() {
  const hasWearerData = useAppState((state) => state.wearer !== null);
  return <RenderBoundary>{hasWearerData && <ActiveBolusCancel />}</RenderBoundary>;
}

/** Replaces one screen. The navigator and the alarms stay mounted. */
export function ScreenRenderFailure({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen title={TITLE} onRetry={() => void retry()}>
      <Button label="Go back" variant="secondary" onPress={closeScreen} />
      <BolusCancelFallback />
    </FailureScreen>
  );
}

/** Replaces the root layout. An error that escaped from here would end the process and its links. */
export function RootRenderFailure({ retry }: ErrorBoundaryProps) {
  return (
    <>
      <FailureScreen title={TITLE} onRetry={() => void retry()}>
        <BolusCancelFallback />
      </FailureScreen>
      <RenderBoundary>
        <AlarmOverlay />
      </RenderBoundary>
    </>
  );
}

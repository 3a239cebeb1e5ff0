import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../lib/units/time';
import { useServices } from './useServices';

/** Returns the current time, and renders again at each interval so that ages tick. */
export function useNowMs(intervalMs = 5 * SECOND_MS): number {
  const { clock, lifecycle } = useServices().adapters;
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const tick = () => setTickCount(tickCount + 1);
    const stopTimer = clock.startTimer(tick, intervalMs);
    // Timers do not run in the background, so the first frame after it would show old ages.
    const unsubscribe = lifecycle.subscribe(tick);
    return () => {
      stopTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs, tickCount]);

  return clock.getTimeMs();
}

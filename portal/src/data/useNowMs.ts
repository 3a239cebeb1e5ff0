import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../lib/units/time';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

import { useQuery } from '@tanstack/react-query';

import { useServices, useWearer } from '../hooks/useServices';
import { SPARKLINE_SPAN_MS } from './GlucoseSparkline';

/** Reads the wearer's latest reading, however old, and those of the sparkline. */
export function useRecentReadings() {
  const { records } = useWearer();
  const { clock } = useServices().adapters;
  return useQuery({
    queryKey: ['records', 'recentReadings'],
    refetchOnMount: 'always',
    queryFn: async () => {
      const startMs = clock.getTimeMs() - SPARKLINE_SPAN_MS;
      const [[latestReading], readings] = await Promise.all([
        records.listRecords('glucose_readings', { isNewestFirst: true, limit: 1 }),
        records.listRecords('glucose_readings', { startMs }),
      ]);
      return { latestReading: latestReading ?? null, readings };
    },
  });
}

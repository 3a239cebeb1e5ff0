import { useQuery } from '@tanstack/react-query';

import { readLatestReading } from '../../lib/records/readingQueries';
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
      const nowMs = clock.getTimeMs();
      const [latestReading, readings] = await Promise.all([
        readLatestReading(records, nowMs),
        records.listRecords('glucose_readings', { startMs: nowMs - SPARKLINE_SPAN_MS }),
      ]);
      return { latestReading, readings };
    },
  });
}

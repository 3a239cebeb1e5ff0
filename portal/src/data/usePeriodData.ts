import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { RecordSet } from '../../../lib/api/recordSet';
import { analyzePeriod, type PeriodAnalysis } from '../../../lib/stats/analysis';
import { toWholeDayPeriod, type DateRange } from '../../../lib/stats/period';
import { MINUTE_MS } from '../../../lib/units/time';
import { fetchRecordSnapshot, type RecordSnapshot } from './recordSnapshot';
import { usePollIntervalMs, usePortal } from './usePortal';
import { useWearer } from './useWearer';

export interface PeriodData {
  records: RecordSet;
  analysis: PeriodAnalysis;
  /** When the records were last known to be current. */
  loadedAtMs: number;
}

/** Loads and analyses the selected wearer's records for a valid range, and keeps them current. */
export function usePeriodData(range: DateRange) {
  const { api } = usePortal();
  const { id: wearerId, lastSyncAt, settings } = useWearer();
  const { timeZone } = settings;
  const wholeDays = toWholeDayPeriod(range, timeZone);

  const query = useQuery({
    queryKey: ['wearers', wearerId, 'records', wholeDays],
    queryFn: ({ client, queryKey, signal }): Promise<RecordSnapshot> => {
      const previous = client.getQueryData<RecordSnapshot>(queryKey);
      return fetchRecordSnapshot(api, { wearerId, period: wholeDays, previous, signal });
    },
    // A deep comparison of every record costs more than the render that it would save.
    structuralSharing: false,
    staleTime: MINUTE_MS,
    refetchInterval: usePollIntervalMs(),
  });

  const loadedAtMs = query.dataUpdatedAt;
  // The server's receipt time keeps a slow browser clock from hiding the newest records.
  const nowMs = Math.max(loadedAtMs, lastSyncAt ? Date.parse(lastSyncAt) : 0);
  const startMs = wholeDays.start.getTime();
  const endMs = Math.min(wholeDays.end.getTime(), nowMs);
  const records = query.data?.recordSet;
  const analysis = useMemo(() => {
    const period = { start: new Date(startMs), end: new Date(endMs) };
    return records && analyzePeriod(records, period, timeZone);
  }, [records, startMs, endMs, timeZone]);

  const data: PeriodData | undefined = records && analysis && { records, analysis, loadedAtMs };
  return { data, error: query.error, refetch: query.refetch };
}

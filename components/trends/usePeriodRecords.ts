import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  getSelectionDates,
  resolvePeriod,
  toWholeDayPeriod,
  type PeriodSelection,
} from '../../lib/stats/period';
import { MINUTE_MS } from '../../lib/units/time';
import type { RecordView } from '../history/RecordViewProvider';
import { useNowMs } from '../hooks/useNowMs';

/** Reads whole days, so that the period can follow the clock without another read. */
export function usePeriodRecords({ source, settings }: RecordView, selection: PeriodSelection) {
  const { timeZone } = settings;
  const nowMs = useNowMs(MINUTE_MS);
  const dates = getSelectionDates(selection, nowMs, timeZone);
  const query = useQuery({
    queryKey: [...source.queryKey, 'period', dates, timeZone],
    queryFn: ({ signal }) => source.readPeriod(toWholeDayPeriod(dates, timeZone), signal),
    // A hidden tab stays mounted, and must not read again on every patch status.
    subscribed: useIsFocused(),
  });
  return { query, period: resolvePeriod(selection, nowMs, timeZone), nowMs };
}

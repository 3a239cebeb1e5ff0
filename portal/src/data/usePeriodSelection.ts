import { DEFAULT_REPORT_DAYS } from '../../../lib/report/reportInput';
import { checkDateRange, getSelectionDates, type DateRange } from '../../../lib/stats/period';
import { useNowMs } from './useNowMs';
import { useViewParameters } from './useViewParameters';
import { useWearer } from './useWearer';

export const PRESET_DAY_COUNTS = [7, 14, 30, 90];

export function usePeriodSelection() {
  const { getParameter, setParameters } = useViewParameters();
  const { timeZone } = useWearer().settings;
  const nowMs = useNowMs();

  const isCustom = getParameter('from') !== null || getParameter('to') !== null;
  const dayCount =
    PRESET_DAY_COUNTS.find((count) => String(count) === getParameter('days')) ??
    DEFAULT_REPORT_DAYS;
  const range = isCustom
    ? { firstDate: getParameter('from') ?? '', lastDate: getParameter('to') ?? '' }
    : getSelectionDates({ kind: 'lastDays', dayCount }, nowMs, timeZone);

  return {
    range,
    /** Null for custom dates. */
    presetDayCount: isCustom ? null : dayCount,
    /** Why the range in the address is refused, or null. */
    refusal: checkDateRange(range, nowMs, timeZone),
    selectPreset: (count: number) => setParameters({ days: String(count), from: null, to: null }),
    selectRange: ({ firstDate, lastDate }: DateRange) =>
      setParameters({ days: null, from: firstDate, to: lastDate }),
  };
}

import type { BasalSegment } from '../../lib/api/types';
import { calculateDailyUnits, HOURS_PER_DAY } from '../../lib/dosing/basalProgram';
import { selectBasalStatus, selectPatchNowMs } from '../../lib/patch/selectors';
import type { PatchState } from '../../lib/patch/types';
import { formatHourOfDay } from '../../lib/units/dateFormat';
import {
  formatDose,
  formatDoseInWords,
  formatRate,
  formatRateValue,
} from '../../lib/units/insulin';
import { formatCountdown, formatDuration, MINUTE_MS } from '../../lib/units/time';
import type { BannerContent } from '../patch/patchBanners';

type Segments = readonly Pick<BasalSegment, 'startHour'>[];

export function getSegmentEndHour(segments: Segments, index: number): number {
  return segments[index + 1]?.startHour ?? HOURS_PER_DAY;
}

/** "6 AM to 12 PM" */
export function formatSegmentHours(segments: Segments, index: number): string {
  if (segments.length === 1) return 'All day';
  const start = formatHourOfDay(segments[index]?.startHour ?? 0);
  return `${start} to ${formatHourOfDay(getSegmentEndHour(segments, index))}`;
}

/** "19.25 U a day" */
export function describeDailyUnits(segments: readonly BasalSegment[], isSpoken = false): string {
  return `${(isSpoken ? formatDoseInWords : formatDose)(calculateDailyUnits(segments))} a day`;
}

/** "0.6 to 0.95 U/h" */
export function formatRateRange(segments: readonly BasalSegment[]): string {
  const rates = segments.map((segment) => segment.rateUh);
  const minUh = Math.min(...rates);
  const maxUh = Math.max(...rates);
  return minUh === maxUh ? formatRate(maxUh) : `${formatRateValue(minUh)} to ${formatRate(maxUh)}`;
}

/** "42 min left" */
export function formatTempCountdown(
  temp: { endMs: number },
  state: PatchState,
  nowMs: number,
): string {
  return `${formatCountdown(temp.endMs - selectPatchNowMs(state, nowMs))} left`;
}

/** Returns the banner of a pending or logged suspend, or null. */
export function describeSuspension(state: PatchState, nowMs: number): BannerContent | null {
  if (state.pendingStops.suspend) {
    return {
      tone: 'warning',
      icon: 'hourglass',
      title: 'Suspending insulin…',
      message: 'It keeps flowing until your patch answers. Hold your phone next to it.',
    };
  }
  const { stop } = selectBasalStatus(state, nowMs);
  if (stop?.reason !== 'user') return null;
  const durationMs = selectPatchNowMs(state, nowMs) - stop.sinceMs;
  return {
    tone: 'danger',
    icon: 'pause-circle',
    title: 'Insulin is suspended',
    message:
      durationMs < MINUTE_MS
        ? 'Your patch gives no insulin.'
        : `No insulin for ${formatDuration(durationMs)}.`,
  };
}

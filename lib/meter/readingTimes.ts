import { MAX_DANGER_AGE_MS } from '../alarms/glucoseAlarms';
import { MINUTE_MS, SECOND_MS } from '../units/time';

export interface DownloadTiming {
  receivedAtMs: number;
  /** The phone's time minus the meter's, both as wall-clock time. Null without a meter clock. */
  clockSkewMs: number | null;
  utcOffsetMin: number;
  isFirstDownload: boolean;
}

export interface ReadingTime {
  takenAtMs: number;
  isTimeEstimated: boolean;
}

/** A meter time this close to the time of receipt confirms it. */
const TIME_TOLERANCE_MS = 2 * MINUTE_MS;

export function calculateClockSkewMs(
  meterLocalTime: string,
  nowMs: number,
  utcOffsetMin: number,
): number {
  return nowMs + utcOffsetMin * MINUTE_MS - Date.parse(`${meterLocalTime}Z`);
}

/** Returns the reading's time by the meter, corrected by its skew, or null when it has none. */
function convertLocalTime(localTime: string | null, timing: DownloadTiming): number | null {
  if (localTime === null) return null;
  return Date.parse(`${localTime}Z`) - timing.utcOffsetMin * MINUTE_MS + (timing.clockSkewMs ?? 0);
}

/** `following` is the time of the next newer reading of the download, if there is one. */
function resolveReadingTime(
  meterTimeMs: number | null,
  following: ReadingTime | undefined,
  { receivedAtMs, clockSkewMs, isFirstDownload }: DownloadTiming,
): ReadingTime {
  if (!following && !isFirstDownload && (clockSkewMs === null || meterTimeMs === null)) {
    const isConfirmed =
      meterTimeMs !== null && Math.abs(receivedAtMs - meterTimeMs) <= TIME_TOLERANCE_MS;
    return { takenAtMs: receivedAtMs, isTimeEstimated: !isConfirmed };
  }
  if (meterTimeMs !== null && meterTimeMs <= receivedAtMs + TIME_TOLERANCE_MS) {
    return { takenAtMs: Math.min(meterTimeMs, receivedAtMs), isTimeEstimated: false };
  }
  // The time is unknown or in the future. In a first download such a reading can be months old,
  // so it must not count as current.
  const latestTimeMs = receivedAtMs - (isFirstDownload ? MAX_DANGER_AGE_MS + MINUTE_MS : 0);
  const beforeFollowingMs = following ? following.takenAtMs - SECOND_MS : Infinity;
  return { takenAtMs: Math.min(latestTimeMs, beforeFollowingMs), isTimeEstimated: true };
}

/** Sets the time of each new reading of one download. `readings` is oldest first, as is the result. */
export function assignReadingTimes<Reading extends { localTime: string | null }>(
  readings: readonly Reading[],
  timing: DownloadTiming,
): (Reading & ReadingTime)[] {
  const newestFirst: (Reading & ReadingTime)[] = [];
  for (const reading of [...readings].reverse()) {
    const meterTimeMs = convertLocalTime(reading.localTime, timing);
    newestFirst.push({
      ...reading,
      ...resolveReadingTime(meterTimeMs, newestFirst.at(-1), timing),
    });
  }
  return newestFirst.reverse();
}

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

function convertLocalTime(localTime: string, timing: DownloadTiming): number {
  const meterTimeMs = Date.parse(`${localTime}Z`) - timing.utcOffsetMin * MINUTE_MS;
  return meterTimeMs + (timing.clockSkewMs ?? 0);
}

function resolveKnownTime(meterTimeMs: number, latestTimeMs: number): ReadingTime {
  return {
    takenAtMs: Math.min(meterTimeMs, latestTimeMs),
    isTimeEstimated: meterTimeMs > latestTimeMs + TIME_TOLERANCE_MS,
  };
}

/** Sets the time of each new reading of one download. `readings` is oldest first, as is the result. */
export function assignReadingTimes<Reading extends { localTime: string | null }>(
  readings: readonly Reading[],
  timing: DownloadTiming,
): (Reading & ReadingTime)[] {
  const { receivedAtMs, isFirstDownload } = timing;
  // An undated reading from a first download can be months old, so it must not count as current.
  const latestUndatedMs = receivedAtMs - (isFirstDownload ? MAX_DANGER_AGE_MS + MINUTE_MS : 0);
  const newestFirst: (Reading & ReadingTime)[] = [];

  for (const [index, reading] of [...readings].reverse().entries()) {
    const following = newestFirst.at(-1);
    let time: ReadingTime;
    if (reading.localTime === null) {
      const takenAtMs = Math.min(latestUndatedMs, (following?.takenAtMs ?? Infinity) - SECOND_MS);
      time = { takenAtMs, isTimeEstimated: true };
    } else {
      const meterTimeMs = convertLocalTime(reading.localTime, timing);
      const isTakenOnReceipt = !following && !isFirstDownload && timing.clockSkewMs === null;
      time = isTakenOnReceipt
        ? {
            takenAtMs: receivedAtMs,
            isTimeEstimated: Math.abs(receivedAtMs - meterTimeMs) > TIME_TOLERANCE_MS,
          }
        : // Readings dated in the future keep their order by ending one second apart.
          resolveKnownTime(meterTimeMs, receivedAtMs - index * SECOND_MS);
    }
    newestFirst.push({ ...reading, ...time });
  }
  return newestFirst.reverse();
}

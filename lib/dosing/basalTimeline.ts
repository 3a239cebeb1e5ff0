import type { BasalEvent } from '../api/types';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import {
  applyPercent,
  getNextHourStartMs,
  getScheduledRate,
  type BasalSchedule,
} from './basalSchedule';

export type TimelineEvent = Omit<BasalEvent, 'id' | 'version'>;
export type BasalStopReason = NonNullable<BasalEvent['reason']>;

/** `stopped` covers a suspend, a stopped patch and the time between patches. */
export type BasalMode = 'program' | 'temp' | 'stopped';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface BasalInterval extends TimeRange {
  rateUh: number;
  mode: BasalMode;
}

/** What one patch's events have set. */
interface BasalState {
  program: (BasalSchedule & { name: string | null; expiresAtMs: number }) | null;
  temp: (TimeRange & { percent: number }) | null;
  /** `reason` is the latest one; `sinceMs` is when delivery first stopped. */
  stop: { reason: BasalStopReason; sinceMs: number } | null;
}

export interface BasalStatus extends BasalState {
  /** The rate being delivered: 0 when stopped or before the first program. */
  rateUh: number;
  /** The program's rate at this hour, whatever the temporary basal or stop. */
  scheduledRateUh: number;
}

const INITIAL_STATE: BasalState = { program: null, temp: null, stop: null };

function applyBasalEvent(state: BasalState, event: TimelineEvent): BasalState {
  const atMs = Date.parse(event.at);
  switch (event.type) {
    case 'program_start': {
      const program = {
        segments: event.segments ?? [{ startHour: 0, rateUh: event.rateUh }],
        utcOffsetMin: event.utcOffsetMin ?? 0,
        name: event.programName ?? null,
        expiresAtMs: event.expiresAt ? Date.parse(event.expiresAt) : Infinity,
      };
      return { ...state, program };
    }
    case 'temp_start': {
      const endMs = atMs + (event.durationMin ?? 0) * MINUTE_MS;
      return { ...state, temp: { percent: event.percent ?? 100, startMs: atMs, endMs } };
    }
    case 'temp_end':
      return { ...state, temp: null };
    case 'suspend': {
      const stop = { reason: event.reason ?? 'user', sinceMs: state.stop?.sinceMs ?? atMs };
      return { ...state, temp: null, stop };
    }
    case 'resume':
      return { ...state, stop: null };
  }
}

/** A patch ends its temporary basal and expires on time, also while the phone is out of range. */
function evaluateState({ program, temp, stop }: BasalState, timeMs: number): BasalStatus {
  if (program && timeMs >= program.expiresAtMs) {
    const sinceMs = Math.min(stop?.sinceMs ?? Infinity, program.expiresAtMs);
    stop = { reason: stop && stop.reason !== 'user' ? stop.reason : 'expired', sinceMs };
  }
  if (stop || (temp && timeMs >= temp.endMs)) temp = null;
  const scheduledRateUh = program ? getScheduledRate(program, timeMs) : 0;
  const rateUh = stop ? 0 : applyPercent(scheduledRateUh, temp?.percent ?? 100);
  return { program, temp, stop, rateUh, scheduledRateUh };
}

function sortBySeq(events: readonly TimelineEvent[]): TimelineEvent[] {
  return [...events].sort((left, right) => left.seq - right.seq);
}

/** Returns the current delivery of one patch. Every event counts, whatever its time. */
export function getBasalStatus(patchEvents: readonly TimelineEvent[], nowMs: number): BasalStatus {
  return evaluateState(sortBySeq(patchEvents).reduce(applyBasalEvent, INITIAL_STATE), nowMs);
}

/** Returns the intervals in which one patch delivered, split at every hour. */
function listPatchIntervals(patchEvents: TimelineEvent[], range: TimeRange): BasalInterval[] {
  const events = sortBySeq(patchEvents);
  const intervals: BasalInterval[] = [];
  let state = INITIAL_STATE;
  let timeMs = range.startMs;
  for (const [index, event] of events.entries()) {
    state = applyBasalEvent(state, event);
    const nextEvent = events[index + 1];
    const stateEndMs = Math.min(range.endMs, nextEvent ? Date.parse(nextEvent.at) : Infinity);
    timeMs = Math.max(timeMs, Date.parse(event.at));
    while (timeMs < stateEndMs) {
      const { program, temp, stop, rateUh } = evaluateState(state, timeMs);
      if (!program || stop) break;
      const hourEndMs = getNextHourStartMs(program, timeMs);
      const endMs = Math.min(stateEndMs, hourEndMs, program.expiresAtMs, temp?.endMs ?? Infinity);
      intervals.push({ startMs: timeMs, endMs, rateUh, mode: temp ? 'temp' : 'program' });
      timeMs = endMs;
    }
  }
  return intervals;
}

function listDeliveryIntervals(events: readonly TimelineEvent[], range: TimeRange) {
  const eventsByDeviceId = new Map<string, TimelineEvent[]>();
  for (const event of events) {
    const patchEvents = eventsByDeviceId.get(event.deviceId);
    if (patchEvents) patchEvents.push(event);
    else eventsByDeviceId.set(event.deviceId, [event]);
  }
  return [...eventsByDeviceId.values()]
    .flatMap((patchEvents) => listPatchIntervals(patchEvents, range))
    .sort((left, right) => left.startMs - right.startMs);
}

/**
 * Returns adjoining intervals of constant rate and mode, from the first event or the start of
 * `range` to its end. `events` must include the earlier events of every patch that overlaps
 * `range`. The rates of patches that overlap add up.
 */
export function buildBasalTimeline(
  events: readonly TimelineEvent[],
  range: TimeRange,
): BasalInterval[] {
  const deliveries = listDeliveryIntervals(events, range);
  const firstEventMs = events.reduce((minMs, { at }) => Math.min(minMs, Date.parse(at)), Infinity);
  const timeline: BasalInterval[] = [];
  let overlapping: BasalInterval[] = [];
  let nextIndex = 0;
  let startMs = Math.max(range.startMs, firstEventMs);
  while (startMs < range.endMs) {
    let next = deliveries[nextIndex];
    for (; next && next.startMs <= startMs; next = deliveries[++nextIndex]) overlapping.push(next);

    const endMs = Math.min(next?.startMs ?? range.endMs, ...overlapping.map((item) => item.endMs));
    const rateUh = overlapping.reduce((total, item) => total + item.rateUh, 0);
    const mode = overlapping.at(-1)?.mode ?? 'stopped';
    const previous = timeline.at(-1);
    if (previous?.rateUh === rateUh && previous.mode === mode) previous.endMs = endMs;
    else timeline.push({ startMs, endMs, rateUh, mode });

    overlapping = overlapping.filter((item) => item.endMs > endMs);
    startMs = endMs;
  }
  return timeline;
}

/** Returns the units that `timeline` delivers within `range`. */
export function sumBasalUnits(timeline: readonly BasalInterval[], range: TimeRange): number {
  return timeline.reduce((totalU, { startMs, endMs, rateUh }) => {
    const overlapMs = Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs);
    return totalU + (rateUh * Math.max(0, overlapMs)) / HOUR_MS;
  }, 0);
}

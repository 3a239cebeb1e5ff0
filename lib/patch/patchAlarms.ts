import {
  dequeueAlarm,
  listUnresolvedAlarms,
  raiseAlarm,
  resolveAlarms,
  type AlarmInput,
} from '../alarms/alarmRecords';
import { getBasalStatus } from '../dosing/basalTimeline';
import type { PatchConnection } from '../dosing/commandChecks';
import { ACK_TIMEOUT_MS, LOW_RESERVOIR_U } from '../dosing/limits';
import type { RecordTransaction } from '../records/types';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import {
  findActiveBolus,
  getLastSeenMs,
  getPhoneClockLeadMs,
  isPaired,
  type PairedModel,
  type PatchModel,
} from './patchModel';
import { getExpiresAtMs, hasPatchStopped } from './selectors';

const LOST_CONNECTION_MIN = 15;
const MAX_STATUS_AGE_MS = 2 * MINUTE_MS;
const UNCONFIRMED_WARNING_MS = 2 * MINUTE_MS;
/** How long a failure stays open when no later delivery resolves it. */
const FAILURE_LIFETIME_MS = 4 * HOUR_MS;
/** Enough hourly alarms to cover a night in which the app does not run. */
export const PLANNED_HOUR_COUNT = 8;

/** An alarm that is due from `dueAtMs`, on the phone's clock, for as long as it stays planned. */
export interface PlannedAlarm extends Omit<AlarmInput, 'raisedAtMs'> {
  dueAtMs: number;
}

/** The alarm is due at once. */
const NOW = -Infinity;

function planDeviceAlarms(model: PairedModel): PlannedAlarm[] {
  const { device } = model.paired;
  const alarms: PlannedAlarm[] = [];
  const base = { sourceId: device.id, occurrenceKey: device.id, value: '', dueAtMs: NOW };
  const danger = { ...base, severity: 'danger' } as const;

  if (device.state === 'occluded') alarms.push({ ...danger, type: 'occlusion' });
  if (device.state === 'expired') alarms.push({ ...danger, type: 'patch_expired' });
  if (device.state === 'empty') {
    alarms.push({
      ...danger,
      type: 'low_reservoir',
      value: '0',
      occurrenceKey: `${device.id} empty`,
    });
  }
  if (hasPatchStopped(device)) return alarms;

  const expiresAtMs = getExpiresAtMs(device) + getPhoneClockLeadMs(model, device.id);
  // These two rest on the phone's clock. Their key lets them recur if that clock was wrong.
  const occurrenceKey = `${device.id} ${device.lastSeenAt}`;
  alarms.push({ ...danger, type: 'patch_expired', occurrenceKey, dueAtMs: expiresAtMs });
  alarms.push({
    ...base,
    type: 'lost_connection',
    severity: 'warning',
    value: String(LOST_CONNECTION_MIN),
    occurrenceKey,
    dueAtMs: getLastSeenMs(device) + LOST_CONNECTION_MIN * MINUTE_MS,
  });
  if (device.reservoirU !== null && device.reservoirU < LOW_RESERVOIR_U) {
    const value = String(device.reservoirU);
    alarms.push({ ...base, type: 'low_reservoir', severity: 'warning', value });
  }
  return alarms;
}

/** Covers the stored command, or else the oldest stop that the patch has not logged. */
function planUnconfirmedAlarms(model: PairedModel): PlannedAlarm[] {
  const { command, stops } = model.paired.session;
  const [stop] = stops;
  const isUnanswered = command !== null && command.status !== 'accepted';
  const sentAtMs = isUnanswered ? command.sentAtMs : stop?.sentAtMs;
  if (sentAtMs === undefined) return [];

  const bolus = isUnanswered && command.type === 'bolus' && findActiveBolus(model);
  const alarm = {
    type: 'delivery_failed',
    // A suspend's id can change, so a stop is named by its time.
    sourceId: isUnanswered ? command.id : model.paired.device.id,
    occurrenceKey: isUnanswered ? `${command.id} unconfirmed` : `stop ${sentAtMs}`,
    value: bolus ? `unconfirmed:${bolus.requestedU}` : 'unconfirmed',
  } as const;
  const timeoutMs = sentAtMs + ACK_TIMEOUT_MS;
  return [
    { ...alarm, severity: 'warning', dueAtMs: command?.status === 'unconfirmed' ? NOW : timeoutMs },
    { ...alarm, severity: 'danger', dueAtMs: timeoutMs + UNCONFIRMED_WARNING_MS },
  ];
}

/** A later bolus or injection resolves a failed bolus, and a later command a failed change. */
function planFailureAlarms(model: PairedModel, nowMs: number): PlannedAlarm[] {
  const { device, session } = model.paired;
  const alarms: PlannedAlarm[] = [];
  const createAlarm = (id: string) =>
    ({
      type: 'delivery_failed',
      sourceId: id,
      occurrenceKey: `${id} failed`,
      dueAtMs: NOW,
    }) as const;

  const bolus = model.boluses.at(-1);
  if (bolus?.deviceId === device.id && bolus.state === 'failed' && !bolus.isUnconfirmed) {
    const startedAtMs = Date.parse(bolus.startedAt) + getPhoneClockLeadMs(model, device.id);
    if (nowMs - startedAtMs < FAILURE_LIFETIME_MS) {
      alarms.push({
        ...createAlarm(bolus.id),
        severity: 'danger',
        value: `failed:${bolus.requestedU}`,
      });
    }
  }
  const { failure } = session;
  const isLostChange =
    failure?.reason === 'not_received' && !model.boluses.some(({ id }) => id === failure.id);
  if (isLostChange && nowMs - failure.sentAtMs < FAILURE_LIFETIME_MS) {
    alarms.push({ ...createAlarm(failure.id), severity: 'warning', value: 'failed' });
  }
  return alarms;
}

/** Returns when basal delivery stopped, on the phone's clock, or null while it runs. */
export function findInterruption(model: PatchModel, nowMs: number) {
  const deviceId = model.basalEvents[0]?.deviceId;
  if (!deviceId) {
    const device = model.paired?.device;
    return device ? { deviceId: device.id, key: 0, sinceMs: Date.parse(device.pairedAt) } : null;
  }
  const leadMs = getPhoneClockLeadMs(model, deviceId);
  const { stop } = getBasalStatus(model.basalEvents, nowMs - leadMs);
  // `key` is on the patch's clock, so it names the interruption whatever the phone's clock does.
  return stop && { deviceId, key: stop.sinceMs, sinceMs: stop.sinceMs + leadMs };
}

function planNoDeliveryAlarms(model: PatchModel, nowMs: number): PlannedAlarm[] {
  const interruption = findInterruption(model, nowMs);
  if (!interruption || model.isUsingInjections) return [];
  const { deviceId, key, sinceMs } = interruption;
  const firstHour = Math.max(1, Math.floor((nowMs - sinceMs) / HOUR_MS));
  return Array.from({ length: PLANNED_HOUR_COUNT }, (_, index) => firstHour + index).map(
    (hour) => ({
      type: 'no_delivery',
      severity: 'danger',
      value: String(hour * 60),
      sourceId: deviceId,
      occurrenceKey: `${deviceId} ${key} ${hour}`,
      dueAtMs: sinceMs + hour * HOUR_MS,
    }),
  );
}

/**
 * Returns the time against which deadlines are checked. A connected patch has sent a status within
 * `MAX_STATUS_AGE_MS`, so any later time comes from a change of the phone's clock.
 */
export function getDeadlineTimeMs(
  { paired }: PatchModel,
  connection: PatchConnection,
  nowMs: number,
) {
  if (!paired || connection !== 'connected') return nowMs;
  return Math.min(nowMs, getLastSeenMs(paired.device) + MAX_STATUS_AGE_MS);
}

/** Returns the patch's alarms that are due, and those that will be unless the model changes. */
export function planAlarms(model: PatchModel, nowMs: number): PlannedAlarm[] {
  if (!isPaired(model)) return planNoDeliveryAlarms(model, nowMs);
  const alarms = [...planDeviceAlarms(model), ...planUnconfirmedAlarms(model)];
  // A partly replayed log shows interruptions and failures that ended long ago.
  if (!model.paired.session.hasReplayedLog) return alarms;
  return [...alarms, ...planFailureAlarms(model, nowMs), ...planNoDeliveryAlarms(model, nowMs)];
}

/** Raises the due alarms, and resolves the patch's alarms whose cause is no longer among them. */
export async function saveDueAlarms(
  transaction: RecordTransaction,
  { paired, removedPatches }: PatchModel,
  dueAlarms: PlannedAlarm[],
  nowMs: number,
): Promise<void> {
  const raisedAlarms = [];
  for (const alarm of dueAlarms) {
    raisedAlarms.push(await raiseAlarm(transaction, { ...alarm, raisedAtMs: nowMs }));
  }
  // A new phone cannot tell whether the cause of a restored alarm has ended until it has replayed.
  if (paired ? !paired.session.hasReplayedLog : removedPatches.length === 0) return;

  for (const { id, type, sourceId } of await listUnresolvedAlarms(transaction, {})) {
    if (type === 'low_glucose' || type === 'high_glucose') continue;
    const sameCause = raisedAlarms.filter(
      (alarm) => alarm.type === type && alarm.sourceId === sourceId,
    );
    if (sameCause.length === 0) await resolveAlarms(transaction, { type, sourceId }, nowMs);
    // A later occurrence replaces this one in the queue. Its cause has not ended.
    else if (!sameCause.some((alarm) => alarm.id === id)) await dequeueAlarm(transaction, id);
  }
}

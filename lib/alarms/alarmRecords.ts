import { z } from 'zod';

import type { Alarm } from '../api/types';
import { deriveRecordId } from '../records/recordIds';
import type { RecordReader, RecordTransaction } from '../records/types';
import { toIsoTime } from '../units/time';
import type { AlarmType } from './types';

export interface AlarmInput extends Pick<Alarm, 'type' | 'severity' | 'value' | 'sourceId'> {
  /** Names the occurrence within its type, such as a command id or a serial and an hour. */
  occurrenceKey: string;
  raisedAtMs: number;
}

/** Every given field must match. */
export type AlarmFilter = Partial<Pick<Alarm, 'type' | 'sourceId'>>;

// The queue is local state, so alarms that are restored from the server stay history.
const QUEUE_KEY = 'alarms.queue';
const queueSchema = z.array(z.string()).nullable();

const TYPE_PRIORITIES: Record<AlarmType, number> = {
  low_glucose: 0,
  occlusion: 1,
  delivery_failed: 2,
  high_glucose: 3,
  patch_expired: 4,
  low_reservoir: 5,
  no_delivery: 6,
  lost_connection: 7,
};

async function readQueuedIds(reader: RecordReader): Promise<string[]> {
  return queueSchema.parse(await reader.getLocalState(QUEUE_KEY)) ?? [];
}

/** Removes an alarm from this phone's queue and leaves its record as it is. */
export async function dequeueAlarm(transaction: RecordTransaction, alarmId: string): Promise<void> {
  const remainingIds = (await readQueuedIds(transaction)).filter((id) => id !== alarmId);
  await transaction.setLocalState(QUEUE_KEY, remainingIds);
}

/**
 * Stores an alarm and opens it, once for each `type` and `occurrenceKey`. A later call changes
 * nothing, unless it raises an unresolved warning to a danger, which opens again.
 */
export async function raiseAlarm(
  transaction: RecordTransaction,
  { occurrenceKey, raisedAtMs, type, severity, value, sourceId }: AlarmInput,
): Promise<Alarm> {
  const id = deriveRecordId('alarm', transaction.accountId, type, occurrenceKey);
  const stored = await transaction.getRecord('alarms', id);
  const isEscalation =
    stored?.severity === 'warning' && severity === 'danger' && !stored.resolvedAt;
  if (stored && !isEscalation) return stored;

  const queuedIds = await readQueuedIds(transaction);
  await transaction.setLocalState(QUEUE_KEY, [...new Set([...queuedIds, id])]);
  return transaction.saveRecord('alarms', {
    id,
    type,
    severity,
    value,
    sourceId,
    raisedAt: toIsoTime(raisedAtMs),
    ackAt: null,
    resolvedAt: null,
  });
}

export function listUnresolvedAlarms(reader: RecordReader, filter: AlarmFilter): Promise<Alarm[]> {
  return reader.listRecords('alarms', { where: { ...filter, resolvedAt: null } });
}

/** Records that the cause of the matching alarms has ended. This closes them and their sound. */
export async function resolveAlarms(
  transaction: RecordTransaction,
  filter: AlarmFilter,
  nowMs: number,
): Promise<void> {
  for (const alarm of await listUnresolvedAlarms(transaction, filter)) {
    await transaction.saveRecord('alarms', { ...alarm, resolvedAt: toIsoTime(nowMs) });
    await dequeueAlarm(transaction, alarm.id);
  }
}

/** Sets `ackAt`, unless it is set, and closes the alarm. */
export async function saveAcknowledgement(
  transaction: RecordTransaction,
  alarmId: string,
  nowMs: number,
): Promise<void> {
  const alarm = await transaction.getRecord('alarms', alarmId);
  if (!alarm) throw new Error(`alarmId ${alarmId} has no record`);
  await transaction.saveRecord('alarms', { ...alarm, ackAt: alarm.ackAt ?? toIsoTime(nowMs) });
  await dequeueAlarm(transaction, alarmId);
}

/** Returns this phone's open alarms: lows first, then oldest first within a type. */
export async function listOpenAlarms(reader: RecordReader): Promise<Alarm[]> {
  const queuedIds = await readQueuedIds(reader);
  const alarms = await Promise.all(queuedIds.map((id) => reader.getRecord('alarms', id)));
  return alarms
    .filter((alarm): alarm is Alarm => alarm !== null && !alarm.ackAt && !alarm.resolvedAt)
    .sort(
      (left, right) =>
        TYPE_PRIORITIES[left.type] - TYPE_PRIORITIES[right.type] ||
        Date.parse(left.raisedAt) - Date.parse(right.raisedAt),
    );
}

import type { Device } from '../api/types';
import { isBolusRunning } from '../dosing/insulinOnBoard';
import { deriveRecordId } from '../records/recordIds';
import type { RecordTransaction } from '../records/types';
import { MINUTE_MS, toIsoTime } from '../units/time';
import { saveActiveProgram } from './activeProgram';
import { markUnconfirmed } from './bolusTransitions';
import { updateLocalState } from './localState';
import {
  getPhoneClockLeadMs,
  listBasalEvents,
  listRunningTempBasals,
  type PairedModel,
} from './patchModel';
import { getActivatedAtMs, getExpiresAtMs } from './selectors';

/** More patches than a wearer goes through within the longest insulin action. */
const MAX_REMOVED_PATCH_COUNT = 5;

function getRemovalEventId(device: Device): string {
  return deriveRecordId('basal_event', device.id, 'removed');
}

/** Their outcome is unknown, so they count in full until a replay corrects them. */
export async function markRunningBolusesUnconfirmed(
  transaction: RecordTransaction,
  device: Device,
) {
  const filter = { startMs: getActivatedAtMs(device), where: { deviceId: device.id } };
  for (const bolus of await transaction.listRecords('boluses', filter)) {
    if (isBolusRunning(bolus)) await transaction.saveRecord('boluses', markUnconfirmed(bolus));
  }
}

/** Ends what the records still show as running on a patch whose log will not be read. */
export async function closePatchRecords(
  transaction: RecordTransaction,
  device: Device,
  removedAtMs: number,
): Promise<void> {
  const events = await listBasalEvents(transaction, device);
  const eventTimesMs = events.map((event) => Date.parse(event.at));
  const atMs = Math.max(Math.min(removedAtMs, getExpiresAtMs(device)), ...eventTimesMs);
  const at = toIsoTime(atMs);

  // A restored patch is `removed` on this phone only. Clearing its levels uploads that state.
  await transaction.saveRecord('devices', {
    ...device,
    state: 'removed',
    reservoirU: null,
    batteryPct: null,
  });
  await markRunningBolusesUnconfirmed(transaction, device);
  for (const tempBasal of await listRunningTempBasals(transaction, device)) {
    const plannedEndMs = Date.parse(tempBasal.startedAt) + tempBasal.durationMin * MINUTE_MS;
    const state = atMs < plannedEndMs ? 'cancelled' : 'ended';
    const endedAt = toIsoTime(Math.min(atMs, plannedEndMs));
    await transaction.saveRecord('temp_basals', { ...tempBasal, state, endedAt });
  }

  const isClosed = events.some(({ reason }) => reason === 'deactivated' || reason === 'removed');
  if (events.length === 0 || isClosed) return;
  await transaction.saveRecord('basal_events', {
    id: getRemovalEventId(device),
    deviceId: device.id,
    seq: Math.max(...events.map((event) => event.seq)) + 1,
    type: 'suspend',
    reason: 'removed',
    rateUh: 0,
    at,
  });
}

/** A removed patch that is paired again has gone on pumping, and its log tells how much. */
export async function deleteRemovalEvent(transaction: RecordTransaction, device: Device) {
  const event = await transaction.getRecord('basal_events', getRemovalEventId(device));
  if (!event || event.deletedAt) return;
  await transaction.saveRecord('basal_events', { ...event, deletedAt: device.pairedAt });
}

export async function removePatch(
  transaction: RecordTransaction,
  model: PairedModel,
  nowMs: number,
): Promise<void> {
  const { device } = model.paired;
  const leadMs = getPhoneClockLeadMs(model, device.id);
  await closePatchRecords(transaction, device, nowMs - leadMs);
  await saveActiveProgram(transaction, model);

  // The earlier leads were measured when this patch took its time from the phone.
  const earlierPatches = model.removedPatches
    .filter((patch) => patch.deviceId !== device.id)
    .map((patch) => ({ ...patch, phoneClockLeadMs: patch.phoneClockLeadMs + leadMs }));
  const removedPatches = [...earlierPatches, { deviceId: device.id, phoneClockLeadMs: leadMs }];
  await updateLocalState(transaction, {
    session: null,
    removedPatches: removedPatches.slice(-MAX_REMOVED_PATCH_COUNT),
    injectionTimes: model.injectionTimes.map((time) => ({
      ...time,
      offsetMs: time.offsetMs + leadMs,
    })),
  });
}

import type { BasalEvent, BasalProgram, Bolus, Device, Settings, TempBasal } from '../api/types';
import { isBolusUnfinished } from '../dosing/insulinOnBoard';
import { NUMBER_SETTING_RULES } from '../dosing/settingsRules';
import { readSettings } from '../records/settingsQueries';
import type { RecordReader } from '../records/types';
import { HOUR_MS, SECOND_MS, toIsoTime } from '../units/time';
import { readLocalState, type LocalState, type Session } from './localState';
import { getActivatedAtMs } from './selectors';
import type { PatchState } from './types';

const MAX_INSULIN_ACTION_MS = NUMBER_SETTING_RULES.insulinActionHours.max * HOUR_MS;

export interface PairedPatch {
  session: Session;
  device: Device;
}

/** What the database holds about delivery, read within one transaction. */
export interface PatchModel extends Omit<LocalState, 'session'> {
  paired: PairedPatch | null;
  boluses: Bolus[];
  basalEvents: BasalEvent[];
  runningTempBasals: TempBasal[];
  programs: BasalProgram[];
  settings: Settings;
}

export type PairedModel = PatchModel & { paired: PairedPatch };

export function isPaired(model: PatchModel): model is PairedModel {
  return model.paired !== null;
}

/** Converts the patch's uptime to the time that its records carry. */
export function convertUptimeToMs(device: Device, uptimeSec: number): number {
  return getActivatedAtMs(device) + uptimeSec * SECOND_MS;
}

/** Returns the patch's time at its last status. */
export function getPatchTimeMs({ device, session }: PairedPatch): number {
  return convertUptimeToMs(device, session.uptimeSec);
}

export function getLastSeenMs(device: Device): number {
  return Date.parse(device.lastSeenAt ?? device.pairedAt);
}

/** Returns how far the phone's clock led that of the patch `deviceId`, or 0 when unknown. */
export function getPhoneClockLeadMs(
  { paired, removedPatches }: Pick<PatchModel, 'paired' | 'removedPatches'>,
  deviceId: string | null | undefined,
): number {
  if (paired && paired.device.id === deviceId) {
    return getLastSeenMs(paired.device) - getPatchTimeMs(paired);
  }
  return removedPatches.find((patch) => patch.deviceId === deviceId)?.phoneClockLeadMs ?? 0;
}

export function findInjectionTime({ injectionTimes }: PatchModel, { id, startedAt }: Bolus) {
  return injectionTimes.find((time) => time.id === id && time.startedAt === startedAt);
}

export function findActiveBolus({ paired, boluses }: PatchModel): Bolus | null {
  if (!paired) return null;
  const patchBoluses = boluses.filter((bolus) => bolus.deviceId === paired.device.id);
  return patchBoluses.filter(isBolusUnfinished).at(-1) ?? null;
}

export function listBasalEvents(reader: RecordReader, device: Device): Promise<BasalEvent[]> {
  const filter = { startMs: getActivatedAtMs(device), where: { deviceId: device.id } };
  return reader.listRecords('basal_events', filter);
}

export function listRunningTempBasals(reader: RecordReader, device: Device) {
  const where = { deviceId: device.id, state: 'running' };
  return reader.listRecords('temp_basals', { startMs: getActivatedAtMs(device), where });
}

async function readDevice(reader: RecordReader, deviceId: string): Promise<Device> {
  const device = await reader.getRecord('devices', deviceId);
  if (!device) throw new Error(`deviceId ${deviceId} has no record`);
  return device;
}

export async function readPatchModel(reader: RecordReader, nowMs: number): Promise<PatchModel> {
  const { session, removedPatches, injectionTimes, isUsingInjections } =
    await readLocalState(reader);
  const paired = session && { session, device: await readDevice(reader, session.deviceId) };

  let basalEvents = paired ? await listBasalEvents(reader, paired.device) : [];
  for (const { deviceId } of [...removedPatches].reverse()) {
    if (basalEvents.length > 0) break;
    basalEvents = await listBasalEvents(reader, await readDevice(reader, deviceId));
  }

  const earliestNowMs = Math.min(nowMs, paired ? getActivatedAtMs(paired.device) : nowMs);
  const maxLeadMs = Math.max(
    0,
    ...removedPatches.map((patch) => patch.phoneClockLeadMs),
    ...injectionTimes.map((time) => time.offsetMs),
  );
  const startMs = earliestNowMs - maxLeadMs - MAX_INSULIN_ACTION_MS;
  return {
    paired,
    removedPatches,
    injectionTimes,
    isUsingInjections,
    basalEvents,
    boluses: await reader.listRecords('boluses', { startMs }),
    runningTempBasals: paired ? await listRunningTempBasals(reader, paired.device) : [],
    programs: await reader.listRecords('basal_programs'),
    settings: await readSettings(reader),
  };
}

/**
 * The next patch takes its time from the phone. If the phone's clock had moved ahead of a removed
 * patch, that patch's boluses move with it, or they would seem older than they are. Injections
 * move likewise.
 */
function alignBolusTime(bolus: Bolus, model: PatchModel): Bolus {
  const leadMs =
    findInjectionTime(model, bolus)?.offsetMs ?? getPhoneClockLeadMs(model, bolus.deviceId);
  if (bolus.deviceId === model.paired?.device.id || leadMs <= 0) return bolus;
  return { ...bolus, startedAt: toIsoTime(Date.parse(bolus.startedAt) + leadMs) };
}

/** Returns the part of `PatchState` that the database determines. */
export function deriveStoredState(model: PatchModel) {
  const { paired, basalEvents, programs, settings, isUsingInjections } = model;
  const stopTypes = paired?.session.stops.map((stop) => stop.type) ?? [];
  return {
    patch: paired?.device ?? null,
    pendingCommand: paired?.session.command ?? null,
    pendingStops: {
      bolus: stopTypes.includes('bolus'),
      tempBasal: stopTypes.includes('tempBasal'),
      suspend: stopTypes.includes('suspend'),
    },
    activeBolus: findActiveBolus(model),
    recentBoluses: model.boluses.map((bolus) => alignBolusTime(bolus, model)),
    patchTimeMs: paired && getPatchTimeMs(paired),
    phoneClockLeadMs: getPhoneClockLeadMs(model, paired?.device.id),
    basalEvents,
    programs,
    settings,
    isUsingInjections,
  } satisfies Partial<PatchState>;
}

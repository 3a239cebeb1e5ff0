import type { BasalEvent, Bolus, Device, TempBasal } from '../api/types';
import { hasValidSegments } from '../dosing/basalProgram';
import { getBasalStatus } from '../dosing/basalTimeline';
import { checkTempBasalRange } from '../dosing/tempBasal';
import { deriveRecordId } from '../records/recordIds';
import type { RecordDraft } from '../records/types';
import { MINUTE_MS, toIsoTime } from '../units/time';
import { applyBolusEvent, type BolusDraft } from './bolusTransitions';
import type { LoggedEvent } from './codec';
import type { Session, StoredCommand, StoredStop } from './localState';
import { convertUptimeToMs, type PairedPatch } from './patchModel';
import { getExpiresAtMs, normalizeUtcOffsetMin } from './selectors';

export interface ReducerState extends PairedPatch {
  basalEvents: BasalEvent[];
  /** The stored records that the event's id names. */
  bolus: Bolus | null;
  tempBasal: TempBasal | null;
}

export interface EventChanges {
  session: Session;
  deviceState?: Device['state'];
  bolus?: BolusDraft | null;
  tempBasal?: RecordDraft<'temp_basals'> | null;
  basalEvent?: RecordDraft<'basal_events'>;
  activeProgram?: StoredCommand['program'];
}

type BasalEventFields = Omit<
  RecordDraft<'basal_events'>,
  'id' | 'deviceId' | 'seq' | 'at' | 'rateUh'
>;

function createBasalEvent(state: ReducerState, event: LoggedEvent, fields: BasalEventFields) {
  const { device, basalEvents } = state;
  const atMs = convertUptimeToMs(device, event.uptimeSec);
  const id = deriveRecordId('basal_event', device.id, event.seq);
  const draft = { ...fields, id, deviceId: device.id, seq: event.seq, at: toIsoTime(atMs) };
  const earlierEvents = basalEvents.filter(({ deviceId, seq }) => {
    return deviceId === device.id && seq < event.seq;
  });
  const { rateUh } = getBasalStatus([...earlierEvents, { ...draft, rateUh: 0 }], atMs);
  // The log holds no program name, so a replay keeps the stored one.
  const programName =
    fields.programName ?? basalEvents.find((other) => other.id === id)?.programName;
  return { ...draft, rateUh, programName };
}

function isStopSettled(stop: StoredStop, event: LoggedEvent): boolean {
  if (event.evt === 'stopped') return true;
  return event.id === stop.id && ['delivered', 'temp_ended', 'suspended'].includes(event.evt);
}

function reduceRecords(state: ReducerState, event: LoggedEvent): Omit<EventChanges, 'session'> {
  const { device, session } = state;
  const atMs = convertUptimeToMs(device, event.uptimeSec);
  const at = toIsoTime(atMs);
  switch (event.evt) {
    case 'bolus_started':
    case 'delivered':
      return { bolus: applyBolusEvent(state.bolus, event, device.id, atMs) };

    case 'temp_started': {
      const request = { percent: event.percent, durationMin: event.minutes };
      if (checkTempBasalRange(request)) return {};
      const times = { startedAt: at, endedAt: null };
      return {
        tempBasal: { ...request, ...times, id: event.id, deviceId: device.id, state: 'running' },
        basalEvent: createBasalEvent(state, event, { ...request, type: 'temp_start' }),
      };
    }
    case 'temp_ended': {
      const endState = event.reason ? 'cancelled' : 'ended';
      return {
        tempBasal: state.tempBasal && { ...state.tempBasal, state: endState, endedAt: at },
        basalEvent: createBasalEvent(state, event, { type: 'temp_end' }),
      };
    }
    case 'basal_set': {
      const sentProgram = session.command?.id === event.id ? session.command.program : undefined;
      const segments = hasValidSegments(event.segments) ? event.segments : sentProgram?.segments;
      if (!segments) return {};
      // Not 0 when another phone, with another `activatedAt`, set the patch's clock.
      const clockLeadMin = Math.round((Date.parse(event.patchTime) - atMs) / MINUTE_MS);
      return {
        deviceState: device.state === 'pairing' ? 'active' : device.state,
        activeProgram: sentProgram && { ...sentProgram, segments },
        basalEvent: createBasalEvent(state, event, {
          type: 'program_start',
          segments,
          programName: sentProgram?.name,
          utcOffsetMin: normalizeUtcOffsetMin(event.utcOffsetMin + clockLeadMin),
          expiresAt: toIsoTime(getExpiresAtMs(device)),
        }),
      };
    }
    case 'suspended':
      return {
        deviceState: 'suspended',
        basalEvent: createBasalEvent(state, event, { type: 'suspend', reason: 'user' }),
      };
    case 'resumed': {
      const hasProgram = state.basalEvents.some(({ deviceId, type }) => {
        return deviceId === device.id && type === 'program_start';
      });
      return {
        deviceState: hasProgram ? 'active' : 'pairing',
        basalEvent: createBasalEvent(state, event, { type: 'resume' }),
      };
    }
    case 'stopped':
      return {
        deviceState: event.reason === 'deactivated' ? 'removed' : event.reason,
        basalEvent: createBasalEvent(state, event, { type: 'suspend', reason: event.reason }),
      };
  }
}

/**
 * Maps the next logged event, live or replayed, to record changes. An impossible amount is never
 * stored, and its event still advances `seq`.
 */
export function reduceEvent(state: ReducerState, event: LoggedEvent): EventChanges {
  const { command, stops } = state.session;
  const session = {
    ...state.session,
    seq: event.seq,
    command: command?.id === event.id ? null : command,
    stops: stops.filter((stop) => !isStopSettled(stop, event)),
  };
  return { ...reduceRecords(state, event), session };
}

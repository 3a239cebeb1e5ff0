import { deriveRecordId } from '../records/recordIds';
import type { RecordTransaction } from '../records/types';
import { toIsoTime } from '../units/time';
import { adoptPatchProgram, saveActiveProgram } from './activeProgram';
import type { Frame, FrameOf, LoggedEvent } from './codec';
import { saveAccepted, saveNeverRun } from './commandOutcomes';
import { reduceEvent } from './eventReducer';
import { updateLocalState, type Session } from './localState';
import type { PairedModel } from './patchModel';
import { removePatch } from './patchRemoval';

/**
 * What a frame showed about the stored log. `complete`: it equals the patch's. `incomplete`: events
 * are missing. `advanced`: an event was added, so the last status is out of date.
 */
export type LogState = 'complete' | 'incomplete' | 'advanced' | 'unchanged';

async function applyEvent(
  transaction: RecordTransaction,
  model: PairedModel,
  event: LoggedEvent,
  nowMs: number,
): Promise<LogState> {
  const { session, device } = model.paired;
  if (event.seq <= session.seq) return 'unchanged';
  if (event.seq > session.seq + 1) {
    if (event.id) await saveAccepted(transaction, session, event.id);
    return 'incomplete';
  }

  const bolus = event.id ? await transaction.getRecord('boluses', event.id) : null;
  const tempBasal = event.id ? await transaction.getRecord('temp_basals', event.id) : null;
  const { basalEvents } = model;
  const changes = reduceEvent({ session, device, basalEvents, bolus, tempBasal }, event);

  await updateLocalState(transaction, { session: changes.session });
  await transaction.saveRecord('devices', {
    ...device,
    state: changes.deviceState ?? device.state,
  });
  if (changes.bolus) await transaction.saveRecord('boluses', changes.bolus);
  if (changes.tempBasal) await transaction.saveRecord('temp_basals', changes.tempBasal);
  if (changes.basalEvent) await transaction.saveRecord('basal_events', changes.basalEvent);
  if (changes.activeProgram) await saveActiveProgram(transaction, model, changes.activeProgram);
  if (changes.deviceState === 'active')
    await updateLocalState(transaction, { isUsingInjections: false });
  if (changes.deviceState === 'removed') await removePatch(transaction, model, nowMs);
  return 'advanced';
}

async function applyStatus(
  transaction: RecordTransaction,
  model: PairedModel,
  status: FrameOf<'status'>,
  nowMs: number,
): Promise<LogState> {
  const { session, device } = model.paired;
  // A patch's log never shrinks, so such a status is not this patch's present state.
  if (status.serial !== device.serial || status.seq < session.seq) return 'incomplete';

  const isComplete = status.seq === session.seq;
  await transaction.saveRecord('devices', {
    ...device,
    state: isComplete && status.state !== 'deactivated' ? status.state : device.state,
    reservoirU: status.reservoir,
    batteryPct: status.battery,
    lastSeenAt: toIsoTime(nowMs),
  });
  const hasReplayedLog = session.hasReplayedLog || isComplete;
  await updateLocalState(transaction, {
    session: { ...session, uptimeSec: status.uptimeSec, hasReplayedLog },
  });
  // A restore that ends after the first replay can bring back an outdated active program.
  if (isComplete) await adoptPatchProgram(transaction, model);
  return isComplete ? 'complete' : 'incomplete';
}

async function applyAck(transaction: RecordTransaction, session: Session, ack: FrameOf<'ack'>) {
  if (ack.ok) return saveAccepted(transaction, session, ack.id);
  if (session.command?.id === ack.id && session.command.status !== 'accepted') {
    return saveNeverRun(transaction, session, ack.id, 'rejected');
  }
  // The patch repeats its answer to an id, so a refused suspend is resent under a new one.
  const stops = session.stops.map((stop) =>
    stop.type === 'suspend' && stop.id === ack.id
      ? { ...stop, id: deriveRecordId('suspend', stop.id) }
      : stop,
  );
  await updateLocalState(transaction, { session: { ...session, stops } });
}

/** Stores what one frame says. The records and the new `seq` commit together. */
export async function applyFrame(
  transaction: RecordTransaction,
  model: PairedModel,
  frame: Frame,
  nowMs: number,
): Promise<LogState> {
  const { session } = model.paired;
  switch (frame.evt) {
    case 'status':
      return applyStatus(transaction, model, frame, nowMs);
    case 'progress':
      await saveAccepted(transaction, session, frame.id);
      return 'unchanged';
    case 'ack':
      await applyAck(transaction, session, frame);
      return 'unchanged';
    default:
      return applyEvent(transaction, model, frame, nowMs);
  }
}

import { createSerialQueue } from '../platform/serialQueue';
import type { BluetoothConnection, PlatformAdapters } from '../platform/types';
import { SECOND_MS } from '../units/time';
import type { ControlCommand, Frame, FrameOf } from './codec';
import { saveNeverRun } from './commandOutcomes';
import { openFrameChannel } from './frameChannel';
import { applyFrame } from './frameHandler';
import type { StoredStop } from './localState';
import { isPaired, type PatchModel } from './patchModel';
import type { PatchStore } from './patchStore';

export const STATUS_TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_INTERVAL_MS = 2 * SECOND_MS;
/** The patch sends a status every 60 s. */
const SILENCE_TIMEOUT_MS = 75 * SECOND_MS;

/** The protocol on one connection. */
export interface PatchProtocol {
  send(command: ControlCommand): void;
  /** Asks for the missed events and a status. Resolves to whether the log is then complete. */
  readLog(): Promise<boolean>;
  /** Resolves when the connection has ended, to whether a status arrived on it. */
  closed: Promise<boolean>;
}

export function createStopCommand({ id, type }: StoredStop): ControlCommand {
  return { cmd: type === 'suspend' ? 'suspend' : 'cancel', id };
}

/** Returns the id of the unconfirmed command, or of an unconfirmed bolus from another phone. */
function findUnconfirmedId({ paired, boluses }: PatchModel): string | null {
  if (!paired) return null;
  const { command } = paired.session;
  if (command) return command.status === 'unconfirmed' ? command.id : null;
  const bolus = boluses.find(({ deviceId, state, isUnconfirmed }) => {
    return deviceId === paired.device.id && (isUnconfirmed || state === 'pending');
  });
  return bolus?.id ?? null;
}

/** `onReplaced` is called when the patch answers that another phone controls it. */
export async function startPatchProtocol(
  adapters: Pick<PlatformAdapters, 'clock' | 'logger' | 'createUuid'>,
  store: PatchStore,
  connection: BluetoothConnection,
  controllerId: string,
  onReplaced: () => void,
): Promise<PatchProtocol> {
  const { clock } = adapters;
  const { state } = store;
  const enqueueRead = createSerialQueue();
  let queuedReadCount = 0;
  let hasStatus = false;
  let isOpen = true;
  let cancelSilenceTimer = () => {};
  let cancelRetryTimer: (() => void) | null = null;

  /** Frames can still be queued when their patch is removed or paired again. */
  const isOwnSession = (model: PatchModel) => model.paired?.session.controllerId === controllerId;

  function send(command: ControlCommand): void {
    channel.send({ ...command, controllerId });
  }

  async function requestReplay(): Promise<boolean> {
    // An unconfirmed command was written before this request, so the reply covers it.
    const unconfirmedId = findUnconfirmedId(store.getModel());
    const afterSeq = store.getModel().paired?.session.seq;
    const request = { cmd: 'status', id: adapters.createUuid(), afterSeq, controllerId } as const;
    const reply = await channel.request(request, STATUS_TIMEOUT_MS);
    if (reply?.evt !== 'status') {
      await channel.close();
      return false;
    }
    // Updates run in order, so the replayed events and the status are stored before this one.
    return store.update(async (transaction, model) => {
      if (!isPaired(model) || !isOwnSession(model)) return false;
      const { session, device } = model.paired;
      const isCurrent = reply.serial === device.serial && reply.seq >= (afterSeq ?? 0);
      if (!isCurrent || session.seq < reply.seq) return false;
      if (unconfirmedId && findUnconfirmedId(model) === unconfirmedId) {
        await saveNeverRun(transaction, session, unconfirmedId, 'not_received');
      }
      return true;
    });
  }

  function readLog(): Promise<boolean> {
    queuedReadCount++;
    return enqueueRead(requestReplay).finally(() => queuedReadCount--);
  }

  function readLogInBackground(): void {
    if (isOpen && queuedReadCount === 0) store.runInBackground('reading the patch log', readLog());
  }

  function hasUnsettledWork(): boolean {
    const model = store.getModel();
    const session = model.paired?.session;
    if (!session) return false;
    const isAwaitingEvent = session.command?.status === 'accepted' || session.stops.length > 0;
    return isAwaitingEvent || !state.getState().isLogRead || findUnconfirmedId(model) !== null;
  }

  /** Only stops and status requests are ever repeated. */
  function resendStopsAndReadLog(): void {
    store.getModel().paired?.session.stops.map(createStopCommand).forEach(send);
    readLogInBackground();
  }

  function scheduleRetry(): void {
    if (!isOpen || cancelRetryTimer || !hasUnsettledWork()) return;
    cancelRetryTimer = clock.startTimer(() => {
      cancelRetryTimer = null;
      if (hasUnsettledWork()) resendStopsAndReadLog();
      scheduleRetry();
    }, RETRY_INTERVAL_MS);
  }

  function showProgress({ id, units }: FrameOf<'progress'>): void {
    const { activeBolus } = state.getState();
    if (activeBolus?.id !== id || units < 0 || units > activeBolus.requestedU) return;
    state.setState({ bolusProgressU: units });
  }

  async function storeFrame(frame: Frame): Promise<void> {
    const logState = await store.update(async (transaction, model, nowMs) => {
      if (!isPaired(model) || !isOwnSession(model)) return 'unchanged';
      return applyFrame(transaction, model, frame, nowMs);
    });
    if (!isOpen || logState === 'unchanged') return;
    if (logState !== 'advanced') state.setState({ isLogRead: logState === 'complete' });
    if (logState !== 'complete') readLogInBackground();
  }

  function handleFrame(frame: Frame): void {
    // A `cancel` carries its target's id, so this refusal gives no command's outcome.
    if (frame.evt === 'ack' && frame.err === 'not_paired') return onReplaced();
    if (frame.evt === 'progress') {
      showProgress(frame);
      if (state.getState().pendingCommand?.id !== frame.id) return;
    }
    if (frame.evt === 'status') {
      hasStatus = true;
      cancelSilenceTimer();
      cancelSilenceTimer = clock.startTimer(readLogInBackground, SILENCE_TIMEOUT_MS);
    }
    store.runInBackground(`storing patch frame ${frame.evt}`, storeFrame(frame));
  }

  const channel = await openFrameChannel(adapters, connection, handleFrame);
  const unsubscribe = state.subscribe(scheduleRetry);
  resendStopsAndReadLog();
  scheduleRetry();

  const closed = connection.closed.then(() => {
    isOpen = false;
    unsubscribe();
    cancelSilenceTimer();
    cancelRetryTimer?.();
    return hasStatus;
  });
  return { send, readLog, closed };
}

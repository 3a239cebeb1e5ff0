import { ACK_TIMEOUT_MS } from '../dosing/limits';
import type { PlatformAdapters } from '../platform/types';
import { deriveRecordId } from '../records/recordIds';
import type { RecordTransaction } from '../records/types';
import { SECOND_MS, toIsoTime } from '../units/time';
import type { FrameOf } from './codec';
import { openFrameChannel } from './frameChannel';
import { updateLocalState } from './localState';
import { DISCONNECTED_STATES } from './patchLink';
import { STATUS_TIMEOUT_MS } from './patchProtocol';
import {
  closePatchRecords,
  deleteRemovalEvent,
  markRunningBolusesUnconfirmed,
} from './patchRemoval';
import type { PatchStore } from './patchStore';
import type { PairFailureReason, PairResult } from './types';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const PAIRING_CODE_PATTERN = /^\d{6}$/;

const FAILURE_MESSAGES: Record<PairFailureReason, string> = {
  bluetoothOff: 'Turn on Bluetooth to pair your patch.',
  unauthorized: 'Allow Bluetooth access in your phone’s settings to pair your patch.',
  unreachable: 'Your patch didn’t answer. Hold your phone next to it and try again.',
  invalidCode: 'Enter the 6 digits on your patch.',
  wrongCode: 'That code doesn’t match this patch. Check it and try again.',
  locked: 'Too many wrong codes. Wait a minute, then try again.',
  patchEnded: 'This patch has been deactivated. Use a new one.',
  alreadyPaired: 'Remove your current patch before you pair another.',
};

type PairingAdapters = Pick<PlatformAdapters, 'bluetooth' | 'clock' | 'logger' | 'createUuid'>;

interface Handshake {
  hwAddress: string;
  controllerId: string;
  status: FrameOf<'status'>;
}

function createFailure(reason: PairFailureReason): PairResult {
  return { outcome: 'failed', reason, message: FAILURE_MESSAGES[reason] };
}

async function confirmCode(
  adapters: PairingAdapters,
  hwAddress: string,
  pairingCode: string,
): Promise<Handshake | PairFailureReason> {
  const abortController = new AbortController();
  const cancelTimer = adapters.clock.startTimer(() => abortController.abort(), CONNECT_TIMEOUT_MS);
  const connection = await adapters.bluetooth
    .connect(hwAddress, abortController.signal)
    .finally(cancelTimer);
  try {
    const channel = await openFrameChannel(adapters, connection);
    const controllerId = adapters.createUuid();
    const ack = await channel.request(
      { cmd: 'pair', id: controllerId, pairingCode },
      ACK_TIMEOUT_MS,
    );
    if (ack?.evt !== 'ack') return 'unreachable';
    if (ack.err === 'wrong_code') return 'wrongCode';
    if (!ack.ok) return ack.err === 'locked' ? 'locked' : 'unreachable';

    const request = { cmd: 'status', id: adapters.createUuid(), controllerId } as const;
    const status = await channel.request(request, STATUS_TIMEOUT_MS);
    if (status?.evt !== 'status') return 'unreachable';
    return status.state === 'deactivated' ? 'patchEnded' : { hwAddress, controllerId, status };
  } finally {
    await connection.disconnect();
  }
}

/** Starts at `seq` 0, so the whole log is replayed onto any records that were restored. */
async function saveSession(transaction: RecordTransaction, handshake: Handshake, nowMs: number) {
  const { hwAddress, controllerId, status } = handshake;
  const id = deriveRecordId('patch', transaction.accountId, status.serial);
  const stored = await transaction.getRecord('devices', id);
  const activatedAt = stored?.activatedAt ?? toIsoTime(nowMs - status.uptimeSec * SECOND_MS);

  // A restored patch has no local session, so nothing has ended its records yet.
  const filter = { where: { kind: 'patch' }, isNewestFirst: true, limit: 1 };
  const [previous] = await transaction.listRecords('devices', filter);
  if (previous && previous.id !== id) await closePatchRecords(transaction, previous, nowMs);

  // The latest `pairedAt` identifies the current patch, also after the clock was set back.
  const pairedAtMs = Math.max(nowMs, previous ? Date.parse(previous.pairedAt) + 1 : 0);
  const device = await transaction.saveRecord('devices', {
    id,
    kind: 'patch',
    hwAddress,
    serial: status.serial,
    pairedAt: toIsoTime(pairedAtMs),
    state: 'pairing',
    reservoirU: status.reservoir,
    batteryPct: status.battery,
    activatedAt,
    lastSeenAt: toIsoTime(nowMs),
  });
  await deleteRemovalEvent(transaction, device);
  await markRunningBolusesUnconfirmed(transaction, device);
  await updateLocalState(transaction, {
    session: {
      deviceId: id,
      controllerId,
      seq: 0,
      uptimeSec: status.uptimeSec,
      hasReplayedLog: false,
      command: null,
      stops: [],
      failure: null,
    },
  });
}

export async function pairPatch(
  adapters: PairingAdapters,
  store: PatchStore,
  hwAddress: string,
  typedCode: string,
): Promise<PairResult> {
  const pairingCode = typedCode.replace(/[\s-]/g, '');
  const { patch, connection, bluetoothState } = store.state.getState();
  const isTakingBack = connection === 'replaced' && patch?.hwAddress === hwAddress;
  const radioState = DISCONNECTED_STATES[bluetoothState];
  if (patch && !isTakingBack) return createFailure('alreadyPaired');
  if (!PAIRING_CODE_PATTERN.test(pairingCode)) return createFailure('invalidCode');
  if (radioState !== 'connecting') return createFailure(radioState);

  const handshake = await confirmCode(adapters, hwAddress, pairingCode).catch((error: unknown) => {
    adapters.logger.logError('pairing connection failed', error);
    return 'unreachable' as const;
  });
  if (typeof handshake === 'string') return createFailure(handshake);

  await store.update((transaction, _model, nowMs) => saveSession(transaction, handshake, nowMs));
  // The patch is paired even if this times out. Commands stay blocked until the log is read.
  await store.waitUntil((state) => state.isLogRead, CONNECT_TIMEOUT_MS);
  return { outcome: 'paired', isTakeOver: handshake.status.state !== 'pairing' };
}

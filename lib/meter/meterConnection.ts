import type { BluetoothConnection, PlatformAdapters, ScannedDevice } from '../platform/types';
import type { RecordStore } from '../records/types';
import { SECOND_MS } from '../units/time';
import { readPairedMeter, saveDownload, savePairedMeter } from './meterRecords';
import {
  BOND_TIMEOUT_MS,
  MeterSession,
  MeterTimeoutError,
  type MeterDownload,
} from './meterSession';
import type { DownloadTiming } from './readingTimes';
import { createStorageFailureNotice, type StorageFailureNotice } from './storageFailureNotice';
import type { MeterPairingResult, MeterState } from './types';

export interface MeterDependencies {
  adapters: Pick<PlatformAdapters, 'bluetooth' | 'clock' | 'logger' | 'notifications'>;
  records: RecordStore;
}

type StatusListener = (
  status: Partial<Pick<MeterState, 'connectionStatus' | 'hasDownloadFailed'>>,
) => void;

export const RECONNECT_DELAY_MS = 5 * SECOND_MS;

function createTiming(
  { clock }: MeterDependencies['adapters'],
  clockSkewMs: number | null,
  isFirstDownload: boolean,
): DownloadTiming {
  return {
    receivedAtMs: clock.getTimeMs(),
    utcOffsetMin: clock.getUtcOffsetMin(),
    clockSkewMs,
    isFirstDownload,
  };
}

/** Runs `task` on a new connection, which ends when the task does or when `signal` aborts. */
async function runSession<Result>(
  adapters: MeterDependencies['adapters'],
  connection: BluetoothConnection,
  signal: AbortSignal,
  task: (session: MeterSession) => Promise<Result>,
): Promise<Result> {
  const disconnect = () =>
    connection
      .disconnect()
      .catch((error) => adapters.logger.logError('meter disconnect failed', error));
  signal.addEventListener('abort', disconnect);
  if (signal.aborted) await disconnect();
  try {
    return await task(new MeterSession(connection, adapters));
  } finally {
    signal.removeEventListener('abort', disconnect);
    await disconnect();
  }
}

async function connectWithTimeout(
  { bluetooth, clock }: MeterDependencies['adapters'],
  hwAddress: string,
  signal: AbortSignal,
): Promise<BluetoothConnection> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const cancelTimer = clock.startTimer(abort, BOND_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    return await bluetooth.connect(hwAddress, controller.signal);
  } catch (error) {
    if (controller.signal.aborted)
      throw new MeterTimeoutError(`connect exceeded ${BOND_TIMEOUT_MS} ms`);
    throw error;
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abort);
  }
}

/** Stores the meter only with a complete first download, so every later download is an ordinary one. */
export async function runPairing(
  { adapters, records }: MeterDependencies,
  { hwAddress, name }: ScannedDevice,
  signal: AbortSignal,
): Promise<MeterPairingResult> {
  async function downloadMemory(session: MeterSession): Promise<MeterPairingResult> {
    if (!session.isSupported()) return { isPaired: false, failure: 'unsupported' };
    await session.subscribe();
    const serial = (await session.readSerial()) ?? hwAddress;
    const clockSkewMs = await session.readClockSkewMs();
    const download = await session.download(null);
    if (!download.isComplete) throw new Error('first download ended without a RACP success');

    const timing = createTiming(adapters, clockSkewMs, true);
    const readingCount = await records.transact(async (transaction) => {
      await savePairedMeter(transaction, { hwAddress, serial, name }, timing.receivedAtMs);
      return saveDownload(transaction, download, timing);
    });
    return { isPaired: true, readingCount };
  }

  try {
    const connection = await connectWithTimeout(adapters, hwAddress, signal);
    return await runSession(adapters, connection, signal, downloadMemory);
  } catch (error) {
    if (signal.aborted) return { isPaired: false, failure: 'cancelled' };
    adapters.logger.logError('meter pairing failed', error);
    return {
      isPaired: false,
      failure: error instanceof MeterTimeoutError ? 'timeout' : 'connection_failed',
    };
  }
}

/** Downloads the new records, then stores unsolicited ones until the meter disconnects. */
async function receiveReadings(
  { adapters, records }: MeterDependencies,
  session: MeterSession,
  failureNotice: StorageFailureNotice,
  onStatus: StatusListener,
): Promise<void> {
  onStatus({ connectionStatus: 'connected' });
  await session.subscribe();
  const clockSkewMs = await session.readClockSkewMs();
  const cursor = (await readPairedMeter(records))?.cursor ?? null;

  async function storeDownload(download: MeterDownload) {
    try {
      await records.transact((transaction) =>
        saveDownload(transaction, download, createTiming(adapters, clockSkewMs, false)),
      );
    } catch (error) {
      failureNotice.show(download.records, cursor);
      throw error;
    }
  }

  const download = await session.download(cursor);
  await storeDownload(download);
  if (!download.isComplete) throw new Error('download ended without a RACP success');
  failureNotice.cancel();
  onStatus({ hasDownloadFailed: false });

  for (let batch = await session.waitForRecords(); batch; batch = await session.waitForRecords()) {
    await storeDownload({ records: batch, isComplete: false });
  }
}

function waitForReconnect(
  { clock }: MeterDependencies['adapters'],
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const finish = () => {
      cancelTimer();
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const cancelTimer = clock.startTimer(finish, RECONNECT_DELAY_MS);
    signal.addEventListener('abort', finish);
  });
}

/** Keeps a connection pending, and downloads whenever the meter appears, until `signal` aborts. */
export async function runConnectionLoop(
  dependencies: MeterDependencies,
  hwAddress: string,
  signal: AbortSignal,
  onStatus: StatusListener,
): Promise<void> {
  const { adapters } = dependencies;
  const failureNotice = createStorageFailureNotice(adapters);
  let failureCount = 0;
  while (!signal.aborted) {
    onStatus({ connectionStatus: 'waiting' });
    let connection: BluetoothConnection | null = null;
    try {
      connection = await adapters.bluetooth.connect(hwAddress, signal);
      await runSession(adapters, connection, signal, (session) =>
        receiveReadings(dependencies, session, failureNotice, onStatus),
      );
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      adapters.logger.logError('meter connection failed', error);
      onStatus({ connectionStatus: 'waiting', ...(connection && { hasDownloadFailed: true }) });
      failureCount += 1;
      // The first retry needs no timer, which would not fire in a suspended app.
      if (failureCount > 1) await waitForReconnect(adapters, signal);
    }
  }
}

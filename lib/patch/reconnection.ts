import type { BluetoothConnection, PlatformAdapters } from '../platform/types';
import { SECOND_MS } from '../units/time';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

export interface Reconnection {
  /** Skips the wait after a failed attempt. */
  retryNow(): void;
  /** Aborts the attempt or ends the connection. */
  stop(): void;
}

/**
 * Keeps a device connected. `serve` resolves when its connection has ended, to whether the device
 * answered on it. After such a connection the next attempt starts without a timer, since iOS wakes
 * a suspended app for a pending connection but not for a timer.
 */
export function startReconnection(
  { bluetooth, clock, logger }: Pick<PlatformAdapters, 'bluetooth' | 'clock' | 'logger'>,
  hwAddress: string,
  serve: (connection: BluetoothConnection) => Promise<boolean>,
): Reconnection {
  const abortController = new AbortController();
  const { signal } = abortController;
  let connection: BluetoothConnection | null = null;
  let endWait = () => {};

  async function disconnect(): Promise<void> {
    await connection?.disconnect().catch((error) => logger.logError('disconnect failed', error));
    connection = null;
  }

  async function attemptConnection(): Promise<boolean> {
    try {
      connection = await bluetooth.connect(hwAddress, signal);
      return !signal.aborted && (await serve(connection));
    } catch (error) {
      if (!signal.aborted) logger.logError('patch connection failed', error);
      return false;
    } finally {
      await disconnect();
    }
  }

  function waitForRetry(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(resolve, delayMs);
      endWait = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  async function runAttempts(): Promise<void> {
    let delayMs = FIRST_RETRY_DELAY_MS;
    while (!signal.aborted) {
      if (await attemptConnection()) {
        delayMs = FIRST_RETRY_DELAY_MS;
      } else if (!signal.aborted) {
        await waitForRetry(delayMs);
        delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
      }
    }
  }

  void runAttempts();
  return {
    retryNow: () => endWait(),
    stop() {
      abortController.abort();
      endWait();
      void disconnect();
    },
  };
}

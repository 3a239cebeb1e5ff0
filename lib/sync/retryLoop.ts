import { calculateBackoffMs } from '../api/timers';
import type { Clock } from '../platform/types';

interface RetryLoopOptions {
  clock: Clock;
  maxBackoffMs: number;
  /** A rejection schedules a retry. */
  runTask(signal: AbortSignal): Promise<void>;
  onError(error: unknown): void;
}

export interface RetryLoop {
  /** Runs the task now, or again after the current run. During a backoff it waits for the retry. */
  requestRun(): void;
  /** Resets the backoff, aborts the current run and starts another. Resolves when that ends. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs an idempotent task, one run at a time, and retries it with capped backoff and jitter. */
export function createRetryLoop(options: RetryLoopOptions): RetryLoop {
  const { clock } = options;
  let currentRun: Promise<void> | null = null;
  let controller = new AbortController();
  let backoff: { retryAtMs: number; cancelTimer(): void } | null = null;
  let failureCount = 0;
  let isRunRequested = false;
  let isStopped = false;

  function clearBackoff() {
    backoff?.cancelTimer();
    backoff = null;
  }

  function scheduleRetry() {
    failureCount += 1;
    const delayMs = calculateBackoffMs(failureCount, options.maxBackoffMs);
    const cancelTimer = clock.startTimer(() => void startRun(), delayMs);
    backoff = { retryAtMs: clock.getTimeMs() + delayMs, cancelTimer };
  }

  async function runWhileRequested() {
    do {
      isRunRequested = false;
      controller = new AbortController();
      try {
        await options.runTask(controller.signal);
        failureCount = 0;
      } catch (error) {
        if (controller.signal.aborted) continue;
        scheduleRetry();
        options.onError(error);
        break;
      }
    } while (isRunRequested && !isStopped);
    currentRun = null;
  }

  async function startRun() {
    if (isStopped) return;
    clearBackoff();
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    await currentRun;
  }

  return {
    requestRun() {
      // The retry's timer does not fire while the app is suspended, so its time is checked too.
      if (!backoff || clock.getTimeMs() >= backoff.retryAtMs) void startRun();
    },
    restart() {
      failureCount = 0;
      controller.abort();
      return startRun();
    },
    async stop() {
      isStopped = true;
      clearBackoff();
      controller.abort();
      await currentRun;
    },
  };
}

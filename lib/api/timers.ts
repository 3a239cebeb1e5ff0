/** Calls back once after `delayMs` and returns a function that cancels the timer. */
export type StartTimer = (callback: () => void, delayMs: number) => () => void;

export const startSystemTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

const BASE_BACKOFF_MS = 1000;

/** Returns a random delay from half to all of 1 s, 2 s, 4 s and so on, up to `maxDelayMs`. */
export function calculateBackoffMs(failureCount: number, maxDelayMs: number): number {
  const ceilingMs = Math.min(maxDelayMs, BASE_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + Math.random())) / 2);
}

import { setImmediate } from 'node:timers';

import type { Clock } from '../../lib/platform/types';

interface Timer {
  dueElapsedMs: number;
  callback: () => void;
}

/** Lets every promise that is ready run to completion, under Jest's fake timers too. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock for tests, which moves only when it is advanced. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  utcOffsetMin = 0;
  private elapsedMs = 0;
  private timers: Timer[] = [];

  constructor(private startTimeMs = Date.parse('2026-03-02T12:00:00Z')) {}

  getTimeMs(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  /** Time since construction, which `shiftWallClock` does not affect. */
  getElapsedMs(): number {
    return this.elapsedMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getUtcOffsetMin(): number {
    return this.utcOffsetMin;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueElapsedMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers.push(timer);
    return () => this.removeTimer(timer);
  }

  /** Changes the time of day as a user would. No time passes and no timer fires. */
  shiftWallClock(offsetMs: number): void {
    this.startTimeMs += offsetMs;
  }

  /** Fires the timers that fall due, in order, and flushes promises after each. */
  async advance(durationMs: number): Promise<void> {
    const endElapsedMs = this.elapsedMs + durationMs;
    await flushPromises();
    for (let timer = this.findNextTimer(); timer; timer = this.findNextTimer()) {
      if (timer.dueElapsedMs > endElapsedMs) break;
      this.removeTimer(timer);
      this.elapsedMs = timer.dueElapsedMs;
      timer.callback();
      await flushPromises();
    }
    this.elapsedMs = endElapsedMs;
  }

  private findNextTimer(): Timer | undefined {
    return this.timers.reduce<Timer | undefined>(
      (next, timer) => (!next || timer.dueElapsedMs < next.dueElapsedMs ? timer : next),
      undefined,
    );
  }

  private removeTimer(timer: Timer): void {
    this.timers = this.timers.filter((other) => other !== timer);
  }
}

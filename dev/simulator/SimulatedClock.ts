import { tzOffset } from '@date-fns/tz';
import type { StoreApi } from 'zustand/vanilla';

import { systemClock } from '../../lib/platform/native/clock';
import type { Clock, Unsubscribe } from '../../lib/platform/types';
import type { SimulatorSettings } from './simulatorSettings';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
  cancelSystemTimer: Unsubscribe;
}

/** Runs in real time, and can be advanced. Devices use it as it is; the app uses `phoneClock`. */
export class SimulatedClock implements Clock {
  private readonly timers = new Set<Timer>();
  /** Set while `advance` fires a timer, which must see its own due time. */
  private firingTimeMs: number | null = null;

  /** The same timers, with a time of day that the simulated user can change. */
  readonly phoneClock: Clock = {
    getTimeMs: () => this.getTimeMs() + this.settings.getState().phoneClockShiftMs,
    getTimeZone: () => this.getTimeZone(),
    getUtcOffsetMin: () => this.getUtcOffsetMin(),
    startTimer: (callback, delayMs) => this.startTimer(callback, delayMs),
  };

  constructor(private readonly settings: StoreApi<SimulatorSettings>) {}

  getTimeMs(): number {
    return this.firingTimeMs ?? systemClock.getTimeMs() + this.settings.getState().advancedMs;
  }

  getTimeZone(): string {
    return this.settings.getState().timeZone ?? systemClock.getTimeZone();
  }

  getUtcOffsetMin(): number {
    const { timeZone } = this.settings.getState();
    return timeZone
      ? tzOffset(timeZone, new Date(this.getTimeMs()))
      : systemClock.getUtcOffsetMin();
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueTimeMs: this.getTimeMs() + delayMs, callback, cancelSystemTimer() {} };
    this.timers.add(timer);
    this.armTimer(timer);
    return () => this.removeTimer(timer);
  }

  /** Fires the timers that fall due, in order and synchronously. */
  advance(durationMs: number): void {
    const endTimeMs = this.getTimeMs() + durationMs;
    for (let timer = this.findDue(endTimeMs); timer; timer = this.findDue(endTimeMs)) {
      this.firingTimeMs = Math.max(timer.dueTimeMs, this.getTimeMs());
      this.fireTimer(timer);
    }
    this.firingTimeMs = null;
    this.settings.setState(({ advancedMs }) => ({ advancedMs: advancedMs + durationMs }));
    this.timers.forEach((timer) => this.armTimer(timer));
  }

  private findDue(endTimeMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueTimeMs <= endTimeMs)
      .sort((left, right) => left.dueTimeMs - right.dueTimeMs)[0];
  }

  private armTimer(timer: Timer): void {
    timer.cancelSystemTimer();
    const delayMs = timer.dueTimeMs - this.getTimeMs();
    timer.cancelSystemTimer = systemClock.startTimer(() => this.fireTimer(timer), delayMs);
  }

  private fireTimer(timer: Timer): void {
    this.removeTimer(timer);
    timer.callback();
  }

  private removeTimer(timer: Timer): void {
    timer.cancelSystemTimer();
    this.timers.delete(timer);
  }
}

const PULSE_MILLIUNITS = 50;
const PULSE_INTERVAL_SEC = 2;
const HOUR_SEC = 3600;
const LIFETIME_SEC = 72 * HOUR_SEC;

export type StopReason = 'occluded' | 'expired' | 'empty' | 'deactivated';
export type Frame = Record<string, unknown>;

export interface PumpSegment {
  startHour: number;
  rateUh: number;
}

export interface BolusDelivery {
  id: string;
  startSec: number;
  requestedMilliunits: number;
  deliveredMilliunits: number;
  isFinished: boolean;
}

/** Plain JSON. Times are whole seconds of uptime. */
export interface PumpState {
  uptimeSec: number;
  reservoirMilliunits: number;
  pulsesPerInterval: number;
  /** `localOffsetSec` added to the uptime gives the patch's local time. */
  program: { segments: PumpSegment[]; localOffsetSec: number } | null;
  temp: { id: string; percent: number; endSec: number } | null;
  isSuspended: boolean;
  stopReason: StopReason | null;
  /** What was really delivered, which is kept apart from the events that report it. */
  boluses: BolusDelivery[];
  basalMilliunits: number;
  events: Frame[];
  /** Replaces the amount in the next `delivered` event. */
  falseReportU: number | null;
}

export function createPumpState(reservoirU: number): PumpState {
  return {
    uptimeSec: 0,
    reservoirMilliunits: reservoirU * 1000,
    pulsesPerInterval: 1,
    program: null,
    temp: null,
    isSuspended: false,
    stopReason: null,
    boluses: [],
    basalMilliunits: 0,
    events: [],
    falseReportU: null,
  };
}

/** The patch's motor, reservoir and event log. */
export class PumpModel {
  constructor(readonly state: PumpState) {}

  getRunningBolus(): BolusDelivery | null {
    const bolus = this.state.boluses.at(-1);
    return bolus && !bolus.isFinished ? bolus : null;
  }

  getMode(): StopReason | 'suspended' | 'active' | 'pairing' {
    const { stopReason, isSuspended, program } = this.state;
    return stopReason ?? (isSuspended ? 'suspended' : program ? 'active' : 'pairing');
  }

  getRateUh(): number {
    const { program, temp, uptimeSec } = this.state;
    if (!program || this.getMode() !== 'active') return 0;
    const hour = Math.floor((uptimeSec + program.localOffsetSec) / HOUR_SEC) % 24;
    const segment = program.segments.filter(({ startHour }) => startHour <= hour).at(-1);
    return ((segment?.rateUh ?? 0) * (temp?.percent ?? 100)) / 100;
  }

  /** Returns the next uptime at which the rate or the state changes without a command. */
  getNextChangeSec(): number {
    const { uptimeSec, program, temp, stopReason, reservoirMilliunits } = this.state;
    if (stopReason) return Infinity;
    const bolus = this.getRunningBolus();
    const milliunitsPerSec = (this.getRateUh() * 1000) / HOUR_SEC;
    const delaysSec = [
      LIFETIME_SEC - uptimeSec,
      temp ? temp.endSec - uptimeSec : Infinity,
      program ? HOUR_SEC - ((uptimeSec + program.localOffsetSec) % HOUR_SEC) : Infinity,
      bolus ? PULSE_INTERVAL_SEC - ((uptimeSec - bolus.startSec) % PULSE_INTERVAL_SEC) : Infinity,
      milliunitsPerSec > 0 ? Math.ceil(reservoirMilliunits / milliunitsPerSec) : Infinity,
    ];
    return uptimeSec + Math.max(1, Math.min(...delaysSec));
  }

  /** Steps from change to change, so that a jump of days takes few steps. */
  advanceTo(targetSec: number): void {
    const { state } = this;
    while (state.uptimeSec < targetSec) {
      const nextSec = Math.min(targetSec, this.getNextChangeSec());
      const dueMilliunits = (this.getRateUh() * 1000 * (nextSec - state.uptimeSec)) / HOUR_SEC;
      const basalMilliunits = Math.min(dueMilliunits, state.reservoirMilliunits);
      state.basalMilliunits += basalMilliunits;
      state.reservoirMilliunits -= basalMilliunits;
      state.uptimeSec = nextSec;
      if (state.stopReason) continue;

      this.deliverDuePulses();
      if (state.temp && nextSec >= state.temp.endSec) this.endTemp();
      if (state.reservoirMilliunits <= 0) this.stop('empty');
      else if (nextSec >= LIFETIME_SEC) this.stop('expired');
    }
  }

  logEvent(evt: string, fields: Frame): void {
    const { events, uptimeSec } = this.state;
    events.push({ evt, ...fields, seq: events.length + 1, uptimeSec });
  }

  startBolus(id: string, units: number): void {
    this.state.boluses.push({
      id,
      startSec: this.state.uptimeSec,
      requestedMilliunits: Math.round(units * 1000),
      deliveredMilliunits: 0,
      isFinished: false,
    });
    this.logEvent('bolus_started', { id, units });
  }

  endBolus(reason?: string): void {
    const bolus = this.getRunningBolus();
    if (!bolus) return;
    bolus.isFinished = true;
    const units = this.state.falseReportU ?? bolus.deliveredMilliunits / 1000;
    this.state.falseReportU = null;
    this.logEvent('delivered', { id: bolus.id, units, reason });
  }

  startTemp(id: string, percent: number, minutes: number): void {
    this.endTemp('replaced');
    this.state.temp = { id, percent, endSec: this.state.uptimeSec + minutes * 60 };
    this.logEvent('temp_started', { id, percent, minutes });
  }

  endTemp(reason?: string): void {
    if (!this.state.temp) return;
    this.logEvent('temp_ended', { id: this.state.temp.id, reason });
    this.state.temp = null;
  }

  suspend(id: string): void {
    this.endBolus('suspended');
    this.endTemp('suspended');
    this.state.isSuspended = true;
    this.logEvent('suspended', { id });
  }

  /** Ends delivery for good. Only a deactivation can follow another stop. */
  stop(reason: StopReason, id?: string): void {
    if (this.state.stopReason && reason !== 'deactivated') return;
    this.endBolus(reason);
    this.endTemp(reason);
    this.state.stopReason = reason;
    this.logEvent('stopped', { id, reason });
  }

  private deliverDuePulses(): void {
    const { state } = this;
    const bolus = this.getRunningBolus();
    if (!bolus || (state.uptimeSec - bolus.startSec) % PULSE_INTERVAL_SEC !== 0) return;
    for (let pulseCount = 0; pulseCount < state.pulsesPerInterval; pulseCount++) {
      if (state.reservoirMilliunits < PULSE_MILLIUNITS) {
        state.reservoirMilliunits = 0;
        return;
      }
      state.reservoirMilliunits -= PULSE_MILLIUNITS;
      bolus.deliveredMilliunits += PULSE_MILLIUNITS;
      if (bolus.deliveredMilliunits >= bolus.requestedMilliunits) return this.endBolus();
    }
  }
}

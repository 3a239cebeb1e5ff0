import { executeCommand } from './pumpCommands';
import { createPumpState, PumpModel, type Frame, type PumpState } from './PumpModel';

const MAX_WRONG_CODE_COUNT = 5;
const PAIRING_LOCK_MS = 60_000;
const BATTERY_PERCENT_PER_SEC = 60 / (72 * 3600);

export interface FakePatchOptions {
  serial?: string;
  pairingCode?: string;
  reservoirU?: number;
}

/** Everything that the patch remembers, as plain JSON. */
export interface FakePatchSnapshot {
  serial: string;
  pairingCode: string;
  controllerId: string | null;
  /** When it was first paired, which starts its uptime. */
  activatedAtMs: number | null;
  wrongCodeCount: number;
  lockedUntilMs: number | null;
  /** The `err` of each answered id, or null for one that ran. */
  errorsById: Record<string, string | null>;
  pump: PumpState;
}

export function createSnapshot(options: FakePatchOptions): FakePatchSnapshot {
  return {
    serial: options.serial ?? 'KP-7F3A',
    pairingCode: options.pairingCode ?? '482913',
    controllerId: null,
    activatedAtMs: null,
    wrongCodeCount: 0,
    lockedUntilMs: null,
    errorsById: {},
    pump: createPumpState(options.reservoirU ?? 100),
  };
}

function createAck(id: string, err: string | null): Frame {
  return err ? { ack: id, ok: false, err } : { ack: id, ok: true };
}

/** The patch's side of the protocol: pairing, one answer for each id, status and replay. */
export class PatchFirmware {
  readonly pump: PumpModel;

  constructor(readonly memory: FakePatchSnapshot) {
    this.pump = new PumpModel(memory.pump);
  }

  advanceTo(timeMs: number): void {
    const { activatedAtMs } = this.memory;
    if (activatedAtMs !== null) this.pump.advanceTo(Math.floor((timeMs - activatedAtMs) / 1000));
  }

  createStatus(id?: string): Frame {
    const { reservoirMilliunits, uptimeSec, events } = this.pump.state;
    return {
      evt: 'status',
      id,
      serial: this.memory.serial,
      reservoir: Math.floor(reservoirMilliunits / 10) / 100,
      battery: Math.max(0, Math.round(100 - uptimeSec * BATTERY_PERCENT_PER_SEC)),
      state: this.pump.getMode(),
      rate: this.pump.getRateUh(),
      seq: events.length,
      uptimeSec,
    };
  }

  /** Returns the direct replies. The caller sends the events that the command has logged. */
  handleCommand(command: Frame, timeMs: number): Frame[] {
    const { memory, pump } = this;
    const id = String(command.id);
    if (command.cmd === 'pair') return [this.answerOnce(id, () => this.pair(id, command, timeMs))];
    if (!memory.controllerId || command.controllerId !== memory.controllerId) {
      return [createAck(id, 'not_paired')];
    }
    if (command.cmd === 'status') {
      const { afterSeq } = command;
      const replayedEvents = typeof afterSeq === 'number' ? pump.state.events.slice(afterSeq) : [];
      return [...replayedEvents, this.createStatus(id)];
    }
    if (command.cmd === 'cancel') {
      const endEvents = pump.state.events.filter(
        (event) => event.id === id && (event.evt === 'delivered' || event.evt === 'temp_ended'),
      );
      if (pump.getRunningBolus()?.id === id) pump.endBolus('cancelled');
      if (pump.state.temp?.id === id) pump.endTemp('cancelled');
      return endEvents;
    }
    return [this.answerOnce(id, () => executeCommand(pump, id, command))];
  }

  /** Runs `execute` for a new id only. A repeated id gets its first answer again. */
  answerOnce(id: string, execute: () => string | null): Frame {
    const { errorsById } = this.memory;
    if (!(id in errorsById)) errorsById[id] = execute();
    return createAck(id, errorsById[id] ?? null);
  }

  private pair(id: string, command: Frame, timeMs: number): string | null {
    const { memory } = this;
    if (memory.lockedUntilMs !== null && timeMs < memory.lockedUntilMs) return 'locked';
    if (command.pairingCode !== memory.pairingCode) {
      memory.wrongCodeCount = (memory.wrongCodeCount + 1) % MAX_WRONG_CODE_COUNT;
      if (memory.wrongCodeCount > 0) return 'wrong_code';
      memory.lockedUntilMs = timeMs + PAIRING_LOCK_MS;
      return 'locked';
    }
    memory.wrongCodeCount = 0;
    memory.controllerId = id;
    memory.activatedAtMs ??= timeMs;
    return null;
  }
}

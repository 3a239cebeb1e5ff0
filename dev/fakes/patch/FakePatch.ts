import type { Clock } from '../../../lib/platform/types';
import type { FakeCentral, FakePeripheral, FakePeripheralConnection } from '../FakePeripheral';
import { Listeners } from '../Listeners';
import {
  createSnapshot,
  PatchFirmware,
  type FakePatchOptions,
  type FakePatchSnapshot,
} from './PatchFirmware';
import { COMMAND_CHARACTERISTIC, EVENT_CHARACTERISTIC, PatchPort, SERVICE_UUID } from './PatchPort';
import type { Frame } from './PumpModel';

export type { FakePatchSnapshot };

const STATUS_INTERVAL_SEC = 60;

/** With `getElapsedMs`, a change of the phone's time of day does not affect the patch. */
type PatchClock = Pick<Clock, 'getTimeMs' | 'startTimer'> & { getElapsedMs?(): number };

type CommandFault =
  { type: 'dropAck' | 'dropCommand' | 'delayAck'; durationMs: number } | { type: 'reject' };

/** A patch at the byte level. It shares no logic with lib/, so that it can expose faults there. */
export class FakePatch implements FakePeripheral {
  readonly serviceUuid = SERVICE_UUID;
  /** Returns how many copies of a frame arrive: 0 loses it and 2 repeats it. */
  countCopies: (frame: Frame, direction: 'toPatch' | 'toPhone') => number = () => 1;
  /** Returns the chunk size for the next frame to the phone, at most `maxSize`. */
  chooseChunkSize: (maxSize: number) => number = (maxSize) => maxSize;
  private readonly firmware: PatchFirmware;
  private readonly ports = new Set<PatchPort>();
  private readonly changes = new Listeners();
  private isInRange = true;
  private nextFault: CommandFault | null = null;
  private sentEventCount: number;
  private nextStatusSec = 0;
  private cancelTimer = () => {};

  /** Calls the listener after every change, so it also tells when to save a snapshot. */
  readonly subscribe = this.changes.subscribe;

  /** Pass `snapshot`, from `toSnapshot`, to restore a patch. */
  constructor(
    private readonly clock: PatchClock,
    options: FakePatchOptions & { snapshot?: FakePatchSnapshot } = {},
  ) {
    this.firmware = new PatchFirmware(options.snapshot ?? createSnapshot(options));
    this.sentEventCount = this.firmware.pump.state.events.length;
  }

  get hwAddress(): string {
    return `patch:${this.firmware.memory.serial}`;
  }

  get name(): string {
    return `Patch ${this.firmware.memory.serial.slice(-4)}`;
  }

  get pairingCode(): string {
    return this.firmware.memory.pairingCode;
  }

  /** Returns the present truth, without sending anything. */
  inspect() {
    const { pump, memory } = this.firmware;
    this.firmware.advanceTo(this.getTimeMs());
    return {
      ...pump.state,
      isPaired: memory.controllerId !== null,
      mode: pump.getMode(),
      rateUh: pump.getRateUh(),
      reservoirU: pump.state.reservoirMilliunits / 1000,
    };
  }

  toSnapshot(): FakePatchSnapshot {
    return JSON.parse(JSON.stringify(this.firmware.memory)) as FakePatchSnapshot;
  }

  /** The next command other than a status runs; then the link fails, before any answer. */
  dropNextAck(outageMs = 30_000): void {
    this.nextFault = { type: 'dropAck', durationMs: outageMs };
  }

  /** The link fails before the next command other than a status arrives. */
  dropNextCommand(outageMs = 30_000): void {
    this.nextFault = { type: 'dropCommand', durationMs: outageMs };
  }

  /** Holds the next ack and, to keep the order, everything after it. */
  delayNextAck(delayMs = 12_000): void {
    this.nextFault = { type: 'delayAck', durationMs: delayMs };
  }

  rejectNextCommand(): void {
    this.nextFault = { type: 'reject' };
  }

  /** Makes the next `delivered` event report `units`, whatever went in. */
  falsifyNextReport(units: number): void {
    this.firmware.pump.state.falseReportU = units;
  }

  /** Disarms the next command's fault and returns into range. */
  clearFaults(): void {
    this.nextFault = null;
    this.setInRange(true);
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.ports.forEach((port) => port.central.disconnect());
    if (!isInRange) this.ports.clear();
    this.changes.emit();
  }

  occlude(): void {
    this.update(() => this.firmware.pump.stop('occluded'));
  }

  /** Expires the patch now, without moving the clock. */
  expire(): void {
    this.update(() => this.firmware.pump.stop('expired'));
  }

  /** Drains the reservoir to `reservoirU`. At 0 the patch stops. */
  setReservoir(reservoirU: number): void {
    this.update(() => {
      this.firmware.pump.state.reservoirMilliunits = reservoirU * 1000;
      if (reservoirU <= 0) this.firmware.pump.stop('empty');
      this.nextStatusSec = 0;
    });
  }

  /** Multiplies the bolus speed of 0.05 U every 2 s by a whole `factor`. */
  setDeliverySpeed(factor: number): void {
    this.update(() => (this.firmware.pump.state.pulsesPerInterval = factor));
  }

  /** Sends `text` as it is, with no newline added. */
  sendRawText(text: string): void {
    this.ports.forEach((port) => port.send(text));
  }

  listCharacteristics() {
    return [COMMAND_CHARACTERISTIC, EVENT_CHARACTERISTIC];
  }

  isAdvertising(): boolean {
    return this.isInRange;
  }

  acceptConnection(central: FakeCentral): FakePeripheralConnection {
    // Events logged while nobody listened are sent only in a replay.
    this.update();
    const port = new PatchPort(central);
    this.ports.add(port);
    return {
      read: () => new Uint8Array(),
      write: (_characteristic, bytes) => {
        for (const command of port.receive(bytes)) {
          const copyCount = this.countCopies(command, 'toPatch');
          for (let index = 0; index < copyCount; index++) this.receiveCommand(port, command);
        }
      },
      close: () => void this.ports.delete(port),
    };
  }

  private getTimeMs(): number {
    return this.clock.getElapsedMs?.() ?? this.clock.getTimeMs();
  }

  private receiveCommand(port: PatchPort, command: Frame): void {
    if (!this.ports.has(port)) return;
    const fault = command.cmd === 'status' ? null : this.nextFault;
    if (fault) this.nextFault = null;
    if (fault?.type === 'delayAck') {
      port.hold();
      this.clock.startTimer(() => port.release(), fault.durationMs);
    } else if (fault && fault.type !== 'reject') {
      this.setInRange(false);
      this.clock.startTimer(() => this.setInRange(true), fault.durationMs);
      if (fault.type === 'dropCommand') return;
    }
    this.update(() => {
      const replies =
        fault?.type === 'reject'
          ? [this.firmware.answerOnce(String(command.id), () => 'fault')]
          : this.firmware.handleCommand(command, this.getTimeMs());
      port.controllerId = command.controllerId;
      if (this.ports.has(port)) replies.forEach((reply) => this.sendFrame(port, reply));
    });
  }

  /** Brings the patch up to the present, applies `change`, and reports what happened. */
  private update(change?: () => void): void {
    const { pump, memory } = this.firmware;
    this.firmware.advanceTo(this.getTimeMs());
    this.broadcastNewEvents();
    change?.();
    this.broadcastNewEvents();
    if (pump.state.uptimeSec >= this.nextStatusSec) {
      this.nextStatusSec = pump.state.uptimeSec + STATUS_INTERVAL_SEC;
      this.broadcast(this.firmware.createStatus());
    }
    this.cancelTimer();
    if (memory.activatedAtMs !== null && this.ports.size > 0) {
      const nextSec = Math.min(this.nextStatusSec, pump.getNextChangeSec());
      const delayMs = memory.activatedAtMs + nextSec * 1000 - this.getTimeMs();
      this.cancelTimer = this.clock.startTimer(() => this.handleTimer(), delayMs);
    }
    this.changes.emit();
  }

  private handleTimer(): void {
    this.update();
    const bolus = this.firmware.pump.getRunningBolus();
    if (!bolus) return;
    this.broadcast({ evt: 'progress', id: bolus.id, units: bolus.deliveredMilliunits / 1000 });
  }

  private broadcastNewEvents(): void {
    const { events } = this.firmware.pump.state;
    events.slice(this.sentEventCount).forEach((event) => this.broadcast(event));
    this.sentEventCount = events.length;
  }

  private broadcast(frame: Frame): void {
    const { controllerId } = this.firmware.memory;
    for (const port of this.ports) {
      if (controllerId && port.controllerId === controllerId) this.sendFrame(port, frame);
    }
  }

  private sendFrame(port: PatchPort, frame: Frame): void {
    const text = `${JSON.stringify(frame)}\n`.repeat(this.countCopies(frame, 'toPhone'));
    port.send(text, this.chooseChunkSize(port.central.mtu - 3));
  }
}

import type { CharacteristicId, Clock, Unsubscribe } from '../../../lib/platform/types';
import type { FakeCentral, FakePeripheral, FakePeripheralConnection } from '../FakePeripheral';
import {
  encodeContext,
  encodeDateTime,
  encodeMeasurement,
  parseHexPacket,
  type MeterTest,
} from './meterPackets';
import { CLOCKS, CONTEXT, MEASUREMENT, RACP, RACP_CODES, SERIAL_NUMBER } from './meterProfile';

export interface FakeMeterSettings {
  isInRange: boolean;
  /** How far the meter's clock is ahead of the phone's local time. */
  clockSkewMs: number;
  clockType: 'current_time' | 'date_time' | 'none';
  /** New records carry the time fault status. */
  hasTimeFault: boolean;
  /** New glucose records promise a context record. Ketone tests always do. */
  hasContexts: boolean;
  /** How long a context follows its measurement; null loses it. */
  contextDelayMs: number | null;
  /** `refuse` answers "procedure not completed"; `ignore` never answers. */
  requestHandling: 'answer' | 'refuse' | 'ignore';
  /** Drops the connection after this many records of a download. */
  disconnectAfterRecordCount: number | null;
}

interface StoredRecord {
  sequenceNumber: number | null;
  measurement: number[];
  context: number[] | null;
}

export interface FakeMeterSnapshot {
  settings: FakeMeterSettings;
  memory: StoredRecord[];
  /** Records that go out with the next download, whatever it asks for. */
  unsolicitedRecords: StoredRecord[];
  nextSequenceNumber: number;
}

const IDLE_DISCONNECT_MS = 3000;

const DEFAULT_SETTINGS: FakeMeterSettings = {
  isInRange: true,
  clockSkewMs: 0,
  clockType: 'current_time',
  hasTimeFault: false,
  hasContexts: false,
  contextDelayMs: 0,
  requestHandling: 'answer',
  disconnectAfterRecordCount: null,
};

/**
 * A Bluetooth glucose meter. It advertises while it has something to send, or is in pairing mode,
 * and disconnects shortly after a download. It starts in pairing mode, with an empty memory.
 */
export class FakeMeter implements FakePeripheral {
  readonly hwAddress: string;
  readonly name: string;
  readonly serviceUuid = MEASUREMENT.serviceUuid;
  /** Every value that was written to the RACP. */
  readonly requests: number[][] = [];
  private data: FakeMeterSnapshot;
  private isAwake = true;
  private central: FakeCentral | null = null;
  private cancelIdleTimer: Unsubscribe | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    snapshot?: FakeMeterSnapshot,
    readonly serial = 'GM48213C9D',
  ) {
    this.hwAddress = `meter-${serial}`;
    this.name = `Meter ${serial.slice(-4)}`;
    this.data = snapshot ?? {
      settings: DEFAULT_SETTINGS,
      memory: [],
      unsolicitedRecords: [],
      nextSequenceNumber: 1,
    };
  }

  get settings(): Readonly<FakeMeterSettings> {
    return this.data.settings;
  }

  toSnapshot(): FakeMeterSnapshot {
    return this.data;
  }

  configure(settings: Partial<FakeMeterSettings>): void {
    this.update({ settings: { ...this.settings, ...settings } });
    if (!this.settings.isInRange) this.central?.disconnect();
  }

  /** Takes a blood glucose test. Values outside 20 to 600 mg/dL show as LO and HI. */
  takeReading(valueMgdl: number): void {
    if (valueMgdl < 20) this.takeTest({ type: 'LO' });
    else this.takeTest(valueMgdl > 600 ? { type: 'HI' } : { type: 'glucose', valueMgdl });
  }

  takeTest(test: MeterTest): void {
    const sequenceNumber = this.data.nextSequenceNumber;
    const { hasTimeFault, hasContexts } = this.settings;
    const hasContext = hasContexts || test.type === 'ketone';
    const record = {
      sequenceNumber,
      measurement: encodeMeasurement({
        test,
        sequenceNumber,
        localTime: this.getLocalTime(),
        hasTimeFault,
        hasContext,
      }),
      context: hasContext ? encodeContext(sequenceNumber, test.type === 'ketone') : null,
    };
    this.update({
      memory: [...this.data.memory, record],
      nextSequenceNumber: (sequenceNumber + 1) % 0x10000,
    });
    if (this.central) this.sendRecord(record);
    else this.wake();
  }

  /** Stores a measurement given in hexadecimal and sends it as it is. Throws on other text. */
  sendRawPacket(hex: string): void {
    const measurement = parseHexPacket(hex);
    const [, low, high] = measurement;
    const sequenceNumber = low === undefined || high === undefined ? null : low + high * 256;
    const record = { sequenceNumber, measurement, context: null };
    const nextSequenceNumber =
      Math.max(this.data.nextSequenceNumber, (sequenceNumber ?? 0) + 1) % 0x10000;
    this.update({ memory: [...this.data.memory, record], nextSequenceNumber });
    this.sendUnsolicited(record);
  }

  resendRecord(sequenceNumber: number): void {
    const record = this.data.memory.find((stored) => stored.sequenceNumber === sequenceNumber);
    if (!record) throw new Error(`sequenceNumber ${sequenceNumber} is not in memory`);
    this.sendUnsolicited(record);
  }

  /** Erases the memory and restarts the sequence numbers. */
  resetMemory(nextSequenceNumber = 1): void {
    this.update({ memory: [], unsolicitedRecords: [], nextSequenceNumber });
  }

  /** Advertises until the next finished download, as pairing mode does. */
  wake(): void {
    this.isAwake = true;
    this.update({});
  }

  listCharacteristics(): CharacteristicId[] {
    return [MEASUREMENT, CONTEXT, RACP, SERIAL_NUMBER, ...CLOCKS[this.settings.clockType]];
  }

  isAdvertising(): boolean {
    return this.isAwake && this.settings.isInRange && !this.central;
  }

  /** Calls `listener` after every change, also one of the snapshot. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  acceptConnection(central: FakeCentral): FakePeripheralConnection {
    this.central = central;
    return {
      read: ({ characteristicUuid }) =>
        characteristicUuid === SERIAL_NUMBER.characteristicUuid
          ? new TextEncoder().encode(this.serial)
          : this.readClock(),
      write: (_characteristic, bytes) => this.handleRequest([...bytes]),
      close: () => {
        this.cancelIdleTimer?.();
        this.central = null;
        this.update({});
      },
    };
  }

  private update(changes: Partial<FakeMeterSnapshot>): void {
    this.data = { ...this.data, ...changes };
    [...this.listeners].forEach((listener) => listener());
  }

  private getLocalTime(): Date {
    return new Date(
      this.clock.getTimeMs() + this.clock.getUtcOffsetMin() * 60_000 + this.settings.clockSkewMs,
    );
  }

  private readClock(): Uint8Array {
    // Current Time appends the weekday, the fraction of a second and the reason for an adjustment.
    const suffix = this.settings.clockType === 'current_time' ? [0, 0, 0] : [];
    return Uint8Array.from([...encodeDateTime(this.getLocalTime()), ...suffix]);
  }

  private sendUnsolicited(record: StoredRecord): void {
    if (this.central && !this.isAwake) return this.sendRecord(record);
    this.update({ unsolicitedRecords: [...this.data.unsolicitedRecords, record] });
    this.wake();
  }

  private sendRecord({ measurement, context }: StoredRecord): void {
    const { central } = this;
    const { contextDelayMs } = this.settings;
    central?.notify(MEASUREMENT, Uint8Array.from(measurement));
    this.restartIdleTimer();
    if (!context || contextDelayMs === null) return;
    const sendContext = () => central?.notify(CONTEXT, Uint8Array.from(context));
    if (contextDelayMs === 0) sendContext();
    else this.clock.startTimer(sendContext, contextDelayMs);
  }

  private restartIdleTimer(): void {
    this.cancelIdleTimer?.();
    this.cancelIdleTimer = this.clock.startTimer(
      () => this.central?.disconnect(),
      IDLE_DISCONNECT_MS,
    );
  }

  private handleRequest(request: number[]): void {
    this.requests.push(request);
    const [opcode = 0, operator, , low = 0, high = 0] = request;
    const { requestHandling, disconnectAfterRecordCount } = this.settings;
    const respond = (code: number) => this.central?.notify(RACP, Uint8Array.of(6, 0, opcode, code));
    if (requestHandling === 'ignore') return;
    if (requestHandling === 'refuse') return respond(RACP_CODES.notCompleted);
    if (opcode !== 1) return respond(RACP_CODES.opcodeNotSupported);

    const firstSequenceNumber = operator === 3 ? low + high * 256 : 0;
    const { memory, unsolicitedRecords } = this.data;
    const matches = memory.filter(
      ({ sequenceNumber }) => (sequenceNumber ?? -1) >= firstSequenceNumber,
    );
    const records = [...matches, ...unsolicitedRecords];
    records
      .slice(0, disconnectAfterRecordCount ?? undefined)
      .forEach((record) => this.sendRecord(record));
    if (disconnectAfterRecordCount !== null) {
      this.clock.startTimer(() => this.central?.disconnect(), 0);
      return;
    }
    this.isAwake = false;
    this.update({ unsolicitedRecords: [] });
    this.restartIdleTimer();
    respond(records.length > 0 ? RACP_CODES.success : RACP_CODES.noRecords);
  }
}

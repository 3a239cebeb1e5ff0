import type { BluetoothConnection, PlatformAdapters } from '../platform/types';
import { SECOND_MS } from '../units/time';
import {
  CLOCK_CHARACTERISTICS,
  MEASUREMENT,
  MEASUREMENT_CONTEXT,
  RACP,
  SERIAL_NUMBER,
} from './characteristics';
import {
  encodeRecordRequest,
  MAX_SEQUENCE_NUMBER,
  parseDateTime,
  parseGlucoseMeasurement,
  parseMeasurementContext,
  parseRecordResponse,
  type MeterRecord,
  type RecordIdentity,
} from './codec';
import { calculateClockSkewMs } from './readingTimes';
import { isSameRecord, orderRecords } from './recordOrder';

export interface MeterDownload {
  /** Each record once, oldest first. */
  records: MeterRecord[];
  /** The meter confirmed that it sent every requested record. */
  isComplete: boolean;
}

/** Any operation can wait for the wearer to type the passkey of the OS bond. */
export const BOND_TIMEOUT_MS = 30 * SECOND_MS;
export const CONTEXT_TIMEOUT_MS = 2 * SECOND_MS;
/** The longest silence between the packets of a download. */
const PACKET_TIMEOUT_MS = 10 * SECOND_MS;

const MAX_SERIAL_LENGTH = 100;

export class MeterTimeoutError extends Error {}

/** The Glucose Service client for one connection. Its methods are called one at a time. */
export class MeterSession {
  private records: MeterRecord[] = [];
  private readonly isKetoneBySequenceNumber = new Map<number, boolean>();
  private response: 'complete' | 'refused' | null = null;
  private isClosed = false;
  private onActivity: (() => void) | null = null;

  constructor(
    private readonly connection: BluetoothConnection,
    private readonly adapters: Pick<PlatformAdapters, 'clock' | 'logger'>,
  ) {
    void connection.closed.then(() => {
      this.isClosed = true;
      this.onActivity?.();
    });
  }

  isSupported(): boolean {
    return [MEASUREMENT, RACP].every((id) => this.connection.hasCharacteristic(id));
  }

  async subscribe(): Promise<void> {
    const subscriptions = [
      [MEASUREMENT, (bytes: Uint8Array) => this.receiveMeasurement(bytes)],
      [MEASUREMENT_CONTEXT, (bytes: Uint8Array) => this.receiveContext(bytes)],
      [RACP, (bytes: Uint8Array) => (this.response ??= parseRecordResponse(bytes))],
    ] as const;
    for (const [characteristic, receive] of subscriptions) {
      if (!this.connection.hasCharacteristic(characteristic)) continue;
      const subscription = this.connection.subscribe(characteristic, (bytes) => {
        receive(bytes);
        this.onActivity?.();
      });
      await this.limitDuration(subscription);
    }
  }

  async readSerial(): Promise<string | null> {
    if (!this.connection.hasCharacteristic(SERIAL_NUMBER)) return null;
    const bytes = await this.limitDuration(this.connection.read(SERIAL_NUMBER));
    const serial = new TextDecoder().decode(bytes).replaceAll('\0', '').trim();
    return serial.slice(0, MAX_SERIAL_LENGTH) || null;
  }

  /** Returns null when the meter's clock is missing, unset or unreadable. */
  async readClockSkewMs(): Promise<number | null> {
    const { clock, logger } = this.adapters;
    const characteristic = CLOCK_CHARACTERISTICS.find((id) =>
      this.connection.hasCharacteristic(id),
    );
    if (!characteristic) return null;
    try {
      const localTime = parseDateTime(
        await this.limitDuration(this.connection.read(characteristic)),
      );
      if (localTime === null) return null;
      return calculateClockSkewMs(localTime, clock.getTimeMs(), clock.getUtcOffsetMin());
    } catch (error) {
      logger.logError('reading the meter clock failed', error);
      return null;
    }
  }

  /**
   * Downloads the records from `cursor` on, or all with null. The request includes the cursor's
   * own record: a meter that no longer has it was reset, and its sequence numbers mean nothing.
   * Whatever arrived before a failure is still returned.
   */
  async download(cursor: RecordIdentity | null): Promise<MeterDownload> {
    let isComplete = false;
    if (cursor && (await this.requestRecords(cursor.sequenceNumber))) {
      const hasCursorRecord = this.records.some((record) => isSameRecord(record, cursor));
      const mayHaveWrapped =
        orderRecords(this.records).at(-1)?.sequenceNumber === MAX_SEQUENCE_NUMBER;
      isComplete = hasCursorRecord && !mayHaveWrapped;
    }
    const isMeterSilent = cursor !== null && this.response === null;
    if (!isComplete && !isMeterSilent) isComplete = await this.requestRecords(null);
    return { records: await this.takeRecords(), isComplete };
  }

  /** Resolves with records that the meter sends unasked, or with null once it has disconnected. */
  async waitForRecords(): Promise<MeterRecord[] | null> {
    while (this.records.length === 0 && !this.isClosed) await this.waitForActivity(null);
    return this.records.length > 0 ? this.takeRecords() : null;
  }

  private async requestRecords(firstSequenceNumber: number | null): Promise<boolean> {
    this.response = null;
    try {
      await this.limitDuration(
        this.connection.write(RACP, encodeRecordRequest(firstSequenceNumber)),
      );
    } catch (error) {
      if (error instanceof MeterTimeoutError && this.records.length === 0) throw error;
      this.adapters.logger.logError('writing the RACP request failed', error);
      return false;
    }
    let isActive = true;
    while (isActive && this.response === null && !this.isClosed) {
      isActive = await this.waitForActivity(PACKET_TIMEOUT_MS);
    }
    return this.response === 'complete';
  }

  /** Empties the buffer once every promised context has arrived or has timed out. */
  private async takeRecords(): Promise<MeterRecord[]> {
    const { clock } = this.adapters;
    const deadlineMs = clock.getTimeMs() + CONTEXT_TIMEOUT_MS;
    let isActive = true;
    while (isActive && this.isContextPending() && !this.isClosed) {
      isActive = await this.waitForActivity(
        Math.min(CONTEXT_TIMEOUT_MS, deadlineMs - clock.getTimeMs()),
      );
    }
    const records = orderRecords(this.records);
    this.records = [];
    return records.map((record) =>
      this.isKetoneBySequenceNumber.get(record.sequenceNumber)
        ? { ...record, kind: 'skipped' }
        : record,
    );
  }

  private isContextPending(): boolean {
    return this.records.some(
      (record) =>
        record.kind === 'glucose' &&
        record.isContextPromised &&
        !this.isKetoneBySequenceNumber.has(record.sequenceNumber),
    );
  }

  private receiveMeasurement(bytes: Uint8Array): void {
    const record = parseGlucoseMeasurement(bytes);
    if (record.kind === 'malformed') {
      const error = new Error(
        `measurement of ${bytes.length} bytes is shorter than its flags require`,
      );
      this.adapters.logger.logError('ignored a meter packet', error);
    } else {
      this.records.push(record);
    }
  }

  private receiveContext(bytes: Uint8Array): void {
    const context = parseMeasurementContext(bytes);
    if (context) this.isKetoneBySequenceNumber.set(context.sequenceNumber, context.isKetoneTest);
  }

  /** Resolves to true on the next packet or the disconnect, and to false after `timeoutMs`. */
  private waitForActivity(timeoutMs: number | null): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimer =
        timeoutMs === null ? null : this.adapters.clock.startTimer(() => resolve(false), timeoutMs);
      this.onActivity = () => {
        cancelTimer?.();
        resolve(true);
      };
    });
  }

  private limitDuration<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.adapters.clock.startTimer(
        () => reject(new MeterTimeoutError(`meter operation exceeded ${BOND_TIMEOUT_MS} ms`)),
        BOND_TIMEOUT_MS,
      );
      void this.connection.closed.then(() => reject(new Error('meter disconnected')));
      void operation.then(resolve, reject).finally(cancelTimer);
    });
  }
}

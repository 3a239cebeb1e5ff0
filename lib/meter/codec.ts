import { fromByteArray } from 'base64-js';

import type { GlucoseReading } from '../api/types';
import { convertMmolToMgdl, MAX_GLUCOSE_MGDL, MIN_GLUCOSE_MGDL } from '../units/glucose';
import { MINUTE_MS, toIsoTime } from '../units/time';

/** Together these name a record, also after the meter's sequence numbers have restarted. */
export interface RecordIdentity {
  sequenceNumber: number;
  /** The base time's bytes in base64, valid or not. */
  rawTime: string;
}

type MeasuredValue = Pick<GlucoseReading, 'valueMgdl' | 'meterLimit'>;

export interface GlucoseMeasurement extends RecordIdentity, MeasuredValue {
  kind: 'glucose';
  /** The meter's wall-clock time, as `2020-05-14T18:23:29`, or null when it is unknown. */
  localTime: string | null;
  isContextPromised: boolean;
}

/** `skipped` is a well-formed record that is no glucose result. */
export type MeterRecord = GlucoseMeasurement | (RecordIdentity & { kind: 'skipped' });

export const MAX_SEQUENCE_NUMBER = 0xffff;

const FLAG = { timeOffset: 0x01, concentration: 0x02, molPerL: 0x04, status: 0x08, context: 0x10 };
const STATUS = { tooHigh: 0x20, tooLow: 0x40, timeFault: 0x800, failedTest: 0x61e };
const SFLOAT = {
  positiveInfinity: 0x07fe,
  negativeInfinity: 0x0802,
  notNumbers: [0x07ff, 0x0800, 0x0801],
};
const CONTEXT_FLAG = { carbohydrate: 0x01, meal: 0x02, extendedFlags: 0x80 };
const RACP_OPCODE = { reportRecords: 0x01, response: 0x06 };
const RACP_SUCCESS = 0x01;
const RACP_NO_RECORDS = 0x06;
const CONTROL_SOLUTION_TYPE = 10;
const CONTROL_SOLUTION_LOCATIONS = [4, 10];
/** CareSens meters send ketone tests as measurements and mark them with this meal value. */
const KETONE_MEAL = 6;
const HEADER_LENGTH = 10;
const DATE_TIME_LENGTH = 7;
const MIN_YEAR = 1582;
const MAX_YEAR = 9998;

const LOW_LIMIT: MeasuredValue = { valueMgdl: MIN_GLUCOSE_MGDL, meterLimit: 'low' };
const HIGH_LIMIT: MeasuredValue = { valueMgdl: MAX_GLUCOSE_MGDL, meterLimit: 'high' };

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Parses a Date Time value and adds `offsetMin`. Returns null for an unset or impossible date. */
export function parseDateTime(bytes: Uint8Array, offsetMin = 0): string | null {
  if (bytes.length < DATE_TIME_LENGTH) return null;
  const year = createView(bytes).getUint16(0, true);
  const [month = 0, day = 0, hour = 0, minute = 0, second = 0] = bytes.subarray(2);
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  // Date.UTC carries an overflowing day or month forward, which changes the month.
  const isValidDate = year >= MIN_YEAR && year <= MAX_YEAR && date.getUTCMonth() === month - 1;
  if (!isValidDate || date.getUTCDate() !== day || hour > 23 || minute > 59 || second > 59)
    return null;
  return toIsoTime(date.getTime() + offsetMin * MINUTE_MS).slice(0, 19);
}

function decodeConcentration(sfloat: number, isMolPerL: boolean): MeasuredValue | null {
  if (sfloat === SFLOAT.positiveInfinity) return HIGH_LIMIT;
  if (sfloat === SFLOAT.negativeInfinity) return LOW_LIMIT;
  const mantissa = (sfloat << 20) >> 20;
  const exponent = (sfloat << 16) >> 28;
  if (SFLOAT.notNumbers.includes(sfloat) || mantissa <= 0) return null;

  const valueMgdl = isMolPerL
    ? convertMmolToMgdl(mantissa * 10 ** (exponent + 3))
    : Math.round(mantissa * 10 ** (exponent + 5));
  if (valueMgdl < MIN_GLUCOSE_MGDL) return LOW_LIMIT;
  return valueMgdl > MAX_GLUCOSE_MGDL ? HIGH_LIMIT : { valueMgdl, meterLimit: null };
}

function isControlSolution(typeAndLocation: number): boolean {
  return (
    (typeAndLocation & 0x0f) === CONTROL_SOLUTION_TYPE ||
    CONTROL_SOLUTION_LOCATIONS.includes(typeAndLocation >> 4)
  );
}

/** Parses a Glucose Measurement (0x2A18). */
export function parseGlucoseMeasurement(bytes: Uint8Array): MeterRecord | { kind: 'malformed' } {
  const flags = bytes[0] ?? 0;
  const hasFlag = (flag: number) => (flags & flag) !== 0;
  const concentrationIndex = HEADER_LENGTH + (hasFlag(FLAG.timeOffset) ? 2 : 0);
  const statusIndex = concentrationIndex + (hasFlag(FLAG.concentration) ? 3 : 0);
  if (bytes.length < statusIndex + (hasFlag(FLAG.status) ? 2 : 0)) return { kind: 'malformed' };

  const view = createView(bytes);
  const baseTime = bytes.subarray(3, HEADER_LENGTH);
  const identity = { sequenceNumber: view.getUint16(1, true), rawTime: fromByteArray(baseTime) };
  const status = hasFlag(FLAG.status) ? view.getUint16(statusIndex, true) : 0;

  let value: MeasuredValue | null = null;
  if (hasFlag(FLAG.concentration)) {
    if (isControlSolution(view.getUint8(concentrationIndex + 2)))
      return { kind: 'skipped', ...identity };
    value = decodeConcentration(view.getUint16(concentrationIndex, true), hasFlag(FLAG.molPerL));
  }
  if (status & STATUS.tooHigh) value = HIGH_LIMIT;
  if (status & STATUS.tooLow) value = LOW_LIMIT;
  if (!value || status & STATUS.failedTest) return { kind: 'skipped', ...identity };

  const offsetMin = hasFlag(FLAG.timeOffset) ? view.getInt16(HEADER_LENGTH, true) : 0;
  return {
    kind: 'glucose',
    ...identity,
    ...value,
    localTime: status & STATUS.timeFault ? null : parseDateTime(baseTime, offsetMin),
    isContextPromised: hasFlag(FLAG.context),
  };
}

/** Parses a Glucose Measurement Context (0x2A34). Returns null when it has no sequence number. */
export function parseMeasurementContext(
  bytes: Uint8Array,
): { sequenceNumber: number; isKetoneTest: boolean } | null {
  if (bytes.length < 3) return null;
  const view = createView(bytes);
  const flags = view.getUint8(0);
  const mealIndex =
    3 + (flags & CONTEXT_FLAG.extendedFlags ? 1 : 0) + (flags & CONTEXT_FLAG.carbohydrate ? 3 : 0);
  return {
    sequenceNumber: view.getUint16(1, true),
    isKetoneTest: (flags & CONTEXT_FLAG.meal) !== 0 && bytes[mealIndex] === KETONE_MEAL,
  };
}

/** Encodes the RACP request for the records from `firstSequenceNumber` on, or for all with null. */
export function encodeRecordRequest(firstSequenceNumber: number | null): Uint8Array {
  if (firstSequenceNumber === null) return Uint8Array.of(RACP_OPCODE.reportRecords, 0x01);
  const operand = [firstSequenceNumber & 0xff, firstSequenceNumber >> 8];
  return Uint8Array.of(RACP_OPCODE.reportRecords, 0x03, 0x01, ...operand);
}

/** Parses the RACP response to a record request. Returns null for any other value. */
export function parseRecordResponse(bytes: Uint8Array): 'complete' | 'refused' | null {
  const [opcode, , requestOpcode, code] = bytes;
  if (opcode !== RACP_OPCODE.response || requestOpcode !== RACP_OPCODE.reportRecords) return null;
  return code === RACP_SUCCESS || code === RACP_NO_RECORDS ? 'complete' : 'refused';
}

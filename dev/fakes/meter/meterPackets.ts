/** Encoders for the meter's side of the Glucose Service. They share no code with lib/meter. */

export type MeterTest =
  | { type: 'glucose' | 'control_solution' | 'ketone' | 'failed'; valueMgdl: number }
  | { type: 'LO' | 'HI' };

export interface MeasurementFields {
  test: MeterTest;
  sequenceNumber: number;
  /** The meter's wall-clock time, held in the UTC fields. */
  localTime: Date;
  hasTimeFault: boolean;
  hasContext: boolean;
}

function encodeUint16(value: number): number[] {
  return [value % 256, Math.floor(value / 256)];
}

export function encodeDateTime(localTime: Date): number[] {
  return [
    ...encodeUint16(localTime.getUTCFullYear()),
    localTime.getUTCMonth() + 1,
    localTime.getUTCDate(),
    localTime.getUTCHours(),
    localTime.getUTCMinutes(),
    localTime.getUTCSeconds(),
  ];
}

function encodeConcentration(test: MeterTest): number[] {
  // An exponent of -5 in kg/L makes the mantissa mg/dL.
  if ('valueMgdl' in test) return encodeUint16(0xb000 + Math.round(test.valueMgdl));
  return encodeUint16(test.type === 'LO' ? 0x0802 : 0x07fe);
}

export function encodeMeasurement(fields: MeasurementFields): number[] {
  const { test, sequenceNumber, localTime, hasTimeFault, hasContext } = fields;
  const testStatus = {
    LO: 0x40,
    HI: 0x20,
    failed: 0x04,
    glucose: 0,
    control_solution: 0,
    ketone: 0,
  }[test.type];
  return [
    hasContext ? 0x1b : 0x0b,
    ...encodeUint16(sequenceNumber),
    ...encodeDateTime(localTime),
    ...encodeUint16(0),
    ...encodeConcentration(test),
    test.type === 'control_solution' ? 0x4a : 0x11,
    ...encodeUint16(testStatus + (hasTimeFault ? 0x800 : 0)),
  ];
}

/** Meal 1 is "before a meal"; CareSens meters use 6 for a ketone test. */
export function encodeContext(sequenceNumber: number, isKetoneTest: boolean): number[] {
  return [0x02, ...encodeUint16(sequenceNumber), isKetoneTest ? 6 : 1];
}

/** Parses hexadecimal as people paste it: either case, with `0x`, spaces, colons or dashes. */
export function parseHexPacket(text: string): number[] {
  const digits = text.replace(/0x|[\s:,-]/gi, '');
  if (!/^([0-9a-f]{2}){1,512}$/i.test(digits)) {
    throw new Error('packet must be 1 to 512 bytes, each as two hexadecimal digits');
  }
  return (digits.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

import fc from 'fast-check';

import { encodeMeasurement, parseHexPacket } from '../../dev/fakes/meter/meterPackets';
import {
  encodeRecordRequest,
  parseGlucoseMeasurement,
  parseMeasurementContext,
  parseRecordResponse,
} from './codec';

const PROPERTY_OPTIONS = { seed: 20260302, numRuns: 2000 };
const toBytes = (hex) => Uint8Array.from(parseHexPacket(hex));

/** By default, sequence 258 with 118 mg/dL at 2026-01-31 23:30:05. */
function parseFields({
  flags = '0b',
  time = 'ea07 01 1f 17 1e 05',
  offset = '0000',
  value = '76b0',
  sample = '11',
  status = '0000',
} = {}) {
  return parseGlucoseMeasurement(
    toBytes(`${flags} 0201 ${time} ${offset} ${value} ${sample} ${status}`),
  );
}

describe('parseGlucoseMeasurement', () => {
  it.each([
    ['kg/L', {}, 118, null],
    ['kg/L with another exponent', { value: '9ca4' }, 118, null],
    ['mol/L', { flags: '0f', value: '37c0' }, 99, null],
    ['no optional field', { flags: '02', offset: '', status: '' }, 118, null],
    ['20 mg/dL', { value: '14b0' }, 20, null],
    ['19 mg/dL', { value: '13b0' }, 20, 'low'],
    ['600 mg/dL', { value: '58b2' }, 600, null],
    ['601 mg/dL', { value: '59b2' }, 600, 'high'],
    ['positive infinity', { value: 'fe07' }, 600, 'high'],
    ['negative infinity', { value: '0208' }, 20, 'low'],
    ['the too-high status', { status: '2000' }, 600, 'high'],
    ['the too-low status with NaN', { value: 'ff07', status: '4000' }, 20, 'low'],
    ['the too-low status alone', { flags: '09', value: '', sample: '', status: '4000' }, 20, 'low'],
    ['the low-battery status', { status: '0100' }, 118, null],
  ])('reads %s', (_name, fields, valueMgdl, meterLimit) => {
    expect(parseFields(fields)).toMatchObject({
      kind: 'glucose',
      sequenceNumber: 258,
      valueMgdl,
      meterLimit,
    });
  });

  it.each([
    ['no offset', {}, '2026-01-31T23:30:05'],
    ['an offset past midnight', { offset: '3c00' }, '2026-02-01T00:30:05'],
    ['a negative offset', { offset: 'd4fe' }, '2026-01-31T18:30:05'],
    ['a leap day', { time: 'e807 02 1d 00 00 00' }, '2024-02-29T00:00:00'],
    ['a time fault', { status: '0008' }, null],
    ['month 13', { time: 'ea07 0d 01 00 00 00' }, null],
    ['30 February', { time: 'ea07 02 1e 00 00 00' }, null],
    ['minute 60', { time: 'ea07 01 01 00 3c 00' }, null],
    ['an unset date', { time: '0000 00 00 00 00 00' }, null],
  ])('keeps the value with %s', (_name, fields, localTime) => {
    expect(parseFields(fields)).toMatchObject({ valueMgdl: 118, localTime });
  });

  it.each([
    ...['ff07', '0008', '0108', 'f6bf', '00b0'].map((value) => ({ value })),
    ...['1a', '41', 'a1'].map((sample) => ({ sample })),
    ...['0200', '0400', '0800', '1000', '0002', '0004'].map((status) => ({ status })),
    { sample: '1a', status: '4000' },
    { flags: '09', value: '', sample: '' },
  ])('skips %j', (fields) => {
    expect(parseFields(fields)).toMatchObject({ kind: 'skipped', sequenceNumber: 258 });
  });

  it('reports every truncation as malformed', () => {
    const bytes = toBytes('0b 0201 ea07011f171e05 0000 76b0 11 0000');
    for (let length = 0; length < bytes.length; length += 1) {
      expect(parseGlucoseMeasurement(bytes.subarray(0, length))).toEqual({ kind: 'malformed' });
    }
  });

  it('reads a view into a larger buffer', () => {
    const bytes = toBytes('ffff 02 0201 ea07011f171e05 76b0 11').subarray(2);
    expect(parseGlucoseMeasurement(bytes)).toMatchObject({
      valueMgdl: 118,
      localTime: '2026-01-31T23:30:05',
    });
  });

  it('returns what a meter encoded', () => {
    const dates = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2099-01-01'),
      noInvalidDate: true,
    });
    const property = fc.property(
      fc.integer({ min: 20, max: 600 }),
      fc.nat(0xffff),
      dates,
      (valueMgdl, sequenceNumber, localTime) => {
        const packet = encodeMeasurement({
          test: { type: 'glucose', valueMgdl },
          sequenceNumber,
          localTime,
        });
        expect(parseGlucoseMeasurement(Uint8Array.from(packet))).toMatchObject({
          valueMgdl,
          sequenceNumber,
          localTime: localTime.toISOString().slice(0, 19),
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never throws or returns a value that cannot be stored', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 24, size: 'max' }), (bytes) => {
      const record = parseGlucoseMeasurement(bytes);
      if (record.kind !== 'glucose') return true;
      return (
        Number.isInteger(record.valueMgdl) && record.valueMgdl >= 20 && record.valueMgdl <= 600
      );
    });
    expect(fc.check(property, PROPERTY_OPTIONS)).toMatchObject({ failed: false });
  });
});

it.each([
  ['02 0500 06', true],
  ['02 0500 01', false],
  ['83 0500 00 01 0a00 06', true],
  ['01 0500 06 0a00', false],
])('parses context %s as ketone test: %s', (hex, isKetoneTest) => {
  expect(parseMeasurementContext(toBytes(hex))).toEqual({ sequenceNumber: 5, isKetoneTest });
});

it.each([
  [null, '01 01'],
  [0, '01 03 01 0000'],
  [258, '01 03 01 0201'],
])('encodes a request from %s as %s', (sequenceNumber, hex) => {
  expect(encodeRecordRequest(sequenceNumber)).toEqual(toBytes(hex));
});

it.each([
  ['06 00 01 01', 'complete'],
  ['06 00 01 06', 'complete'],
  ['06 00 01 08', 'refused'],
  ['05 00 03 00', null],
])('parses RACP value %s as %s', (hex, expected) => {
  expect(parseRecordResponse(toBytes(hex))).toBe(expected);
});

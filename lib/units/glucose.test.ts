import { classifyGlucose, formatGlucose, formatReading, parseGlucoseField } from './glucose';

test.each([
  [65, 'mmol', '3.6 mmol/L'],
  [180, 'mmol', '10.0 mmol/L'],
  [118, 'mgdl', '118 mg/dL'],
])('formats %d mg/dL in %s as %s', (valueMgdl, unit, expected) => {
  expect(formatGlucose(valueMgdl, unit)).toBe(expected);
});

test('shows a meter limit instead of its stored value', () => {
  expect(formatReading({ valueMgdl: 20, meterLimit: 'low' }, 'mmol')).toBe('LO');
});

test.each([
  [69, 54, 250, 'low'],
  [70, 70, 250, 'low'],
  [70, 60, 250, 'inRange'],
  [180, 70, 250, 'inRange'],
  [181, 70, 250, 'high'],
  [160, 70, 160, 'high'],
])('classifies %d with alerts at %d and %d as %s', (valueMgdl, lowAlert, highAlert, expected) => {
  expect(classifyGlucose(valueMgdl, { lowAlert, highAlert })).toBe(expected);
});

test.each([
  ['7,6', 137],
  ['1.1', 20],
  ['33.3', 599],
])('converts %s mmol/L to %d mg/dL', (text, value) => {
  expect(parseGlucoseField(text, 'mmol')).toEqual({ isValid: true, value });
});

test('refuses a mg/dL value typed as mmol/L', () => {
  expect(parseGlucoseField('120', 'mmol')).toEqual({
    isValid: false,
    message: 'Enter 1.1 to 33.3 mmol/L.',
  });
});

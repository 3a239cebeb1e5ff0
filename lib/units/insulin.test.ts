import {
  formatDose,
  formatDoseInWords,
  formatRate,
  formatReservoir,
  isValidDoseStep,
} from './insulin';

test.each([
  [0.35, true],
  [1.15, true],
  [0.33, false],
  [0.0501, false],
])('isValidDoseStep(%d) is %s', (units, expected) => {
  expect(isValidDoseStep(units)).toBe(expected);
});

test.each([
  [formatDose, 0.5, '0.5 U'],
  [formatDose, 2, '2 U'],
  [formatDoseInWords, 1, '1 unit'],
  [formatDoseInWords, 4.3, '4.3 units'],
  [formatRate, 0.425, '0.425 U/h'],
  [formatReservoir, 97.99, '98 U'],
  [formatReservoir, 9.96, '9.9 U'],
])('%p writes %d as %s', (format, units, expected) => {
  expect(format(units)).toBe(expected);
});

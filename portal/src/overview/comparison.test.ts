import { describeChange, formatChange, isRepresentative } from './comparison';

test.each([
  ['138', '144', 'mg/dL', '−6', '6 mg/dL below previous 30 days'],
  ['7.7', '7.4', 'mmol/L', '+0.3', '0.3 mmol/L above previous 30 days'],
  ['89', '82', '%', '+7', '7 points above previous 30 days'],
  ['7,7', '7,7', 'mmol/L', '0', 'Same as previous 30 days'],
  ['138', '–', 'mg/dL', null, null],
  ['<1', '4', '%', null, null],
])('compares %s with %s %s', (current, previous, unit, expectedChange, expectedText) => {
  const createFigure = (value) => ({ label: 'Average', value, unit });
  expect(formatChange(createFigure(current), createFigure(previous))).toBe(expectedChange);
  expect(describeChange(createFigure(current), createFigure(previous), 30)).toBe(expectedText);
});

test.each([
  [6, false],
  [7, true],
])('data on %i of 14 days is representative: %s', (dayCount, expected) => {
  const days = Array.from({ length: 14 }, (_, index) => ({ hasData: index < dayCount }));
  expect(isRepresentative({ days })).toBe(expected);
});

import { describeChange, formatChange, isRepresentative } from './comparison';

const createFigure = (value) => ({ label: 'Average', value, unit: '' });

test.each([
  ['138', '144', '−6', '6 below the 30 days before'],
  ['7.7', '7.4', '+0.3', '0.3 above the 30 days before'],
  ['7,7', '7,7', '0', 'Same as the 30 days before'],
  ['138', '–', null, null],
  ['<1', '4', null, null],
])('compares %s with %s', (current, previous, expectedChange, expectedText) => {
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

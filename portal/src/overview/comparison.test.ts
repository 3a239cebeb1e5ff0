import { describeChange, formatChange } from './comparison';

const createFigure = (value) => ({ label: 'Average', value, unit: '' });

test.each([
  ['138', '144', '−6', '6 lower than the 30 days before'],
  ['7.7', '7.4', '+0.3', '0.3 higher than the 30 days before'],
  ['7,7', '7,7', '0', 'Same as the 30 days before'],
  ['138', '–', null, null],
  ['<1', '4', null, null],
])('compares %s with %s', (current, previous, expectedChange, expectedText) => {
  expect(formatChange(createFigure(current), createFigure(previous))).toBe(expectedChange);
  expect(describeChange(createFigure(current), createFigure(previous), 30)).toBe(expectedText);
});

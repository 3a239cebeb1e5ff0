import fc from 'fast-check';

import { CARB_RULES, INJECTION_RULES } from './entryRules';
import { formatNumber, parseDecimalInput, parseNumberField } from './numbers';

describe('parseDecimalInput', () => {
  test.each([
    ['0,5', 0.5],
    ['.5', 0.5],
    [' 0.5 ', 0.5],
    ['\u00a02,25\n', 2.25],
    ['.05', 0.05],
    ['5.', 5],
    ['007', 7],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimalInput(text)).toBe(expected);
  });

  test.each([
    '',
    '.',
    '1.5abc',
    '1e2',
    '-1',
    '+1',
    '1.2.3',
    '1 5',
    '0x10',
    'Infinity',
    '9'.repeat(400),
  ])('refuses %j', (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  });

  test('reads back every dose that formatNumber writes', () => {
    const readsBack = (stepCount) =>
      parseDecimalInput(formatNumber(stepCount * 0.05)) === stepCount / 20;
    expect(fc.check(fc.property(fc.nat(2000), readsBack), { seed: 1 }).failed).toBe(false);
  });
});

describe('parseNumberField', () => {
  test.each([
    ['', CARB_RULES, 'Enter a number.'],
    ['7,5', CARB_RULES, 'Enter a whole number.'],
    ['301', CARB_RULES, 'Enter 1 to 300 g.'],
    ['-5', CARB_RULES, 'This can’t be negative.'],
    ['40g', CARB_RULES, 'Use digits only, with no letters or spaces.'],
    ['1,000', CARB_RULES, 'Leave out thousands marks and extra zeros.'],
    ['1.2.3', INJECTION_RULES, 'Use only one decimal mark.'],
    ['0.33', INJECTION_RULES, 'Use steps of 0.05 U.'],
  ])('names the cause for %j', (text, rules, message) => {
    expect(parseNumberField(text, rules)).toEqual({ isValid: false, message });
  });

  test('accepts a step that floating point cannot represent', () => {
    expect(parseNumberField('1,15', INJECTION_RULES)).toEqual({ isValid: true, value: 1.15 });
  });
});

describe('formatNumber where the engine rounds a tie to even', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [124.5, 0, '125'],
    [6.25, 1, '6.3'],
  ])('rounds %d up', (value, maxDecimals, expected) => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
    // The module caches its formatters.
    jest.resetModules();

    expect(jest.requireActual('./numbers').formatNumber(value, maxDecimals)).toBe(expected);
  });
});

import { preventUnitBreaks } from './lineBreaks';

test('joins each number to its unit with a no-break space', () => {
  expect(preventUnitBreaks('50% · 0.475 U/h · 1 h left')).toBe(
    '50% · 0.475\u00a0U/h · 1\u00a0h left',
  );
});

test('keeps the space before a word that only starts like a unit', () => {
  expect(preventUnitBreaks('2 guardians')).toBe('2 guardians');
});

import { isDeletionConfirmed, mailCodeSchema, signUpSchema } from './inputRules';

const VALID_INPUT = {
  role: 'wearer',
  displayName: 'Mia',
  email: 'mia@example.com',
  password: 'ten letters',
};

test('trims the name and email, lowers the email, and leaves the password as typed', () => {
  const input = { displayName: ' Mia ', email: ' Mia@Example.COM ', password: ' Ten letters ' };

  expect(signUpSchema.parse({ ...VALID_INPUT, ...input })).toEqual({
    ...VALID_INPUT,
    password: ' Ten letters ',
  });
});

test.each([
  [{ role: undefined }, 'Choose which of these you are.'],
  [{ displayName: '   ' }, 'Enter your name.'],
  [{ displayName: 'a'.repeat(61) }, 'Use up to 60 characters.'],
  [{ email: 'mia@example' }, 'Enter an email like name@example.com.'],
  [{ email: 'mia smith@example.com' }, 'Enter an email like name@example.com.'],
  [{ password: '123456789' }, 'Use at least 10 characters.'],
  [{ password: '🙂'.repeat(5) }, 'Use at least 10 characters.'],
  [{ password: 'ü'.repeat(37) }, 'This password is too long. Use a shorter one.'],
])('refuses %j', (input, expectedMessage) => {
  const { error } = signUpSchema.safeParse({ ...VALID_INPUT, ...input });

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('ignores spaces and hyphens in a mail code', () => {
  expect(mailCodeSchema.parse(' AB12-CD34 ')).toBe('AB12CD34');
});

test.each([
  [' delete ', true],
  ['DELET', false],
  ['', false],
])('isDeletionConfirmed(%j) is %s', (text, expected) => {
  expect(isDeletionConfirmed(text)).toBe(expected);
});

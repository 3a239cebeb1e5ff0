import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores what follows. */
const MAX_PASSWORD_BYTES = 72;
const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAIL_CODE_PATTERN = /^[a-z\d]{8}$/i;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;
export const DELETION_WORD = 'DELETE';

/** Counts code points, as the server does. */
const countCharacters = (text: string) => [...text].length;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email.')
  .max(MAX_EMAIL_LENGTH, 'This email is too long.')
  .regex(EMAIL_PATTERN, 'Enter an email like name@example.com.');

export const mailCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .refine((code) => MAIL_CODE_PATTERN.test(code), 'Enter the 8 letters and digits from the email.');

const existingPasswordSchema = z.string().min(1, 'Enter your password.');

const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'This password is too long. Use a shorter one.',
  );

export const signUpSchema = z.object({
  role: z.enum(['wearer', 'guardian'], 'Choose which of these you are.'),
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .refine(
      (name) => countCharacters(name) <= MAX_DISPLAY_NAME_LENGTH,
      `Use up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    ),
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  resetCode: mailCodeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function isDeletionConfirmed(text: string): boolean {
  return text.trim().toUpperCase() === DELETION_WORD;
}

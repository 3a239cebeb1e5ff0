import type { ProblemCode } from './types';

/** The server's codes, and two for a request that got no answer. */
export type ApiErrorCode = ProblemCode | 'network' | 'timeout';

const GENERIC_TEXT = 'Something went wrong. Please try again.';

const USER_TEXTS: Record<ApiErrorCode, string> = {
  network: 'Can’t reach Kindose. Check your connection and try again.',
  timeout: 'Kindose is taking too long to answer. Please try again.',
  invalid_request: 'That didn’t go through. Check what you entered and try again.',
  invalid_email: 'Enter an email like name@example.com.',
  invalid_password: 'Use a password of 10 to 72 characters.',
  invalid_display_name: 'Enter a name of up to 60 characters.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  wrong_password: 'That isn’t your current password.',
  email_taken: 'This email already has an account. Sign in instead.',
  other_phone_active: 'This account is in use on another phone.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  forbidden: 'This isn’t shared with you.',
  not_found: 'This is no longer available.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  already_invited: 'You’ve already invited this person.',
  self_invite: 'That’s your own email. Enter your guardian’s.',
  guardian_limit: 'You can have up to 5 guardians. Remove one to invite another.',
  wearer_limit: 'You can follow up to 5 people. Stop following one to accept this invite.',
  share_not_pending: 'This invite is no longer open.',
  mail_failed: 'We couldn’t send the email. Please try again.',
  request_too_large: 'That’s too much to send at once.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  unavailable: 'Kindose is unavailable right now. Please try again shortly.',
  internal: 'Something went wrong on our side. Please try again.',
};

export class ApiError extends Error {
  override readonly name = 'ApiError';

  /** `status` is the HTTP status, or 0 when no answer arrived. */
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Builds the error for a failed response. A proxy's response has no problem document. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, detail } = Object(body) as { code?: string; detail?: string };
  const isKnownCode = code !== undefined && code in USER_TEXTS;
  const message = detail ?? `request failed with status ${status}`;
  return new ApiError(status, isKnownCode ? (code as ProblemCode) : 'unavailable', message);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 500 || [0, 408, 429].includes(error.status);
}

/** Returns the user's text for any error. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? USER_TEXTS[error.code] : GENERIC_TEXT;
}

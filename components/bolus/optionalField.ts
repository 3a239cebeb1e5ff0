import type { ParseResult } from '../../lib/units/numbers';

/** `value` is null while `text` is empty or refused. */
export interface OptionalField {
  text: string;
  value: number | null;
  error: string | null;
}

export function parseOptionalField(
  text: string,
  parseText: (text: string) => ParseResult<number>,
): OptionalField {
  if (text.trim() === '') return { text, value: null, error: null };
  const result = parseText(text);
  return result.isValid
    ? { text, value: result.value, error: null }
    : { text, value: null, error: result.message };
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is one in some locales and a thousand in others. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_INPUT_LENGTH = 12;

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export interface NumberRules {
  min: number;
  max: number;
  /** The value must be a multiple of this; 1 asks for a whole number. */
  step: number;
  /** Shown after numbers in messages. */
  unitLabel: string;
}

/** Parses a non-negative decimal with a point or a comma. Returns null for anything else. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_INPUT_LENGTH || !DECIMAL_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

export function isMultipleOfStep(value: number, step: number): boolean {
  const stepCount = value / step;
  return Math.abs(stepCount - Math.round(stepCount)) < 1e-9;
}

/** Returns the user's text for why `parseDecimalInput` refused `text`. */
function describeMalformedNumber(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'Enter a number.';
  if (/^[-−]/.test(trimmedText)) return 'This can’t be negative.';
  if (trimmedText.length > MAX_INPUT_LENGTH) return 'This number is too long.';
  if (/[^\d.,]/.test(trimmedText)) return 'Use digits only, with no letters or spaces.';
  if (/\d/.test(trimmedText)) return 'Use only one decimal mark.';
  return 'Add a digit after the decimal mark.';
}

/** Parses a typed number and checks it against `rules`. Nothing is rounded or clamped. */
export function parseNumberField(text: string, rules: NumberRules): ParseResult<number> {
  const value = parseDecimalInput(text);
  if (value === null) return { isValid: false, message: describeMalformedNumber(text) };
  if (!isMultipleOfStep(value, rules.step)) {
    const message =
      rules.step === 1
        ? 'Enter a whole number.'
        : `Use steps of ${formatNumber(rules.step)} ${rules.unitLabel}.`;
    return { isValid: false, message };
  }
  if (GROUPED_PATTERN.test(text.trim())) {
    return { isValid: false, message: 'Leave out thousands marks and extra zeros.' };
  }
  if (value < rules.min || value > rules.max) {
    const range = `${formatNumber(rules.min)} to ${formatNumber(rules.max)}`;
    return { isValid: false, message: `Enter ${range} ${rules.unitLabel}.` };
  }
  return { isValid: true, value };
}

const formatters = new Map<string, Intl.NumberFormat>();

/** Formats with the locale's decimal mark, a leading zero and, by default, no trailing zero. */
export function formatNumber(value: number, maxDecimals = 2, minDecimals = 0): string {
  const key = `${minDecimals}-${maxDecimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping: false,
      // The output prefills fields, and parseDecimalInput reads Latin digits.
      numberingSystem: 'latn',
    });
    formatters.set(key, formatter);
  }
  // Hermes on iOS rounds a tie to even and every other engine up, so no tie may reach the formatter.
  const scale = 10 ** maxDecimals;
  return formatter.format(Math.round(value * scale) / scale);
}

/** Formats a count with its noun: "1 reading", "3 readings". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

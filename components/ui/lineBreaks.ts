const NO_BREAK_SPACE = '\u00a0';
const SPACE_BEFORE_UNIT = /(\d) (?=(?:U|mg\/dL|mmol\/L|g|d|h|min|s|AM|PM)\b)/g;

/** Keeps each number on the same line as its unit. */
export function preventUnitBreaks(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

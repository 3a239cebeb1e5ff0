import { useSyncExternalStore } from 'react';
import { flushSync } from 'react-dom';

import { PAGE_STYLES } from '../../../lib/report/reportStyles';
import { darkColors, lightColors, type Colors } from '../../../lib/theme/colors';
import { controlHeight, radius, spacing, typeScale } from '../../../lib/theme/metrics';

/** Paper is always light. */
const DARK_MEDIA = 'screen and (prefers-color-scheme: dark)';
const ROOT_FONT_SIZE_PX = 16;

const darkMediaQuery = window.matchMedia(DARK_MEDIA);

function toDeclarations<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}${name}: ${formatValue(value)};`)
    .join('');
}

/** The content security policy refuses style elements, but not a constructed style sheet. */
export function createStyleSheet(cssText: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(cssText);
  return styleSheet;
}

/** Publishes the app's tokens as CSS variables. Text is in rem, to follow the browser's size. */
export function applyThemeVariables(): void {
  const toPixels = (value: number) => `${value}px`;
  const toRem = (value: number) => `${value / ROOT_FONT_SIZE_PX}rem`;
  const declarations = [
    toDeclarations('', lightColors, String),
    toDeclarations('space-', spacing, toPixels),
    toDeclarations('radius-', radius, toPixels),
    toDeclarations('height-', controlHeight, toPixels),
    toDeclarations('font-', typeScale, ({ fontSize }) => toRem(fontSize)),
  ];
  document.adoptedStyleSheets = [
    // A page rule has no effect in the report's shadow root.
    createStyleSheet(PAGE_STYLES),
    createStyleSheet(`:root { ${declarations.join('')} }
      @media ${DARK_MEDIA} { :root { ${toDeclarations('', darkColors, String)} } }`),
  ];
}

function subscribeToColorScheme(onChange: () => void): () => void {
  // Printing flips the query and takes its snapshot before React's next scheduled render.
  const handleChange = () => flushSync(onChange);
  darkMediaQuery.addEventListener('change', handleChange);
  return () => darkMediaQuery.removeEventListener('change', handleChange);
}

/** For canvas charts, which cannot read CSS variables. */
export function useColors(): Colors {
  const isDark = useSyncExternalStore(subscribeToColorScheme, () => darkMediaQuery.matches);
  return isDark ? darkColors : lightColors;
}

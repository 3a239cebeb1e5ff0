export const spacing = { xs: 6, sm: 12, md: 18, lg: 24, xl: 32 };

export const radius = { tile: 14, field: 18, card: 24, pill: 999 };

export const controlHeight = { main: 56, compact: 48 };

/** `maxScale` limits the phone's text size: large type is already legible and must still fit. */
export const typeScale = {
  caption: { fontSize: 14, lineHeight: 20, maxScale: 2 },
  body: { fontSize: 17, lineHeight: 24, maxScale: 2 },
  subtitle: { fontSize: 20, lineHeight: 26, maxScale: 1.75 },
  title: { fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontSize: 30, lineHeight: 36, maxScale: 1.3 },
  display: { fontSize: 56, lineHeight: 64, maxScale: 1.15 },
  /** The one number of a bolus or an alarm. */
  giant: { fontSize: 88, lineHeight: 100, maxScale: 1 },
};

export type TextVariant = keyof typeof typeScale;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

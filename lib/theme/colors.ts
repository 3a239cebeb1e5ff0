export const lightColors = {
  page: '#F1F7F7',
  card: '#FFFFFF',
  text: '#12201F',
  secondary: '#4E6262',
  divider: '#D7E6E6',
  outline: '#6B8A8A',
  brand: '#0F6E73',
  brandTint: '#DCF0F0',
  brandPressed: '#0A4F53',
  onBrand: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  inRange: '#1B6B3A',
  inRangeTint: '#E2F4E8',
  warning: '#8A5200',
  warningTint: '#FFF0D4',
  /** Chart marks only: too light for text. */
  warningMark: '#C77700',
  insulin: '#2455C3',
  insulinTint: '#E5ECFC',
  /** Basal bars beside bolus bars. */
  basalMark: '#9DB9FF',
  carbs: '#7A3FB0',
  carbsTint: '#F1E8FA',
  exercise: '#44596B',
  exerciseTint: '#E7EDF2',
  alarm: '#A81F18',
  alarmPanel: '#7E1712',
  onAlarm: '#FFFFFF',
  scrim: 'rgba(12, 22, 23, 0.55)',
  shadow: 'rgba(15, 60, 62, 0.08)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0C1617',
  card: '#172526',
  text: '#EAF4F4',
  secondary: '#A3B8B8',
  divider: '#283A3B',
  outline: '#6F8C8C',
  brand: '#63D0D2',
  brandTint: '#14393B',
  brandPressed: '#3FA5A8',
  onBrand: '#06282A',
  danger: '#FF9C94',
  dangerTint: '#44201D',
  inRange: '#7FD89D',
  inRangeTint: '#173524',
  warning: '#F7C266',
  warningTint: '#3B2D10',
  warningMark: '#F7C266',
  insulin: '#9DB9FF',
  insulinTint: '#1D2B4D',
  basalMark: '#4A66AD',
  carbs: '#D2AEF5',
  carbsTint: '#33234A',
  exercise: '#B4C6D4',
  exerciseTint: '#24313B',
  alarm: '#A81F18',
  alarmPanel: '#7E1712',
  onAlarm: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0)',
};

export type ColorName = keyof Colors;

export const TONES = [
  'brand',
  'danger',
  'inRange',
  'warning',
  'insulin',
  'carbs',
  'exercise',
] as const;

/** A colour role that has a tint. `exercise` also serves as the neutral tone. */
export type Tone = (typeof TONES)[number];

export const GLUCOSE_LEVEL_TONES = { low: 'danger', inRange: 'inRange', high: 'warning' } as const;
export const GLUCOSE_LEVEL_MARKS = {
  low: 'danger',
  inRange: 'inRange',
  high: 'warningMark',
} as const;

import { darkColors, lightColors, TONES } from './colors';

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'secondary', ...TONES].flatMap((name) => [
    [name, 'page'],
    [name, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['onBrand', 'brand'],
  ['onBrand', 'brandPressed'],
  ['onAlarm', 'alarm'],
  ['onAlarm', 'alarmPanel'],
  ['secondary', 'divider'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s palette', (_name, colors) => {
  test.each(textPairs)('%s text on %s reaches 5:1', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(5);
  });

  test.each(['outline', 'warningMark'])('%s graphics on a card reach 3:1', (name) => {
    expect(calculateContrast(colors[name], colors.card)).toBeGreaterThanOrEqual(3);
  });
});

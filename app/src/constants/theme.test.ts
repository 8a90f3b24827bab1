import { COLORS, TONES } from './theme';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'success', 'warning', 'danger'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onAccent', 'accent'],
  ['onBrandMuted', 'brand'],
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s', (scheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...colorNames) => {
    const luminances = colorNames.map((name) => calculateLuminance(COLORS[scheme][name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

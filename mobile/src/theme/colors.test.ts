import { PALETTES } from './colors.ts';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'success', 'warning', 'danger'];
const TEXT_COLORS_BY_BACKGROUND = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  surfaceRaised: PAGE_TEXT_COLORS,
  fill: ['onFill', 'textSecondary'],
  accent: ['onAccent'],
  accentContainer: ['onAccentContainer', 'textSecondary'],
  successContainer: ['success', 'textSecondary'],
  warningContainer: ['warning', 'textSecondary'],
  dangerContainer: ['danger', 'textSecondary'],
};

test.each([
  ['ios', 'light'],
  ['ios', 'dark'],
  ['android', 'light'],
  ['android', 'dark'],
])('text has a contrast of at least 4.5 in the %s %s palette', (platform, scheme) => {
  const palette = PALETTES[platform][scheme];

  const failingPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
    textColors
      .filter((text) => getContrast(palette[text], palette[background]) < 4.5)
      .map((text) => `${text} on ${background}`),
  );

  expect(failingPairs).toEqual([]);
});

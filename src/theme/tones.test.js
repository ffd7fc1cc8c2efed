import tokens from './tokens.json';
import { TONES } from './tones';

/** Relative luminance, as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = Number.parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = ['background', 'surface', 'surfaceMuted', 'accentMuted'].flatMap((background) =>
  ['textPrimary', 'textSecondary', 'accentText', 'error'].map((foreground) => ({
    background,
    foreground,
  })),
);

test.each(['light', 'dark'])('all text in the %s theme has a contrast ratio of 4.5', (theme) => {
  const lowContrastPairs = [...Object.values(TONES), ...TEXT_PAIRS].filter((pair) => {
    const luminances = Object.values(pair).map(
      (name) => calculateLuminance(tokens.colors[theme][name]) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(lowContrastPairs).toEqual([]);
});

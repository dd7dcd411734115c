import {darkColors, darkTones, lightColors, lightTones} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance of an opaque #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('the %s scheme', (_, colors, tones) => {
  test.each([
    ['text', 'background'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'primaryContainer'],
    ['primary', 'background'],
    ['onPrimary', 'primary'],
    ['error', 'surface'],
    ['onError', 'error'],
    ['heroTextSecondary', 'hero'],
    ['heroAccent', 'hero'],
    ['onHeroAccent', 'heroAccent'],
  ])('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.keys(tones))('the %s tone meets WCAG AA', name => {
    expect(getContrastRatio(tones[name].text, tones[name].container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

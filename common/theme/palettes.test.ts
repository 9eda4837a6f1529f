import { darkPalette, lightPalette } from './palettes';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'accentSurface', 'dangerSurface', 'warningSurface'],
  textMuted: ['background', 'surface', 'accentSurface'],
  accent: ['background', 'accentSurface'],
  danger: ['background', 'surface', 'dangerSurface'],
  warning: ['background', 'warningSurface'],
  success: ['background'],
  onAccent: ['accent'],
  onDanger: ['danger'],
};

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text in the %s palette has a contrast of at least 4.5', (_name, palette) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter(background => getContrastRatio(palette[text], palette[background]) < 4.5)
      .map(background => `${text} on ${background}`),
  );
  expect(failingPairs).toEqual([]);
});

import { THEMES } from './theme';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'water', 'sleep', 'premium', 'muted'];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const { colors, getToneColors, accentGradient } = THEMES[colorScheme];

  test.each(['text', 'secondary', ...TONES])('%s text is legible on a card', (name) => {
    expect(getContrast(colors[name], colors.card)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TONES)('text is legible on the %s tint', (tone) => {
    const { tint, onTint } = getToneColors(tone);
    expect(getContrast(onTint, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each([0, 1])('text is legible on gradient stop %d of the primary button', (index) => {
    expect(getContrast(colors.onAccent, accentGradient[index])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});

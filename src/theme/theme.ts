import { applyOpacity, mixColors } from './mixColors';

const WHITE = '#ffffff';
const BLACK = '#000000';

const LIGHT_COLORS = {
  background: '#f2f3f7',
  card: WHITE,
  input: '#f5f5fa',
  track: '#e3e7f0',
  border: '#d5d8e3',
  text: '#1a1a2e',
  secondary: '#4a4c58',
  muted: '#666875',
  accent: '#0f766e',
  /** Text on a solid fill of any tone. */
  onAccent: WHITE,
  success: '#047857',
  warning: '#b45309',
  danger: '#c81e1e',
  water: '#2563eb',
  sleep: '#5b4fd6',
  premium: '#8a6a0e',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#161619',
  card: '#26262b',
  input: '#1f1f22',
  track: '#3a3a42',
  border: '#45454f',
  text: '#e8e8f0',
  secondary: '#b4b4c6',
  muted: '#9c9caa',
  accent: '#2dd4bf',
  onAccent: '#06231f',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#f87171',
  water: '#60a5fa',
  sleep: '#a5a0fb',
  premium: '#e2c257',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** A color with a meaning. Protein is `success`, carbs are `warning` and fat is `danger`. */
export type Tone = Extract<
  ColorName,
  'accent' | 'success' | 'warning' | 'danger' | 'water' | 'sleep' | 'premium' | 'muted'
>;

interface ToneColors {
  /** An opaque, pale fill. */
  tint: string;
  border: string;
  /** Text and icons on `tint`, at a contrast of at least 4.5. */
  onTint: string;
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  getToneColors(tone: Tone): ToneColors;
  accentGradient: [string, string];
  /** The dimming layer behind a sheet or dialog. */
  scrim: string;
  switchThumb: string;
  shadows: { card: string; accent: string; overlay: string };
}

function createTheme(colorScheme: Theme['colorScheme'], colors: Theme['colors']): Theme {
  const isLight = colorScheme === 'light';
  const toneCache = new Map<Tone, ToneColors>();
  return {
    colorScheme,
    colors,
    getToneColors(tone) {
      const toneColors = toneCache.get(tone) ?? {
        tint: mixColors(colors[tone], colors.card, 0.12),
        border: mixColors(colors[tone], colors.card, 0.36),
        onTint: mixColors(colors[tone], isLight ? BLACK : WHITE, isLight ? 0.9 : 0.88),
      };
      toneCache.set(tone, toneColors);
      return toneColors;
    },
    accentGradient: [mixColors(colors.accent, WHITE, 0.91), mixColors(colors.accent, BLACK, 0.86)],
    scrim: applyOpacity(BLACK, isLight ? 0.4 : 0.62),
    switchThumb: WHITE,
    shadows: {
      card: `0 2px 10px ${applyOpacity(isLight ? colors.text : BLACK, isLight ? 0.08 : 0.3)}`,
      accent: `0 4px 12px ${applyOpacity(colors.accent, isLight ? 0.3 : 0.2)}`,
      overlay: `0 8px 28px ${applyOpacity(BLACK, isLight ? 0.2 : 0.55)}`,
    },
  };
}

export const THEMES = {
  light: createTheme('light', LIGHT_COLORS),
  dark: createTheme('dark', DARK_COLORS),
};

import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../theme/layout';
import { applyOpacity } from '../theme/mixColors';
import type { Tone } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/useTheme';

const STAGGER_DELAY_MS = 35;
const MAX_STAGGER_INDEX = 6;

/** The position of a card on its screen. A card without one (in a list or sheet) does not animate. */
export const StaggerIndexContext = createContext<number | null>(null);

interface CardProps {
  /** Draws the top edge and wash of a module card. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const staggerIndex = useContext(StaggerIndexContext);
  const entrance =
    staggerIndex === null
      ? undefined
      : FadeInDown.duration(220).delay(
          Math.min(staggerIndex, MAX_STAGGER_INDEX) * STAGGER_DELAY_MS,
        );
  return (
    <Animated.View entering={entrance} style={[styles.card, style]}>
      {tone && (
        <View style={styles.washClip}>
          <LinearGradient
            colors={[applyOpacity(colors[tone], 0.13), applyOpacity(colors[tone], 0)]}
            style={styles.wash}
          />
          <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  washClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  wash: { height: 64 },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 },
}));

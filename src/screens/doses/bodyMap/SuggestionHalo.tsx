import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';

const RESTING_SCALE = 1.2;
const PEAK_SCALE = 1.45;
const HALF_PULSE_MS = 700;

/** An even count ends at the resting size. WCAG limits unrequested motion to five seconds. */
const HALF_PULSE_COUNT = 6;

/** Pulses behind the suggested site. Reanimated skips the pulse when the phone reduces motion. */
export function SuggestionHalo(): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(RESTING_SCALE);
  useEffect(() => {
    const growth = withTiming(PEAK_SCALE, { duration: HALF_PULSE_MS });
    scale.set(withRepeat(growth, HALF_PULSE_COUNT, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.halo, { backgroundColor: colors.accent }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.pill,
    opacity: 0.24,
    pointerEvents: 'none',
  },
});

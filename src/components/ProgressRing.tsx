import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

interface ProgressRingProps {
  value: number;
  max: number;
  size: number;
  strokeWidth: number;
  /** Centered in the ring. */
  children: ReactNode;
}

/** Decorative: `children` or the enclosing control state the value. It is full from `max` on. */
export function ProgressRing({
  value,
  max,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} aria-hidden>
          <Circle {...circle} stroke={colors.track} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(value / max, 1), circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

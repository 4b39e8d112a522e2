import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

/** A plate inside the corners of a viewfinder. */
export function PlateDrawing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160" aria-hidden>
      <Path
        d="M4 32V18Q4 4 18 4H32M128 4H142Q156 4 156 18V32M156 128V142Q156 156 142 156H128M32 156H18Q4 156 4 142V128"
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={80} cy={80} r={62} fill={colors.track} />
      <Circle cx={80} cy={80} r={50} fill={colors.input} />
      <G strokeWidth={8} strokeLinejoin="round" opacity={0.85}>
        <Path d="M73 80V43A38 38 0 0 0 55 108Z" fill={colors.success} stroke={colors.success} />
        <Path d="M87 74V43A38 38 0 0 1 117 74Z" fill={colors.warning} stroke={colors.warning} />
        <Path d="M84 88H117A38 38 0 0 1 66 115Z" fill={colors.danger} stroke={colors.danger} />
      </G>
    </Svg>
  );
}

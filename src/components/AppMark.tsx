import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { APP_MARK_PATHS } from '../theme/appMark';
import { useTheme } from '../theme/useTheme';

/** The app's icon: an ampoule on an accent tile. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { accentGradient, colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id="appMarkFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accentGradient[0]} />
          <Stop offset="1" stopColor={accentGradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={24} fill="url(#appMarkFill)" />
      <Path d={APP_MARK_PATHS.outline} fill="none" stroke={colors.onAccent} strokeWidth={3.5} />
      <Path d={APP_MARK_PATHS.liquid} fill={colors.onAccent} />
    </Svg>
  );
}

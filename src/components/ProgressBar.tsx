import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));

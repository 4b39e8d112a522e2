import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLabFlag } from '../../domain/labs/labFlag';
import type { LabMarkerValues } from '../../domain/labs/labResult';
import { layoutRangeGauge } from '../../domain/labs/rangeGauge';
import { RADIUS } from '../../theme/layout';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { FLAG_STYLES } from './FlagBadge';

const TRACK_HEIGHT = 6;
const DOT_SIZE = 16;

function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** A result beside its reference range. Decorative: the card around it states both in words. */
export function RangeGauge({ result }: { result: LabMarkerValues }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bandStart, bandEnd, valuePosition } = layoutRangeGauge(result);
  const dotColor = colors[FLAG_STYLES[getLabFlag(result)].tone];
  return (
    <View style={styles.track}>
      <View style={[styles.band, { left: toPercent(bandStart), right: toPercent(1 - bandEnd) }]} />
      <View style={[styles.dot, { left: toPercent(valuePosition), backgroundColor: dotColor }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, getToneColors }) => ({
  track: {
    height: TRACK_HEIGHT,
    marginVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  band: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: getToneColors('success').border,
  },
  dot: {
    position: 'absolute',
    top: (TRACK_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));

import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Readout } from '../../domain/charts/chartDescription';
import { findNearestIndex } from '../../domain/charts/layoutChart';
import type { Plot } from '../../domain/charts/shapes';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';

const DRAG_THRESHOLD = 8;
const DOT_SIZE = 12;

interface ChartReadoutProps {
  readout: Readout;
  plot: Plot;
}

function Selection({
  readout,
  plot,
  index,
}: ChartReadoutProps & { index: number }): ReactElement | null {
  const styles = useStyles();
  const point = readout.points[index];
  if (!point) return null;
  const { value, caption } = readout.describePoint(point, index);
  const x = plot.scaleX(point.x);
  const y = plot.scaleY(point.y);
  const bubbleSide =
    x < plot.right / 2
      ? { left: x + SPACING.md, right: 0, alignItems: 'flex-start' as const }
      : { left: 0, width: x - SPACING.md, alignItems: 'flex-end' as const };
  return (
    <View style={styles.selection}>
      <View style={[styles.cursor, { left: x, top: plot.top, height: plot.bottom - plot.top }]} />
      <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]} />
      <View style={[styles.bubbleSlot, bubbleSide]}>
        <View style={styles.bubble}>
          <AppText variant="captionStrong" color="card" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="small" color="track" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
}

/**
 * Covers a chart. A tap or a horizontal drag selects the nearest value, and a second tap clears
 * it. A vertical drag is left to the enclosing scroll view.
 */
export function ChartReadout({ readout, plot }: ChartReadoutProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const pressedIndex = useRef(-1);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedIndex(findNearestIndex(readout.points, plot, x)));

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Pressable
        testID="chart-readout"
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPressIn={({ nativeEvent }) => {
          const index = findNearestIndex(readout.points, plot, nativeEvent.locationX);
          pressedIndex.current = index === selectedIndex ? -1 : index;
        }}
        onPress={() => setSelectedIndex(pressedIndex.current)}
      >
        <Selection readout={readout} plot={plot} index={selectedIndex} />
      </Pressable>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selection: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.secondary },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  bubbleSlot: { position: 'absolute', top: 0 },
  bubble: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
}));

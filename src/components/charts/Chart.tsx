import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { ChartDescription } from '../../domain/charts/chartDescription';
import { CHART_FONT_SIZE, layoutChart } from '../../domain/charts/layoutChart';
import { ChartReadout } from './ChartReadout';
import { ChartShapes } from './ChartShapes';

const FADE_DURATION_MS = 200;
const MAX_FONT_SCALE = 1.3;

interface ChartProps {
  description: ChartDescription;
  height?: number;
}

/** Fills the width of its parent. Screen readers get the description's summary. */
export function Chart({ description, height = 180 }: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fontSize = CHART_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = useMemo(
    () => (width > 0 ? layoutChart(description, { width, height, fontSize }) : null),
    [description, width, height, fontSize],
  );
  const { summary, readout } = description;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height, alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {/* The key fades the chart in, and clears the readout, when it shows other data. */}
      {layout && (
        <Animated.View
          key={summary}
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <ChartShapes shapes={layout.shapes} width={width} height={height} />
          {readout && readout.points.length > 0 && (
            <ChartReadout readout={readout} plot={layout.plot} />
          )}
        </Animated.View>
      )}
    </View>
  );
}

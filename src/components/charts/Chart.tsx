import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ChartDescription } from '../../domain/charts/chartDescription';
import { CHART_FONT_SIZE, layoutChart } from '../../domain/charts/layoutChart';
import { ChartReadout } from './ChartReadout';
import { ChartShapes } from './ChartShapes';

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
      {layout && (
        <View style={{ position: 'absolute' }}>
          <ChartShapes shapes={layout.shapes} width={width} height={height} />
          {/* The key clears the selection when the chart shows other data. */}
          {readout && readout.points.length > 0 && (
            <ChartReadout key={summary} readout={readout} plot={layout.plot} />
          )}
        </View>
      )}
    </View>
  );
}

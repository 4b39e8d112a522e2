import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import type { PathShape, Shape, TextShape } from '../../domain/charts/shapes';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

function ChartPath({ shape }: { shape: PathShape }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const fill = shape.fill ? colors[shape.fill] : 'none';
  return (
    <G>
      {shape.isFading && (
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fill} />
            <Stop offset="1" stopColor={fill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={shape.path}
        fill={shape.isFading ? `url(#${gradientId})` : fill}
        fillOpacity={shape.opacity}
        stroke={shape.stroke && colors[shape.stroke]}
        strokeOpacity={shape.opacity}
        strokeWidth={shape.strokeWidth}
        strokeDasharray={shape.dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function ChartText({ shape }: { shape: TextShape }): ReactElement {
  return (
    <Text
      x={shape.x}
      y={shape.y}
      textAnchor={shape.anchor}
      fill={useTheme().colors[shape.color]}
      fontFamily={shape.isBold ? FONTS.semibold : FONTS.regular}
      fontSize={shape.fontSize}
    >
      {shape.text}
    </Text>
  );
}

interface ChartShapesProps {
  shapes: Shape[];
  width: number;
  height: number;
}

/** Memoized, so that moving the readout does not redraw the chart. */
export const ChartShapes = memo(function ChartShapes({
  shapes,
  width,
  height,
}: ChartShapesProps): ReactElement {
  return (
    <Svg width={width} height={height} aria-hidden>
      {shapes.map((shape, index) =>
        shape.type === 'path' ? (
          <ChartPath key={index} shape={shape} />
        ) : (
          <ChartText key={index} shape={shape} />
        ),
      )}
    </Svg>
  );
});

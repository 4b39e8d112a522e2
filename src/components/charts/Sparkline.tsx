import type { ReactElement } from 'react';
import type { ChartColor, Point } from '../../domain/charts/chartDescription';
import { getExtent } from '../../domain/charts/valueScale';
import { createNumberAxis } from '../../domain/charts/xAxes';
import { Chart } from './Chart';

interface SparklineProps {
  /** Sorted by `x`. */
  points: Point[];
  color: ChartColor;
  summary: string;
  height?: number;
}

export function Sparkline({ points, color, summary, height = 36 }: SparklineProps): ReactElement {
  return (
    <Chart
      height={height}
      description={{
        summary,
        xAxis: createNumberAxis(getExtent(points.map(({ x }) => x))),
        layers: [
          { type: 'line', points, color, isSmooth: true },
          { type: 'points', points: points.slice(-1), color, size: 'medium' },
        ],
      }}
    />
  );
}

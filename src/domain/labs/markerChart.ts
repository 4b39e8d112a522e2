import type { ChartDescription, Layer, Point, PointsLayer } from '../charts/chartDescription';
import { createDateAxis } from '../charts/xAxes';
import type { Formatter } from '../format/formatter';
import { toDayNumber } from '../time/localDate';
import { getLabFlag, isFlagged, LAB_FLAG_LABELS, type LabFlag } from './labFlag';
import { MAX_FRACTION_DIGITS, type LabResult } from './labResult';
import { formatLabResult, formatReferenceRange } from './labValueText';
import type { MarkerSeries } from './markerSeries';

/** High and low differ from the rest by shape, so color is never the only signal. */
const POINT_STYLES: ({ flag: LabFlag } & Pick<PointsLayer, 'color' | 'symbol'>)[] = [
  { flag: 'noRange', color: 'secondary', symbol: 'circle' },
  { flag: 'undetermined', color: 'secondary', symbol: 'ring' },
  { flag: 'inRange', color: 'success', symbol: 'circle' },
  { flag: 'low', color: 'danger', symbol: 'triangleDown' },
  { flag: 'high', color: 'danger', symbol: 'triangle' },
];

function toPoint({ localDate, value }: LabResult): Point {
  return { x: toDayNumber(localDate), y: value };
}

/** The band is the newest range that the series has. */
function createBandLayers({ results }: MarkerSeries, formatter: Formatter): Layer[] {
  const result = results.find((candidate) => getLabFlag(candidate) !== 'noRange');
  if (!result) return [];
  const label = `Reference ${formatReferenceRange(formatter, result)}`;
  return [{ type: 'band', low: result.refLow, high: result.refHigh, color: 'success', label }];
}

function summarizeSeries(series: MarkerSeries, formatter: Formatter): string {
  const { latest, results, fractionDigits } = series;
  return (
    `${latest.name}: ${formatter.formatCount(results.length, 'result')}, ` +
    `${results.filter(isFlagged).length} outside the reference range. ` +
    `Latest ${formatLabResult(formatter, latest, fractionDigits)} ` +
    `on ${formatter.formatDate(latest.localDate, 'medium')}.`
  );
}

/** A marker over time. Each point is flagged against its own range. */
export function createMarkerChart(series: MarkerSeries, formatter: Formatter): ChartDescription {
  const { latest, fractionDigits } = series;
  const results = [...series.results].reverse();
  const points = results.map(toPoint);
  const pointLayers = POINT_STYLES.map(({ flag, ...style }): PointsLayer => ({
    type: 'points',
    ...style,
    points: results.filter((result) => getLabFlag(result) === flag).map(toPoint),
  }));
  const range = { from: (results[0] ?? latest).localDate, to: latest.localDate };
  return {
    summary: summarizeSeries(series, formatter),
    xAxis: createDateAxis(range, formatter),
    yAxis: {
      formatTick: (value) => formatter.formatNumber(value, MAX_FRACTION_DIGITS, fractionDigits),
    },
    layers: [
      ...createBandLayers(series, formatter),
      { type: 'line', points, color: 'secondary' },
      ...pointLayers.filter((layer) => layer.points.length > 0),
    ],
    readout: {
      points,
      describePoint(_point, index) {
        const result = results[index] ?? latest;
        const date = formatter.formatDate(result.localDate, 'medium');
        return {
          value: formatLabResult(formatter, result, fractionDigits),
          caption: `${date} · ${LAB_FLAG_LABELS[getLabFlag(result)]}`,
        };
      },
    },
  };
}

import type { BandLayer, ChartDescription, Point, PointsLayer } from '../charts/chartDescription';
import { createDateAxis } from '../charts/xAxes';
import type { Formatter } from '../format/formatter';
import { toDayNumber } from '../time/localDate';
import { getLabFlag, isFlagged, LAB_FLAG_LABELS, type LabFlag } from './labFlag';
import { MAX_FRACTION_DIGITS, type LabResult, type ReferenceRange } from './labResult';
import { formatLabResult, formatReferenceRange } from './labValueText';
import type { MarkerSeries } from './markerSeries';
import { listScaleValues } from './rangeGauge';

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

function createBandLayer(range: ReferenceRange, formatter: Formatter): BandLayer {
  const label = `Reference ${formatReferenceRange(formatter, range)}`;
  return { type: 'band', low: range.refLow, high: range.refHigh, color: 'success', label };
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

/** A marker over time. The band is its newest range; each point is flagged against its own. */
export function createMarkerChart(series: MarkerSeries, formatter: Formatter): ChartDescription {
  const { latest, fractionDigits } = series;
  const results = [...series.results].reverse();
  const points = results.map(toPoint);
  const pointLayers = POINT_STYLES.map(({ flag, ...style }): PointsLayer => ({
    type: 'points',
    ...style,
    points: results.filter((result) => getLabFlag(result) === flag).map(toPoint),
  }));
  const bandRange = series.results.find((result) => getLabFlag(result) !== 'noRange');
  const dateRange = { from: (results[0] ?? latest).localDate, to: latest.localDate };
  return {
    summary: summarizeSeries(series, formatter),
    xAxis: createDateAxis(dateRange, formatter),
    yAxis: {
      formatTick: (value) => formatter.formatNumber(value, MAX_FRACTION_DIGITS, fractionDigits),
      includedValues: bandRange && listScaleValues(bandRange),
    },
    layers: [
      ...(bandRange ? [createBandLayer(bandRange, formatter)] : []),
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

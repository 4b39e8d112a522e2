import { createDateAxis } from '../charts/xAxes';
import { toDayNumber } from '../time/localDate';
import { getAmount, type ProductHistory } from './doseRecords';
import type { ChartBlock, ReportContext } from './reportDocument';

/** Above this, a dose's dot is smaller, so that daily doses stay apart. */
const MAX_SPARSE_DOSE_COUNT = 60;

/** One dot per dose. Amounts in different units never share an axis. */
function createProductCharts(
  { product, doses }: ProductHistory,
  { range, formatter }: ReportContext,
): ChartBlock[] {
  const amounts = doses.map((dose) => {
    const { dose: y, unit } = getAmount(dose, product);
    return { x: toDayNumber(dose.localDate), y, unit };
  });
  return [...new Set(amounts.map(({ unit }) => unit))].map((unit) => {
    const points = amounts.filter((amount) => amount.unit === unit);
    const size = points.length > MAX_SPARSE_DOSE_COUNT ? 'small' : 'medium';
    return {
      type: 'chart',
      title: `${product.name} (${unit} per dose)`,
      description: {
        summary: `${formatter.formatCount(points.length, 'dose')} of ${product.name}`,
        xAxis: createDateAxis(range, formatter),
        yAxis: { formatTick: (value) => formatter.formatNumber(value, 4), includedValues: [0] },
        layers: [{ type: 'points', points, color: 'accent', size }],
      },
    };
  });
}

/** A product with a single dose has no course to show. */
export function createDoseCharts(
  histories: ProductHistory[],
  context: ReportContext,
): ChartBlock[] {
  const charts = histories
    .filter(({ doses }) => doses.length > 1)
    .flatMap((history) => createProductCharts(history, context));
  return charts.map((chart) => ({ ...chart, isHalfWidth: charts.length > 1 }));
}

import type { Formatter } from '../format/formatter';
import { listAmountChanges } from '../progress/doseMarks';
import type { Adherence } from '../schedules/adherence';
import { formatAmount, type ProductHistory } from './doseRecords';
import { MISSING_VALUE, type TableBlock } from './reportDocument';

export function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

function formatAdherence({ takenCount, totalCount, ratio }: Adherence): string {
  return ratio === null
    ? MISSING_VALUE
    : `${takenCount} of ${totalCount} (${formatPercentage(ratio)})`;
}

/** `2.5 mg, then 5 mg from 16 Nov`. The first amount has no date: it may predate the period. */
function describeDoseChanges(
  { product, doses }: ProductHistory,
  maxChangeCount: number,
  formatter: Formatter,
): string {
  const [firstDose, ...changes] = listAmountChanges(doses);
  if (!firstDose) return 'None logged';
  const latestChanges = changes
    .slice(-maxChangeCount)
    .map(
      (dose) =>
        `${formatAmount(formatter, dose, product)} from ${formatter.formatDate(dose.localDate, 'medium')}`,
    );
  const omittedCount = changes.length - latestChanges.length;
  const omission = omittedCount > 0 ? [formatter.formatCount(omittedCount, 'other change')] : [];
  return [formatAmount(formatter, firstDose, product), ...omission, ...latestChanges].join(
    ', then ',
  );
}

/** One row per product, with its latest `maxChangeCount` dose changes. */
export function createProductTable(
  histories: ProductHistory[],
  maxChangeCount: number,
  formatter: Formatter,
): TableBlock {
  return {
    type: 'table',
    title: 'Products and dose changes',
    columns: [
      { header: 'Product' },
      { header: 'Logged dose', isWide: true },
      { header: 'Doses', isNumeric: true },
      { header: 'Taken of scheduled', isNumeric: true },
    ],
    rows: histories.map((history) => [
      history.product.name,
      describeDoseChanges(history, maxChangeCount, formatter),
      formatter.formatNumber(history.doses.length),
      formatAdherence(history.adherence),
    ]),
  };
}

import type { ProductUnit } from '../doses/doseUnits';
import { formatDose } from '../doses/formatDose';
import type { TypedDose } from '../doses/injection';
import type { SiteCode } from '../doses/sites';
import type { Formatter } from '../format/formatter';
import type { MarkedDose } from '../progress/doseMarks';
import { computeAdherence, type Adherence } from '../schedules/adherence';
import type { Occurrence } from '../schedules/occurrences';
import type { ScheduleVersion } from '../schedules/scheduleRule';
import type { Timestamp } from '../time/timestamp';

export type ReportedDose = MarkedDose &
  Timestamp & { productId: string; siteCode: SiteCode | null; notes: string };

export interface ReportedProduct {
  id: string;
  name: string;
  unit: ProductUnit;
}

export interface DoseRecords {
  products: ReportedProduct[];
  /** Oldest first. */
  doses: ReportedDose[];
  occurrences: Occurrence[];
  scheduleVersions: ScheduleVersion[];
}

export interface ProductHistory {
  product: ReportedProduct;
  /** Oldest first. */
  doses: ReportedDose[];
  adherence: Adherence;
}

/** The products with a logged or due dose, in the order of `records.products`. */
export function listProductHistories(records: DoseRecords): ProductHistory[] {
  return records.products
    .map((product) => ({
      product,
      doses: records.doses.filter(({ productId }) => productId === product.id),
      adherence: computeAdherence(
        records.occurrences.filter(({ productId }) => productId === product.id),
      ),
    }))
    .filter(({ doses, adherence }) => doses.length > 0 || adherence.totalCount > 0);
}

/** The dose in the product's unit, or as typed where it has no conversion. */
export function getAmount(dose: MarkedDose, product: ReportedProduct): TypedDose {
  return dose.convertedDose === null ? dose : { dose: dose.convertedDose, unit: product.unit };
}

/** `0.25 mg (10 units)`: syringe units, ml or capsules alone do not state the amount of substance. */
export function formatAmount(
  formatter: Formatter,
  dose: MarkedDose,
  product: ReportedProduct,
): string {
  const amount = getAmount(dose, product);
  const typedText = formatDose(formatter, dose);
  const isTypedAsMass = dose.unit === 'mg' || dose.unit === 'mcg';
  return isTypedAsMass || amount.unit === dose.unit
    ? typedText
    : `${formatDose(formatter, amount)} (${typedText})`;
}

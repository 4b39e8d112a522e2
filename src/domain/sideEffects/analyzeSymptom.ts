import { toDisplayQuantity } from '../doses/convertDose';
import type { TypedDose } from '../doses/injection';
import type { Packaging } from '../doses/product';
import type { LocalDate } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import {
  countByDaysSinceDose,
  countFollowedDoses,
  countSymptomsWithoutDose,
  getShare,
  type DoseRatio,
} from './patterns';

type PatternProduct = Packaging & { id: string; name: string };
type PatternDose = TypedDose & {
  at: number;
  localDate: LocalDate;
  productId: string;
  convertedDose: number | null;
};

export interface ProductPattern {
  product: PatternProduct;
  doseDates: LocalDate[];
  withinWindow: DoseRatio;
  /** Indexed by days since the dose. */
  byDay: DoseRatio[];
  /** Smallest dose first. */
  byDoseSize: (DoseRatio & { size: TypedDose })[];
}

export interface SymptomPattern {
  /** The products that have a dose in the period, highest share first. */
  products: ProductPattern[];
  withoutDoseCount: number;
}

interface PatternInput {
  /** The entries of one symptom since `firstDate`. */
  entries: Timestamp[];
  /** Starts before `firstDate`, to cover the 48 hours before the first entry. */
  doses: PatternDose[];
  products: PatternProduct[];
  firstDate: LocalDate;
  now: number;
}

/** Sorts, because date order and instant order differ after travel across the date line. */
function listInstants(records: { at: number }[]): number[] {
  return records.map(({ at }) => at).sort((first, second) => first - second);
}

/** Equal amounts are one size, in whichever unit they were typed. */
function countByDoseSize(
  product: PatternProduct,
  doses: PatternDose[],
  symptomInstants: number[],
): ProductPattern['byDoseSize'] {
  const groups = new Map<string, { size: TypedDose; doses: PatternDose[] }>();
  for (const record of doses) {
    const { convertedDose, dose, unit } = record;
    const key = convertedDose === null ? `${dose} ${unit}` : String(convertedDose);
    const group = groups.get(key) ?? {
      size: convertedDose === null ? { dose, unit } : toDisplayQuantity(convertedDose, product),
      doses: [],
    };
    group.doses.push(record);
    groups.set(key, group);
  }
  return [...groups.values()]
    .map((group) => ({
      size: group.size,
      ...countFollowedDoses(listInstants(group.doses), symptomInstants),
    }))
    .sort((first, second) => first.size.dose - second.size.dose);
}

export function analyzeSymptom(input: PatternInput): SymptomPattern {
  const symptomInstants = listInstants(input.entries);
  const products = input.products.flatMap((product) => {
    const doses = input.doses.filter(
      ({ productId, localDate }) => productId === product.id && localDate >= input.firstDate,
    );
    if (doses.length === 0) return [];
    const doseInstants = listInstants(doses);
    return {
      product,
      doseDates: doses.map(({ localDate }) => localDate),
      withinWindow: countFollowedDoses(doseInstants, symptomInstants),
      byDay: countByDaysSinceDose(doseInstants, symptomInstants, input.now),
      byDoseSize: countByDoseSize(product, doses, symptomInstants),
    };
  });
  return {
    products: products.sort(
      (first, second) => getShare(second.withinWindow) - getShare(first.withinWindow),
    ),
    withoutDoseCount: countSymptomsWithoutDose(listInstants(input.doses), symptomInstants),
  };
}

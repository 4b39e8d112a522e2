import { convertDose } from '../doses/convertDose';
import type { TypedDose } from '../doses/injection';
import type { Packaging } from '../doses/product';
import { scaleQuantity, subtractQuantity } from '../doses/quantities';
import type { LocalDate } from '../time/localDate';
import { getDueRange, selectDueOccurrences } from './dueOccurrences';
import {
  listNextOccurrences,
  listOccurrences,
  type Occurrence,
  type ScheduleRecords,
} from './occurrences';

/** Beyond this many doses, the forecast counts what is left but gives no date. */
const MAX_FORECAST_DOSE_COUNT = 400;

export interface StockForecast {
  dosesLeft: number;
  /** The date of the last dose that the stock covers. Null if it covers none, or all. */
  lastsUntil: LocalDate | null;
}

type StockedProduct = Packaging & { quantityOnHand: number };

/** Consecutive occurrences of the same dose, which one division can deduct. */
interface DoseRun extends TypedDose {
  count: number;
}

function groupDoseRuns(occurrences: Occurrence[]): DoseRun[] {
  const runs: DoseRun[] = [];
  for (const { dose, unit } of occurrences) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.dose === dose && lastRun.unit === unit) lastRun.count += 1;
    else runs.push({ dose, unit, count: 1 });
  }
  return runs;
}

function countWholeDoses(quantity: number, amount: number): number {
  return Math.floor(scaleQuantity(quantity, 1, amount));
}

/** Returns a number of occurrences that the stock cannot cover, so that no more need listing. */
function getOccurrenceLimit(product: StockedProduct, { versions }: ScheduleRecords): number {
  const doseCounts = versions.map(({ dose, unit, doseChanges }) => {
    const smallestDose = Math.min(dose, ...doseChanges.map((change) => change.dose));
    const amount = convertDose({ dose: smallestDose, unit }, product);
    return amount ? countWholeDoses(product.quantityOnHand, amount) : 0;
  });
  return Math.min(Math.max(0, ...doseCounts) + 1, MAX_FORECAST_DOSE_COUNT);
}

/** Lists the overdue occurrences that Home asks for all of `today`, as if they were taken then. */
function listLateOccurrences(records: ScheduleRecords, today: LocalDate): Occurrence[] {
  const occurrences = listOccurrences(records, getDueRange(today), today);
  return selectDueOccurrences(occurrences, { localDate: today, localTime: '23:59' })
    .filter(({ status }) => status === 'overdue')
    .map((occurrence) => ({ ...occurrence, localDate: today }));
}

/**
 * Deducts the late and the next occurrences of one product's `records` from its stock. Returns null
 * if there is none, or if a dose does not convert to the product's unit.
 */
export function forecastStock(
  product: StockedProduct,
  records: ScheduleRecords,
  today: LocalDate,
): StockForecast | null {
  const occurrences = [
    ...listLateOccurrences(records, today),
    ...listNextOccurrences(records, today, getOccurrenceLimit(product, records)),
  ];
  let forecast: StockForecast | null = null;
  let quantity = product.quantityOnHand;
  let coveredCount = 0;
  for (const run of groupDoseRuns(occurrences)) {
    const amount = convertDose(run, product);
    if (!amount) return null;
    const dosesLeft = coveredCount + countWholeDoses(quantity, amount);
    coveredCount += run.count;
    if (dosesLeft < coveredCount) {
      return { dosesLeft, lastsUntil: occurrences[dosesLeft - 1]?.localDate ?? null };
    }
    quantity = subtractQuantity(quantity, scaleQuantity(amount, run.count));
    forecast = { dosesLeft, lastsUntil: null };
  }
  return forecast;
}

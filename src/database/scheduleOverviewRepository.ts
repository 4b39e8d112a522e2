import { listNextOccurrences, type Occurrence } from '../domain/schedules/occurrences';
import type { ScheduleVersion } from '../domain/schedules/scheduleRule';
import { getTrailingRange, type LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { listOccurrencesInRange } from './occurrencesRepository';
import { listAllProducts } from './productsRepository';
import { readFutureRecords } from './scheduleRecordsRepository';
import { listSchedules } from './schedulesRepository';
import type { Product } from './schema/doses';

export const RECENT_DAY_COUNT = 30;

export interface ScheduleSummary {
  schedule: ScheduleVersion;
  product: Product;
  /** Null for a schedule that is paused or has ended. */
  nextOccurrence: Occurrence | null;
}

export type ProductOccurrence = Occurrence & { product: Product };

/** Adds its product, deleted or not, to each of `items`. */
export function joinProducts<Item extends { productId: string }>(
  products: Product[],
  items: Item[],
): (Item & { product: Product })[] {
  const productsById = new Map(products.map((product) => [product.id, product]));
  return items.flatMap((item) => {
    const product = productsById.get(item.productId);
    return product ? { ...item, product } : [];
  });
}

/** Lists the running schedules first, each group by product name and then time of day. */
export function listScheduleSummaries(database: Database, today: LocalDate): ScheduleSummary[] {
  const records = readFutureRecords(database, today);
  const schedules = listSchedules(database);
  return listAllProducts(database)
    .flatMap((product) => joinProducts([product], schedules))
    .map(({ product, ...schedule }) => {
      const versions = records.versions.filter(
        ({ scheduleId }) => scheduleId === schedule.scheduleId,
      );
      const [nextOccurrence = null] = listNextOccurrences({ ...records, versions }, today, 1);
      return { schedule, product, nextOccurrence };
    })
    .sort((first, second) => Number(!first.nextOccurrence) - Number(!second.nextOccurrence));
}

/** Lists the occurrences of the last `RECENT_DAY_COUNT` days, newest first. */
export function listRecentOccurrences(database: Database, today: LocalDate): ProductOccurrence[] {
  const range = getTrailingRange(today, RECENT_DAY_COUNT);
  const occurrences = listOccurrencesInRange(database, range, today);
  return joinProducts(listAllProducts(database), occurrences).reverse();
}

import type { SiteUses } from '../domain/doses/rotation';
import { getDueRange, selectDueOccurrences } from '../domain/schedules/dueOccurrences';
import { listOccurrences, omitStoppedSchedules } from '../domain/schedules/occurrences';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { getLastSiteUses } from './injectionsRepository';
import { listOpenOccurrences } from './occurrencesRepository';
import { listActiveProducts } from './productsRepository';
import { joinProducts, type ProductOccurrence } from './scheduleOverviewRepository';
import { readScheduleRecords } from './scheduleRecordsRepository';
import type { Product } from './schema/doses';

export interface NextDoses {
  products: Product[];
  hasSchedules: boolean;
  /** What is overdue or due today, in time order. */
  due: ProductOccurrence[];
  /** Today's occurrences that are taken or skipped. */
  closed: ProductOccurrence[];
  /** The first of `due`, or else the first upcoming occurrence. */
  next: ProductOccurrence | null;
  siteUses: SiteUses;
}

export function getNextDoses(database: Database, now: Timestamp): NextDoses {
  const today = now.localDate;
  const products = listActiveProducts(database);
  const range = getDueRange(today);
  const records = readScheduleRecords(database, range);
  const closed = listOccurrences(records, { from: today, to: today }, today).filter(
    ({ status }) => status !== 'due',
  );
  const requested = listOccurrences(omitStoppedSchedules(records), range, today);
  const due = joinProducts(products, selectDueOccurrences(requested, now));
  return {
    products,
    hasSchedules: records.versions.some(({ validTo }) => validTo === null),
    due,
    closed: joinProducts(products, closed),
    next: due[0] ?? joinProducts(products, listOpenOccurrences(database, today, 1))[0] ?? null,
    siteUses: getLastSiteUses(database),
  };
}

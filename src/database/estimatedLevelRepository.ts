import { convertDose } from '../domain/doses/convertDose';
import {
  estimateLevel,
  getLevelRanges,
  toFractionalDay,
  type EstimatedLevel,
} from '../domain/schedules/estimatedLevel';
import { isOpen, listOccurrences, selectProductRecords } from '../domain/schedules/occurrences';
import { MS_PER_DAY } from '../domain/time/localDate';
import type { Timestamp } from '../domain/time/timestamp';
import type { Database } from './database';
import { listInjectionsInRange } from './injectionsRepository';
import { listActiveProducts } from './productsRepository';
import { readFutureRecords } from './scheduleRecordsRepository';
import type { Product } from './schema/doses';

export type ProductWithHalfLife = Product & { halfLifeHours: number };

interface ProductLevel extends EstimatedLevel {
  /** The logged doses that are left out because they do not convert to the product's unit. */
  omittedDoseCount: number;
}

export function listProductsWithHalfLife(database: Database): ProductWithHalfLife[] {
  return listActiveProducts(database).filter(
    (product): product is ProductWithHalfLife => product.halfLifeHours !== null,
  );
}

export function getEstimatedLevel(
  database: Database,
  product: ProductWithHalfLife,
  now: Timestamp,
): ProductLevel {
  const today = now.localDate;
  const { shown, contributing } = getLevelRanges(product.halfLifeHours, now);
  const injections = listInjectionsInRange(database, contributing, product.id);
  const nowX = toFractionalDay(now);
  // Elapsed time decides the decay, so travel and daylight saving do not distort it.
  const loggedDoses = injections.flatMap(({ at, convertedDose }) =>
    convertedDose === null ? [] : { x: nowX + (at - now.at) / MS_PER_DAY, y: convertedDose },
  );
  const records = selectProductRecords(readFutureRecords(database, today), product.id);
  const scheduledDoses = listOccurrences(records, { from: today, to: shown.to }, today)
    .filter(isOpen)
    .flatMap((occurrence) => {
      const amount = convertDose(occurrence, product);
      return amount === null ? [] : { x: toFractionalDay(occurrence), y: amount };
    });
  return {
    ...estimateLevel(product.halfLifeHours, loggedDoses, scheduledDoses, now),
    omittedDoseCount: injections.length - loggedDoses.length,
  };
}

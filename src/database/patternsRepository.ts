import { addDays, type DateRange } from '../domain/time/localDate';
import type { Database } from './database';
import { listInjectionsInRange } from './injectionsRepository';
import { listAllProducts } from './productsRepository';
import type { Injection, Product } from './schema/doses';
import type { SideEffect } from './schema/sideEffects';
import { listSideEffectsInRange } from './sideEffectsRepository';

/** 48 hours, and one more day for a change of time zone. */
const LOOKBACK_DAY_COUNT = 3;

export interface PatternRecords {
  sideEffects: SideEffect[];
  /** Includes the doses shortly before the range, which can precede its first side effects. */
  doses: Injection[];
  products: Product[];
}

export function getPatternRecords(database: Database, range: DateRange): PatternRecords {
  const doseRange = { ...range, from: addDays(range.from, -LOOKBACK_DAY_COUNT) };
  return {
    sideEffects: listSideEffectsInRange(database, range),
    doses: listInjectionsInRange(database, doseRange, null),
    products: listAllProducts(database),
  };
}

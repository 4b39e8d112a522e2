import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database';
import { saveInjection, type InjectionEntry } from '../../src/database/injectionsRepository';
import { getProduct, insertProduct } from '../../src/database/productsRepository';
import type { Product } from '../../src/database/schema/doses';
import type { ProductDetails } from '../../src/domain/doses/product';
import { createTimestamp } from '../../src/domain/time/timestamp';
import { TEST_TIME_ZONE } from './testClock';

export const VIAL: ProductDetails & { id: string } = {
  id: 'vial',
  name: 'BPC-157',
  form: 'vial',
  unit: 'mg',
  strength: 5,
  volumeMl: null,
  quantityOnHand: 10,
  reorderAt: null,
  expiresOn: null,
  openedOn: null,
  useWithinDays: null,
  halfLifeHours: null,
  notes: '',
};

/** Inserts `VIAL` with `overrides`. */
export function seedProduct(database: Database, overrides: Partial<typeof VIAL> = {}): Product {
  const product = { ...VIAL, ...overrides, createdAt: 0 };
  insertProduct(database, product);
  return getProduct(database, product.id);
}

/** Logs 2.5 mg of `VIAL` on the day before the test clock's, with `overrides`. */
export function seedInjection(
  database: Database,
  overrides: Partial<InjectionEntry> = {},
): InjectionEntry {
  const { localDate = '2027-01-10', localTime = '09:00' } = overrides;
  const entry: InjectionEntry = {
    id: randomUUID(),
    productId: VIAL.id,
    ...createTimestamp(localDate, localTime, TEST_TIME_ZONE),
    dose: 2.5,
    unit: 'mg',
    siteCode: 'thigh_l',
    scheduleId: null,
    scheduledFor: null,
    notes: '',
    ...overrides,
  };
  saveInjection(database, entry);
  return entry;
}

import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database';
import { saveMeal } from '../../src/database/mealsRepository';
import type { Meal, WaterLog } from '../../src/database/schema/food';
import type { SideEffect } from '../../src/database/schema/sideEffects';
import { saveSideEffect } from '../../src/database/sideEffectsRepository';
import { saveWaterLog } from '../../src/database/waterRepository';
import { createTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { TEST_TIME_ZONE } from './testClock';

/** Defaults to 08:00 on the test clock's day. */
function createTimedRecord({
  localDate = '2027-01-11',
  localTime = '08:00',
}: Partial<Timestamp>): Timestamp & { id: string } {
  return { id: randomUUID(), ...createTimestamp(localDate, localTime, TEST_TIME_ZONE) };
}

export function seedMeal(database: Database, overrides: Partial<Meal> = {}): void {
  saveMeal(database, {
    ...createTimedRecord(overrides),
    name: 'Porridge',
    kcal: 370,
    proteinG: 30,
    carbsG: 40,
    fatG: 10,
    source: 'manual',
    photoFileName: null,
    items: null,
    ...overrides,
  });
}

export function seedWaterLog(database: Database, overrides: Partial<WaterLog> = {}): void {
  saveWaterLog(database, { ...createTimedRecord(overrides), ml: 500, ...overrides });
}

export function seedSideEffect(database: Database, overrides: Partial<SideEffect> = {}): void {
  saveSideEffect(database, {
    ...createTimedRecord(overrides),
    symptom: 'Nausea',
    severity: 2,
    durationMin: null,
    notes: '',
    ...overrides,
  });
}

import type { Database } from '../../../src/database/database';
import { addDays, type LocalDate } from '../../../src/domain/time/localDate';
import { seedInjection, seedProduct } from '../doseFixtures';
import { seedSideEffect } from '../foodFixtures';
import { seedLabPanel } from '../labFixtures';

const RECORD_COUNT = 30;
const DOSE_DAY_OFFSETS = [-20, -15, -10, -5, -2, 0];

function createLongName(noun: string, index: number): string {
  return `${noun} ${index + 1} with a name that runs for about sixty characters`;
}

/** Adds 30 each of products with changing doses, symptoms and flagged markers, all with long names. */
export function seedCrowdedJournal(database: Database, lastDate: LocalDate): void {
  const indexes = [...Array(RECORD_COUNT).keys()];
  for (const index of indexes) {
    const name = createLongName('Product', index);
    const { id } = seedProduct(database, { id: name, name, volumeMl: 2 });
    DOSE_DAY_OFFSETS.forEach((dayOffset, doseIndex) =>
      seedInjection(database, {
        productId: id,
        localDate: addDays(lastDate, dayOffset),
        dose: 10 + 5 * doseIndex,
        unit: 'units',
      }),
    );
    seedSideEffect(database, { localDate: lastDate, symptom: createLongName('Symptom', index) });
  }
  const markers = indexes.map((index) => ({
    name: createLongName('Marker', index),
    value: 1234.5,
    unit: 'mL/min/1.73 m²',
  }));
  seedLabPanel(database, lastDate, markers);
}

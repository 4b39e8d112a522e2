import { createRandom } from '../../dev/demo/random';
import type { Database } from '../../src/database/database';
import { saveSleepLog } from '../../src/database/sleepRepository';
import { getTrailingRange, listDates } from '../../src/domain/time/localDate';
import { createSleepEntry, seedMetrics } from './trendsFixtures';

/** Writes `dayCount` days up to 2027-01-11 on which mood rises with the hours slept. */
export function seedMoodAndSleep(database: Database, dayCount: number): void {
  const random = createRandom(1);
  for (const localDate of listDates(getTrailingRange('2027-01-11', dayCount))) {
    const mood = random.drawInteger(1, 5);
    const wakeTime = `0${mood + random.drawInteger(3, 4)}:00`;
    const entry = createSleepEntry(`${localDate} 00:00`, `${localDate} ${wakeTime}`, 3);
    saveSleepLog(database, localDate, entry);
    seedMetrics(database, 'mood', { [localDate]: mood });
  }
}

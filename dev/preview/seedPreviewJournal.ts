import { hasGoals } from '../../src/database/goalsRepository';
import { MS_PER_DAY } from '../../src/domain/time/localDate';
import type { Services } from '../../src/services/services';
import { saveSettings } from '../../src/services/settingsStorage';
import { openSession } from '../../src/services/startup/openSession';
import { readTimestamp } from '../../src/stores/timeStore';
import { seedDemoJournal } from '../demo/seedDemoJournal';
import { seedPreviewPhotos } from './photos/seedPreviewPhotos';

/** Recent enough that a demo opens without the backup reminder. */
const BACKUP_AGE_DAYS = 5;

/** Fills a journal that has not been onboarded with `dayCount` days of demo records. */
export async function seedPreviewJournal(services: Services, dayCount: number): Promise<void> {
  const { journal, settings } = await openSession(services);
  if (!hasGoals(journal.database)) {
    const { clock } = services;
    journal.write((database) =>
      seedDemoJournal(database, {
        now: readTimestamp(clock),
        timeZone: clock.getTimeZone(),
        dayCount,
      }),
    );
    await seedPreviewPhotos(services, journal, dayCount);
    if (dayCount > 0) {
      const demoSettings = {
        healthConnected: true,
        disclaimerAcceptedAt: clock.getTime(),
        lastBackupAt: clock.getTime() - BACKUP_AGE_DAYS * MS_PER_DAY,
      };
      await saveSettings(services.plainStorage, { ...settings, ...demoSettings });
    }
  }
  journal.connection.close();
}

import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct, VIAL } from '../../test/support/doseFixtures';
import { DAILY, seedSchedule } from '../../test/support/scheduleFixtures';
import { findPrefillDose, findScheduleLink } from './doseEntryRepository';

const NOW = { at: 0, localDate: '2027-01-11', localTime: '10:00' };
const NEW_DOSE = { ...NOW, id: 'new', productId: VIAL.id };
const TODAY = { scheduleId: 'schedule', scheduledFor: '2027-01-11T09:00' };
const YESTERDAY = { ...TODAY, scheduledFor: '2027-01-10T09:00' };
const NO_LINK = { scheduleId: null, scheduledFor: null };

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
  seedProduct(database);
});

test('before any dose, the next scheduled one is the prefill', () => {
  seedSchedule(database, { dose: 4, startsOn: '2027-01-20' });
  expect(findPrefillDose(database, VIAL.id, NOW).dose).toBe(4);
});

describe('the schedule link', () => {
  beforeEach(() =>
    seedSchedule(database, { recurrence: DAILY, time: '09:00', startsOn: '2027-01-10' }),
  );

  test('of a new dose is the requested occurrence rather than the nearest', () => {
    expect(findScheduleLink(database, NEW_DOSE, YESTERDAY)).toEqual(YESTERDAY);
  });

  test('of a backdated dose is on its own day rather than the requested one', () => {
    const dose = { ...NEW_DOSE, localDate: '2027-01-10' };
    expect(findScheduleLink(database, dose, TODAY)).toEqual(YESTERDAY);
  });

  test('follows a dose that an edit moves to another day', () => {
    const dose = seedInjection(database, { ...NOW, ...TODAY });
    expect(findScheduleLink(database, { ...dose, localDate: '2027-01-10' }, {})).toEqual(YESTERDAY);
  });

  test('stays when an edit moves a late dose by a day', () => {
    const weekly = { scheduleId: 'weekly', scheduledFor: '2027-01-11T08:00' };
    seedProduct(database, { id: 'pen' });
    seedSchedule(database, { scheduleId: 'weekly', productId: 'pen' });
    const dose = seedInjection(database, { productId: 'pen', localDate: '2027-01-13', ...weekly });
    expect(findScheduleLink(database, { ...dose, localDate: '2027-01-12' }, {})).toEqual(weekly);
  });

  test('is never an occurrence that another dose fulfils', () => {
    seedInjection(database, { ...NOW, ...TODAY });
    expect(findScheduleLink(database, NEW_DOSE, TODAY)).toEqual(NO_LINK);
  });

  test('survives an edit', () => {
    const dose = seedInjection(database, { ...NOW, ...TODAY });
    expect(findScheduleLink(database, { ...dose, notes: 'Stung' }, {})).toEqual(TODAY);
  });

  test('is cleared when the dose moves to another product', () => {
    seedProduct(database, { id: 'other' });
    const dose = seedInjection(database, { ...NOW, ...TODAY });
    expect(findScheduleLink(database, { ...dose, productId: 'other' }, {})).toEqual(NO_LINK);
  });
});

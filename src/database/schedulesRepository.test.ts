import fc from 'fast-check';
import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct } from '../../test/support/doseFixtures';
import {
  DAILY,
  MONDAYS,
  parseTimestamp,
  SCHEDULE,
  seedSchedule,
  seedTakenOccurrence,
} from '../../test/support/scheduleFixtures';
import { computeAdherence } from '../domain/schedules/adherence';
import { addDays } from '../domain/time/localDate';
import {
  listOccurrencesInRange,
  listOpenOccurrences,
  skipOccurrence,
} from './occurrencesRepository';
import { deleteProduct } from './productsRepository';
import { deleteSchedule, listSchedules, saveSchedule, saveSchedules } from './schedulesRepository';

const TODAY = '2027-01-11';
const PAST = { from: '2026-12-01', to: '2027-01-10' };

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
  seedProduct(database);
});

const listNextTimes = (count) =>
  listOpenOccurrences(database, TODAY, count).map(({ scheduledFor }) => scheduledFor);

describe.each([
  ['editing the dose', (schedule) => saveSchedule(database, { ...schedule, dose: 5 }, TODAY)],
  [
    'editing the days',
    (schedule) => saveSchedule(database, { ...schedule, recurrence: DAILY }, TODAY),
  ],
  ['pausing', (schedule) => saveSchedule(database, { ...schedule, isPaused: true }, TODAY)],
  ['deleting', ({ scheduleId }) => deleteSchedule(database, scheduleId, TODAY)],
  ['deleting the product', () => deleteProduct(database, 'vial', parseTimestamp(`${TODAY}T10:00`))],
])('%s', (_name, changeSchedule) => {
  let schedule;
  beforeEach(() => {
    schedule = seedSchedule(database, { startsOn: '2026-12-14' });
    seedTakenOccurrence(database, '2026-12-21T08:00');
  });

  test('keeps the past occurrences', () => {
    const expected = listOccurrencesInRange(database, PAST, TODAY);
    changeSchedule(schedule);
    expect(listOccurrencesInRange(database, PAST, TODAY)).toEqual(expected);
  });

  test('keeps adherence', () => {
    changeSchedule(schedule);
    const occurrences = listOccurrencesInRange(database, { ...PAST, to: TODAY }, TODAY);
    expect(computeAdherence(occurrences).ratio).toBe(1 / 4);
  });
});

test('an edit corrects the dose that is still due today', () => {
  saveSchedule(database, { ...seedSchedule(database, { dose: 25 }), dose: 2.5 }, TODAY);
  expect(listOpenOccurrences(database, TODAY, 1)).toMatchObject([{ localDate: TODAY, dose: 2.5 }]);
});

test('a later time does not ask again for the dose taken today', () => {
  const schedule = seedSchedule(database, { recurrence: DAILY });
  seedTakenOccurrence(database, '2027-01-11T08:00');
  saveSchedule(database, { ...schedule, time: '20:00' }, TODAY);
  expect(listNextTimes(1)).toEqual(['2027-01-12T20:00']);
});

test('a later time does not ask again for the dose skipped today', () => {
  const schedule = seedSchedule(database, { recurrence: DAILY });
  skipOccurrence(database, { scheduleId: 'schedule', scheduledFor: '2027-01-11T08:00' });
  saveSchedule(database, { ...schedule, time: '20:00' }, TODAY);
  expect(listNextTimes(1)).toEqual(['2027-01-12T20:00']);
});

test('a new schedule counts the dose that was already logged today', () => {
  seedInjection(database, { localDate: TODAY });
  seedSchedule(database);
  expect(listNextTimes(1)).toEqual(['2027-01-18T08:00']);
});

test('of two new times, the nearer one counts the dose that was already logged today', () => {
  seedInjection(database, { localDate: TODAY, localTime: '19:30' });
  saveSchedules(database, [SCHEDULE, { ...SCHEDULE, scheduleId: 'evening', time: '20:00' }], TODAY);
  expect(listNextTimes(2)).toEqual(['2027-01-11T08:00', '2027-01-18T08:00']);
});

test('a start date in the past makes nothing overdue', () => {
  saveSchedule(database, { ...SCHEDULE, startsOn: '2026-12-01' }, TODAY);
  expect(listOccurrencesInRange(database, PAST, TODAY)).toEqual([]);
});

test('the end date is the last day with a dose', () => {
  seedSchedule(database, { endsOn: '2027-01-18' });
  expect(listNextTimes(5)).toEqual(['2027-01-11T08:00', '2027-01-18T08:00']);
});

test('the days of a pause have no occurrence after it is resumed', () => {
  const schedule = seedSchedule(database, { recurrence: DAILY, startsOn: '2027-01-01' });
  saveSchedule(database, { ...schedule, isPaused: true }, '2027-01-02');
  saveSchedule(database, schedule, '2027-01-10');
  const dates = listOccurrencesInRange(database, PAST, TODAY).map(({ localDate }) => localDate);
  expect(dates).toEqual(['2027-01-01', '2027-01-10']);
});

test('deleting a product ends its schedules', () => {
  seedSchedule(database, { startsOn: '2027-01-04' });
  deleteProduct(database, 'vial', parseTimestamp('2027-01-11T07:00'));
  expect(listSchedules(database)).toEqual([]);
});

test('no sequence of edits, pauses and doses changes a past or taken occurrence', async () => {
  const step = fc.record({
    elapsedDays: fc.nat(4),
    isDoseTaken: fc.boolean(),
    changes: fc.record({
      isPaused: fc.boolean(),
      dose: fc.integer({ min: 1, max: 9 }),
      time: fc.constantFrom('08:00', '20:00'),
      recurrence: fc.constantFrom(DAILY, MONDAYS, { kind: 'interval', intervalDays: 1.5 }),
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
      ({ database } = await createTestJournal());
      seedProduct(database);
      seedSchedule(database, { recurrence: DAILY });
      let today = TODAY;
      const listSettled = () =>
        listOccurrencesInRange(database, { from: TODAY, to: '2027-06-01' }, today).filter(
          ({ status }) => status === 'overdue' || status === 'taken',
        );
      for (const { elapsedDays, isDoseTaken, changes } of steps) {
        today = addDays(today, elapsedDays);
        const [next] = listOpenOccurrences(database, today, 1);
        if (isDoseTaken && next) seedTakenOccurrence(database, next.scheduledFor);
        const expected = listSettled();
        saveSchedule(database, { ...SCHEDULE, ...changes }, today);
        expect(listSettled()).toEqual(expected);
        expect(listSchedules(database)).toMatchObject([changes]);
      }
    }),
    { seed: 7, numRuns: 30 },
  );
});

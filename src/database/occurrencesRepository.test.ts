import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct } from '../../test/support/doseFixtures';
import {
  DAILY,
  parseTimestamp,
  seedSchedule,
  seedTakenOccurrence,
} from '../../test/support/scheduleFixtures';
import { deleteInjection } from './injectionsRepository';
import {
  findOccurrence,
  findOpenOccurrence,
  getAdherence,
  listDueOccurrences,
  listOpenOccurrences,
  skipOccurrence,
  unskipOccurrence,
} from './occurrencesRepository';
import { saveSchedule } from './schedulesRepository';

const MONDAY = { scheduleId: 'schedule', scheduledFor: '2027-01-11T08:00' };

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
  seedProduct(database);
});

const getMondayStatus = (today) =>
  findOccurrence(database, MONDAY.scheduleId, MONDAY.scheduledFor, today).status;
const findMatchedTime = (time) =>
  findOpenOccurrence(database, 'vial', parseTimestamp(time))?.scheduledFor ?? null;
const listDueTimes = (time) =>
  listDueOccurrences(database, parseTimestamp(time)).map(({ scheduledFor }) => scheduledFor);

describe('status', () => {
  beforeEach(() => void seedSchedule(database));

  test.each([
    ['2027-01-10', 'upcoming'],
    ['2027-01-11', 'due'],
    ['2027-01-12', 'overdue'],
  ])('on %s, the open dose of Monday is %s', (today, expected) => {
    expect(getMondayStatus(today)).toBe(expected);
  });

  test('due Monday and logged Tuesday counts as taken', () => {
    const { scheduleId, scheduledFor } = findOpenOccurrence(
      database,
      'vial',
      parseTimestamp('2027-01-12T09:00'),
    );
    seedInjection(database, { localDate: '2027-01-12', scheduleId, scheduledFor });
    expect(getMondayStatus('2027-01-12')).toBe('taken');
  });

  test('deleting the dose reopens its occurrence', () => {
    deleteInjection(database, seedTakenOccurrence(database, MONDAY.scheduledFor));
    expect(getMondayStatus('2027-01-11')).toBe('due');
  });

  test('undoing a skip reopens its occurrence', () => {
    skipOccurrence(database, MONDAY);
    unskipOccurrence(database, MONDAY);
    expect(getMondayStatus('2027-01-11')).toBe('due');
  });
});

describe('matching a dose', () => {
  test('a daily dose taken after midnight fulfils the evening before', () => {
    seedSchedule(database, { recurrence: DAILY, time: '21:00' });
    expect(findMatchedTime('2027-01-12T00:30')).toBe('2027-01-11T21:00');
  });

  test('a weekly dose taken the evening before fulfils the next day', () => {
    seedSchedule(database);
    expect(findMatchedTime('2027-01-17T19:00')).toBe('2027-01-18T08:00');
  });

  test("an extra dose does not use up tomorrow's", () => {
    seedSchedule(database, { recurrence: DAILY });
    seedTakenOccurrence(database, MONDAY.scheduledFor);
    expect(findMatchedTime('2027-01-11T21:00')).toBeNull();
  });

  test('of two schedules, the nearer one is matched', () => {
    seedSchedule(database);
    seedSchedule(database, { scheduleId: 'evening', time: '20:00' });
    expect(findMatchedTime('2027-01-11T19:00')).toBe('2027-01-11T20:00');
  });

  test("another product's schedule is not matched", () => {
    seedProduct(database, { id: 'pen' });
    seedSchedule(database, { productId: 'pen' });
    expect(findMatchedTime('2027-01-11T08:00')).toBeNull();
  });
});

describe('what is due', () => {
  test('a missed weekly dose stays until the day of the next', () => {
    seedSchedule(database);
    expect(listDueTimes('2027-01-17T23:00')).toEqual(['2027-01-11T08:00']);
  });

  test('missed daily doses do not accumulate', () => {
    seedSchedule(database, { recurrence: DAILY });
    expect(listDueTimes('2027-01-15T07:00')).toEqual(['2027-01-15T08:00']);
  });

  test('a missed dose lapses once the next is taken early', () => {
    seedSchedule(database);
    seedTakenOccurrence(database, '2027-01-18T08:00');
    expect(listDueTimes('2027-01-17T20:00')).toEqual([]);
  });

  test('a paused schedule does not ask for its overdue dose', () => {
    saveSchedule(database, { ...seedSchedule(database), isPaused: true }, '2027-01-12');
    expect(listDueTimes('2027-01-12T10:00')).toEqual([]);
  });

  test('a paused schedule does not ask for a reopened dose', () => {
    const schedule = seedSchedule(database);
    skipOccurrence(database, MONDAY);
    saveSchedule(database, { ...schedule, isPaused: true }, '2027-01-11');
    unskipOccurrence(database, MONDAY);
    expect(listOpenOccurrences(database, '2027-01-11', 1)).toEqual([]);
  });
});

describe('adherence', () => {
  const range = { from: '2027-01-01', to: '2027-01-31' };

  test('counts taken, skipped and overdue, but not what is still due', () => {
    seedSchedule(database, { recurrence: DAILY });
    skipOccurrence(database, MONDAY);
    seedTakenOccurrence(database, '2027-01-12T08:00');
    seedTakenOccurrence(database, '2027-01-13T08:00');
    expect(getAdherence(database, range, '2027-01-15')).toEqual({
      takenCount: 2,
      skippedCount: 1,
      missedCount: 1,
      totalCount: 4,
      ratio: 0.5,
    });
  });

  test('has no ratio before anything was due', () => {
    seedSchedule(database);
    expect(getAdherence(database, range, '2027-01-11').ratio).toBeNull();
  });
});

import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct, VIAL } from '../../test/support/doseFixtures';
import {
  DAILY,
  parseTimestamp,
  seedSchedule,
  seedTakenOccurrence,
} from '../../test/support/scheduleFixtures';
import { computeAdherence } from '../domain/schedules/adherence';
import { deleteInjection, insertInjectionsWithoutDeduction } from './injectionsRepository';
import {
  findOccurrence,
  listDueOccurrences,
  listOccurrencesInRange,
  listOpenOccurrences,
  skipOccurrence,
  unskipOccurrence,
} from './occurrencesRepository';
import { findMatchingOccurrence } from './scheduleLinksRepository';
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
  findMatchingOccurrence(database, { ...parseTimestamp(time), productId: 'vial' })?.scheduledFor ??
  null;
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
    const { scheduleId, scheduledFor } = findMatchingOccurrence(database, {
      ...parseTimestamp('2027-01-12T09:00'),
      productId: 'vial',
    });
    seedInjection(database, { localDate: '2027-01-12', scheduleId, scheduledFor });
    expect(getMondayStatus('2027-01-12')).toBe('taken');
  });

  test('deleting the dose reopens its occurrence', () => {
    deleteInjection(database, seedTakenOccurrence(database, MONDAY.scheduledFor));
    expect(getMondayStatus('2027-01-11')).toBe('due');
  });

  test('deleting one of two doses of the day keeps its occurrence taken', () => {
    const linkedId = seedTakenOccurrence(database, MONDAY.scheduledFor);
    seedInjection(database, { localDate: '2027-01-11' });
    deleteInjection(database, linkedId);
    expect(getMondayStatus('2027-01-12')).toBe('taken');
  });

  test.each(['2027-01-11T22:00', '2027-01-12T09:00'])(
    'a dose imported at %s counts as taken',
    (time) => {
      const dose = { id: 'imported', dose: 2.5, unit: 'mg', siteCode: null, notes: '' };
      insertInjectionsWithoutDeduction(database, VIAL, [{ ...dose, ...parseTimestamp(time) }]);
      expect(getMondayStatus('2027-01-13')).toBe('taken');
    },
  );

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

  test("a morning dose fulfils its own day's evening rather than the missed one before", () => {
    seedSchedule(database, { recurrence: DAILY, time: '21:00' });
    expect(findMatchedTime('2027-01-12T08:00')).toBe('2027-01-12T21:00');
  });

  test('a dose fulfils the occurrence that was skipped on its day', () => {
    seedSchedule(database);
    skipOccurrence(database, MONDAY);
    expect(findMatchedTime('2027-01-11T12:00')).toBe(MONDAY.scheduledFor);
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

  test("a missed evening dose gives way to the product's morning dose", () => {
    seedSchedule(database, { recurrence: DAILY });
    seedSchedule(database, { scheduleId: 'evening', recurrence: DAILY, time: '20:00' });
    expect(listDueTimes('2027-01-12T07:30')).toEqual(['2027-01-12T08:00', '2027-01-12T20:00']);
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
  const getAdherence = (today) => computeAdherence(listOccurrencesInRange(database, range, today));

  test('counts taken, skipped and overdue, but not what is still due', () => {
    seedSchedule(database, { recurrence: DAILY });
    skipOccurrence(database, MONDAY);
    seedTakenOccurrence(database, '2027-01-12T08:00');
    seedTakenOccurrence(database, '2027-01-13T08:00');
    expect(getAdherence('2027-01-15')).toEqual({
      takenCount: 2,
      skippedCount: 1,
      missedCount: 1,
      totalCount: 4,
      ratio: 0.5,
    });
  });

  test('has no ratio before anything was due', () => {
    seedSchedule(database);
    expect(getAdherence('2027-01-11').ratio).toBeNull();
  });
});

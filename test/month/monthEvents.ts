import { act } from '@testing-library/react-native';
import { listDates } from '../../src/domain/time/localDate';
import type { TestServices } from '../support/createTestServices';
import { pressControl } from '../support/userActions';
import {
  addDailyVial,
  addWeeklyPen,
  buySubscription,
  completeOnboarding,
  logFirstLunch,
  logHbA1c,
  logNausea,
  logSleep,
  logWeight,
  repeatLunch,
  startTrial,
} from './monthActions';

/** The local date and time (`YYYY-MM-DD HH:mm`), and what the user does then. */
export type MonthEvent = [localDateTime: string, perform: (phone: TestServices) => Promise<void>];

const MISSED_VIAL_DATE = '2027-01-20';
const LATE_PEN_DATE = '2027-02-01';

/** The user lives in Berlin, and is in New York (six hours behind) from 26 to 29 January. */
export function getTimeZone(localDate: string): string {
  const isOnTrip = localDate >= '2027-01-26' && localDate <= '2027-01-29';
  return isOnTrip ? 'America/New_York' : 'Europe/Berlin';
}

const logNextDose = (): Promise<void> => pressControl('Log dose');

const VIAL_EVENTS = listDates({ from: '2027-01-11', to: '2027-02-09' })
  .filter((localDate) => localDate !== MISSED_VIAL_DATE)
  .map((localDate): MonthEvent => [
    `${localDate} 20:05`,
    // While the pen is still open, it is the card's main dose and the vial is a row below it.
    localDate === LATE_PEN_DATE ? () => pressControl('Log BPC-157') : logNextDose,
  ]);

const PEN_EVENTS: MonthEvent[] = [
  ['2027-01-11 10:10', logNextDose],
  ['2027-01-18 09:05', logNextDose],
  ['2027-01-25 09:05', logNextDose],
  // Monday's dose, one day late.
  ['2027-02-02 09:05', logNextDose],
  ['2027-02-08 09:05', logNextDose],
];

const OTHER_EVENTS: MonthEvent[] = [
  ['2027-01-11 10:00', completeOnboarding],
  ['2027-01-11 10:02', addWeeklyPen],
  ['2027-01-11 10:04', addDailyVial],
  ['2027-01-11 10:15', () => logWeight('92')],
  ['2027-01-12 12:00', () => logHbA1c('6.1')],
  ['2027-01-14 12:00', startTrial],
  ['2027-01-17 12:01', ({ fakeStore }) => act(async () => fakeStore.setPurchase('expired'))],
  ['2027-01-18 08:00', () => logWeight('91.2')],
  ['2027-01-25 08:00', () => logWeight('90.6')],
  ['2027-02-01 08:00', () => logWeight('89.9')],
  ['2027-02-02 18:00', logNausea],
  ['2027-02-05 12:00', () => logHbA1c('5.5')],
  ['2027-02-08 07:45', (phone) => logSleep(phone, '06:30')],
  ['2027-02-08 08:00', () => logWeight('89')],
  ['2027-02-08 13:00', logFirstLunch],
  ['2027-02-08 18:00', logNausea],
  ['2027-02-09 07:45', (phone) => logSleep(phone, '07:30')],
  ['2027-02-09 13:00', repeatLunch],
  ['2027-02-09 14:00', buySubscription],
];

/** Thirty days from Monday 11 January 2027, in time order. */
export const MONTH_EVENTS = [...VIAL_EVENTS, ...PEN_EVENTS, ...OTHER_EVENTS].sort(
  ([first], [second]) => first.localeCompare(second),
);

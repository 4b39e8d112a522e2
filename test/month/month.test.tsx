import { screen } from '@testing-library/react-native';
import { openDoseHistory } from '../support/doseActions';
import { launchApp } from '../support/renderApp';
import { openModule, pressControl } from '../support/userActions';
import { createMonthPlayer } from './createMonthPlayer';
import { createReportText, moveToNewPhone } from './monthActions';

// Every record is entered through the screens (see monthEvents.ts), and every expected value is
// worked out by hand. The tests share one journal, so they are listed in time order.
const month = createMonthPlayer();

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

function expectLabels(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('during the month', () => {
  test('the trial that starts on 14 January ends three days later', async () => {
    await month.playUntil('2027-01-14 12:00');
    await pressControl('Settings');
    expectTexts('Premium trial', 'Free until 17 Jan 2027');
  });

  test('after the trial lapses, the report is behind the paywall', async () => {
    await month.playUntil('2027-01-18 07:00');
    await openModule('Report');
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('the missed dose is overdue and takes nothing from the stock', async () => {
    await month.playUntil('2027-01-21 10:00');
    await openModule('Schedules');
    expectLabels(/^BPC-157, Yesterday · 20:00.*Overdue$/);
    await pressControl('Back');
    await openModule('Inventory');
    // 11 to 19 January: 10 − 9 × 0.25
    expectLabels(/^BPC-157, 7\.75 mg left/);
  });

  test('an evening dose in New York counts for that day, although Berlin is past midnight', async () => {
    await month.playUntil('2027-01-27 21:00');
    expectTexts(/^Wednesday,? 27 January$/, 'All done for today', 'Tomorrow · 20:00');
  });

  test('in New York, the next reminder is at 20:00 local time', async () => {
    await month.playUntil('2027-01-28 10:00');
    expect(month.phone.reminders.listQueued()[0].at).toBe(Date.parse('2027-01-28T20:00-05:00'));
  });

  test('back in Berlin, the next reminder is at 20:00 local time', async () => {
    await month.playUntil('2027-01-30 10:00');
    expect(month.phone.reminders.listQueued()[0].at).toBe(Date.parse('2027-01-30T20:00+01:00'));
  });

  test("on Tuesday, Monday's pen is overdue at its new dose", async () => {
    await month.playUntil('2027-02-02 09:00');
    expectTexts('Overdue · Yesterday');
    expectLabels(/^Tirzepatide, 5 mg, /);
  });
});

const MONTH_END = '2027-02-09 21:00';
let newPhone;

async function launchOldPhone() {
  await month.playUntil(MONTH_END);
  return month.phone;
}

async function launchNewPhone() {
  if (newPhone) await launchApp(newPhone);
  else newPhone = await moveToNewPhone(await launchOldPhone());
  return newPhone;
}

describe.each([
  ['the old phone', launchOldPhone],
  ['a new phone that restored the backup', launchNewPhone],
])('after 30 days, on %s', (_phoneName, launchPhone) => {
  let phone;
  beforeEach(async () => {
    phone = await launchPhone();
  });

  test('Home names the site that was used longest ago', () => {
    // Doses 24 and 25 took the fifth and the fourth site, because the vial overtook the late pen.
    // Ten doses later, dose 34 returns to the fifth, and the fourth is next.
    expectTexts('Next site Lower right abdomen', 'Last: Left thigh · Today');
  });

  test("Home shows the day's meal, water and sleep, and the weight", () => {
    expectTexts('370', '30 / 100 g', '40 / 220 g', '10 / 80 g', '250', '8h 30m', '89.0', '−3.0 kg');
  });

  test('Home warns that the pen is low', () => {
    expectLabels('Tirzepatide is running low, 2 doses left · lasts until 22 Feb');
  });

  test('Inventory has deducted every dose', async () => {
    await openModule('Inventory');
    // 30 − 3 × 2.5 − 2 × 5 = 12.5, which covers 15 and 22 February.
    expectLabels('Tirzepatide, 12.5 mg left, Low, 2 doses left · lasts until 22 Feb');
    // 10 − 29 × 0.25 = 2.75, which covers 10 to 20 February.
    expectLabels('BPC-157, 2.75 mg left, 11 doses left · lasts until 20 Feb');
  });

  test('Schedules counts the late dose as taken and the missed one against adherence', async () => {
    await openModule('Schedules');
    // 5 pen doses and 29 of 30 vial doses.
    expectTexts('97%', 'of 35 doses taken', '34 taken', '0 skipped', '1 overdue');
  });

  test('the body map counts the days since each site was used', async () => {
    await pressControl('Doses', /tab/);
    // 7 February, then 2 February (the late pen) and 3 February.
    expectLabels(
      'Upper left abdomen, Used 2 days ago',
      'Lower right abdomen, Used 7 days ago, suggested next',
      'Left arm, Used 6 days ago',
    );
  });

  test('the history keeps each dose in the unit in which it was scheduled', async () => {
    await openDoseHistory();
    expectLabels(
      /^BPC-157, 20:05 · Lower left abdomen.*10 units/,
      /^Tirzepatide, 09:05 · Upper right abdomen.*5 mg/,
    );
  });

  test('Patterns places both side effects after the 5 mg doses', async () => {
    await openModule('Side effects');
    await pressControl('Patterns');
    // Two vial doses fall in the 48 hours before each side effect.
    expectTexts('after 2 of 5 doses', 'after 4 of 29 doses');
    expectTexts('after 0 of 3 doses', 'after 2 of 2 doses');
  });

  test('Food subtracts the repeated meal from the goal of 2,000 kcal', async () => {
    await pressControl('Food', /tab/);
    expectTexts('1,630', '370 of 2,000 kcal');
  });

  test('Trends shows the change in weight and the averages', async () => {
    await pressControl('Trends', /tab/);
    // 89 − 92, (7.5 + 8.5) / 2 and (3 + 4) / 2
    expectTexts('−3.0 kg', '8h', '3.5');
  });

  test('the weight history gives the weekly rate', async () => {
    await openModule('Weight');
    // Least squares over five Mondays: (−2 × 92 − 91.2 + 89.9 + 2 × 89) / 10 = −0.73
    expectLabels('Weekly rate: −0.7 kg', 'Since 11 Jan 2027: −3.0 kg');
  });

  test('Bloodwork flags only the first result', async () => {
    await openModule('Bloodwork');
    await pressControl(/^HbA1c/);
    expectLabels('12 Jan 2027, 6.1 %, High', '5 Feb 2027, 5.5 %, In range');
  });

  test("the report's summary agrees with the screens", async () => {
    const text = await createReportText(phone);
    expect(text).toContain('11 Jan 2027 – 9 Feb 2027 (30 days)');
    expect(text).toContain('Adherence 97% 34 of 35 scheduled doses');
    expect(text).toContain('Weight change −3.0 kg 92.0 kg to 89.0 kg');
    expect(text).toContain('Per week −0.7 kg');
    expect(text).toContain('Side effects 2 highest severity 3 of 5');
    expect(text).toContain('Flagged labs 1 of 2 results');
    expect(text).toContain('Calories 370 kcal');
    expect(text).toContain('Time asleep 8h');
    expect(text).toContain('Mood 3.5 / 5');
    expect(text).toContain('29 of 30 (97%)');
    expect(text).toContain('2.5 mg, then 5 mg from 2 Feb 2027 5 5 of 5 (100%)');
  });

  test('the report lists each vial dose at its local time, those of the trip included', async () => {
    const text = await createReportText(phone);
    const daysOfMonth = [...text.matchAll(/(\d+) Jan 2027 20:05 BPC-157/g)].map(([, day]) => day);
    expect(daysOfMonth.join(' ')).toBe(
      '11 12 13 14 15 16 17 18 19 21 22 23 24 25 26 27 28 29 30 31',
    );
  });

  test('the next reminder is for the vial, tomorrow at 20:00', () => {
    expect(phone.reminders.listQueued()[0].at).toBe(Date.parse('2027-02-10T20:00+01:00'));
  });
});

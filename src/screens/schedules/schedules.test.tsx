import { screen } from '@testing-library/react-native';
import { seedInjection, seedProduct } from '../../../test/support/doseFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { DAILY, seedSchedule, seedTakenOccurrence } from '../../../test/support/scheduleFixtures';
import {
  fillField,
  openModule,
  pickDateOrTime,
  pressControl,
  setSwitch,
} from '../../../test/support/userActions';
import { listSchedules } from '../../database/schedulesRepository';

async function openSchedules(seed) {
  const app = await renderApp({
    seed(database) {
      seedProduct(database);
      seed?.(database);
    },
  });
  await openModule('Schedules');
  return app;
}

/** Saturday is taken, Sunday is overdue and Monday is due. */
function seedThreeDays(database) {
  seedSchedule(database, { recurrence: DAILY, startsOn: '2027-01-09' });
  seedTakenOccurrence(database, '2027-01-09T08:00');
}

describe('the form', () => {
  test('saves an interval with a cycle and a dose change', async () => {
    const { services, database } = await openSchedules();
    await pressControl('Add first schedule');
    await fillField('Dose', '2,5');
    await pressControl('At an interval');
    await fillField('Every', '3.5');
    await pickDateOrTime(services, 'Time', '08:00');
    await setSwitch('Cycle on and off', true);
    await fillField('On for', '8');
    await fillField('Off for', '4');
    await pressControl('Add a dose change');
    await pickDateOrTime(services, 'From', '2027-02-08');
    await fillField('New dose', '5');
    await pressControl('Save schedule');
    expect(listSchedules(database)).toMatchObject([
      {
        dose: 2.5,
        time: '08:00',
        recurrence: { intervalDays: 3.5 },
        cycle: { onWeeks: 8, offWeeks: 4 },
        doseChanges: [{ startsOn: '2027-02-08', dose: 5 }],
      },
    ]);
  });

  test('saves a schedule for each time of day', async () => {
    const { services, database } = await openSchedules();
    await pressControl('Add first schedule');
    await fillField('Dose', '2.5');
    await pressControl('Add another time');
    await pickDateOrTime(services, 'Time 2', '20:00');
    await pressControl('Save schedule');
    expect(listSchedules(database)).toMatchObject([{ time: '09:00' }, { time: '20:00' }]);
  });

  test('adds a time to a saved schedule', async () => {
    const { database } = await openSchedules(seedSchedule);
    await pressControl('Edit the schedule of BPC-157');
    await pressControl('Add another time');
    await pressControl('Save schedule');
    expect(listSchedules(database)).toMatchObject([
      { scheduleId: 'schedule', time: '08:00' },
      { time: '21:00' },
    ]);
  });

  test('selects every day with one tap', async () => {
    await openSchedules(seedSchedule);
    await pressControl('Edit the schedule of BPC-157');
    await pressControl('Daily');
    await pressControl('Save schedule');
    expect(await screen.findByText('Every day at 08:00')).toBeOnTheScreen();
  });

  test('previews the next doses', async () => {
    await openSchedules();
    await pressControl('Add first schedule');
    await fillField('Dose', '2.5');
    await pressControl('Thu');
    expect(screen.getByText('Thu 14 Jan · 09:00')).toBeOnTheScreen();
  });

  test('shows an inline message and keeps the typed dose', async () => {
    await openSchedules();
    await pressControl('Add first schedule');
    await fillField('Dose', '2.5');
    await pressControl('Mon');
    await pressControl('Save schedule');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('2.5');
  });

  test('keeps the unit of a typed dose when the product changes', async () => {
    await openSchedules((database) =>
      seedProduct(database, { id: 'hcg', name: 'hCG', unit: 'IU' }),
    );
    await pressControl('Add first schedule');
    await pressControl(/^Product: /);
    await pressControl(/^BPC-157/);
    await fillField('Dose', '250');
    await pressControl(/^Product: /);
    await pressControl(/^hCG/);
    await pressControl('Save schedule');
    expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
  });

  test('deletes a schedule after confirmation', async () => {
    await openSchedules(seedSchedule);
    await pressControl('Edit the schedule of BPC-157');
    await pressControl('Delete schedule');
    await pressControl('Delete');
    expect(await screen.findByText('No schedules yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('pauses a schedule', async () => {
    await openSchedules(seedSchedule);
    await pressControl('Pause BPC-157');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('shows adherence', async () => {
    await openSchedules(seedThreeDays);
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('counts a dose that is logged late', async () => {
    await openSchedules(seedThreeDays);
    await pressControl(/Yesterday.*Overdue$/);
    await pressControl('Log it late');
    await pressControl('Save dose');
    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test('skips a dose and undoes the skip', async () => {
    const { services } = await openSchedules(seedThreeDays);
    await pressControl(/Yesterday.*Overdue$/);
    await pressControl('Skip');
    services.clock.advanceTime(1000);
    await pressControl(/Yesterday.*Skipped$/);
    await pressControl('Undo skip');
    expect(screen.getByRole('button', { name: /Yesterday.*Overdue$/ })).toBeOnTheScreen();
  });
});

describe('the estimated level', () => {
  async function openDoses(halfLifeHours, dose) {
    await renderApp({
      seed(database) {
        seedProduct(database, { halfLifeHours });
        seedInjection(database, { localTime: '10:00', ...dose });
      },
    });
    await pressControl('Doses', /tab/);
  }

  test('shows half of a dose after one half-life, as arithmetic', async () => {
    await openDoses(24);
    expect(screen.getByText('1.25')).toBeOnTheScreen();
    expect(screen.getByText(/It is not a blood level/)).toBeOnTheScreen();
  });

  test('says which doses it leaves out', async () => {
    await openDoses(24, { unit: 'IU' });
    expect(screen.getByText(/Left out: 1 dose/)).toBeOnTheScreen();
  });

  test('is absent without a half-life', async () => {
    await openDoses(null);
    expect(screen.queryByText('Estimated level')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { openDoseHistory, openInventory } from '../../../test/support/doseActions';
import { seedProduct } from '../../../test/support/doseFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { DAILY, seedSchedule, seedTakenOccurrence } from '../../../test/support/scheduleFixtures';
import {
  backgroundApp,
  fillField,
  openModule,
  pickDateOrTime,
  pressControl,
} from '../../../test/support/userActions';
import { MS_PER_DAY } from '../../domain/time/localDate';

/** Saturday is taken, Sunday is overdue and Monday is due. The 7.5 mg that are left are low. */
function renderThreeDays() {
  return renderApp({
    seed(database) {
      seedProduct(database, { reorderAt: 10 });
      seedSchedule(database, { recurrence: DAILY, startsOn: '2027-01-09' });
      seedTakenOccurrence(database, '2027-01-09T08:00');
    },
  });
}

/** Starts on Home, and visits Inventory and Schedules. */
async function expectOnAllScreens({ stock, forecast, adherence }) {
  expect(screen.getByText(forecast)).toBeOnTheScreen();
  await openInventory();
  expect(
    screen.getByRole('button', { name: `BPC-157, ${stock} left, Low, ${forecast}` }),
  ).toBeOnTheScreen();
  await pressControl('Back');
  await openModule('Schedules');
  expect(screen.getByText(adherence)).toBeOnTheScreen();
}

const INITIAL = {
  stock: '7.5 mg',
  forecast: '3 doses left · lasts until 13 Jan',
  adherence: '50%',
};
const LOGGED = { stock: '5 mg', forecast: '2 doses left · lasts until 13 Jan', adherence: '67%' };

describe('stock, forecast and adherence agree', () => {
  test('after a dose', async () => {
    await renderThreeDays();
    await pressControl('Log dose');
    await expectOnAllScreens(LOGGED);
  });

  test('after Undo', async () => {
    await renderThreeDays();
    await pressControl('Log dose');
    await pressControl('Undo');
    await expectOnAllScreens(INITIAL);
  });

  test("after today's dose is moved to yesterday", async () => {
    const { services } = await renderThreeDays();
    await pressControl('Log dose');
    await openDoseHistory();
    await pressControl(/^BPC-157, 10:00/);
    await pickDateOrTime(services, 'When date', '2027-01-10');
    await pressControl('Save dose');
    await pressControl('Home', /tab/);
    await expectOnAllScreens({
      ...LOGGED,
      forecast: '2 doses left · lasts until 12 Jan',
      adherence: '100%',
    });
  });

  test("after an edit of the schedule's dose", async () => {
    await renderThreeDays();
    await pressControl('Open Next dose');
    await pressControl('Edit the schedule of BPC-157');
    await fillField('Dose', '5');
    await pressControl('Save schedule');
    await pressControl('Back');
    await expectOnAllScreens({ ...INITIAL, forecast: '1 dose left · lasts until 11 Jan' });
  });

  test('after a day passes without a dose', async () => {
    const { services } = await renderThreeDays();
    await backgroundApp(services, MS_PER_DAY);
    await expectOnAllScreens({
      ...INITIAL,
      forecast: '3 doses left · lasts until 14 Jan',
      adherence: '33%',
    });
  });

  test('after travel to a zone where it is still yesterday', async () => {
    const { services } = await renderThreeDays();
    await pressControl('Log dose');
    services.clock.setTimeZone('Pacific/Honolulu');
    await backgroundApp(services, 1000);
    await expectOnAllScreens({
      ...LOGGED,
      forecast: '2 doses left · lasts until 12 Jan',
      adherence: '100%',
    });
  });
});

test('deleting the product keeps its adherence and ends its schedule', async () => {
  await renderThreeDays();
  await pressControl(/^BPC-157 is running low/);
  await pressControl('Edit product');
  await pressControl('Delete product');
  await pressControl('Delete');
  await openModule('Schedules');
  expect(screen.getByText(INITIAL.adherence)).toBeOnTheScreen();
  expect(screen.queryByText(/^Next: /)).toBeNull();
});

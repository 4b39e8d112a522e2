import { fireEvent, screen, within } from '@testing-library/react-native';
import { seedInjection, seedProduct } from '../../../../test/support/doseFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { seedMetrics } from '../../../../test/support/trendsFixtures';
import {
  fillField,
  pickDateOrTime,
  pressControl,
  startEntry,
} from '../../../../test/support/userActions';
import { findLatestBodyMetric, listBodyMetrics } from '../../../database/bodyMetricsRepository';
import { getGoals, saveGoals } from '../../../database/goalsRepository';

function seedWeights(database) {
  seedMetrics(database, 'weight', { '2026-11-01': 95, '2027-01-01': 90, '2027-01-08': 89 });
}

function seedMood(database) {
  seedMetrics(database, 'mood', { '2027-01-10': 2 });
}

test('a weight takes two taps from Home', async () => {
  await renderApp({ seed: seedWeights });
  await pressControl('Log weight');
  await fillField('Weight', '88,4');
  await pressControl('Save weight');
  expect(screen.getByText('88.4')).toBeOnTheScreen();
});

test('a weight in pounds is unchanged by saving it again', async () => {
  const { database } = await renderApp({ settings: { weightUnit: 'lb' } });
  await pressControl('Add first weight');
  await fillField('Weight', '233');
  await pressControl('Save weight');
  const savedWeight = findLatestBodyMetric(database, 'weight');
  await pressControl('Open Weight');
  await pressControl('10:00, 233.0 lb');
  await pressControl('Save weight');
  expect(listBodyMetrics(database, 10, 'weight')).toEqual([savedWeight]);
});

test("a weight out of range is refused in the user's unit", async () => {
  await renderApp({ settings: { weightUnit: 'lb' } });
  await startEntry('Weight');
  await fillField('Weight', '30');
  await pressControl('Save weight');
  expect(screen.getByText('Enter between 44.1 and 881.8 lb.')).toBeOnTheScreen();
});

test('a rating later today is refused', async () => {
  const { services } = await renderApp();
  await startEntry('Energy');
  await pressControl('3, Okay');
  await pickDateOrTime(services, 'When time', '18:00');
  await pressControl('Save energy');
  expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
});

test('one tap on Home logs a mood', async () => {
  const { database } = await renderApp({ seed: seedMood });
  await pressControl('Log mood 4, Good');
  expect(findLatestBodyMetric(database, 'mood')).toMatchObject({
    value: 4,
    localDate: '2027-01-11',
  });
});

test('Undo removes only the mood that was just logged', async () => {
  const { database } = await renderApp({ seed: seedMood });
  await pressControl('Log mood 4, Good');
  await pressControl('Undo');
  expect(listBodyMetrics(database, 10, 'mood')).toMatchObject([{ value: 2 }]);
});

test('the weight history gives the change since the first entry', async () => {
  await renderApp({ seed: seedWeights });
  await pressControl('Open Weight');
  expect(screen.getByLabelText('Since 1 Nov 2026: −6.0 kg')).toBeOnTheScreen();
});

test('the weight chart marks the doses of the chosen product', async () => {
  await renderApp({
    seed(database) {
      seedWeights(database);
      seedProduct(database);
      seedInjection(database);
      seedProduct(database, { id: 'pen', name: 'Weekly pen' });
      seedInjection(database, { productId: 'pen' });
    },
  });
  await pressControl('Open Weight');
  await pressControl(/^Doses on the chart/);
  await pressControl('Weekly pen');
  expect(screen.getByText(/ticks: Weekly pen doses/)).toBeOnTheScreen();
});

test('a history opens with the period chosen on Trends', async () => {
  await renderApp({ seed: seedWeights });
  await pressControl('Trends', /tab/);
  await pressControl('90 days');
  await pressControl('Open Weight');
  expect(screen.getByRole('img', { name: /^Weight on 3 days/ })).toBeOnTheScreen();
});

test('a tap on the weight chart reads the nearest entry', async () => {
  await renderApp({ seed: seedWeights });
  await pressControl('Open Weight');
  const chart = screen.getByRole('img', { name: /^Weight on/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(screen.getByTestId('chart-readout'), 'pressIn', { nativeEvent: { locationX: 0 } });
  fireEvent.press(screen.getByTestId('chart-readout'));
  expect(within(chart).getByText('90.0 kg')).toBeOnTheScreen();
});

test('a mood from before the period gives an empty chart, not the first-entry card', async () => {
  await renderApp({ seed: (database) => seedMetrics(database, 'mood', { '2026-06-01': 3 }) });
  await pressControl('Trends', /tab/);
  expect(screen.getByRole('img', { name: 'Mood: no entries in this period.' })).toBeOnTheScreen();
});

test('Home names the days that a weight change really spans', async () => {
  await renderApp({ seed: seedWeights });
  expect(screen.getByText('in 7 days')).toBeOnTheScreen();
});

test('a weight equal to the target is neither above nor below it', async () => {
  await renderApp({
    seed(database) {
      seedWeights(database);
      saveGoals(database, { ...getGoals(database), weightTargetKg: 89.02 });
    },
  });
  await pressControl('Open Weight');
  expect(screen.getByLabelText('At target: 89.0 kg')).toBeOnTheScreen();
});

test('a weight from before the period is shown with its date', async () => {
  await renderApp({ seed: (database) => seedMetrics(database, 'weight', { '2026-06-01': 90 }) });
  await pressControl('Open Weight');
  expect(screen.getByText('Last entry: 1 Jun 2026')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import { fillField, pressControl } from '../../../test/support/userActions';
import { getGoals } from '../../database/goalsRepository';

async function openGoals(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/^Daily goals/);
  return app;
}

test('a saved goal shows in Settings', async () => {
  await openGoals();
  await fillField('Calories', '1750');
  await pressControl('Save goals');
  expect(await screen.findByText(/^1,750 kcal/)).toBeOnTheScreen();
});

test('an invalid goal gets an inline message and keeps its text', async () => {
  await openGoals();
  await fillField('Calories', '1,750');
  await pressControl('Save goals');
  expect(screen.getByText('That can be read two ways. Type 1750 or 1.750.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1,750');
});

test('an untouched goal in ounces keeps its stored millilitres', async () => {
  const { database } = await openGoals({ settings: { volumeUnit: 'oz' } });
  await pressControl('Save goals');
  expect(getGoals(database).waterMl).toBe(2500);
});

test('leaving an edited form asks first', async () => {
  await openGoals();
  await fillField('Calories', '1750');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1750');
});

test('a failed save says why and keeps the form', async () => {
  const { database } = await openGoals();
  database.run(
    "CREATE TRIGGER failWrite BEFORE UPDATE ON goals BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
  );
  await fillField('Calories', '1750');
  await pressControl('Save goals');
  expect(screen.getByText(/your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1750');
});

test('a unit choice survives a relaunch', async () => {
  const { services } = await renderApp();
  await pressControl('Settings');
  await pressControl('lb');
  screen.unmount();
  await launchApp(services);
  await pressControl('Settings');
  expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('the dark theme also applies to native dialogs', async () => {
  const { services } = await renderApp();
  await pressControl('Settings');
  await pressControl('Dark');
  expect(services.device.overrideColorScheme).toHaveBeenLastCalledWith('dark');
});

test('screen readers announce that a form is invalid', async () => {
  await openGoals();
  await fillField('Calories', '1,750');
  await pressControl('Save goals');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Check the fields marked in red.',
  );
});

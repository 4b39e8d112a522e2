import { screen } from '@testing-library/react-native';
import { seedWaterLog } from '../../../../test/support/foodFixtures';
import { renderApp } from '../../../../test/support/renderApp';
import { fillField, pressControl } from '../../../../test/support/userActions';
import { listWaterLogsOnDate } from '../../../database/waterRepository';

function listAmounts(database, localDate = '2027-01-11') {
  return listWaterLogsOnDate(database, localDate).map(({ ml }) => ml);
}

test('one tap on Home adds 250 ml to the total', async () => {
  await renderApp({ seed: seedWaterLog });
  await pressControl('Add 250 ml of water');
  expect(screen.getByText('750')).toBeOnTheScreen();
});

test('Undo removes only the drink just added', async () => {
  const { database } = await renderApp({ seed: seedWaterLog });
  await pressControl('Add 250 ml of water');
  await pressControl('Undo');
  expect(listAmounts(database)).toEqual([500]);
});

test('one tap on a past day adds to that day', async () => {
  const { database } = await renderApp();
  await pressControl('Food');
  await pressControl(/9 January/);
  await pressControl('Add 250 ml of water');
  expect(listAmounts(database, '2027-01-09')).toEqual([250]);
});

test('the one-tap amount is a setting', async () => {
  const { database } = await renderApp({ seed: seedWaterLog });
  await pressControl('Settings');
  await pressControl(/^One-tap water/);
  await pressControl('330 ml');
  await pressControl('Save amount');
  await pressControl('Back');
  await pressControl('Add 330 ml of water');
  expect(listAmounts(database)).toEqual([500, 330]);
});

test('an amount in ounces is stored in millilitres', async () => {
  const { database } = await renderApp({ settings: { volumeUnit: 'oz' } });
  await pressControl('Add first drink');
  await fillField('Amount', '16');
  await pressControl('Save drink');
  expect(listAmounts(database)).toEqual([expect.closeTo(473.18)]);
});

test('an untouched amount in ounces keeps its stored value', async () => {
  const { database } = await renderApp({ seed: seedWaterLog, settings: { volumeUnit: 'oz' } });
  await pressControl('Food');
  await pressControl(/^16.9 oz/);
  await pressControl('Save drink');
  expect(listAmounts(database)).toEqual([500]);
});

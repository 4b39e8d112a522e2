import { screen } from '@testing-library/react-native';
import { seedDemoJournal } from '../../dev/demo/seedDemoJournal';
import { createTimestamp } from '../../src/domain/time/timestamp';
import { renderApp } from '../support/renderApp';
import { TEST_TIME_ZONE } from '../support/testClock';
import { fillField, pressControl } from '../support/userActions';

// Each test starts on the Home of a journal in use. Each pressControl is one tap.
beforeEach(async () => {
  const now = createTimestamp('2027-01-11', '10:00', TEST_TIME_ZONE);
  await renderApp({
    seed: (database) => seedDemoJournal(database, { now, timeZone: TEST_TIME_ZONE, dayCount: 14 }),
  });
});

test.each([
  ['the scheduled dose', 'Log dose', /^Dose saved/],
  ['water', 'Add 250 ml of water', '250 ml of water added'],
  ['a mood', 'Log mood 4, Good', 'Mood saved: Good'],
  ['energy', 'Log energy 3, Okay', 'Energy saved: Okay'],
])('%s takes one tap and offers Undo', async (_task, buttonLabel, expectedMessage) => {
  await pressControl(buttonLabel);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a weight takes two taps', async () => {
  await pressControl('Log weight');
  expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
  await fillField('Weight', '88.4');
  await pressControl('Save weight');
  expect(screen.getByText('88.4')).toBeOnTheScreen();
});

test('repeating a recent meal takes two taps', async () => {
  await pressControl('Repeat a meal');
  await pressControl(/^Eggs on toast, /);
  expect(screen.getByText('Eggs on toast added')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/renderApp';
import { fillField, pressControl, setSwitch } from '../../../test/support/userActions';
import { PRIVACY_SUMMARY } from '../security/privacyFacts';

async function openGoalsStep() {
  await launchApp(createTestServices());
  await setSwitch('I understand and accept', true);
  await pressControl('Continue');
  await pressControl('Next');
}

test('the privacy facts open before the disclaimer is accepted', async () => {
  await launchApp(createTestServices());
  await pressControl(/^Private by design/);
  expect(screen.getByText(PRIVACY_SUMMARY)).toBeOnTheScreen();
});

test('going back from edited goals asks first', async () => {
  await openGoalsStep();
  await fillField('Target weight', '80');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('80');
});

test('a weight typed in kg is not reinterpreted after a change to lb', async () => {
  await openGoalsStep();
  await fillField('Target weight', '80');
  await pressControl('Back');
  await pressControl('Discard');
  await pressControl('lb');
  await pressControl('Next');
  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('');
});

test('saving edited goals opens Home without a question', async () => {
  await openGoalsStep();
  await fillField('Target weight', '80');
  await pressControl('Start my journal');
  expect(await screen.findByRole('button', { name: 'New entry' })).toBeOnTheScreen();
});

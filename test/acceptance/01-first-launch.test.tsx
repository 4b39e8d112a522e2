import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { launchApp } from '../support/renderApp';
import { pressControl, setSwitch } from '../support/userActions';

test('a fresh install cannot continue until the disclaimer is accepted', async () => {
  await launchApp(createTestServices());

  expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('onboarding leads to a Home of empty cards with Add buttons', async () => {
  await launchApp(createTestServices());

  await setSwitch('I understand and accept', true);
  await pressControl('Continue');
  await pressControl('Next');
  await pressControl('Start my journal');

  for (const noun of ['product', 'meal', 'drink', 'weight', 'night']) {
    expect(await screen.findByRole('button', { name: `Add first ${noun}` })).toBeOnTheScreen();
  }
});

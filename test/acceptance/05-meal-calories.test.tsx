import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

test('a meal with P 30, C 40, F 10 and blank calories is saved with 370 kcal', async () => {
  await renderApp();
  await pressControl('Food');
  await pressControl('Add meal');
  await fillField('Name', 'Chicken and rice');
  await fillField('Protein', '30');
  await fillField('Carbs', '40');
  await fillField('Fat', '10');
  await pressControl('Save meal');
  expect(
    await screen.findByRole('button', { name: /^Chicken and rice, .*, 370 kcal$/ }),
  ).toBeOnTheScreen();
});

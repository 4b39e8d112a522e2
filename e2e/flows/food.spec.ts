import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
  pressTab,
} from '../support/userActions';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressTab(page, 'Food');
});

test('a meal is added, edited and deleted', async ({ page }) => {
  await pressButton(page, 'Add meal');
  await fillField(page, 'Name', 'Omelette');
  await fillField(page, 'Protein', '30');
  await fillField(page, 'Carbs', '40');
  await fillField(page, 'Fat', '10');
  await pressButton(page, 'Save meal');
  await pressButton(page, /^Omelette, .*370 kcal$/);
  await fillField(page, 'Calories', '420');
  await pressButton(page, 'Save meal');
  await pressButton(page, /^Omelette, .*420 kcal$/);
  await pressButton(page, 'Delete meal');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No meals logged')).toBeVisible();
});

test('a backdated meal is repeated today at half its portion', async ({ page }) => {
  await pressButton(page, 'Add meal');
  await fillField(page, 'Name', 'Soup');
  await fillField(page, 'Calories', '300');
  await pickDateOrTime(page, 'When date', '2027-01-09');
  await pressButton(page, 'Save meal');
  await pressButton(page, 'Repeat a meal');
  await pressOption(page, '½×');
  await pressButton(page, /^Soup, /);
  await expect(getVisibleText(page, '150 of 2,000 kcal')).toBeVisible();
});

test('a drink is added, edited and deleted', async ({ page }) => {
  await pressButton(page, 'Add 250 ml of water');
  await pressButton(page, /^250 ml, /);
  await fillField(page, 'Amount', '400');
  await pressButton(page, 'Save drink');
  await pressButton(page, /^400 ml, /);
  await pressButton(page, 'Delete drink');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('progressbar', { name: 'Water' })).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
});

test('a swipe on the week strip moves back one week', async ({ page }) => {
  await page.getByRole('radio', { name: / 5 January/ }).hover();
  await page.mouse.down();
  await page.mouse.move(300, 100, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: / 4 January/ })).toBeChecked();
});

import { captureScreen } from '../support/captureScreen';
import { chooseMealPhoto } from '../support/mealPhotos';
import { test } from '../support/test';
import { fillField, openPreview, pressButton, pressOption, pressTab } from '../support/userActions';

const LONG_NAME = 'Slow-roasted vegetable lasagne with a green salad and olives';

test('empty Food', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressTab(page, 'Food');
  await captureScreen(page, 'food-empty');
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Save meal');
  await captureScreen(page, 'meal-invalid');
});

test('Food', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressTab(page, 'Food');
  await captureScreen(page, 'food');
  await pressOption(page, /10 January/);
  await pressButton(page, 'Add meal');
  await fillField(page, 'Protein', '60');
  await fillField(page, 'Carbs', '140');
  await fillField(page, 'Fat', '52.5');
  await captureScreen(page, 'meal-form');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save meal');
  await captureScreen(page, 'food-over-goal');
});

test('repeating a meal', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressButton(page, 'Repeat a meal');
  await pressOption(page, 'Frequent');
  await captureScreen(page, 'repeat-meal');
  await fillField(page, 'Search meals', 'pizza');
  await captureScreen(page, 'repeat-meal-no-match');
});

test('water', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await pressButton(page, 'Add first drink');
  await fillField(page, 'Amount', '5000');
  await pressButton(page, 'Save drink');
  await captureScreen(page, 'water-invalid');
  await pressOption(page, '330 ml');
  await pressButton(page, 'Save drink');
  await pressButton(page, 'Settings');
  await pressButton(page, /^One-tap water/);
  await captureScreen(page, 'quick-water');
});

test('Home cards', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressButton(page, 'Add 250 ml of water');
  await captureScreen(page, 'home-water-added');
});

test('a scanned meal', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'active' });
  await pressTab(page, 'Food');
  await pressButton(page, 'Scan meal');
  await chooseMealPhoto(page, 'meal');
  await pressButton(page, 'Allow and continue');
  await pressButton(page, /^Save/);
  await pressButton(page, /^Grilled chicken.*\d\d:\d\d/);
  await captureScreen(page, 'meal-scanned');
});

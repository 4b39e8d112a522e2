import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import {
  fillField,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
} from '../support/userActions';

const LONG_SYMPTOM = 'Tingling in the fingers of the left hand after a long run';

test('first side effect', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Side effects');
  await captureScreen(page, 'side-effects-empty');
  await pressButton(page, 'Add first side effect');
  await pressButton(page, 'Save side effect');
  await captureScreen(page, 'side-effect-invalid');
  await fillField(page, 'Symptom', LONG_SYMPTOM);
  await pressOption(page, '4, Strong');
  await pickDateOrTime(page, 'Start date', '2026-11-20');
  await pressButton(page, 'Save side effect');
  await pressButton(page, 'Patterns');
  await captureScreen(page, 'patterns-one-entry');
  await pressOption(page, '30 days');
  await captureScreen(page, 'patterns-empty');
});

test('side effects and patterns', async ({ page }) => {
  await openPreview(page, { demo: 200 });
  await openModule(page, 'Side effects');
  await captureScreen(page, 'side-effects');
  await page
    .getByRole('button', { name: /^Nausea, / })
    .first()
    .click();
  await captureScreen(page, 'side-effect-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Patterns');
  await captureScreen(page, 'patterns');
});

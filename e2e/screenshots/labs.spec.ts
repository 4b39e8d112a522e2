import { captureScreen } from '../support/captureScreen';
import { fillMarker } from '../support/labActions';
import { test } from '../support/test';
import {
  fillField,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
} from '../support/userActions';

const LONG_NAME = 'Thyroid peroxidase antibodies, quantitative, second generation';

test('empty Bloodwork and its form', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Bloodwork');
  await captureScreen(page, 'bloodwork-empty');
  await pressButton(page, 'Add first results');
  await fillMarker(page, 0, ['', '1,250', 'mg/dL', '9', '4']);
  await pressButton(page, 'Save results');
  await captureScreen(page, 'lab-form-invalid');
});

test('Bloodwork lists', async ({ page }) => {
  await openPreview(page, { demo: 300 });
  await openModule(page, 'Bloodwork');
  await captureScreen(page, 'bloodwork-markers');
  await pressButton(page, /^HbA1c/);
  await captureScreen(page, 'lab-marker');
  await pressButton(page, 'Back');
  await pressOption(page, 'Panels');
  await captureScreen(page, 'bloodwork-panels');
  await pressButton(page, /^4 Jan 2027/);
  await captureScreen(page, 'lab-panel');
});

test('prefill, long names, bounds and mixed units', async ({ page }) => {
  await openPreview(page, { demo: 300 });
  await openModule(page, 'Bloodwork');
  await pressButton(page, 'Add lab results');
  await pickDateOrTime(page, 'Test date', '2026-11-20');
  await fillMarker(page, 0, ['HbA1c', '5.9']);
  await pressButton(page, 'Add another marker');
  await captureScreen(page, 'lab-form');
  await fillField(page, 'Lab', 'The University Hospital Department of Clinical Biochemistry');
  await fillMarker(page, 1, [LONG_NAME, '<10', 'IU/mL', '', '5']);
  await pressButton(page, 'Add another marker');
  await fillMarker(page, 2, ['Fasting glucose', '3.6', 'mmol/L', '3.9', '5.5']);
  await pressButton(page, 'Add another marker');
  await fillMarker(page, 3, ['Platelets', '245000', 'cells/µL']);
  await pressButton(page, 'Save results');
  await captureScreen(page, 'bloodwork-searchable');
  await pressButton(page, /^Fasting glucose/);
  await captureScreen(page, 'lab-marker-two-units');
  await pressButton(page, 'Back');
  await fillField(page, 'Search markers', 'thyroid');
  await pressButton(page, /^Thyroid/);
  await captureScreen(page, 'lab-marker-one-result');
});

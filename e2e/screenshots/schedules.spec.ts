import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import {
  fillField,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
  pressTab,
} from '../support/userActions';

const LONG_NAME = 'Compounded semaglutide with vitamin B12 from the pharmacy 02';

async function addProduct(page: Page): Promise<void> {
  await pressButton(page, 'Add first product');
  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Strength', '5');
  await fillField(page, 'Quantity on hand', '10');
  await pressButton(page, 'Save product');
}

test('next dose', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await captureScreen(page, 'next-dose');
  await pressButton(page, 'Skip BPC-157');
  await pressButton(page, 'Log dose');
  await captureScreen(page, 'next-dose-done');
});

test('overdue dose', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openPreview(page, { now: '2027-01-12T14:30:00Z' });
  await captureScreen(page, 'next-dose-overdue');
});

test('first schedule', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await captureScreen(page, 'next-dose-empty');
  await addProduct(page);
  await captureScreen(page, 'next-dose-unscheduled');
  await pressButton(page, 'Open Next dose');
  await captureScreen(page, 'schedules-empty');
  await pressButton(page, 'Add first schedule');
  await pressOption(page, 'At an interval');
  await page.getByRole('switch', { name: 'Cycle on and off' }).click();
  await pressButton(page, 'Add a dose change');
  await pressButton(page, 'Save schedule');
  await captureScreen(page, 'schedule-form-invalid');
  await fillField(page, 'Dose', '0.25');
  await fillField(page, 'Every', '3.5');
  await fillField(page, 'On for', '8');
  await fillField(page, 'Off for', '4');
  await pickDateOrTime(page, 'From', '2027-02-08');
  await fillField(page, 'New dose', '0.5');
  await pressButton(page, 'Save schedule');
  await captureScreen(page, 'schedules-long-name');
  await pressButton(page, 'Back');
  await captureScreen(page, 'next-dose-long-name');
});

test('schedules', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await openModule(page, 'Schedules');
  await captureScreen(page, 'schedules');
  await pressButton(page, 'Edit the schedule of Tirzepatide');
  await pressButton(page, 'Add another time');
  await captureScreen(page, 'schedule-form');
  await pressButton(page, 'Remove time 2');
  await pressButton(page, 'Save schedule');
  await pressButton(page, 'Show all 30 days');
  await captureScreen(page, 'scheduled-doses');
  await pressButton(page, /^Tirzepatide.*Due$/);
  await captureScreen(page, 'scheduled-dose-sheet');
});

test('denied notifications', async ({ page }) => {
  await openPreview(page, { demo: 120, denied: 1 });
  await pressButton(page, 'Settings');
  await page.getByText('Allow exact timing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-denied');
  await pressButton(page, 'Back');
  await openModule(page, 'Schedules');
  await pressButton(page, 'Pause BPC-157');
  await captureScreen(page, 'schedules-denied');
});

test('estimated level', async ({ page }) => {
  await openPreview(page, { demo: 120 });
  await pressTab(page, 'Doses');
  await page.getByText(/It is not a blood level/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'estimated-level');
});

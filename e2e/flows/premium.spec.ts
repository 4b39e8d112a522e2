import { randomUUID } from 'node:crypto';
import { createFailureTrigger } from '../../dev/functions/sampleTriggers';
import { createAccount } from '../support/accountActions';
import { chooseMealPhoto } from '../support/mealPhotos';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pressButton,
  pressTab,
  startEntry,
} from '../support/userActions';

/** The emulator loads each function on its first call. */
const FIRST_CALL = { timeout: 40_000 };

test('a free user starts the trial, saves a scanned meal and gets an answer', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await startEntry(page, 'Scan meal');
  await pressButton(page, 'Start 3-day free trial');
  await createAccount(page, `${randomUUID()}@example.com`);
  await expect(getVisibleText(page, 'Start with a photo')).toBeVisible(FIRST_CALL);

  await chooseMealPhoto(page, 'meal');
  await pressButton(page, 'Allow and continue');
  await expect(getVisibleText(page, '501')).toBeVisible(FIRST_CALL);
  await pressButton(page, /^Grilled chicken/);
  await fillField(page, 'Weight', '300');
  await pressButton(page, 'Done');
  await fillField(page, 'Meal name', 'Lunch bowl');
  await pressButton(page, 'Save meal');
  await pressTab(page, 'Food');
  await expect(page.getByRole('button', { name: /^Lunch bowl.*749/ })).toBeVisible();

  await page.reload();
  await openModule(page, 'Assistant');
  await fillField(page, 'Your question', 'What is insulin?');
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, 'This is a sample reply.')).toBeVisible(FIRST_CALL);
});

test('a user without an account causes no request, even on the paywall', async ({
  page,
  baseURL,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openPreview(page, { demo: 0 });
  await startEntry(page, 'Scan meal');
  await expect(page.getByRole('button', { name: 'Start 3-day free trial' })).toBeVisible();
  const remoteUrls = requestUrls.filter(
    (url) => url.startsWith('http') && !url.startsWith(`${baseURL}/`),
  );
  expect(remoteUrls).toEqual([]);
});

test('Retry scrolls into view at the end of a long conversation', async ({ page }) => {
  await openPreview(page, { demo: 0, entitlement: 'active' });
  await openModule(page, 'Assistant');
  await pressButton(page, 'What is a peptide?');
  await pressButton(page, 'Allow and continue');
  for (const question of ['Second', 'Third', createFailureTrigger('model-overloaded')]) {
    await fillField(page, 'Your question', question);
    await pressButton(page, 'Send');
  }
  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
});

import type { Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { chooseMealPhoto } from '../support/mealPhotos';
import { test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pressButton,
  startEntry,
  type PreviewParameters,
} from '../support/userActions';

async function openScanner(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  await openPreview(page, { demo: 0, entitlement: 'active', ...parameters });
  await startEntry(page, 'Scan meal');
}

async function openAssistant(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  await openPreview(page, { demo: 0, entitlement: 'active', ...parameters });
  await openModule(page, 'Assistant');
}

test('scanner: from photo to review', async ({ page }) => {
  await openScanner(page);
  await captureScreen(page, 'scanner');
  await chooseMealPhoto(page, 'meal');
  await getVisibleText(page, 'What gets sent').waitFor();
  await captureScreen(page, 'ai-consent');
  await pressButton(page, 'Allow and continue');
  await pressButton(page, /^Brown rice/);
  await fillField(page, 'Food', 'Slow-cooked wholegrain basmati rice with saffron and almonds');
  await captureScreen(page, 'scanner-item');
  await pressButton(page, 'Done');
  await captureScreen(page, 'scanner-review');
});

for (const [name, parameters, photo] of [
  ['loading', { delay: 60_000 }, 'meal'],
  ['failed', { fail: 1 }, 'meal'],
  ['no-food', {}, 'blank'],
] as const) {
  test(`scanner: ${name}`, async ({ page }) => {
    await openScanner(page, parameters);
    await chooseMealPhoto(page, photo);
    await pressButton(page, 'Allow and continue');
    await captureScreen(page, `scanner-${name}`);
  });
}

test('scanner: offline', async ({ page }) => {
  await openScanner(page, { offline: 1 });
  await captureScreen(page, 'scanner-offline');
});

test('assistant: a conversation', async ({ page }) => {
  await openAssistant(page);
  await captureScreen(page, 'assistant-empty');
  await pressButton(page, 'What is a peptide?');
  await pressButton(page, 'Allow and continue');
  await getVisibleText(page, 'This is a sample reply.').waitFor();
  await captureScreen(page, 'conversation');
  await pressButton(page, 'Report this answer');
  await captureScreen(page, 'conversation-report');
  await pressButton(page, 'Cancel');
  for (const question of ['Where are they made?', 'How long are they?']) {
    await fillField(page, 'Your question', question);
    await pressButton(page, 'Send');
  }
  await fillField(page, 'Your question', 'How are they broken down? [model-overloaded]');
  await pressButton(page, 'Send');
  await captureScreen(page, 'conversation-failed');
  await pressButton(page, 'Back');
  await captureScreen(page, 'assistant');
  await openAssistant(page, { entitlement: 'expired' });
  await captureScreen(page, 'assistant-expired');
  await pressButton(page, /^What is a peptide/);
  await captureScreen(page, 'conversation-expired');
});

test('assistant: waiting', async ({ page }) => {
  await openAssistant(page, { delay: 60_000 });
  await pressButton(page, 'What is a peptide?');
  await pressButton(page, 'Allow and continue');
  await captureScreen(page, 'conversation-waiting');
});

test('assistant: offline', async ({ page }) => {
  await openAssistant(page, { offline: 1 });
  await captureScreen(page, 'assistant-offline');
});

import { expect, test } from '../support/test';
import {
  openModule,
  openPreview,
  pressButton,
  pressOption,
  pressTab,
  startEntry,
} from '../support/userActions';

const MODULE_NAMES = [
  'Inventory',
  'Schedules',
  'Side effects',
  'Weight',
  'Mood',
  'Energy',
  'Sleep',
  'Activity',
  'Photos',
  'Bloodwork',
];

const ENTRY_NAMES = [
  'Dose',
  'Meal',
  'Water',
  'Weight',
  'Mood',
  'Energy',
  'Sleep',
  'Side effect',
  'Photo',
  'Lab results',
  'Product',
];

const SUBSCREEN_BUTTONS = {
  'Backup and import': [
    /^Create a backup/,
    /^Restore a backup/,
    /^Import from CSV/,
    /^Export as CSV/,
  ],
  Settings: [/^Daily goals/, /^Home cards/, /^One-tap water/, /^Privacy/],
  Inventory: [/^Tirzepatide, /],
  Bloodwork: [/^HbA1c/],
};

test("the free screens make no request beyond the preview's origin", async ({ page, baseURL }) => {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  // Without the `entitlement` parameter, the preview runs the real Firebase client.
  await openPreview(page, { demo: 120 });

  await test.step('one-tap saves', async () => {
    await pressButton(page, 'Log dose');
    await pressButton(page, 'Add 250 ml of water');
  });

  await test.step('forms', async () => {
    for (const name of ENTRY_NAMES) {
      await startEntry(page, name);
      await pressButton(page, 'Back');
    }
  });

  await test.step('tabs', async () => {
    for (const name of ['Food', 'Trends', 'Doses']) await pressTab(page, name);
    for (const name of ['History', 'Side effects']) await pressOption(page, name);
  });

  await test.step('modules', async () => {
    for (const name of MODULE_NAMES) {
      await openModule(page, name);
      await pressButton(page, 'Back');
    }
  });

  await test.step('screens inside modules', async () => {
    for (const [moduleName, buttonNames] of Object.entries(SUBSCREEN_BUTTONS)) {
      await openModule(page, moduleName);
      for (const name of buttonNames) {
        await pressButton(page, name);
        await pressButton(page, 'Back');
      }
      await pressButton(page, 'Back');
    }
  });

  const origins = urls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([baseURL]));
});

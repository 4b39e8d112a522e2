import type { Locator, Page } from '@playwright/test';
import { dragFinger } from '../support/dragFinger';
import { expect, test } from '../support/test';
import {
  fillField,
  getVisibleText,
  openModule,
  openPreview,
  pickDateOrTime,
  pressButton,
  pressOption,
  pressTab,
} from '../support/userActions';

test('a weight is added, edited and deleted', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Weight');
  await pressButton(page, 'Add first weight');
  await fillField(page, 'Weight', '93,5');
  await pressButton(page, 'Save weight');
  await pressButton(page, /, 93\.5 kg$/);
  await fillField(page, 'Weight', '92.8');
  await pressButton(page, 'Save weight');
  await pressButton(page, /, 92\.8 kg$/);
  await pressButton(page, 'Delete weight');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No weight logged yet')).toBeVisible();
});

for (const name of ['Mood', 'Energy']) {
  const kind = name.toLowerCase();
  test(`a rating of ${kind} is added, edited and deleted`, async ({ page }) => {
    await openPreview(page, { demo: 0 });
    await openModule(page, name);
    await pressButton(page, `Add first ${kind}`);
    await pressOption(page, '2, Low');
    await pressButton(page, `Save ${kind}`);
    await pressButton(page, /^Low, /);
    await pressOption(page, '4, Good');
    await pressButton(page, `Save ${kind}`);
    await pressButton(page, /^Good, /);
    await pressButton(page, `Delete ${kind} rating`);
    await pressButton(page, 'Delete');
    await expect(getVisibleText(page, `No ${kind} logged yet`)).toBeVisible();
  });
}

test('a sleep is added, edited and deleted', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Sleep');
  await pressButton(page, 'Add first night');
  await pressOption(page, '4, Good');
  await pressButton(page, 'Save sleep');
  await pressButton(page, /^23:00 – 07:00, .*8h$/);
  await pickDateOrTime(page, 'Wake time', '06:30');
  await pressButton(page, 'Save sleep');
  await pressButton(page, /^23:00 – 06:30, .*7h 30m$/);
  await pressButton(page, 'Delete sleep');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No sleep logged yet')).toBeVisible();
});

test('connecting the health store fills Activity', async ({ page }) => {
  await openPreview(page, { demo: 0 });
  await openModule(page, 'Activity');
  await pressButton(page, 'Connect in Settings');
  await pressButton(page, 'Connect Sample Health');
  await pressButton(page, 'Back');
  await expect(page.getByRole('img', { name: /^Steps on 30 days/ })).toBeVisible();
});

test('a tap on a chart reads a value and stays on Trends', async ({ page }) => {
  await openPreview(page, { demo: 30 });
  await pressTab(page, 'Trends');
  const chart = page.getByRole('img', { name: /^Weight on/ });
  await chart.click({ position: { x: 100, y: 100 } });
  await expect(chart.getByText(/^\d+\.\d kg$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Trends' })).toBeVisible();
});

test('a horizontal drag on a chart moves the readout', async ({ page }) => {
  await openPreview(page, { demo: 30 });
  await pressTab(page, 'Trends');
  const chart = page.getByRole('img', { name: /^Sleep on/ });
  await chart.hover({ position: { x: 60, y: 50 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 160, y: 50 } });
  await chart.hover({ position: { x: 320, y: 50 } });
  await page.mouse.up();
  await expect(chart.getByText(/^Mon,? 11 Jan$/)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  async function dragOnWeightChart(page: Page, offset: { x: number; y: number }): Promise<Locator> {
    await openPreview(page, { demo: 30 });
    await pressTab(page, 'Trends');
    const chart = page.getByRole('img', { name: /^Weight on/ });
    await dragFinger(chart.getByTestId('chart-readout'), offset);
    return chart;
  }

  test('a vertical drag on a chart scrolls the screen', async ({ page }) => {
    await dragOnWeightChart(page, { x: 4, y: -300 });
    await expect(page.getByRole('button', { name: 'Open Weight' })).not.toBeInViewport();
  });

  test('a horizontal drag on a chart reads a value', async ({ page }) => {
    const chart = await dragOnWeightChart(page, { x: 120, y: 4 });
    await expect(chart.getByText(/^\d+\.\d kg$/)).toBeVisible();
  });
});

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { enlargeText } from './enlargeText';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 250;
const LARGE_FONT_SCALE = 1.5;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 80)} ${node.failureSummary}`),
    );
}

/** Returns the viewport height at which nothing on the current screen needs scrolling. */
function measureFullHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.min(window.innerHeight + Math.max(0, ...overflows), 2400);
  });
}

/** Lists the texts that cross the right edge of the viewport, outside a horizontal scroll view. */
function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const horizontalScrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowX === 'auto',
    );
    return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
      .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1)
      .filter((text) => !horizontalScrollers.some((scroller) => scroller.contains(text)))
      .map((text) => text.textContent);
  });
}

async function captureLargeText(page: Page, name: string): Promise<void> {
  const restoreText = await enlargeText(page, LARGE_FONT_SCALE);
  await page.setViewportSize({ ...PHONE, height: await measureFullHeight(page) });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}-large-text.png` });
  await restoreText();
  await page.setViewportSize(PHONE);
}

/**
 * Writes `screenshots/<name>-<theme>-<size>.png` for both themes, at both phone sizes and, as
 * `full`, at the height of the content, and `<name>-large-text.png` at 150% text. It fails on a
 * serious axe violation in either theme, and on text that overflows the screen's width.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const sizes = {
    '320': SMALL_PHONE,
    full: { ...PHONE, height: await measureFullHeight(page) },
    '390': PHONE,
  };
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const [sizeName, size] of Object.entries(sizes)) {
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${sizeName}.png` });
      expect.soft(await listOverflowingTexts(page), `${name}, ${sizeName}`).toEqual([]);
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await captureLargeText(page, name);
}

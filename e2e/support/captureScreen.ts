import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 250;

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

/**
 * Writes `screenshots/<name>-<theme>-<size>.png` for both themes, at both phone sizes and, as
 * `full`, at the height of the content. It also checks each theme with axe.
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
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

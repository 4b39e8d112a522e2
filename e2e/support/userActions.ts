import type { Locator, Page } from '@playwright/test';

/** Monday 11 January 2027, 15:30 in Berlin. */
const DEFAULT_START_TIME = '2027-01-11T14:30:00Z';

/** `demo: 0` gives an onboarded, empty journal. The README lists the other parameters. */
export type PreviewParameters = Record<string, string | number>;

export async function openPreview(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  const entries = Object.entries({ panel: 'off', now: DEFAULT_START_TIME, ...parameters });
  await page.goto(`/?${new URLSearchParams(entries.map(([key, value]) => [key, String(value)]))}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Matches text on the current screen only: the screens under it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden=true] *):visible'));
}

/** Opens the date or time box `label` and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByLabel(/^Picked (date|time)$/).fill(value);
  await pressButton(page, 'Done');
}

/** Opens a module by its name on the More tab. */
export async function openModule(page: Page, name: string): Promise<void> {
  await pressTab(page, 'More');
  await pressButton(page, new RegExp(`^${name}(,|$)`));
}

/** Opens a form through the plus sheet on Home. */
export async function startEntry(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New entry');
  await pressButton(page, name);
}

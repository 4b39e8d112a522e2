import type { Page } from '@playwright/test';

const FIELD_LABELS = ['Name', 'Result', 'Unit', 'Lower limit', 'Upper limit'];

/** Fills the marker card at `index` with `texts`, in the order of its fields. */
export async function fillMarker(page: Page, index: number, texts: string[]): Promise<void> {
  for (const [fieldIndex, text] of texts.entries()) {
    const name = FIELD_LABELS[fieldIndex];
    await page.getByRole('textbox', { name, exact: true }).nth(index).fill(text);
  }
}

import type { Page } from '@playwright/test';
import { fillField, pressButton } from './userActions';

/** Completes the open "Create your account" sheet. */
export async function createAccount(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await pressButton(page, 'Create account');
}

import type { Page } from '@playwright/test';
import type { Credentials } from './api';

export async function submitSignInForm(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

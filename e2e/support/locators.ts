// Locators and actions that every feature uses. A string name matches exactly.
import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: Name): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens lower in the stack, which stay in the DOM. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses the last match, which is the one in the topmost sheet. */
export function pressButton(page: Page, name: Name): Promise<void> {
  return getButton(page, name).last().click();
}

/** Opens a bottom tab or a segment. `name` is a substring, as a tab may have a count. */
export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openFromMoreTab(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, name);
}

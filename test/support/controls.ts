import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByLabel(label, { exact: true });
}

/** Presses a button in the open dialog and waits until the dialog has closed. */
export async function submitDialog(page: Page, buttonName: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await getButton(dialog, buttonName).click();
  await dialog.waitFor({ state: 'hidden' });
}

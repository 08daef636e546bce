import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { Login } from '../../dev/client/users';
import { APP_URL } from './settings';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  laptop: { width: 1366, height: 768 },
};

export type Credentials = Pick<Login, 'email' | 'password'>;

export interface AppPageOptions extends BrowserContextOptions {
  /** Runs before the page opens: the place for init scripts, routes and clocks. */
  prepareContext?(context: BrowserContext): Promise<unknown>;
}

/** Submits the Sign-in screen and waits until it has closed. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'hidden' });
}

/** Opens `path` in a new browser context, signed in as `user` unless that is null. */
export async function openAppPage(
  browser: Browser,
  user: Credentials | null,
  path = '/',
  options: AppPageOptions = {},
): Promise<Page> {
  const { prepareContext, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: VIEWPORTS.phone,
    ...contextOptions,
  });
  await prepareContext?.(context);
  const page = await context.newPage();
  await page.goto(path);
  if (user) await signIn(page, user);
  return page;
}

/** Waits until the service worker has cached the app and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

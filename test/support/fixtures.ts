import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { openAppPage, type AppPageOptions, type Credentials } from './pages';

export { expect };

export type OpenApp = (user: Credentials | null, path?: string, options?: AppPageOptions) => Promise<Page>;

/** Prints each open page's URL and accessibility tree, so that a CI log explains a failure by itself. */
async function logPages(contexts: BrowserContext[]): Promise<void> {
  for (const page of contexts.flatMap((context) => context.pages())) {
    console.log(`${page.url()}\n${await page.locator('body').ariaSnapshot()}`);
  }
}

/**
 * Adds `openApp`, whose contexts close with the test and fail it on an uncaught page error.
 *
 * The service worker is blocked unless `options.serviceWorkers` is 'allow'. A test that allows it must not
 * route or observe requests: Playwright misses them if the worker claims the page as interception starts.
 */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provide, testInfo) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide((user, path, options) =>
      openAppPage(browser, user, path, {
        serviceWorkers: 'block',
        ...options,
        async prepareContext(context) {
          contexts.push(context);
          context.on('weberror', (webError) => pageErrors.push(webError.error()));
          await options?.prepareContext?.(context);
        },
      }),
    );
    if (testInfo.status !== testInfo.expectedStatus) await logPages(contexts);
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },
});

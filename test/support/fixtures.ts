import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { openAppPage, type AppPageOptions, type Credentials } from './pages';

export { expect };

export type OpenApp = (user: Credentials | null, path?: string, options?: AppPageOptions) => Promise<Page>;

/** Adds `openApp`, whose contexts close with the test and fail it on an uncaught page error. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide((user, path, options) =>
      openAppPage(browser, user, path, {
        ...options,
        async prepareContext(context) {
          contexts.push(context);
          context.on('weberror', (webError) => pageErrors.push(webError.error()));
          await options?.prepareContext?.(context);
        },
      }),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },
});

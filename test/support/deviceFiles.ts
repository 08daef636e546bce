// The files that the web build keeps in Cache Storage.
import type { BrowserContext, Page } from '@playwright/test';

export function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open('tactus-files')).keys()).length);
}

export function getPageImagePattern(pageIndex: number): RegExp {
  return new RegExp(`/${pageIndex}-[^/]*\\.jpg$`);
}

/** Delays each write to a path that matches `pathPattern` until `releaseFileWrite`. */
export async function blockFileWrite(context: BrowserContext, pathPattern: RegExp): Promise<void> {
  await context.addInitScript((patternSource) => {
    // The initial `about:blank` has no Cache Storage.
    if (!isSecureContext) return;
    const { put } = Cache.prototype;
    const { promise: released, resolve: release } = Promise.withResolvers();
    Cache.prototype.put = function (cacheKey, response) {
      if (!new RegExp(patternSource).test(cacheKey)) return put.call(this, cacheKey, response);
      const completed = released.then(() => put.call(this, cacheKey, response));
      window.blockedWrite = { release, completed };
      return completed;
    };
  }, pathPattern.source);
}

export async function waitForBlockedWrite(page: Page): Promise<void> {
  await page.waitForFunction(() => 'blockedWrite' in window);
}

/** Resolves once the blocked write has completed. */
export async function releaseFileWrite(page: Page): Promise<void> {
  await waitForBlockedWrite(page);
  await page.evaluate(() => {
    window.blockedWrite.release();
    return window.blockedWrite.completed;
  });
}

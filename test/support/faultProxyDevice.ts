// Faults of the device itself, to combine with those of the fault proxy.
import type { BrowserContext, Page } from '@playwright/test';

/** Makes `Date.now()` wrong by `errorMs` from the first page load. Unlike Playwright's clock, timers stay real. */
export async function installWrongClock(context: BrowserContext, errorMs: number): Promise<void> {
  await context.addInitScript(shiftWallClock, errorMs);
}

/** Moves `Date.now()` but not `performance.now()`, as both a clock step and a phone's sleep do. */
export async function stepWallClock(page: Page, stepMs: number): Promise<void> {
  await page.evaluate(shiftWallClock, stepMs);
}

function shiftWallClock(shiftMs: number): void {
  const getUnshiftedTime = Date.now;
  Date.now = () => getUnshiftedTime() + shiftMs;
}

/** Headless pages are always visible, so this overrides the property that `AppState` reads. */
export async function setVisibility(page: Page, visibility: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

import type { Page } from '@playwright/test';
import { getItem } from '@tactus/core';

import { createEnsemble, type Ensemble } from './classes';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { readMeasure, startControlledSession, type ControlledSession } from './faultProxySession';
import { test as baseTest, expect } from './fixtures';
import type { AppPageOptions } from './pages';

export { expect };

interface NetworkFixtures {
  faultProxy: FaultProxy;
  session: ControlledSession;
  /** Opens the student's live reader behind `faultProxy`. */
  openReader(options?: AppPageOptions): Promise<Page>;
  /** Opens the instructor's console behind `faultProxy`. */
  openConsole(options?: AppPageOptions): Promise<Page>;
}

/** The tests of a worker share one class, and each has a session of its own. */
export const test = baseTest.extend<NetworkFixtures, { ensemble: Ensemble }>({
  ensemble: [
    async ({}, provide) => provide(await createEnsemble({ instruments: ['Flute', null] })),
    { scope: 'worker' },
  ],
  async faultProxy({}, provide) {
    const faultProxy = await startFaultProxy();
    await provide(faultProxy);
    await faultProxy.stop();
  },
  async session({ ensemble }, provide) {
    const session = await startControlledSession(ensemble);
    await provide(session);
    await session.end();
  },
  async openReader({ openApp, ensemble, faultProxy }, provide) {
    await provide(async (options) => {
      const page = await openApp(getItem(ensemble.students, 0), `/classes/${ensemble.classId}/live`, {
        proxy: { server: faultProxy.url },
        ...options,
      });
      await expect(page.getByTestId('read-line')).toBeVisible();
      return page;
    });
  },
  async openConsole({ openApp, ensemble, faultProxy }, provide) {
    await provide((options) =>
      openApp(ensemble.instructor, `/classes/${ensemble.classId}/console`, {
        proxy: { server: faultProxy.url },
        ...options,
      }),
    );
  },
});

/** Waits until `page` has shown the session's current measure for two different measures. */
export async function expectToFollow(page: Page, session: ControlledSession): Promise<void> {
  const matchedMeasures = new Set<number>();
  async function countMatchedMeasures(): Promise<number> {
    const measure = await readMeasure(page);
    if (measure === session.getCurrentMeasure()) matchedMeasures.add(measure);
    return matchedMeasures.size;
  }
  await expect.poll(countMatchedMeasures, { intervals: [100] }).toBe(2);
}

import { chromium, type Page } from '@playwright/test';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateServiceWorker } from '../../app/build/offlineSupport';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import { expect, test as appTest } from '../support/fixtures';
import { waitForServiceWorker } from '../support/pages';
import { APP_URL, WEB_DIRECTORY } from '../support/settings';
import { serveSinglePageApp } from '../support/webApp';

const UPDATE_MARKER = 'meta[name="release"][content="next"]';

/** Adds `deployment`: a private copy of the web build, which a test can update. */
const test = appTest.extend<{ deployment: { url: string; publishUpdate(): Promise<void> } }>({
  async deployment({}, provide, testInfo) {
    const directory = testInfo.outputPath('web');
    await cp(WEB_DIRECTORY, directory, { recursive: true });
    const server = await serveSinglePageApp(directory, 0);
    await provide({
      url: server.url,
      async publishUpdate() {
        const indexPath = path.join(directory, 'index.html');
        const html = await readFile(indexPath, 'utf8');
        await writeFile(indexPath, html.replace('</head>', '<meta name="release" content="next"></head>'));
        await generateServiceWorker(directory);
      },
    });
    await server.stop();
  },
});

/** Fetches the newest service worker and waits until it has installed. */
async function downloadUpdate(page: Page) {
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

test('Chromium finds the app installable', async () => {
  // Other contexts are incognito, where Chromium installs nothing.
  const context = await chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    getChromiumLaunchOptions({ needsFullBrowser: true }),
  );
  const page = await context.newPage();
  await page.goto(APP_URL);
  const session = await context.newCDPSession(page);
  const { url } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();

  expect(url).toBe(`${APP_URL}/manifest.webmanifest`);
  expect(installabilityErrors).toEqual([]);
});

test('after one visit, a link opens the app with no network', async ({ openApp }) => {
  const page = await openApp(null, '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  const response = await page.goto('/practice');

  expect(response?.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('an update waits and does not reload the open page', async ({ openApp, deployment }) => {
  const page = await openApp(null, deployment.url, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await page.getByLabel('Email', { exact: true }).fill('typed@tactus.test');

  await deployment.publishUpdate();
  await downloadUpdate(page);

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('typed@tactus.test');
  await expect(page.locator(UPDATE_MARKER)).toHaveCount(0);
});

test('an update applies once the app has been closed', async ({ openApp, deployment }) => {
  const page = await openApp(null, deployment.url, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await deployment.publishUpdate();
  const [updatedWorker] = await Promise.all([
    page.context().waitForEvent('serviceworker'),
    downloadUpdate(page),
  ]);

  await page.goto('about:blank');
  await expect.poll(() => updatedWorker.evaluate('serviceWorker.state')).toBe('activated');
  await page.goto(deployment.url);

  await expect(page.locator(UPDATE_MARKER)).toHaveCount(1);
});

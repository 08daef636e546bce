import { pathToFileURL } from 'node:url';

import { openViewer } from '../../bench/detect/viewerClient';
import { MORNING_MARCH } from '../support/classes';
import { expect, test } from '../support/fixtures';

let webView;
test.beforeEach(async () => {
  webView = await openViewer();
});
test.afterEach(() => webView.browser.close());

test('the text layer is read where a ReadableStream is not async iterable, as in WebKit', async () => {
  const fileUri = pathToFileURL(MORNING_MARCH.parts.Flute.pdf).href;
  const [worker] = await Promise.all([
    webView.page.waitForEvent('worker'),
    webView.viewer.describeDocument(fileUri),
  ]);
  await worker.evaluate(() => delete ReadableStream.prototype[Symbol.asyncIterator]);

  const { items } = await webView.viewer.readPageText({ fileUri, pageIndex: 0 });

  expect(items.map(({ text }) => text)).toContain('Flute');
});

test("an arrow key is marked as handled, so that Android's WebView keeps the focus", async () => {
  const isDefaultPrevented = await webView.page.evaluate(() => {
    const event = new KeyboardEvent('keydown', { key: 'ArrowRight', cancelable: true });
    window.dispatchEvent(event);
    return event.defaultPrevented;
  });

  expect(isDefaultPrevented).toBe(true);
});

test('a pending click moves to a new audio context when the clock of the first one freezes', async () => {
  const { page, viewer } = webView;
  await page.evaluate(() => {
    window.clickContexts = new Set();
    window.OscillatorNode = class extends OscillatorNode {
      constructor(context, options) {
        super(context, options);
        window.clickContexts.add(context);
      }
    };
  });
  const clicks = [{ id: 1, atEpochMs: Date.now() + 600_000, isDownbeat: true }];
  await expect.poll(() => viewer.scheduleClicks(clicks)).toBe(true);

  await page.evaluate(() => {
    const [context] = window.clickContexts;
    Object.defineProperty(context, 'currentTime', { value: 1 });
  });

  await expect(async () => {
    await viewer.scheduleClicks(clicks);
    expect(await page.evaluate(() => window.clickContexts.size)).toBeGreaterThan(1);
  }).toPass();
});

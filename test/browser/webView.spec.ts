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

import { createEvenLines } from '@tactus/core';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { openViewer } from '../../bench/detect/viewerClient';
import { createPdf } from '../functions/pdfFixtures';
import { createEnsemble } from '../support/classes';
import { getPageImagePattern } from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { enterNumber, getPageImage, getSwitch, openPractice } from '../support/reader';

/** The scans are the Flute part of Morning March, rasterized and stored with each codec. */
const getScanUrl = (name) => new URL(`scans/${name}.pdf`, import.meta.url);
const RENDER_OPTIONS = { pageIndex: 0, rotation: 0, isInverted: false };

function measureDarkShare(page) {
  return getPageImage(page, 1).evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(900, 1270).getContext('2d');
    context.drawImage(image, 0, 0, 900, 1270);
    const { data } = context.getImageData(0, 0, 900, 1270);
    return data.filter((value, index) => index % 4 === 0 && value < 128).length / (900 * 1270);
  });
}

/** Renders in the built viewer. Returns the area of every canvas that it created, and how many still hold pixels. */
async function trackCanvases(requests) {
  const { viewer, browser, page } = await openViewer();
  await viewer.describeDocument(requests[0].fileUri);
  const [worker] = page.workers();
  await worker.evaluate(() => {
    self.canvases = [];
    self.OffscreenCanvas = class extends OffscreenCanvas {
      constructor(width, height) {
        super(width, height);
        self.canvases.push({ canvas: this, area: width * height });
      }
    };
  });
  for (const request of requests) await viewer.renderPage({ ...RENDER_OPTIONS, ...request });
  const result = await worker.evaluate(() => ({
    areas: self.canvases.map(({ area }) => area),
    liveCount: self.canvases.filter(({ canvas }) => canvas.width > 0).length,
  }));
  await browser.close();
  return result;
}

for (const codec of ['jbig2', 'jpeg2000']) {
  test(`a ${codec} scan shows ink`, async ({ openApp }) => {
    const piece = { title: 'Scan', parts: { Flute: { pdf: fileURLToPath(getScanUrl(codec)) } } };
    const darkShare = await measureDarkShare(
      await openPractice(openApp, await createEnsemble({ piece, instruments: ['Flute'] })),
    );
    expect(darkShare).toBeGreaterThan(0.01);
    expect(darkShare).toBeLessThan(0.2);
  });
}

test('the dark page is light ink on black', async ({ openApp }) => {
  const page = await openPractice(openApp, await createEnsemble({ instruments: ['Flute'] }));
  await getSwitch(page, 'Dark page').click();
  await expect(async () => expect(await measureDarkShare(page)).toBeGreaterThan(0.8)).toPass();
  expect(await measureDarkShare(page)).toBeLessThan(0.99);
});

test('pages are drawn ahead of a page far into a long part', async ({ openApp }) => {
  const layout = Array(30).fill({ rotation: 0, lines: createEvenLines(1, 1, 'portrait') });
  const piece = { title: 'Long', parts: { Flute: { pdf: await createPdf(30), layout } } };
  const page = await openPractice(openApp, await createEnsemble({ piece, instruments: ['Flute'] }));

  await enterNumber(page, 'From measure', 26);

  const listStoredUrls = async () => (await (await caches.open('tactus-files')).keys()).map(({ url }) => url);
  await expect
    .poll(() => page.evaluate(listStoredUrls))
    .toContainEqual(expect.stringMatching(getPageImagePattern(29)));
});

test('a 600 dpi scan draws with no canvas over 16,777,216 pixels', async () => {
  const { areas } = await trackCanvases([{ fileUri: getScanUrl('ccitt-600dpi').href, widthPx: 4961 }]);
  expect(Math.max(...areas)).toBeGreaterThan(16_000_000);
  expect(Math.max(...areas)).toBeLessThanOrEqual(16_777_216);
});

test('no canvas stays alive through 100 pages', async () => {
  const pdfPath = test.info().outputPath('long.pdf');
  await writeFile(pdfPath, await createPdf(100));
  const requests = Array.from({ length: 100 }, (_, pageIndex) => ({
    fileUri: pathToFileURL(pdfPath).href,
    pageIndex,
    widthPx: 200,
  }));
  const { areas, liveCount } = await trackCanvases(requests);
  expect(areas.length).toBeGreaterThanOrEqual(100);
  expect(liveCount).toBe(0);
});

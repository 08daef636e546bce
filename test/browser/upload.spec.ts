import AxeBuilder from '@axe-core/playwright';
import { PDFDocument } from '@cantoo/pdf-lib';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { openViewer } from '../../bench/detect/viewerClient';
import { CHORALE, createEnsemble, MORNING_MARCH_ALL_PARTS_PDF, THREE_PAGE_STUDY } from '../support/classes';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseFiles, openAddParts, readParts } from '../support/uploads';

async function dropPaths(page, paths) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', { type, x: 200, y: 250, data });
  }
}

/** Returns a copy of a PDF whose pages are pictures, without a text layer. */
async function scanPdf(pdfPath) {
  const fileUri = pathToFileURL(pdfPath).href;
  const { viewer, browser } = await openViewer();
  const scan = await PDFDocument.create();
  for (const [pageIndex, { width, height }] of (await viewer.measurePages(fileUri)).entries()) {
    const imageUrl = await viewer.renderPage({
      fileUri,
      pageIndex,
      rotation: 0,
      widthPx: 1400,
      isInverted: false,
    });
    scan.addPage([width, height]).drawImage(await scan.embedJpg(imageUrl), { width, height });
  }
  await browser.close();
  return Buffer.from(await scan.save());
}

test('a dropped directory is set up with one confirmation, despite a corrupt file', async ({
  openApp,
}, testInfo) => {
  const directory = testInfo.outputPath('chorale');
  await mkdir(directory, { recursive: true });
  await copyFile(CHORALE.parts.Flute.pdf, path.join(directory, '01.pdf'));
  await copyFile(CHORALE.parts.Tuba.pdf, path.join(directory, '02.pdf'));
  await copyFile(CHORALE.score.pdf, path.join(directory, '03.pdf'));
  await writeFile(path.join(directory, '00.pdf'), 'not a PDF');
  await writeFile(path.join(directory, 'notes.txt'), 'notes');
  const { page, instructor, classId } = await openAddParts(openApp);
  await getButton(page, 'Choose PDFs').waitFor();

  await dropPaths(page, [directory]);
  await expect(page.getByText("Couldn't read this PDF")).toHaveCount(1);
  await getButton(page, 'Upload 3 files').click();
  await getButton(page, 'Decrease Beats per measure').click({ timeout: 60_000 });
  await getButton(page, 'Confirm 2 parts and the score').click();

  await expect(page.getByText('Everything is set up')).toBeVisible();
  await expect
    .poll(() => readParts(instructor, classId))
    .toMatchObject([
      { instrument: 'Flute', measureCount: 9, beatsPerMeasure: 3, setupComplete: true },
      { instrument: 'Tuba', measureCount: 9, beatsPerMeasure: 3, setupComplete: true },
    ]);
});

test('one PDF with every part is split by the proposed and edited page ranges', async ({ openApp }) => {
  const { page, instructor, classId } = await openAddParts(openApp);
  await chooseFiles(page, MORNING_MARCH_ALL_PARTS_PDF);

  await getButton(page.getByRole('group', { name: 'Tuba' }), 'Leave out').click();
  await expect(page.getByText('Page 5 will be left out.')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).include('[role=main]').analyze();
  expect(violations).toEqual([]);
  await getField(page.getByRole('group', { name: 'Trumpet 1' }), 'Last page').fill('5');
  await getButton(page, 'Upload').click();
  await getButton(page, 'Done').waitFor();

  expect(await readParts(instructor, classId)).toMatchObject([
    { instrument: 'Clarinet 1', pageCount: 2 },
    { instrument: 'Flute', pageCount: 1 },
    { instrument: 'Trumpet 1', pageCount: 2 },
  ]);
});

test('a scan with every part is split at its title pages', async ({ openApp }) => {
  const buffer = await scanPdf(MORNING_MARCH_ALL_PARTS_PDF);
  const { page, instructor, classId } = await openAddParts(openApp);
  await chooseFiles(page, { name: 'scan.pdf', mimeType: 'application/pdf', buffer });

  await expect(getField(page, 'Instrument')).toHaveCount(4, { timeout: 60_000 });
  await expect(page.getByRole('img', { name: 'Top of page 4' })).toHaveAttribute('src', /^data:image/);
  for (const [index, instrument] of ['Flute', 'Clarinet', 'Trumpet', 'Tuba'].entries()) {
    await getField(page, 'Instrument').nth(index).fill(instrument);
  }
  await getButton(page, 'Upload').click();
  await getButton(page, 'Done').waitFor();

  expect(await readParts(instructor, classId)).toMatchObject([
    { instrument: 'Clarinet', pageCount: 2 },
    { instrument: 'Flute', pageCount: 1 },
    { instrument: 'Trumpet', pageCount: 1 },
    { instrument: 'Tuba', pageCount: 1 },
  ]);
});

test('cancelled and failed attempts keep the form, and their retries create one part', async ({
  openApp,
}) => {
  const { page, instructor, classId } = await openAddParts(openApp);
  await chooseFiles(page, CHORALE.parts.Flute.pdf);
  await getField(page, 'Instrument').fill('Piccolo');

  await test.step('the transfer is cancelled', async () => {
    await page.route('**/staging/**', () => {}, { times: 1 });
    const transfer = page.waitForRequest((request) => request.method() === 'PUT');
    const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
    await getButton(page, 'Upload').click();
    await transfer;
    await getButton(page, /^Cancel upload/).click();
    expect((await deletion).ok()).toBe(true);
  });
  await test.step('the transfer fails', async () => {
    await page.route('**/staging/**', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Upload').click();
    await expect(page.getByText('The upload failed.')).toBeVisible();
  });
  await test.step('the response of finalizeUpload is lost', async () => {
    await page.route('**/finalizeUpload', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await getButton(page, 'Try again').click();
    await expect(page.getByText("Couldn't reach Tactus.")).toBeVisible();
  });
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Uploaded as Piccolo')).toBeVisible();
  expect(await readParts(instructor, classId)).toMatchObject([{ instrument: 'Piccolo' }]);
});

test("replacing a part's PDF keeps the part that its students refer to", async ({ openApp }) => {
  const { instructor, classId, partIds } = await createEnsemble();
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Options for Flute').click();
  await getButton(page, /^Replace PDF/).click();
  await chooseFiles(page, THREE_PAGE_STUDY.parts.Flute.pdf);
  await getButton(page, 'Upload').click();
  await getButton(page, 'Done').waitFor();

  expect(await readParts(instructor, classId)).toMatchObject([
    { id: partIds.Flute, instrument: 'Flute', pageCount: 3, setupComplete: false },
  ]);
});

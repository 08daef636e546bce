import { getItem, LIMITS, LOCKED_PDF_MESSAGE } from '@tactus/core';
import { expect, test, vi } from 'vitest';

import { PARSE_TIMEOUT_MS } from '../../functions/src/pdf/parsePdf';
import { expectRefusal, listFiles } from './harness';
import {
  createDecompressionBomb,
  createEncryptedPdf,
  createPaddedPdf,
  createPdf,
  createSharedResourcesPdf,
  IMAGE_BYTES,
  readPageTexts,
} from './pdfFixtures';
import {
  createClass,
  downloadFile,
  finalizeUpload,
  FLUTE_OUTPUT,
  listClassFiles,
  queryDocuments,
  stageFile,
  uploadPdf,
} from './records';

const pdf = await createPdf(3);

test.each([
  ['text before its header', 3, async () => Buffer.concat([Buffer.from('Subject: parts\r\n\r\n'), pdf])],
  ['300 pages', 300, () => createPdf(LIMITS.pdfPages)],
  ['exactly 50 MB', 1, () => createPaddedPdf(LIMITS.pdfBytes)],
])('accepts a PDF with %s', async (_name, pageCount, createFile) => {
  expect(await uploadPdf(await createClass(), await createFile())).toMatchObject([{ pageCount }]);
});

test.each([
  ['a file of another type', "Couldn't read this PDF", async () => Buffer.from('GIF89a')],
  ['a truncated PDF', "Couldn't read this PDF", async () => pdf.subarray(0, pdf.length / 3)],
  ['a PDF that needs a password', LOCKED_PDF_MESSAGE, () => createEncryptedPdf('secret')],
  ['301 pages', '300 pages at most', () => createPdf(LIMITS.pdfPages + 1)],
  ['a page with 65 MiB of content', 'too much time or memory', () => createDecompressionBomb(65)],
  ['a stream that exceeds the memory limit', 'too much time or memory', () => createDecompressionBomb(5000)],
])('refuses %s and leaves no part or file', async (_name, message, createFile) => {
  const band = await createClass();
  const stagingKey = await stageFile(band, await createFile());
  await expectRefusal(finalizeUpload(band, stagingKey), 'invalid-argument', message);
  expect(await queryDocuments('parts', 'classId', band.classId)).toEqual([]);
  expect([...listFiles(stagingKey), ...listClassFiles(band)]).toEqual([]);
});

test('refuses a PDF that is still being parsed at the timeout', async () => {
  const originalSetTimeout = setTimeout;
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs, ...parameters) =>
    originalSetTimeout(callback, delayMs === PARSE_TIMEOUT_MS ? 10 : delayMs, ...parameters),
  );
  await expectRefusal(uploadPdf(await createClass(), pdf), 'invalid-argument', 'too much time or memory');
});

test.each([
  ['a plain', async () => pdf],
  ['a print-restricted', () => createEncryptedPdf('')],
])('splits %s PDF into files that hold only their own pages', async (_name, createFile) => {
  const band = await createClass();
  const sheets = await uploadPdf(band, await createFile(), [
    { kind: 'score', pageRange: { first: 1, last: 1 } },
    { ...FLUTE_OUTPUT, pageRange: { first: 2, last: 3 } },
  ]);
  const files = await Promise.all(sheets.map(({ storageKey }) => downloadFile(band.owner, storageKey)));
  expect(sheets).toMatchObject([
    { kind: 'score', pageCount: 1 },
    { kind: 'part', pageCount: 2 },
  ]);
  expect(await Promise.all(files.map(readPageTexts))).toEqual([['Page 1'], ['Page 2', 'Page 3']]);
});

test("an extracted page omits the other pages' images from a shared resource dictionary", async () => {
  const band = await createClass();
  const sheets = await uploadPdf(band, await createSharedResourcesPdf(), [
    { ...FLUTE_OUTPUT, pageRange: { first: 2, last: 2 } },
  ]);
  const file = await downloadFile(band.owner, getItem(sheets, 0).storageKey);
  expect(Math.round(file.length / IMAGE_BYTES)).toBe(1);
});

test.each([
  { first: 3, last: 4 },
  { first: 2, last: 1 },
])('refuses pages $first to $last of three', async (pageRange) => {
  await expectRefusal(
    uploadPdf(await createClass(), pdf, [{ ...FLUTE_OUTPUT, pageRange }]),
    'invalid-argument',
    'ends at page 3',
  );
});

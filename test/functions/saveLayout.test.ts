import { randomUUID } from 'node:crypto';

import {
  assembleLayout,
  createEvenLines,
  getItem,
  LIMITS,
  lineSettingSchema,
  pageSettingSchema,
  scoreFileSchema,
  type PageLayout,
} from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { expectRefusal, firestore, raceCalls, runCleanup } from './harness';
import {
  createClass,
  createLayoutRequest,
  findDocumentsContaining,
  readDocument,
  seedSheet,
} from './records';

const WITHOUT_LAYOUT = { layoutVersion: null, setupComplete: false };

function createPage(lineCount: number, measuresPerLine = 4): PageLayout {
  return { rotation: 90, lines: createEvenLines(lineCount, measuresPerLine, 'portrait') };
}

async function readLayout(sheetPath: string) {
  const readRows = async (name: string) => (await firestore.collection(`${sheetPath}/${name}`).get()).docs;
  return assembleLayout(scoreFileSchema.parse({ ...(await readDocument(sheetPath)), id: sheetPath }), {
    pageSettings: (await readRows('pageSettings')).map((row) => pageSettingSchema.parse(row.data())),
    lineSettings: (await readRows('lineSettings')).map((row) => lineSettingSchema.parse(row.data())),
  });
}

async function createSheet(fields = {}, kind: 'part' | 'score' = 'part') {
  const band = await createClass();
  const sheet = await seedSheet(band, kind, fields);
  const saveLayout = (pages: PageLayout[], overrides = {}) =>
    band.owner.call('saveLayout', { ...createLayoutRequest(sheet, pages), ...overrides });
  return { band, sheet, saveLayout };
}

describe("the instructor's layout", () => {
  test.each(['part', 'score'] as const)('sets up a %s', async (kind) => {
    const { sheet, saveLayout } = await createSheet({ ...WITHOUT_LAYOUT, pageCount: 2 }, kind);
    const pages = [createPage(2), createPage(1)];
    await saveLayout(pages);
    expect(await readLayout(sheet.path)).toEqual(pages);
    expect(await readDocument(sheet.path)).toMatchObject({
      setupComplete: true,
      beatsPerMeasure: 3,
      measureCount: 12,
    });
  });

  test('deletes the rows of removed lines', async () => {
    const { sheet, saveLayout } = await createSheet();
    await saveLayout([createPage(3)]);
    await saveLayout([createPage(1)]);
    expect(await findDocumentsContaining(`${sheet.path}/lineSettings`)).toEqual([
      `${sheet.path}/lineSettings/0_0`,
    ]);
  });

  test('without lines stores its rotations and leaves the set-up incomplete', async () => {
    const { sheet, saveLayout } = await createSheet();
    await saveLayout([createPage(0)]);
    expect(await readLayout(sheet.path)).toEqual([{ rotation: 90, lines: [] }]);
    expect(await readDocument(sheet.path)).toMatchObject({ setupComplete: false });
  });

  test("leaves the longer sheet's lastMeasure when two are saved at once", async () => {
    const { band, saveLayout } = await createSheet();
    const score = await seedSheet(band, 'score');
    await Promise.all([
      saveLayout([createPage(5)]),
      band.owner.call('saveLayout', createLayoutRequest(score, [createPage(2)])),
    ]);
    expect(await readDocument(`pieces/${band.pieceId}`)).toMatchObject({ lastMeasure: 20 });
  });

  test('is whole after two concurrent saves', async () => {
    const { sheet, saveLayout } = await createSheet();
    const layouts = [[createPage(5)], [createPage(2)]];
    expect(await raceCalls(2, (index) => saveLayout(getItem(layouts, index)))).toEqual({ ok: 2 });
    expect(layouts).toContainEqual(await readLayout(sheet.path));
  });

  test('can have 300 pages', async () => {
    const { sheet, saveLayout } = await createSheet({ pageCount: LIMITS.pdfPages });
    const pages = Array(LIMITS.pdfPages).fill(createPage(1));
    await saveLayout(pages);
    expect(await readLayout(sheet.path)).toEqual(pages);
  });

  test('can have 5,000 measures and no more', async () => {
    const { saveLayout } = await createSheet({ pageCount: 2 });
    const longPage = createPage(1, LIMITS.measuresPerPiece);
    await saveLayout([longPage, createPage(0)]);
    await expectRefusal(saveLayout([longPage, createPage(1, 1)]), 'resource-exhausted', 'Flute has 5001');
  });

  test('can have a full page of lines and no more', async () => {
    const { saveLayout } = await createSheet();
    await saveLayout([createPage(LIMITS.linesPerPdfPage)]);
    await expectRefusal(
      saveLayout([createPage(LIMITS.linesPerPdfPage + 1)]),
      'invalid-argument',
      'lines at most',
    );
  });

  test('is refused for a file that has been replaced', async () => {
    const { saveLayout } = await createSheet();
    await expectRefusal(
      saveLayout([createPage(1)], { storageKey: 'classes/band/old.pdf' }),
      'failed-precondition',
      'replaced',
    );
  });

  test('is refused with another page count', async () => {
    const { saveLayout } = await createSheet({ pageCount: 2 });
    await expectRefusal(saveLayout([createPage(1)]), 'failed-precondition');
  });

  test('is refused for a deleted part', async () => {
    const { band, sheet, saveLayout } = await createSheet();
    await band.owner.call('deletePart', { partId: sheet.id });
    await expectRefusal(saveLayout([createPage(1)]), 'not-found');
  });

  test("survives the purge of the sheet's previous file", async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    const previousFile = { ...sheet, storageKey: `classes/${sheet.classId}/previous.pdf` };
    await firestore.doc('detachedFiles/previous').set({ sheet: previousFile, purgeAtMs: 0 });
    await Promise.all([runCleanup(), saveLayout([createPage(2)])]);
    expect(await readLayout(sheet.path)).toEqual([createPage(2)]);
  });
});

describe('a detected layout', () => {
  test('is stored and leaves the set-up incomplete', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    await saveLayout([createPage(2)], { isConfirmed: false });
    expect(await readLayout(sheet.path)).toEqual([createPage(2)]);
    expect(await readDocument(sheet.path)).toMatchObject({ setupComplete: false });
  });

  test('does not replace a saved layout', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    await saveLayout([createPage(1)]);
    await saveLayout([createPage(2)], { isConfirmed: false });
    expect(await readLayout(sheet.path)).toEqual([createPage(1)]);
  });

  test('of a file that has been replaced is ignored', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    await saveLayout([createPage(2)], { isConfirmed: false, storageKey: 'classes/band/old.pdf' });
    expect(await readDocument(sheet.path)).toMatchObject({ layoutVersion: null });
  });
});

describe('a layout with a base', () => {
  const EMPTY_BASE = { layoutVersion: null, beatsPerMeasure: 4 };

  test('replaces the layout that it is based on', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    const requestId = randomUUID();
    await saveLayout([createPage(1)], { requestId });
    await saveLayout([createPage(2)], { base: { layoutVersion: requestId, beatsPerMeasure: 3 } });
    expect(await readLayout(sheet.path)).toEqual([createPage(2)]);
  });

  test.each([1, 0])('does not replace a newer layout of %i lines', async (lineCount) => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    await saveLayout([createPage(lineCount)]);
    await expectRefusal(saveLayout([createPage(2)], { base: EMPTY_BASE }), 'aborted', 'another device');
    expect(await readLayout(sheet.path)).toEqual([createPage(lineCount)]);
  });

  test('does not replace a newer beatsPerMeasure', async () => {
    const { saveLayout } = await createSheet({ ...WITHOUT_LAYOUT, beatsPerMeasure: 6 });
    await expectRefusal(saveLayout([createPage(2)], { base: EMPTY_BASE }), 'aborted');
  });

  test('replaces a layout that was detected after the base', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    await saveLayout([createPage(1)], { isConfirmed: false });
    await saveLayout([createPage(2)], { base: EMPTY_BASE });
    expect(await readLayout(sheet.path)).toEqual([createPage(2)]);
  });

  test('is accepted from only one of two concurrent saves', async () => {
    const { saveLayout } = await createSheet(WITHOUT_LAYOUT);
    const outcomes = await raceCalls(2, (index) => saveLayout([createPage(index + 1)], { base: EMPTY_BASE }));
    expect(outcomes).toEqual({ ok: 1, aborted: 1 });
  });

  test('changes nothing when it is retried', async () => {
    const { sheet, saveLayout } = await createSheet(WITHOUT_LAYOUT);
    const request = { requestId: randomUUID(), base: EMPTY_BASE };
    await saveLayout([createPage(1)], request);
    const expected = await readDocument(sheet.path);
    await saveLayout([createPage(1)], request);
    expect(await readDocument(sheet.path)).toEqual(expected);
  });
});

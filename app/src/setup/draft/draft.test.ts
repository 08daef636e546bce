import { createBlankPages, createEvenLines } from '@tactus/core';

import { setBarCount } from './barEdits';
import { createDraft, createLayout, inferLinesPerPage } from './draft';
import { moveLine } from './lineGeometry';
import { describeDetection, findNextDoubtful, listLineEntries } from './lineList';
import {
  disableManualEntry,
  enableManualEntry,
  setLinesPerPage,
  setMeasuresPerLine,
  setOrientation,
  setPageLineCount,
} from './manualEntry';
import { listPendingPages, mergeDetection } from './mergeDetection';
import { addLine, confirmLine, editLine, rotatePage, setPageLines } from './pageEdits';

const FIRST_LINE = { pageIndex: 0, lineId: 0 };
const pageSizes = Array(2).fill({ width: 595, height: 842 });
const sheet = { layoutVersion: null, orientation: 'portrait', linesPerPage: 2, beatsPerMeasure: 4 };

function createDetectedPage(rotation = 0) {
  const lines = createEvenLines(3, 2, 'portrait').map((line, lineIndex) => ({
    ...line,
    barlines: [0.1, 0.5, 0.9],
    measuresPerBar: [1, 1],
    source: 'detected',
    doubtful: lineIndex === 0,
    printedNumber: null,
    alternatives: [],
    upbeatCount: 0,
    uncertainRests: [],
  }));
  return { rotation, lines };
}

const listMeasures = (draft) => draft.pages.map((page) => page.lines.map((line) => line.measures));
const detectedPages = { 0: createDetectedPage(), 1: createDetectedPage() };
const newDraft = createDraft({ sheet, pageSizes, pages: createBlankPages(2) });
const detectedDraft = mergeDetection(newDraft, detectedPages, []);
const correctedDraft = editLine(detectedDraft, FIRST_LINE, (line) => setBarCount(line, 3));
const manualDraft = enableManualEntry(newDraft);
const overriddenDraft = editLine(manualDraft, FIRST_LINE, (line) => setBarCount(line, 5));

describe('mergeDetection', () => {
  test('derives the settings from the detected pages', () => {
    const draft = mergeDetection(newDraft, { 0: createDetectedPage(90), 1: createDetectedPage(270) }, []);
    expect(createLayout(draft).settings).toEqual({
      orientation: 'landscape',
      linesPerPage: 3,
      beatsPerMeasure: 4,
    });
  });

  test('keeps a page that was edited before detection finished', () => {
    expect(listMeasures(mergeDetection(addLine(newDraft, 0, null), detectedPages, []))).toEqual([
      [4],
      [2, 2, 2],
    ]);
  });

  test('keeps counts that were entered before detection finished', () => {
    expect(mergeDetection(manualDraft, detectedPages, [])).toEqual(manualDraft);
  });
});

describe('rotatePage', () => {
  test.each([
    [1, 90],
    [2, 180],
    [3, 270],
    [4, 0],
  ])('%i calls give a rotation of %i', (callCount, expected) => {
    const draft = Array.from({ length: callCount }).reduce((current) => rotatePage(current, 1), manualDraft);
    expect(draft.pages.map((page) => page.rotation)).toEqual([0, expected]);
  });

  test('requests detection at the new rotation', () => {
    expect(listPendingPages(rotatePage(detectedDraft, 1))).toEqual([{ pageIndex: 1, rotation: 90 }]);
  });

  test('requests detection for a corrected page, whose lines no longer lie on its staves', () => {
    expect(listPendingPages(rotatePage(correctedDraft, 0))).toEqual([{ pageIndex: 0, rotation: 90 }]);
  });

  test('restores a correction when the page returns to its rotation', () => {
    const draft = [90, 180, 270, 0].reduce(
      (current, rotation) => mergeDetection(rotatePage(current, 0), { 0: createDetectedPage(rotation) }, []),
      correctedDraft,
    );
    expect(createLayout(draft)).toEqual(createLayout(correctedDraft));
  });

  test('keeps the lines of manual entry', () => {
    expect(listMeasures(rotatePage(overriddenDraft, 0))[0]).toEqual([5, 4]);
  });
});

describe('line edits', () => {
  test('a line moved past another changes the reading order', () => {
    const draft = editLine(overriddenDraft, FIRST_LINE, (line) => moveLine(line, 0.6));
    expect(listMeasures(draft)[0]).toEqual([4, 5]);
  });

  test('an edit keeps the left page of an open book before the right one', () => {
    const lines = [0.05, 0.55]
      .flatMap((left) =>
        manualDraft.pages[0].lines.map((line) => ({
          ...line,
          leftFraction: left,
          rightFraction: left + 0.4,
        })),
      )
      .map((line, id) => ({ ...line, id, measures: id + 1 }));
    const draft = confirmLine(setPageLines(manualDraft, 0, lines), FIRST_LINE);
    expect(listMeasures(draft)[0]).toEqual([1, 2, 3, 4]);
  });

  test('a line is added under the selected line', () => {
    expect(listMeasures(addLine(detectedDraft, 0, 0))[0]).toEqual([2, 4, 2, 2]);
  });

  test('adding a line names the limit', () => {
    expect(() => addLine(setPageLineCount(manualDraft, 0, 40), 0, null)).toThrow(
      'A page can have 40 lines at most.',
    );
  });
});

describe('manual entry', () => {
  test("a line's own count survives a default that passes through it", () => {
    expect(listMeasures(setMeasuresPerLine(setMeasuresPerLine(overriddenDraft, 5), 6))).toEqual([
      [5, 6],
      [6, 6],
    ]);
  });

  test("lines per page leaves a page's own count and a line's own count alone", () => {
    expect(listMeasures(setLinesPerPage(setPageLineCount(overriddenDraft, 1, 0), 3))).toEqual([
      [5, 4, 4],
      [],
    ]);
  });

  test('a saved layout reopens with its default and its override', () => {
    const reopenedDraft = createDraft({
      sheet: { ...sheet, layoutVersion: 'v1' },
      pageSizes,
      pages: overriddenDraft.pages,
    });
    expect(listMeasures(setMeasuresPerLine(reopenedDraft, 3))).toEqual([
      [5, 3],
      [3, 3],
    ]);
  });

  test('a saved layout reopens with its most frequent count as the default', () => {
    const lines = [4, 4, 9, 12, 16].flatMap((measures) => createEvenLines(1, measures, 'portrait'));
    const pages = [{ rotation: 0, lines }];
    expect(createDraft({ sheet: { ...sheet, layoutVersion: 'v1' }, pageSizes, pages }).measuresPerLine).toBe(
      4,
    );
  });

  test('a page marked as having no music stays empty', () => {
    expect(listMeasures(enableManualEntry(setPageLineCount(detectedDraft, 0, 0)))).toEqual([[], [4, 4, 4]]);
  });

  test('returning to detection restores the corrections', () => {
    const draft = disableManualEntry(enableManualEntry(correctedDraft));
    expect(createLayout(draft)).toEqual(createLayout(correctedDraft));
  });

  test('the orientation changes the margins only where no line was moved', () => {
    const draft = setOrientation(
      editLine(manualDraft, FIRST_LINE, (line) => moveLine(line, 0.01)),
      'landscape',
    );
    expect(draft.pages.map((page) => page.lines[0].leftFraction)).toEqual([0.07, 0.05]);
  });

  test('returning to detection skips a page with an override', () => {
    expect(listPendingPages(disableManualEntry(overriddenDraft))).toEqual([{ pageIndex: 1, rotation: 0 }]);
  });
});

describe('review', () => {
  test('the next doubtful line can be on a later page', () => {
    const entries = listLineEntries(detectedDraft, 1);
    expect(findNextDoubtful(entries, entries[0])).toMatchObject({
      pageIndex: 1,
      lineNumber: 1,
      firstMeasure: 7,
    });
  });

  test('a confirmed line is no longer counted', () => {
    const entries = listLineEntries(confirmLine(detectedDraft, FIRST_LINE), 1);
    expect(describeDetection(entries)).toBe('Found 6 lines. One to check.');
  });
});

test('lines per page stays within its limit for a scan of two facing pages', () => {
  const facingPages = { rotation: 0, lines: Array.from({ length: 24 }) };
  expect(inferLinesPerPage([facingPages])).toBe(20);
});

import { describe, expect, test } from 'vitest';

import { createEvenLines } from '../layout/staffLines';
import { getItem, sum } from '../numbers';
import { staffLineSchema } from '../schemas/layout';
import type { BarReading, DetectedLine } from './detectedPage';
import { reconcileDetection } from './reconciliation';

function createReading(measuresPerBar: number[]): BarReading {
  const barlines = [0, ...measuresPerBar.map((_, index) => (index + 1) / measuresPerBar.length)];
  return { measures: sum(measuresPerBar), measuresPerBar, barlines, repeatStarts: [], repeatEnds: [] };
}

/** Creates a line of four single measures, unless `overrides` replaces them. */
function createLine(printedNumber: number | null, overrides: Partial<DetectedLine> = {}): DetectedLine {
  return {
    ...getItem(createEvenLines(1, 4, 'portrait'), 0),
    ...createReading([1, 1, 1, 1]),
    source: 'detected',
    printedNumber,
    alternatives: [],
    uncertainRests: [],
    upbeatCount: 0,
    ...overrides,
  };
}

function reconcileLines(lines: DetectedLine[], otherMeasureCounts: number[] = []) {
  return reconcileDetection([{ rotation: 0, lines }], otherMeasureCounts).flatMap((page) => page.lines);
}

function listDoubtfulIndexes(lines: DetectedLine[], otherMeasureCounts: number[] = []) {
  return reconcileLines(lines, otherMeasureCounts).flatMap((line, index) => (line.doubtful ? [index] : []));
}

const FIVE_BARS = createReading([1, 1, 1, 1, 1]);

test('returns lines without the evidence', () => {
  expect(staffLineSchema.strict().safeParse(reconcileLines([createLine(null)])[0]).success).toBe(true);
});

test('keeps pages without music and their rotation', () => {
  expect(reconcileDetection([{ rotation: 90, lines: [] }], [8, 8])).toEqual([{ rotation: 90, lines: [] }]);
});

describe('printed measure numbers', () => {
  test('clear the doubt of a line that agrees with them, across a page break', () => {
    const pages = [createLine(null, { doubtful: true }), createLine(5)].map((line) => ({
      rotation: 0 as const,
      lines: [line],
    }));
    expect(reconcileDetection(pages, [])[0]?.lines[0]?.doubtful).toBe(false);
  });

  test('add doubt only to the line that disagrees', () => {
    expect(listDoubtfulIndexes([null, 5, 10, 14].map((number) => createLine(number)))).toEqual([1]);
  });

  test('add no doubt where a number is far too low for the bars before it', () => {
    expect(listDoubtfulIndexes([null, null, null, null, 4].map((number) => createLine(number)))).toEqual([]);
  });

  test('add doubt to two lines whose errors cancel out', () => {
    expect(listDoubtfulIndexes([null, 5, 10, 14, 17].map((number) => createLine(number)))).toEqual([1, 3]);
  });

  test('select the alternative that agrees', () => {
    const lines = [
      createLine(null),
      createLine(5, { alternatives: [FIVE_BARS] }),
      createLine(10),
      createLine(14),
    ];
    expect(reconcileLines(lines)[1]).toMatchObject({ ...FIVE_BARS, doubtful: false });
  });

  test('leave doubt when several alternatives agree', () => {
    const alternatives = [FIVE_BARS, createReading([1, 2, 1, 1])];
    expect(listDoubtfulIndexes([createLine(null), createLine(5, { alternatives }), createLine(10)])).toEqual([
      1,
    ]);
  });

  test('suggest the count of an illegible multi-bar rest', () => {
    const lines = [createLine(null), createLine(5, { uncertainRests: [2], doubtful: true }), createLine(20)];
    expect(reconcileLines(lines)[1]).toMatchObject({ measuresPerBar: [1, 1, 12, 1], doubtful: true });
  });

  test.each([
    ['one of them is misread', [null, 5, 8, 13, 17]],
    ['the last ones are read only in part', [101, 105, 1, 13]],
    ['the piece starts with an unnumbered pickup', [null, 4, 8]],
    ['they start again in a new movement', [null, 5, 9, null, 5]],
    ['the part is an excerpt', [41, 45, 49]],
  ])('add no doubt when %s', (_, numbers) => {
    expect(listDoubtfulIndexes(numbers.map((number) => createLine(number)))).toEqual([]);
  });

  test('allow for a measure that a repeat sign splits', () => {
    expect(listDoubtfulIndexes([createLine(null), createLine(5, { upbeatCount: 1 }), createLine(8)])).toEqual(
      [],
    );
  });
});

describe("the other parts' totals", () => {
  test('clear doubt when the part agrees with their consensus', () => {
    expect(listDoubtfulIndexes([createLine(null, { doubtful: true })], [4, 4, 7])).toEqual([]);
  });

  test('select the alternative of a doubtful line', () => {
    const lines = [createLine(null, { doubtful: true, alternatives: [FIVE_BARS] })];
    expect(reconcileLines(lines, [5, 5])[0]).toMatchObject({ measures: 5, doubtful: false });
  });

  test('add doubt to the lines that no printed number verifies', () => {
    expect(listDoubtfulIndexes([createLine(null), createLine(5)], [9, 9])).toEqual([1]);
  });

  test('are ignored without a consensus', () => {
    expect(listDoubtfulIndexes([createLine(null)], [9, 30])).toEqual([]);
  });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPlayback, PROPERTY_OPTIONS } from '../../test/fixtures';
import { buildBarTable, createEvenLines, findBarAtPoint, getPosition, locateMeasure, sum } from '..';

/** One line whose bars are 0.1 wide and start at 0.2, after the clef. */
function createPages(measuresPerBar) {
  const [line] = createEvenLines(1, sum(measuresPerBar), 'portrait');
  const barlines = [0, ...measuresPerBar].map((_, index) => 0.2 + 0.1 * index);
  return [{ rotation: 0, lines: [{ ...line, barlines, measuresPerBar }] }];
}

function locateAt(table, playback, seconds) {
  const { measure, fraction } = getPosition(playback, seconds * 1000);
  return { measure, ...locateMeasure(table, measure, fraction) };
}

test('without barlines, x is (measure index in the line + fraction) / measures in the line', () => {
  const measureCounts = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(measureCounts, fc.nat(), fc.nat(), fc.nat(99), (counts, lineSeed, measureSeed, percent) => {
      const lines = createEvenLines(counts.length, 1, 'portrait').map((line, index) => ({
        ...line,
        measures: counts[index],
        leftFraction: 0,
        rightFraction: 1,
      }));
      const lineIndex = lineSeed % counts.length;
      const indexInLine = measureSeed % counts[lineIndex];
      const measure = 1 + sum(counts.slice(0, lineIndex)) + indexInLine;
      const expectedX = (indexInLine + percent / 100) / counts[lineIndex];
      const location = locateMeasure(buildBarTable([{ rotation: 0, lines }], 1), measure, percent / 100);
      expect(location).toMatchObject({ lineIndex, x: expect.closeTo(expectedX, 9) });
    }),
    PROPERTY_OPTIONS,
  );
});

test('the read line starts after the clef and key', () => {
  expect(locateMeasure(buildBarTable(createPages([1, 1]), 1), 1, 0).x).toBe(0.2);
});

test('past its last measure a part stays at its end', () => {
  expect(locateMeasure(buildBarTable(createPages([1, 1]), 1), 9, 0.5)).toMatchObject({
    x: 0.4,
  });
});

test("after a pickup and 16 bars' rest, the part enters at measure 17", () => {
  const table = buildBarTable(createPages([1, 16, 1]), 0);
  const playback = createPlayback({ roadmap: { pickupBeats: 1 } });
  expect(locateAt(table, playback, 1 + 16 * 4)).toMatchObject({ measure: 17, barIndex: 2, x: 0.4 });
});

test('a resting part and a playing part take a repeat together', () => {
  const playback = createPlayback({ roadmap: { repeats: [{ from: 1, to: 4 }] } });
  const tables = [[1, 1, 1, 1, 1, 1], [6]].map((bars) => buildBarTable(createPages(bars), 1));
  expect(tables.map((table) => locateAt(table, playback, 16))).toMatchObject([
    { measure: 1, x: 0.2 },
    { measure: 1, x: 0.2 },
  ]);
});

test('the read line advances inside the printed bar all through a multi-bar rest', () => {
  const table = buildBarTable(createPages([1, 8, 1]), 1);
  for (let measure = 2; measure <= 9; measure += 1) {
    expect(locateMeasure(table, measure, 0.5)).toMatchObject({
      barIndex: 1,
      x: expect.closeTo(0.3 + (0.1 * (measure - 1.5)) / 8, 9),
    });
  }
});

test('a point maps to its printed bar', () => {
  expect(findBarAtPoint(buildBarTable(createPages([1, 8, 1]), 1), 0, 0.45, 0.5)).toMatchObject({
    firstMeasure: 10,
  });
});

test('a point in the margin maps to no bar', () => {
  expect(findBarAtPoint(buildBarTable(createPages([1, 8, 1]), 1), 0, 0.45, 0.01)).toBeUndefined();
});

test('the lines at the change of columns in an open book keep their margins', () => {
  const lines = [0.05, 0.55].flatMap((leftFraction) =>
    createEvenLines(2, 4, 'landscape').map((line) => ({
      ...line,
      leftFraction,
      rightFraction: leftFraction + 0.4,
    })),
  );
  const table = buildBarTable([{ rotation: 0, lines }], 1);
  expect(findBarAtPoint(table, 0, 0.1, lines[1].bottomFraction + 0.02).firstMeasure).toBe(5);
  expect(findBarAtPoint(table, 0, 0.6, lines[2].topFraction - 0.02).firstMeasure).toBe(9);
});

import { createEvenLines, hasPrintedBars, staffLineSchema, UserFacingError } from '@tactus/core';
import fc from 'fast-check';

import {
  addBarline,
  getEditableBars,
  moveBarline,
  removeBarline,
  setBarCount,
  setRestCount,
} from './barEdits';
import { moveBottomEdge, moveLeftEdge, moveLine, moveRightEdge, moveTopEdge } from './lineGeometry';

const evenLine = { ...createEvenLines(1, 4, 'portrait')[0], leftFraction: 0.1, rightFraction: 0.9 };
const line = { ...evenLine, measures: 10, barlines: [0.2, 0.5, 0.7, 0.9], measuresPerBar: [8, 1, 1] };

describe('addBarline', () => {
  test.each([
    ['near the start of a rest', 0.25, [1, 8, 1, 1]],
    ['near the end of a rest', 0.45, [8, 1, 1, 1]],
    ['before the first barline', 0.15, [1, 8, 1, 1]],
    ['after the last barline', 0.95, [8, 1, 1, 1]],
  ])('adds one measure %s', (_, x, measuresPerBar) => {
    expect(addBarline(line, x)).toMatchObject({ measures: 11, measuresPerBar });
  });

  test('keeps repeat signs on their barlines', () => {
    const repeatedLine = { ...line, repeatStarts: [1], repeatEnds: [1] };
    expect(addBarline(repeatedLine, 0.6)).toMatchObject({ repeatStarts: [1], repeatEnds: [2] });
  });

  test('names the bar limit', () => {
    expect(() => addBarline(setBarCount(evenLine, 64), 0.95)).toThrow('A line can have 64 bars at most.');
  });
});

describe('removeBarline', () => {
  test('keeps the count of a rest', () => {
    expect(removeBarline(line, 1)).toMatchObject({
      measures: 9,
      barlines: [0.2, 0.7, 0.9],
      measuresPerBar: [8, 1],
    });
  });

  test('keeps repeat signs on their barlines', () => {
    const repeatedLine = { ...line, repeatStarts: [0], repeatEnds: [2] };
    expect(removeBarline(repeatedLine, 1)).toMatchObject({ repeatStarts: [0], repeatEnds: [1] });
  });

  test('removes the repeat signs of that barline', () => {
    const repeatedLine = { ...line, repeatStarts: [1], repeatEnds: [0] };
    expect(removeBarline(repeatedLine, 1)).toMatchObject({ repeatStarts: [], repeatEnds: [] });
  });

  test.each([0, 3])('refuses outer barline %i', (barlineIndex) => {
    expect(() => removeBarline(line, barlineIndex)).toThrow('can be moved, but not removed');
  });
});

test('moveBarline stops before the next barline', () => {
  expect(moveBarline(line, 1, 0.4).barlines[1]).toBeCloseTo(0.695, 5);
});

test('setRestCount turns even spacing into printed bars', () => {
  expect(setRestCount(evenLine, 1, 16)).toMatchObject({ measures: 19, measuresPerBar: [1, 16, 1, 1] });
});

describe('setBarCount', () => {
  test('splits the widest bar', () => {
    expect(setBarCount(line, 4).barlines).toEqual([0.2, 0.35, 0.5, 0.7, 0.9]);
  });

  test('joins the narrowest pair', () => {
    expect(setBarCount(line, 2).barlines).toEqual([0.2, 0.5, 0.9]);
  });

  test('leaves an even line without barlines', () => {
    expect(setBarCount(evenLine, 7)).toMatchObject({ measures: 7, barlines: [] });
  });
});

test('moveLine keeps the height at the edge of the page', () => {
  const movedLine = moveLine({ ...line, topFraction: 0.5, bottomFraction: 0.75 }, 0.9);
  expect(movedLine).toMatchObject({ topFraction: 0.75, bottomFraction: 1 });
});

test('every sequence of edits leaves a line that can be saved and read', () => {
  const getBarIndex = (current, fraction) =>
    Math.floor(fraction * getEditableBars(current).measuresPerBar.length);
  const edits = [
    addBarline,
    (current, fraction) => removeBarline(current, getBarIndex(current, fraction)),
    (current, fraction) => moveBarline(current, getBarIndex(current, fraction), 0.5 - fraction),
    (current, fraction) => setBarCount(current, 1 + Math.floor(fraction * 64)),
    ...[moveLine, moveTopEdge, moveBottomEdge, moveLeftEdge, moveRightEdge].map(
      (applyDelta) => (current, fraction) => applyDelta(current, 2 * fraction - 1),
    ),
  ];
  function applyEdit(current, [edit, fraction]) {
    try {
      return edit(current, fraction);
    } catch (error) {
      if (error instanceof UserFacingError) return current;
      throw error;
    }
  }
  const step = fc.tuple(
    fc.constantFrom(...edits),
    fc.nat(999).map((value) => value / 1000),
  );

  fc.assert(
    fc.property(fc.constantFrom(line, evenLine), fc.array(step), (initialLine, steps) => {
      const result = staffLineSchema.parse(steps.reduce(applyEdit, initialLine));
      expect(result.barlines).toEqual([...result.barlines].sort((left, right) => left - right));
      expect(hasPrintedBars(result)).toBe(result.barlines.length > 0);
      expect(result.topFraction).toBeLessThan(result.bottomFraction);
      expect(result.leftFraction).toBeLessThan(result.rightFraction);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

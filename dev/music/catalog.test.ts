import { buildBarTable, hasPrintedBars, playedOrder } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { CHORALE, MORNING_MARCH, THREE_PAGE_STUDY } from './catalog';

describe.each([
  { ...MORNING_MARCH, firstMeasure: 1, lastMeasure: 40 },
  { ...CHORALE, firstMeasure: 0, lastMeasure: 8 },
])('$title', ({ parts, score, firstMeasure, lastMeasure }) => {
  const sheets = Object.entries({ ...parts, score });

  test.each(sheets)('%s ends at the last measure', (_name, { layout }) => {
    expect(buildBarTable(layout, firstMeasure).lastMeasure).toBe(lastMeasure);
  });

  test.each(sheets)('%s has printed bars on every line', (_name, { layout }) => {
    expect(layout.flatMap(({ lines }) => lines).every(hasPrintedBars)).toBe(true);
  });
});

test('Morning March repeats from B and then takes its second ending', () => {
  expect(playedOrder(MORNING_MARCH.roadmap, 40).slice(30, 40)).toEqual([
    31, 32, 25, 26, 27, 28, 29, 30, 33, 34,
  ]);
});

test('the study has 3 pages of 2 lines of 4 measures', () => {
  const measureCounts = THREE_PAGE_STUDY.parts.Flute.layout.map(({ lines }) =>
    lines.map((line) => line.measures),
  );
  expect(measureCounts).toEqual([
    [4, 4],
    [4, 4],
    [4, 4],
  ]);
});

import { expect, test } from 'vitest';

import { findConsensusMeasureCount } from './consensus';

test('returns the total of the majority', () => {
  expect(findConsensusMeasureCount([82, 83, 83, 120, 83])).toBe(83);
});

test('ignores parts without music', () => {
  expect(findConsensusMeasureCount([0, 0, 0, 83, 83])).toBe(83);
});

test.each([
  ['no parts', []],
  ['a single part', [83]],
  ['a tie', [83, 83, 84, 84]],
  ['a coincidence among unrelated pieces', [83, 83, 20, 40, 109]],
])('returns null for %s', (_, measureCounts) => {
  expect(findConsensusMeasureCount(measureCounts)).toBeNull();
});

import { expect, test, vi } from 'vitest';

import { findBarBoundaries, isAccepted } from './bars';
import { findStaves } from './staves/findStaves';
import { findBarlines } from './symbols/barlines';
import { createStrip } from './symbols/strip';
import { SPACE_PX, STAFF_RIGHT, SyntheticPage } from './testing/syntheticPage';

vi.mock('./symbols/barlines', { spy: true });

function createBarline(x: number, confidence: number) {
  const column = x * SPACE_PX;
  return { start: column, end: column, confidence, isDouble: false, opensRepeat: false, closesRepeat: false };
}

test.each([
  [0.9999, 0.95, 40],
  [0.95, 0.9999, 42],
])('of two close strokes with confidences %d and %d, accepts the one at %i', (first, second, expectedX) => {
  const { bitmap } = new SyntheticPage().drawStaff(20, []);
  const strips = findStaves(bitmap).map((staff) => createStrip(bitmap, staff));
  vi.mocked(findBarlines).mockReturnValue([
    createBarline(40, first),
    createBarline(42, second),
    createBarline(STAFF_RIGHT, 1),
  ]);
  const barlines = findBarBoundaries(bitmap, strips).candidates.filter(isAccepted);
  expect(barlines.map(({ end }) => end / SPACE_PX)).toEqual([expectedX, STAFF_RIGHT]);
});

import { expect, test } from 'vitest';

import { SPACE_PX, STAFF_LEFT, STAFF_RIGHT, SyntheticPage } from '../testing/syntheticPage';
import { findStaves } from './findStaves';
import { getCentreY } from './staff';

const roundToSpaces = (pixels: number) => Math.round(pixels / SPACE_PX);

/** Draws two staves, of whose ten lines only the first is left. */
function createFadedPage() {
  return new SyntheticPage().drawStaff(20, [25, 40, 55], [-2]).drawStaff(40, [30, 50], []);
}

test('finds staves from their barlines alone', () => {
  const measurements = findStaves(createFadedPage().bitmap).map((staff) =>
    [staff.left, staff.right, getCentreY(staff), staff.lineCount * staff.space].map(roundToSpaces),
  );
  expect(measurements).toEqual([
    [STAFF_LEFT, STAFF_RIGHT, 20, 5],
    [STAFF_LEFT, STAFF_RIGHT, 40, 5],
  ]);
});

test('does not take the upright letters of a title for barlines', () => {
  const page = createFadedPage();
  for (const x of [32, 40, 48]) page.fillRectangle(x, 8, 0.16, 4.1);
  expect(findStaves(page.bitmap)).toHaveLength(2);
});

test('does not take a row of stems for barlines', () => {
  const page = createFadedPage();
  for (const x of [30, 50, STAFF_RIGHT]) page.drawNote(x, 52);
  expect(findStaves(page.bitmap)).toHaveLength(2);
});

test('does not take a staff that kept three lines for a one-line staff', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, [40]).drawStaff(40, [], [-2, 0, 2]);
  expect(findStaves(bitmap).map(({ lineCount }) => lineCount)).toEqual([5, 5]);
});

test('finds no staff in rows of strokes on a page without any line', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, [25, 40, 55], []).drawStaff(40, [30, 50], []);
  expect(findStaves(bitmap)).toEqual([]);
});

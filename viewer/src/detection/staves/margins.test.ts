import { expect, test } from 'vitest';

import { SPACE_PX, STAFF_LEFT, SyntheticPage } from '../testing/syntheticPage';
import { findStaves } from './findStaves';
import { getCentreY } from './staff';

const LAST_STAFF_Y = 45;

/** Draws two whole staves and, at `LAST_STAFF_Y`, a clef without lines. */
function createPage() {
  return new SyntheticPage().drawStaff(15, [40]).drawStaff(30, [50]).drawClef(LAST_STAFF_Y);
}

/** Returns the left end, the right end and the y of each staff below the two whole ones, in staff spaces. */
function measureAddedStaves({ bitmap }: SyntheticPage) {
  return findStaves(bitmap)
    .slice(2)
    .map((staff) =>
      [staff.left, staff.right, getCentreY(staff)].map((pixels) => Math.round(pixels / SPACE_PX)),
    );
}

test('finds a staff that kept only its clef and one barline', () => {
  const page = createPage().fillRectangle(25, LAST_STAFF_Y, 0.16, 4.1);
  expect(measureAddedStaves(page)).toEqual([[STAFF_LEFT, 25, LAST_STAFF_Y]]);
});

test('finds no staff at a clef without a barline', () => {
  expect(measureAddedStaves(createPage())).toEqual([]);
});

test('does not extend a short staff to a streak', () => {
  const page = createPage()
    .fillRectangle(25, LAST_STAFF_Y, 0.16, 4.1)
    .fillRectangle(60, LAST_STAFF_Y, 0.16, 20);
  expect(measureAddedStaves(page)).toEqual([[STAFF_LEFT, 25, LAST_STAFF_Y]]);
});

test('does not move a staff whose C clef is on another line', () => {
  const page = createPage().fillRectangle(40, LAST_STAFF_Y + 2, 0.16, 4.1);
  for (const offset of [0, 1, 2, 3, 4]) page.fillRectangle(24, LAST_STAFF_Y + offset, 32, 0.12);
  expect(measureAddedStaves(page)).toEqual([[STAFF_LEFT, 40, LAST_STAFF_Y + 2]]);
});

test('moves a track that took in two ledger lines back to its clef', () => {
  const page = createPage().fillRectangle(40, LAST_STAFF_Y, 0.16, 4.1);
  for (const offset of [-4, -3, -2, -1, 0]) page.fillRectangle(24, LAST_STAFF_Y + offset, 32, 0.12);
  expect(measureAddedStaves(page)).toEqual([[STAFF_LEFT, 40, LAST_STAFF_Y]]);
});

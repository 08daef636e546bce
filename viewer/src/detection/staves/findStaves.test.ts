import { expect, test } from 'vitest';

import { sampleInk } from '../image/bitmap';
import { SPACE_PX, STAFF_LEFT, STAFF_RIGHT, SyntheticPage } from '../testing/syntheticPage';
import { findStaves } from './findStaves';
import { getCentreY, getPathY } from './staff';
import { groupSystems } from './systems';

const roundToSpaces = (pixels: number) => Math.round(pixels / SPACE_PX);

test("measures a staff's position and size", () => {
  const staves = findStaves(new SyntheticPage().drawStaff(20, [40]).bitmap);
  const measurements = staves.map((staff) =>
    [staff.left, staff.right, getCentreY(staff), 4 * staff.space].map(roundToSpaces),
  );
  expect(measurements).toEqual([[STAFF_LEFT, STAFF_RIGHT, 20, 4]]);
});

test('follows a curved staff', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, [40]);
  const getSag = (x: number) => 2 * SPACE_PX * (x / (STAFF_RIGHT * SPACE_PX)) ** 2;
  const data = bitmap.data.map((_, index) => {
    const x = index % bitmap.width;
    return sampleInk(bitmap, x, Math.floor(index / bitmap.width) - getSag(x));
  });
  const endYs = findStaves({ ...bitmap, data }).flatMap(({ path, left, right }) =>
    [left, right].map((x) => getPathY(path, x)),
  );
  expect(endYs.map(roundToSpaces)).toEqual([20, 22]);
});

test('does not take a row of ledger lines for a staff line', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, []).fillRectangle(40, 17, 30, 0.16);
  expect(findStaves(bitmap).map(getCentreY).map(roundToSpaces)).toEqual([20]);
});

test('finds a one-line staff', () => {
  expect(findStaves(new SyntheticPage().drawStaff(20, [30, 50], [0]).bitmap)).toMatchObject([
    { lineCount: 1 },
  ]);
});

test("finds no staff in a cover's frame", () => {
  const page = new SyntheticPage();
  for (const y of [5, 55]) page.fillRectangle(40, y, 70, 0.16);
  for (const x of [5, 75]) page.fillRectangle(x, 30, 0.16, 50);
  expect(findStaves(page.bitmap)).toEqual([]);
});

test('groups only the staves that a system line joins', () => {
  const { bitmap } = new SyntheticPage()
    .drawStaff(15, [])
    .drawStaff(27, [])
    .drawStaff(39, [])
    .fillRectangle(STAFF_LEFT, 21, 0.16, 16);
  expect(groupSystems(bitmap, findStaves(bitmap)).map((staves) => staves.length)).toEqual([2, 1]);
});

test('locates a staff that lost two lines by its barlines', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, []).drawStaff(40, [30, 50], [-2, -1, 1]);
  expect(findStaves(bitmap).map((staff) => [staff.lineCount, roundToSpaces(getCentreY(staff))])).toEqual([
    [5, 20],
    [5, 40],
  ]);
});

test('does not take notes with five ledger lines for a staff', () => {
  const page = new SyntheticPage().drawStaff(20, []);
  for (const y of [24, 25, 26, 27, 28]) page.fillRectangle(40, y, 30, 0.16);
  expect(findStaves(page.bitmap).map(getCentreY).map(roundToSpaces)).toEqual([20]);
});

import { expect, test } from 'vitest';

import {
  PAGE_WIDTH,
  SPACE_PX,
  STAFF_LEFT,
  STAFF_RIGHT,
  SyntheticPage,
  warpBitmap,
} from '../testing/syntheticPage';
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
  const curvedBitmap = warpBitmap(bitmap, (x, y) => [x, y - 2 * (x / STAFF_RIGHT) ** 2]);
  const endYs = findStaves(curvedBitmap).flatMap(({ path, left, right }) =>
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

test('finds five-line staves on a page without a complete staff', () => {
  const { bitmap } = new SyntheticPage()
    .drawStaff(20, [30, 50], [-2, 0, 2])
    .drawStaff(40, [30, 50], [-2, -1, 1]);
  expect(findStaves(bitmap)).toMatchObject([{ lineCount: 5 }, { lineCount: 5 }]);
});

test('does not align an incomplete staff with stems that outnumber its barlines', () => {
  const page = new SyntheticPage().drawStaff(20, []).drawStaff(40, [30, 50], [-2, 0, 2]);
  for (const x of [18, 24, 36, 42, 56]) page.fillRectangle(x, 41, 0.16, 4);
  for (const y of [38, 40, 42]) page.fillRectangle(STAFF_RIGHT + 1, y, 2, 0.12);
  expect(findStaves(page.bitmap).map(getCentreY).map(roundToSpaces)).toEqual([20, 40]);
});

test.each([[[]], [[2]]])('locates a faded staff with line offsets %j by its barlines', (lineOffsets) => {
  const { bitmap } = new SyntheticPage().drawStaff(20, []).drawStaff(40, [30, 50], lineOffsets);
  expect(findStaves(bitmap).map(getCentreY).map(roundToSpaces)).toEqual([20, 40]);
});

test('keeps a one-line staff below a five-line staff', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, []).drawStaff(40, [30, 50], [0]);
  expect(findStaves(bitmap)).toMatchObject([{ lineCount: 5 }, { lineCount: 1 }]);
});

test('finds a short staff with noise beside it', () => {
  const page = new SyntheticPage();
  for (const y of [18, 19, 20, 21, 22]) page.fillRectangle(STAFF_LEFT + 8, y, 16, 0.12);
  for (let x = 28; x < PAGE_WIDTH; x++) page.fillRectangle(x, 18 + (x % 5), 0.3, 0.12);
  expect(findStaves(page.bitmap).map(({ right }) => roundToSpaces(right))).toEqual([STAFF_LEFT + 16]);
});

test('does not take the serifs of a text above a staff for a one-line staff', () => {
  const page = new SyntheticPage().drawStaff(20, []).fillRectangle(STAFF_LEFT + 10, 14.5, 20, 0.16);
  for (const x of [14, 27]) page.fillRectangle(x, 14.5, 0.16, 2);
  expect(findStaves(page.bitmap)).toMatchObject([{ lineCount: 5 }]);
});

test('extends a staff whose lines faded at both ends to its clef and closing barline', () => {
  const page = new SyntheticPage().drawStaff(15, []).drawStaff(30, [], []).drawStaff(45, []);
  for (const y of [28, 29, 30, 31, 32]) page.fillRectangle(40, y, 30, 0.12);
  const [, staff] = findStaves(page.bitmap).map(({ left, right }) => [left, right].map(roundToSpaces));
  expect(staff).toEqual([STAFF_LEFT, STAFF_RIGHT]);
});

test('does not take a centred title for a worn staff', () => {
  const page = new SyntheticPage().drawStaff(30, []).drawStaff(45, []);
  for (const y of [9, 12]) page.fillRectangle(40, y, 36, 0.16);
  for (const x of [24, 33, 42, 51]) page.fillRectangle(x, 10, 0.3, 4);
  expect(findStaves(page.bitmap).map(getCentreY).map(roundToSpaces)).toEqual([30, 45]);
});

test('extends a short staff whose lines faded to its last barline', () => {
  const page = new SyntheticPage()
    .drawStaff(15, [])
    .drawStaff(30, [])
    .drawClef(45)
    .fillRectangle(45, 45, 0.16, 4.1);
  for (const y of [43, 44, 45, 46, 47]) page.fillRectangle(STAFF_LEFT + 12, y, 24, 0.12);
  expect(findStaves(page.bitmap).map(({ right }) => roundToSpaces(right))).toEqual([
    STAFF_RIGHT,
    STAFF_RIGHT,
    45,
  ]);
});

test('follows a curved one-line staff across a multi-bar rest', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, [30, 44, 66], [0]).fillRectangle(55, 20, 18, 0.8);
  const curvedBitmap = warpBitmap(bitmap, (x, y) => [x, y - 1.5 * (x / STAFF_RIGHT) ** 2]);
  expect(findStaves(curvedBitmap).map(({ left, right }) => [left, right].map(roundToSpaces))).toEqual([
    [STAFF_LEFT, STAFF_RIGHT],
  ]);
});

test('does not take a line beside dense speckles for a one-line staff', () => {
  const page = new SyntheticPage().drawStaff(20, [30, 50], [0]);
  for (let x = STAFF_LEFT; x < STAFF_RIGHT; x += 0.5) page.fillRectangle(x, 19, 0.33, 0.16);
  expect(findStaves(page.bitmap)).toEqual([]);
});

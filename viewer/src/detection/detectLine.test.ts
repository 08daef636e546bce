import { getItem } from '@tactus/core';
import { expect, test } from 'vitest';

import { detectPage } from './detectPage';
import {
  PAGE_WIDTH,
  scanBitmap,
  STAFF_LEFT,
  STAFF_RIGHT,
  SyntheticPage,
  warpBitmap,
} from './testing/syntheticPage';

const STAFF_Y = 30;

function createPage(barlineXs: number[]) {
  return new SyntheticPage().drawStaff(STAFF_Y, barlineXs).drawNote(20, STAFF_Y).drawNote(60, STAFF_Y);
}

async function detectOnlyLine({ bitmap }: SyntheticPage) {
  return getItem((await detectPage(async () => scanBitmap(bitmap), 0)).lines, 0);
}

test('tells barlines from stems of the same length', async () => {
  const { barlines } = await detectOnlyLine(createPage([30, 50]).drawNote(40, STAFF_Y));
  expect(barlines.slice(1).map((fraction) => Math.round(fraction * PAGE_WIDTH))).toEqual([
    30,
    50,
    STAFF_RIGHT,
  ]);
});

test('starts the first bar after the clef', async () => {
  expect(getItem((await detectOnlyLine(createPage([30]))).barlines, 0) * PAGE_WIDTH).toBeCloseTo(
    STAFF_LEFT + 3.3,
    0,
  );
});

test('counts a double barline once', async () => {
  expect((await detectOnlyLine(createPage([40, 40.6]))).measures).toBe(2);
});

test('finds repeat signs', async () => {
  const page = createPage([])
    .drawRepeatSign(30, STAFF_Y, 1)
    .drawNote(40, STAFF_Y)
    .drawRepeatSign(50, STAFF_Y, -1);
  expect(await detectOnlyLine(page)).toMatchObject({ measures: 3, repeatStarts: [1], repeatEnds: [1] });
});

test('finds no repeat sign at a single thin barline', async () => {
  const page = createPage([40]);
  for (const offset of [-0.5, 0.5]) page.fillEllipse(40.7, STAFF_Y + offset, 0.45, 0.45);
  expect((await detectOnlyLine(page)).repeatStarts).toEqual([]);
});

test('counts no bar before a repeat sign that follows the clef', async () => {
  const page = createPage([40]).drawRepeatSign(STAFF_LEFT + 5, STAFF_Y, 1);
  expect(await detectOnlyLine(page)).toMatchObject({ measures: 2, repeatStarts: [0] });
});

test('reads the number of a multi-bar rest', async () => {
  const page = createPage([30, 50])
    .drawMultiBarRest(40, STAFF_Y)
    .drawNumber(27, 40, STAFF_Y - 4);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 27, 1], doubtful: false });
});

test('reads the number of a church-style rest', async () => {
  const page = createPage([30, 50])
    .fillRectangle(40, STAFF_Y, 0.6, 2)
    .drawNumber(4, 40, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 4, 1]);
});

test.each([-2, -1, 1, 2])('reads a church-style rest that is moved by %i staff spaces', async (shift) => {
  const page = createPage([30, 50])
    .fillRectangle(39, STAFF_Y + shift, 0.6, 2)
    .fillRectangle(40.5, STAFF_Y + shift - 0.5, 0.6, 1)
    .fillRectangle(42.2, STAFF_Y + shift - 0.75, 1.2, 0.5)
    .drawNumber(7, 40.7, STAFF_Y - 4.7);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 7, 1], doubtful: false });
});

test('reads a multi-bar rest on the top line', async () => {
  const page = createPage([30, 50])
    .drawMultiBarRest(40, STAFF_Y - 2)
    .drawNumber(27, 40, STAFF_Y - 4.7);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 27, 1]);
});

test('ignores a block above the staff whose number does not match it', async () => {
  const page = createPage([30, 50])
    .fillRectangle(40, STAFF_Y - 2.5, 0.6, 1)
    .drawNumber(4, 40, STAFF_Y - 4.7);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 1, 1], doubtful: false });
});

test('leaves a common-time sign out of the church-style rest after it', async () => {
  const page = createPage([30, 50])
    .drawCommonTime(31.5, STAFF_Y)
    .fillRectangle(41, STAFF_Y, 0.6, 2)
    .drawNumber(4, 41, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 4, 1]);
});

test('does not skip two longas after the clef as a time signature', async () => {
  const page = new SyntheticPage()
    .drawStaff(STAFF_Y, [18])
    .fillRectangle(13.5, STAFF_Y, 0.5, 2)
    .fillRectangle(14.35, STAFF_Y, 0.5, 2);
  expect(getItem((await detectOnlyLine(page)).barlines, 0) * PAGE_WIDTH).toBeLessThan(13);
});

test('does not skip a longa and a whole rest after the clef as a time signature', async () => {
  const page = new SyntheticPage()
    .drawStaff(STAFF_Y, [18])
    .fillRectangle(13.5, STAFF_Y, 0.6, 2)
    .fillRectangle(14.7, STAFF_Y - 0.72, 1.2, 0.56);
  expect(getItem((await detectOnlyLine(page)).barlines, 0) * PAGE_WIDTH).toBeLessThan(13);
});

test('doubts a line with a blank bar', async () => {
  expect((await detectOnlyLine(createPage([30, 50]))).doubtful).toBe(true);
});

test('doubts a line that ends in a short bar without a barline', async () => {
  const page = createPage([30])
    .extendStaff(STAFF_Y, 5)
    .drawNote(STAFF_RIGHT + 4, STAFF_Y);
  expect((await detectOnlyLine(page)).doubtful).toBe(true);
});

test('does not doubt blank staff after the last barline', async () => {
  expect((await detectOnlyLine(createPage([30]).extendStaff(STAFF_Y, 5))).doubtful).toBe(false);
});

test('counts a double barline whose strokes are merged by heavy printing', async () => {
  const page = createPage([]).fillRectangle(40, STAFF_Y, 1.5, 4.1);
  expect(await detectOnlyLine(page)).toMatchObject({ measures: 2, doubtful: false });
});

test('ignores a number above notes', async () => {
  const page = createPage([30, 50])
    .drawNote(40, STAFF_Y)
    .drawNumber(4, 40, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 1, 1]);
});

test('doubts a multi-bar rest without a legible number', async () => {
  const page = createPage([30, 50]).drawMultiBarRest(40, STAFF_Y);
  expect(await detectOnlyLine(page)).toMatchObject({ doubtful: true, uncertainRests: [1] });
});

test('reads the printed measure number', async () => {
  expect((await detectOnlyLine(createPage([30]).drawNumber(42, STAFF_LEFT, STAFF_Y - 4))).printedNumber).toBe(
    42,
  );
});

test('reads a church-style rest with noise directly above it', async () => {
  const page = createPage([30, 50])
    .fillRectangle(40, STAFF_Y, 0.6, 2)
    .fillRectangle(39.3, STAFF_Y - 1.35, 0.25, 0.25)
    .drawNumber(4, 40, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 4, 1]);
});

test('doubts a line that ends in a black border', async () => {
  const page = createPage([40, STAFF_RIGHT - 2]).fillRectangle(STAFF_RIGHT + 4, STAFF_Y, 8, 20);
  expect((await detectOnlyLine(page)).doubtful).toBe(true);
});

test('doubts a line whose staff lost lines', async () => {
  const page = new SyntheticPage().drawStaff(STAFF_Y, [30, 50], [-2, -1, 1]).drawStaff(STAFF_Y + 15, []);
  for (const x of [20, 40, 60]) page.drawNote(x, STAFF_Y);
  expect(await detectOnlyLine(page)).toMatchObject({ measures: 3, doubtful: true });
});

test.each([
  [[40], false],
  [[40, STAFF_RIGHT - 0.7], true],
])('with barlines at %j, endsSection is %s', async (barlineXs, expected) => {
  expect((await detectOnlyLine(createPage(barlineXs))).endsSection).toBe(expected);
});

test('does not take a quarter rest on a one-line staff for a barline', async () => {
  const page = new SyntheticPage().drawStaff(STAFF_Y, [30, 50], [0]).fillRectangle(40, STAFF_Y, 0.25, 2.8);
  expect((await detectOnlyLine(page)).measures).toBe(3);
});

test('does not doubt lines whose closing barlines are all cut off', async () => {
  const page = new SyntheticPage();
  for (const y of [15, 30, 45]) page.drawStaff(y, [40]).drawNote(20, y).drawNote(60, y);
  const cropped = warpBitmap(page.bitmap, (x, y) => [x < STAFF_RIGHT - 1 ? x : 0, y]);
  const { lines } = await detectPage(async () => scanBitmap(cropped), 0);
  expect(lines).toMatchObject(Array(3).fill({ measures: 2, doubtful: false }));
});

test('does not count a cut-time sign before an opening repeat as a bar', async () => {
  const page = createPage([40])
    .drawCommonTime(13, STAFF_Y)
    .fillRectangle(13.7, STAFF_Y, 0.16, 3.5)
    .drawRepeatSign(15.5, STAFF_Y, 1);
  expect(await detectOnlyLine(page)).toMatchObject({ measures: 2, repeatStarts: [0] });
});

test('keeps and doubts a line of notes that lost all its barlines', async () => {
  const page = new SyntheticPage().drawStaff(15, [40]).drawStaff(30, [50]).drawStaff(45, []);
  for (let x = 16; x < 68; x += 3) page.drawNote(x, 44);
  const cropped = warpBitmap(page.bitmap, (x, y) => [x < STAFF_RIGHT - 1 ? x : 0, y]);
  const { lines } = await detectPage(async () => scanBitmap(cropped), 0);
  expect(lines[2]).toMatchObject({ measures: 1, doubtful: true });
});

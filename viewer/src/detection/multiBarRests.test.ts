import { getItem } from '@tactus/core';
import { expect, test } from 'vitest';

import { detectPage } from './detectPage';
import { scanBitmap, STAFF_LEFT, SyntheticPage } from './testing/syntheticPage';

const STAFF_Y = 25;
const REST_X = 40;

/** Draws a staff of three bars whose second is blank. */
function createPage(y = STAFF_Y, page = new SyntheticPage()) {
  return page.drawStaff(y, [30, 50]).drawNote(20, y).drawNote(60, y);
}

async function detectOnlyLine({ bitmap }: SyntheticPage) {
  return getItem((await detectPage(async () => scanBitmap(bitmap), 0)).lines, 0);
}

test('reads a slanted multi-bar rest', async () => {
  const page = createPage().drawNumber(27, REST_X, STAFF_Y - 4);
  for (let offset = -2; offset <= 2; offset += 0.05)
    page.fillRectangle(REST_X + offset, STAFF_Y - offset / 4, 0.1, 0.8);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 27, 1], doubtful: false });
});

test('reads a number halfway between two staves', async () => {
  const page = createPage(STAFF_Y + 14, createPage())
    .fillRectangle(STAFF_LEFT, STAFF_Y + 7, 0.16, 18)
    .drawMultiBarRest(REST_X, STAFF_Y)
    .drawMultiBarRest(REST_X, STAFF_Y + 14)
    .drawNumber(27, REST_X, STAFF_Y + 7);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 27, 1]);
});

test('reads and doubts the number above a whole rest', async () => {
  const page = createPage()
    .fillRectangle(REST_X, STAFF_Y - 0.72, 1.2, 0.56)
    .drawNumber(4, REST_X, STAFF_Y - 4);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 4, 1], doubtful: true });
});

test('does not doubt a whole rest without a number', async () => {
  const page = createPage().fillRectangle(REST_X, STAFF_Y - 0.72, 1.2, 0.56);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 1, 1], doubtful: false });
});

test('counts and doubts a church-style rest without a number', async () => {
  const line = await detectOnlyLine(createPage().fillRectangle(REST_X, STAFF_Y, 0.6, 2));
  expect(line).toMatchObject({ doubtful: true, measuresPerBar: [1, 4, 1] });
});

test('ignores an unnumbered block in a bar with notes', async () => {
  const page = createPage().fillRectangle(REST_X, STAFF_Y, 0.6, 2).drawNote(45, STAFF_Y);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 1, 1], doubtful: false });
});

test("does not take a tuplet's beam for a multi-bar rest", async () => {
  const page = createPage()
    .fillRectangle(REST_X, STAFF_Y - 0.4, 6, 0.5)
    .drawNumber(2, REST_X, STAFF_Y - 4);
  for (const x of [REST_X - 3, REST_X + 3]) page.drawNote(x, STAFF_Y + 1.4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 1, 1]);
});

test('doubts a multi-bar rest whose closing barline is missing', async () => {
  const page = new SyntheticPage().drawStaff(STAFF_Y, [30]).drawNote(20, STAFF_Y).drawNote(60, STAFF_Y);
  page.drawMultiBarRest(REST_X, STAFF_Y).drawNumber(27, REST_X, STAFF_Y - 4);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 27], doubtful: true });
});

test('reads a number below the staff', async () => {
  const page = createPage()
    .drawMultiBarRest(REST_X, STAFF_Y)
    .drawNumber(27, REST_X, STAFF_Y + 3.6);
  expect(await detectOnlyLine(page)).toMatchObject({ measuresPerBar: [1, 27, 1], doubtful: false });
});

test('prefers the number above a rest to one below it', async () => {
  const page = createPage()
    .drawMultiBarRest(REST_X, STAFF_Y)
    .drawNumber(27, REST_X, STAFF_Y - 4)
    .drawNumber(4, REST_X, STAFF_Y + 3.6);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 27, 1]);
});

test('reads a multi-bar rest that only thickens the middle line', async () => {
  const page = createPage()
    .fillRectangle(REST_X, STAFF_Y, 8, 0.25)
    .drawNumber(27, REST_X, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 27, 1]);
});

test('reads a multi-bar rest whose end a clef overlaps', async () => {
  const page = createPage()
    .drawMultiBarRest(REST_X, STAFF_Y)
    .fillRectangle(REST_X + 4, STAFF_Y - 0.9, 2, 2.2)
    .drawNumber(27, REST_X, STAFF_Y - 4);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 27, 1]);
});

test('reads a church-style rest directly before a change of clef', async () => {
  const page = createPage()
    .fillRectangle(45.6, STAFF_Y, 0.6, 2)
    .fillEllipse(47.4, STAFF_Y - 1.4, 2.1, 1.6)
    .drawNumber(4, 45.5, STAFF_Y - 4.5);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 4, 1]);
});

test('does not take numbered bars of notes in the third space for rests', async () => {
  const page = createPage().drawNumber(7, REST_X, STAFF_Y - 4);
  for (const x of [REST_X - 3, REST_X + 3])
    page.fillRectangle(x, STAFF_Y - 0.5, 1.25, 1).fillRectangle(x - 0.55, STAFF_Y + 1.25, 0.16, 3.5);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 1, 1]);
});

test('does not take a whole note below the text "a 2" for a breve rest', async () => {
  const page = createPage().drawNumber(2, REST_X + 0.5, STAFF_Y - 4);
  for (const x of [REST_X - 0.55, REST_X + 0.55]) page.fillRectangle(x, STAFF_Y - 0.5, 0.5, 1);
  expect((await detectOnlyLine(page)).measuresPerBar).toEqual([1, 1, 1]);
});

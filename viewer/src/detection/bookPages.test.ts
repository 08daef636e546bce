import { expect, test } from 'vitest';

import { findGutter } from './bookPages';
import { detectPage } from './detectPage';
import { createBitmap, getInk, type Bitmap } from './image/bitmap';
import { deskewBitmap } from './image/transforms';
import { scanBitmap, SyntheticPage } from './testing/syntheticPage';

function createOpenBook(leftPage: Bitmap, rightPage: Bitmap): Bitmap {
  const book = createBitmap(2 * leftPage.width, leftPage.height);
  const data = book.data.map((_, index) => {
    const [x, y] = [index % book.width, Math.floor(index / book.width)];
    return getInk(leftPage, x, y) + getInk(rightPage, x - leftPage.width, y);
  });
  return { ...book, data };
}

const leftPage = new SyntheticPage().drawStaff(20, [40]).drawStaff(40, [30, 50]).bitmap;
const rightPage = new SyntheticPage().drawStaff(20, [25, 40, 55]).drawStaff(40, []).bitmap;

test.each([0, 90, 180, 270] as const)(
  'reads an open book scanned at %i degrees, left page first',
  async (rotation) => {
    const { lines } = await detectPage(
      async () => scanBitmap(createOpenBook(leftPage, rightPage), { rotation }),
      null,
    );
    expect(lines.map(({ measures }) => measures)).toEqual([2, 3, 4, 1]);
  },
);

test('gives each page of an open book its own skew', async () => {
  const book = createOpenBook(deskewBitmap(leftPage, -0.02), deskewBitmap(rightPage, 0.02));
  const { lines } = await detectPage(async () => scanBitmap(book), null);
  expect(lines.map(({ skew }) => Math.sign(skew))).toEqual([1, 1, -1, -1]);
});

test('finds no gutter on a landscape page whose staves cross the middle', () => {
  expect(findGutter(leftPage)).toBeNull();
});

test('finds the gutter beside a blank page', () => {
  const book = createOpenBook(leftPage, new SyntheticPage().bitmap);
  expect(findGutter(book)).toBeCloseTo(leftPage.width, -2);
});

import { staffLineSchema } from '@tactus/core';
import { expect, test } from 'vitest';

import { detectPage } from './detectPage';
import { createBitmap } from './image/bitmap';
import { PAGE_HEIGHT, PAGE_WIDTH, scanBitmap, SyntheticPage } from './testing/syntheticPage';

const { bitmap } = new SyntheticPage()
  .drawStaff(20, [30, 50])
  .drawNote(20, 20)
  .drawStaff(40, [45])
  .drawNote(20, 40);

test.each([0, 90, 180, 270] as const)('reads a page that was scanned at %i degrees', async (rotation) => {
  expect(await detectPage(async () => scanBitmap(bitmap, { rotation, skewAngle: 0.03 }), null)).toMatchObject(
    {
      rotation: (360 - rotation) % 360,
      lines: [{ measures: 3 }, { measures: 2 }],
    },
  );
});

test('keeps the rotation that the caller chose', async () => {
  expect((await detectPage(async () => scanBitmap(bitmap), 180)).rotation).toBe(180);
});

test('gives the slope of a skewed staff in page fractions', async () => {
  const [line] = (await detectPage(async () => scanBitmap(bitmap, { skewAngle: 0.03 }), null)).lines;
  expect(line?.skew).toBeCloseTo((0.03 * PAGE_WIDTH) / PAGE_HEIGHT, 2);
});

test('returns lines that the layout schema accepts', async () => {
  const { lines } = await detectPage(async () => scanBitmap(bitmap), null);
  expect(lines.map((line) => staffLineSchema.safeParse(line).success)).toEqual([true, true]);
});

test('finds no line on empty manuscript paper', async () => {
  const page = new SyntheticPage();
  for (const y of [18, 19, 20, 21, 22]) page.fillRectangle(40, y, 64, 0.12);
  expect((await detectPage(async () => scanBitmap(page.bitmap), null)).lines).toEqual([]);
});

test.each([
  [600, 800],
  [1, 1],
  [3000, 2],
])('finds no line on a blank page of %i by %i pixels', async (width, height) => {
  expect(await detectPage(async () => scanBitmap(createBitmap(width, height)), null)).toEqual({
    rotation: 0,
    lines: [],
  });
});

test('keeps one-line staves upright when vertical lines outweigh them', async () => {
  const page = new SyntheticPage();
  for (const y of [12, 24, 36, 48]) page.drawStaff(y, [30, y + 10], [0]);
  for (const x of [1, 2, 3, 4, 76, 77, 78, 79]) page.fillRectangle(x, PAGE_HEIGHT / 2, 0.16, PAGE_HEIGHT);
  const { rotation, lines } = await detectPage(async () => scanBitmap(page.bitmap), null);
  expect([rotation, lines.length]).toEqual([0, 4]);
});

test('measures the title above the first staff', async () => {
  const page = new SyntheticPage().drawStaff(30, [40]).drawNumber(24724724, 40, 10);
  const { title } = await detectPage(async () => scanBitmap(page.bitmap), 0);
  expect(title).toEqual({ width: expect.closeTo(12.6, 0), height: expect.closeTo(2.3, 0) });
});

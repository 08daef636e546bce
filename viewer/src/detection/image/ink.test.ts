import { expect, test } from 'vitest';

import { scanBitmap, SyntheticPage } from '../testing/syntheticPage';
import { FAINT_INK, type Bitmap } from './bitmap';
import { extractInk } from './ink';

const { bitmap } = new SyntheticPage().drawStaff(20, [30, 50]);

function countDifferences(actual: Bitmap, expected: Bitmap) {
  return actual.data.filter((ink, index) => Math.abs(ink - (expected.data[index] ?? 0)) > FAINT_INK).length;
}

test('removes grey paper and a shadow', () => {
  const scan = scanBitmap(bitmap, { getPaperBrightness: (fraction) => 90 + 120 * fraction });
  expect(countDifferences(extractInk(scan), bitmap)).toBe(0);
});

test('restores faded print', () => {
  const faded = { ...bitmap, data: bitmap.data.map((ink) => ink / 2) };
  expect(countDifferences(extractInk(scanBitmap(faded)), bitmap)).toBe(0);
});

test('restores faded print beside a black border', () => {
  const border = new SyntheticPage().fillRectangle(1.5, 30, 3, 60).bitmap;
  const addBorder = (scale: number) => ({
    ...bitmap,
    data: bitmap.data.map((ink, index) => scale * ink + (border.data[index] ?? 0)),
  });
  expect(countDifferences(extractInk(scanBitmap(addBorder(0.5))), addBorder(1))).toBe(0);
});

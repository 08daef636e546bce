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

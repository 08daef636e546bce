import { expect, test } from 'vitest';

import { detectPage } from './detectPage';
import { scanBitmap, STAFF_LEFT, SyntheticPage } from './testing/syntheticPage';

const UNEVEN_BARLINE_XS = [25, 35, 55];
const EVEN_BARLINE_XS = [24, 40, 56];

/** Draws an intact system of two staves. */
function createScorePage() {
  return new SyntheticPage().drawStaff(8, [40]).drawStaff(18, [40]).fillRectangle(STAFF_LEFT, 13, 0.16, 14);
}

async function countLines({ bitmap }: SyntheticPage) {
  return (await detectPage(async () => scanBitmap(bitmap), 0)).lines.length;
}

test('merges the staves of a system without a system line', async () => {
  const page = createScorePage().drawStaff(32, UNEVEN_BARLINE_XS).drawStaff(42, UNEVEN_BARLINE_XS);
  expect(await countLines(page)).toBe(2);
});

test('does not merge staves with different barlines', async () => {
  const page = createScorePage().drawStaff(32, UNEVEN_BARLINE_XS).drawStaff(42, [25, 38, 55]);
  expect(await countLines(page)).toBe(3);
});

test('does not merge staves with bars of equal width', async () => {
  const page = createScorePage().drawStaff(32, EVEN_BARLINE_XS).drawStaff(42, EVEN_BARLINE_XS);
  expect(await countLines(page)).toBe(3);
});

test('does not merge staves that are farther apart than those of an intact system', async () => {
  const page = createScorePage().drawStaff(32, UNEVEN_BARLINE_XS).drawStaff(48, UNEVEN_BARLINE_XS);
  expect(await countLines(page)).toBe(3);
});

test('does not merge identical lines of a part', async () => {
  const page = new SyntheticPage().drawStaff(32, UNEVEN_BARLINE_XS).drawStaff(42, UNEVEN_BARLINE_XS);
  expect(await countLines(page)).toBe(2);
});

test('splits staves with different barlines that a streak connects', async () => {
  const page = new SyntheticPage()
    .drawStaff(20, UNEVEN_BARLINE_XS)
    .drawStaff(32, [20, 45, 62])
    .fillRectangle(STAFF_LEFT - 1, 30, 0.16, 58);
  expect(await countLines(page)).toBe(2);
});

import { expect, test } from 'vitest';

import { findStaves } from '../staves/findStaves';
import { SPACE_PX, STAFF_RIGHT, SyntheticPage, warpBitmap } from '../testing/syntheticPage';
import { correctPerspective } from './perspective';
import { createStrip } from './strip';
import { listClearBarlineXs } from './strokes';

const STAFF_YS = [7.5, 16.5, 25.5, 34.5, 43.5, 52.5];
const BARLINE_XS = [18, 35, 62];

test('gives converging barlines one column in every staff', () => {
  const page = new SyntheticPage();
  for (const y of STAFF_YS) page.drawStaff(y, BARLINE_XS);
  const photograph = warpBitmap(page.bitmap, (x, y) => [40 + (x - 40) * (1 + (y - 30) / 700), y]);
  const strips = correctPerspective(findStaves(photograph).map((staff) => createStrip(photograph, staff)));
  const xsByStaff = strips.map((strip) => listClearBarlineXs(strip).map((x) => Math.round(x / SPACE_PX)));
  expect(xsByStaff).toEqual(STAFF_YS.map(() => expect.arrayContaining([...BARLINE_XS, STAFF_RIGHT])));
});

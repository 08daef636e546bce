import { getItem } from '@tactus/core';
import { expect, test } from 'vitest';

import { findStaves } from '../staves/findStaves';
import { SyntheticPage } from '../testing/syntheticPage';
import { createStrip } from './strip';
import { findStrokes } from './strokes';

const STAFF_Y = 30;

/** Returns the confidence of a stroke that fades out in the lowest space, after the barlines at `barlineXs`. */
function rateBrokenStroke(barlineXs: number[]) {
  const page = new SyntheticPage().drawStaff(STAFF_Y, barlineXs).fillRectangle(60, STAFF_Y - 0.55, 0.16, 2.9);
  const strokes = findStrokes(createStrip(page.bitmap, getItem(findStaves(page.bitmap), 0)), [
    'above',
    'below',
  ]);
  return getItem(strokes, strokes.length - 2).confidence;
}

test("lowers the confidence of a stroke that gets much thinner than the staff's barlines", () => {
  expect(rateBrokenStroke([20, 30, 40])).toBeLessThan(rateBrokenStroke([]));
});

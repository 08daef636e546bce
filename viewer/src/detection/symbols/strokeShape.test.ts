import { getItem } from '@tactus/core';
import { expect, test } from 'vitest';

import { findStaves } from '../staves/findStaves';
import { SPACE_PX, SyntheticPage } from '../testing/syntheticPage';
import { createStrip, getColumn } from './strip';
import { getNoteheadFactor } from './strokeShape';

const STAFF_Y = 30;
const STROKE_X = 40;

function createPage() {
  return new SyntheticPage().drawStaff(STAFF_Y, [STROKE_X]);
}

function getStrokeFactor({ bitmap }: SyntheticPage) {
  const strip = createStrip(bitmap, getItem(findStaves(bitmap), 0));
  const column = getColumn(strip, STROKE_X * SPACE_PX);
  return getNoteheadFactor(strip, { start: column - 1, end: column + 1 });
}

test.each([
  ['lower left', -0.7, 1.5],
  ['upper right', 0.7, -1.5],
])("a notehead at a stroke's %s lowers its odds", (_, offsetX, offsetY) => {
  const page = createPage().fillEllipse(STROKE_X + offsetX, STAFF_Y + offsetY, 1.25, 1);
  expect(getStrokeFactor(page)).toBeLessThan(1);
});

test('the thick stroke of a final barline does not count as a notehead', () => {
  expect(getStrokeFactor(createPage().fillRectangle(STROKE_X + 0.75, STAFF_Y, 0.5, 4.1))).toBe(1);
});

import { getItem } from '@tactus/core';
import { expect, test } from 'vitest';

import { SPACE_PX, SyntheticPage } from '../testing/syntheticPage';
import { isDamaged } from './damage';
import { findStaves } from './findStaves';

const { bitmap } = new SyntheticPage().drawStaff(20, [40]);
const staff = getItem(findStaves(bitmap), 0);

test('a staff tracked to both ends is not damaged', () => {
  expect(isDamaged(bitmap, staff)).toBe(false);
});

test.each(['left', 'right'])('a staff whose lines continue beyond its %s end is damaged', (side) => {
  expect(isDamaged(bitmap, { ...staff, [side]: 40 * SPACE_PX })).toBe(true);
});

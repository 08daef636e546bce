import { expect, test } from 'vitest';

import { hasShare } from './series';

test.each([
  [0.75, true],
  [0.76, false],
])('three matches of four reach a share of %f: %s', (minShare, expected) => {
  expect(hasShare({ start: 0, end: 4 }, (index) => index > 0, minShare)).toBe(expected);
});

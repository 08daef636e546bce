import { expect, test } from 'vitest';

import { SOLID_INK } from '../image/bitmap';
import { SyntheticPage } from '../testing/syntheticPage';
import { findWords } from './words';

test.each([
  [0.17, 1],
  [0.6, 2],
])('a half-height fragment %d staff spaces from a character gives a word count of %i', (gap, expected) => {
  const { bitmap } = new SyntheticPage().fillRectangle(10, 10, 1, 2.6).fillRectangle(9 - gap, 9.4, 1, 1.3);
  expect(findWords(bitmap, { minInk: SOLID_INK, joinRadius: 1, joinsFragments: true })).toHaveLength(
    expected,
  );
});

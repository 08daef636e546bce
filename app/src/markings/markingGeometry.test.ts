import { createEvenLines } from '@tactus/core';

import { fitTextOnPage } from './markingGeometry';

/** The lines span 0.07 to 0.93 of the page width, and the text is 0.154 wide. */
const lines = createEvenLines(10, 4, 'portrait');
const TEXT = 'watch here';

test.each([
  ['in the middle stays in position', 0, [0.5, 0.3], [0.5, 0.3]],
  ['at the left edge moves right', 0, [0.05, 0.3], [0.147, 0.3]],
  ['at the right edge of a rotated page moves left', 90, [0.3, 0.05], [0.3, 0.147]],
])('text %s', (_name, rotation, coordinates, expected) => {
  expect(fitTextOnPage(coordinates, TEXT, { rotation, lines })).toEqual(expected);
});

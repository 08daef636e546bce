import { expect, test } from 'vitest';

import { findPartStarts } from './partStarts';

const PIECE_TITLE = { width: 40, height: 4 };
const MOVEMENT_TITLE = { width: 25, height: 4 };
const RUNNING_HEADER = { width: 13, height: 1.4 };

/** Creates a page whose only line ends with a final barline. */
function createPage(title, measures, lineOverrides = {}) {
  const line = { topFraction: 0.2, measures, printedNumber: null, endsSection: true, ...lineOverrides };
  return { rotation: 0, title, lines: [line] };
}

const createBlankPage = () => ({ rotation: 0, lines: [] });

test("starts a part where the first page's title repeats", () => {
  const pages = [createPage(PIECE_TITLE, 30), createPage(RUNNING_HEADER, 50), createPage(PIECE_TITLE, 70)];
  expect(findPartStarts(pages)).toEqual([0, 2]);
});

test('starts no part at a movement with its own title', () => {
  expect(findPartStarts([createPage(PIECE_TITLE, 30), createPage(MOVEMENT_TITLE, 30)])).toEqual([0]);
});

test('starts no part at a repeated running header', () => {
  expect(findPartStarts([createPage(RUNNING_HEADER, 30), createPage(RUNNING_HEADER, 50)])).toEqual([0]);
});

test('starts no part after a page that ends with a single barline', () => {
  const pages = [createPage(PIECE_TITLE, 30, { endsSection: false }), createPage(PIECE_TITLE, 50)];
  expect(findPartStarts(pages)).toEqual([0]);
});

test('starts no part where the measure numbers continue', () => {
  const pages = [createPage(PIECE_TITLE, 30), createPage(PIECE_TITLE, 50, { printedNumber: 31 })];
  expect(findPartStarts(pages)).toEqual([0]);
});

test('starts a part where the measure numbers restart, even if the final barline was missed', () => {
  const secondPart = createPage(PIECE_TITLE, 8);
  secondPart.lines.push({ ...secondPart.lines[0], printedNumber: 9 });
  expect(findPartStarts([createPage(PIECE_TITLE, 30, { endsSection: false }), secondPart])).toEqual([0, 1]);
});

test('starts a part at each untitled section when their totals agree', () => {
  expect(findPartStarts([83, 83, 82].map((measures) => createPage(undefined, measures)))).toEqual([0, 1, 2]);
});

test('skips pages without music', () => {
  const pages = [
    createBlankPage(),
    createPage(PIECE_TITLE, 30),
    createBlankPage(),
    createPage(PIECE_TITLE, 30),
  ];
  expect(findPartStarts(pages)).toEqual([1, 3]);
});

test('finds no part in a PDF without music', () => {
  expect(findPartStarts([createBlankPage()])).toEqual([]);
});

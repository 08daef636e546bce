import { expect, test } from 'vitest';

import { assembleLayout, createEvenLines, createLayoutRows } from '..';

const PAGES = [
  { rotation: 0, lines: [] },
  { rotation: 90, lines: createEvenLines(12, 4, 'portrait') },
];
const SHEET = { layoutVersion: 'new', pageCount: 2, lineCount: 12 };
const createRows = (layoutVersion) => createLayoutRows(PAGES, 'part', layoutVersion);

test('rows in any order assemble into the layout that they were made from', () => {
  const { pageSettings, lineSettings } = createRows('new');
  expect(
    assembleLayout(SHEET, { pageSettings: pageSettings.reverse(), lineSettings: lineSettings.reverse() }),
  ).toEqual(PAGES);
});

test('rows of mixed versions do not assemble', () => {
  expect(
    assembleLayout(SHEET, { ...createRows('new'), pageSettings: createRows('old').pageSettings }),
  ).toBeNull();
});

test('a layout with a missing row does not assemble', () => {
  const rows = createRows('new');
  expect(assembleLayout(SHEET, { ...rows, lineSettings: rows.lineSettings.slice(1) })).toBeNull();
});

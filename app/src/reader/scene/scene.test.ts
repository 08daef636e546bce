import {
  buildBarTable,
  compilePlayback,
  createEvenLines,
  createTransport,
  findBarAtPoint,
  locateMeasure,
} from '@tactus/core';

import { getFollowingCamera, getRowOffset, projectRectangle } from './camera';
import { areOverlapping, convertTapToPage } from './geometry';
import { buildLineScene } from './lineScene';
import { findDestination, getBarRow } from './lookahead';
import { listMountedTileIndexes } from './mountedTiles';
import { buildPageScene } from './pageScene';
import { createPreview } from './preview';

const A4 = 210 / 297;
const STAFF_HEIGHT = 0.023;
const PHONE = { width: 390, height: 620 };
const VIEWPORTS = [
  PHONE,
  { width: 844, height: 235 },
  { width: 820, height: 1020 },
  { width: 1366, height: 610 },
];
const BARLINES = [0.12, 0.3, 0.52, 0.7, 0.93];

/** Builds a sheet of four measures a line. With one line a page, the line is a full score's system. */
function createSheet(pageCount, linesPerPage, overrides) {
  const lines = createEvenLines(linesPerPage, 4, 'portrait').map((line) => ({
    ...line,
    ...(linesPerPage === 1
      ? { topFraction: 0.08, bottomFraction: 0.92 }
      : { bottomFraction: line.topFraction + STAFF_HEIGHT }),
    barlines: BARLINES,
    measuresPerBar: [1, 1, 1, 1],
    ...overrides,
  }));
  return [buildBarTable(Array(pageCount).fill({ rotation: 0, lines }), 1), Array(pageCount).fill(A4)];
}

/** Lists the measures at which the next one played is neither on screen nor previewed clear of the current row. */
function listBlindMeasures(scene, table, zoom) {
  const roadmap = {
    repeats: [{ from: 2, to: 11 }],
    jumps: [{ at: table.lastMeasure - 4, to: 1, toCoda: 6, coda: table.lastMeasure - 3 }],
  };
  const playback = compilePlayback(createTransport({ roadmap, lastMeasure: table.lastMeasure }, 4));
  const { order } = playback.timeline;
  return order.slice(0, -1).filter((measure, index) => {
    const [current, next] = [locateMeasure(table, measure, 1), locateMeasure(table, order[index + 1], 0)];
    const [row, nextRow] = [getBarRow(scene, current.barIndex), getBarRow(scene, next.barIndex)];
    const camera = getFollowingCamera(scene, row, getRowOffset(row, current.x), zoom);
    const destination = findDestination(scene, table, playback, index);
    const preview = destination && createPreview(scene, table, current.barIndex, destination, zoom);
    if (preview) return areOverlapping(preview.frame, projectRectangle(camera, row.frame));
    const { x, y, height } = projectRectangle(camera, nextRow.frame);
    const nextX = x + getRowOffset(nextRow, next.x) * zoom;
    return (
      nextRow.spreadIndex !== row.spreadIndex || nextX < 0 || y < 0 || y + height > scene.viewport.height
    );
  });
}

describe.each([
  ['page view of a part', buildPageScene, 10, 1],
  ['zoomed page view of a part', buildPageScene, 10, 1.5],
  ['page view of a score', buildPageScene, 1, 1],
  ['line view of a part', buildLineScene, 10, 1],
  ['line view of a score', buildLineScene, 1, 1],
])('%s', (_name, buildScene, linesPerPage, zoom) => {
  test.each(VIEWPORTS)(
    'shows the next measure a bar early across turns, repeats and jumps at %j',
    (viewport) => {
      const [table, aspectRatios] = createSheet(5, linesPerPage);
      expect(listBlindMeasures(buildScene(table, aspectRatios, viewport), table, zoom)).toEqual([]);
    },
  );
});

test('line view draws every staff at least 28 px high on a 390 px screen', () => {
  const { tiles } = buildLineScene(...createSheet(2, 10), PHONE);
  expect(Math.min(...tiles.map((tile) => tile.pageSize.height * STAFF_HEIGHT))).toBeGreaterThanOrEqual(28);
});

test('line view scales a bar that is too wide until it fits', () => {
  const { tiles } = buildLineScene(...createSheet(1, 10, { barlines: [0.12, 0.2, 0.8, 0.85, 0.93] }), PHONE);
  expect(Math.max(...tiles.map(({ frame }) => frame.x + frame.width))).toBeLessThanOrEqual(390);
});

test('line view centres slices that are narrower than the screen', () => {
  const { tiles } = buildLineScene(...createSheet(1, 10), { width: 700, height: 1020 });
  const rightMargin = 700 - Math.max(...tiles.map(({ frame }) => frame.x + frame.width));
  expect(tiles[0].frame.x).toBeCloseTo(rightMargin);
});

test('a slice of line view shows an ending bracket that is nearer to the staff above', () => {
  const [table, aspectRatios] = createSheet(1, 10);
  const [upperLine, line] = table.lines;
  const bracketY = line.topFraction - 0.7 * (line.topFraction - upperLine.bottomFraction);
  const scene = buildLineScene(table, aspectRatios, PHONE);
  expect(scene.tiles[getBarRow(scene, 4).tileIndex].crop.top).toBeLessThan(bracketY);
});

test('whole lines of line view join without overlap', () => {
  const { tiles } = buildLineScene(...createSheet(1, 10), { width: 1366, height: 610 });
  expect(tiles[1].crop.top).toBeCloseTo(tiles[0].crop.bottom, 6);
});

test("a tap at the top edge of a slice selects a bar of the slice's own line", () => {
  const [table, aspectRatios] = createSheet(1, 10);
  const scene = buildLineScene(table, aspectRatios, PHONE);
  const tile = scene.tiles[getBarRow(scene, 4).tileIndex];
  const { x, y } = convertTapToPage(scene, tile, { x: 100, y: tile.frame.y + 1 });
  expect(findBarAtPoint(table, 0, x, y).firstMeasure).toBe(5);
});

test('page view fills the width of a phone in landscape with a part of half a page', () => {
  const [{ lines }] = createSheet(1, 10);
  const table = buildBarTable([{ rotation: 0, lines: lines.slice(0, 4) }], 1);
  expect(buildPageScene(table, [A4], { width: 844, height: 255 }).tiles[0].frame.width).toBeCloseTo(844);
});

test('the read line follows a skewed staff', () => {
  const { rows } = buildPageScene(...createSheet(1, 10, { skew: 0.02 }), PHONE);
  expect(Math.tan(rows[0].angle)).toBeCloseTo(0.02 / A4);
});

test('page view crops the margins around printed bars', () => {
  expect(buildPageScene(...createSheet(2, 10), PHONE).tiles[1].pageSize.width).toBeGreaterThan(420);
});

test('page view does not crop a page whose lines are only spread evenly', () => {
  const { tiles } = buildPageScene(...createSheet(2, 10, { barlines: [], measuresPerBar: [] }), PHONE);
  expect(tiles[1].crop).toEqual({ left: 0, top: 0, right: 1, bottom: 1 });
});

test('of 100 pages, only the current one, its neighbours and the destination are mounted', () => {
  const scene = buildPageScene(...createSheet(100, 10), PHONE);
  expect(listMountedTileIndexes(scene, { spreadIndex: 50, top: 0 }, [51, 49], [0])).toEqual([0, 49, 50, 51]);
});

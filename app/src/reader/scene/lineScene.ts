import { getItem, type BarTable, type PrintedBar, type TableLine } from '@tactus/core';

import {
  createRow,
  createTile,
  getLineCrop,
  getPageSize,
  MAX_ROW_HEIGHT_RATIO,
  type Scene,
  type Size,
} from './geometry';

const STAFF_HEIGHT_PX = 29;
const SIDE_PADDING_PX = 6;

/** Height of a small staff as a fraction of the page's shorter side; used for lines of several staves. */
const SMALL_STAFF_RATIO = 0.027;
const MAX_STAFF_RATIO = 0.05;

/** Page-width fractions kept beside a slice: for the measure number at a line's start, and for the barlines. */
const LINE_START_PADDING = 0.03;
const BARLINE_PADDING = 0.006;

const BALANCE_STEP = 0.05;

interface Slice {
  left: number;
  right: number;
  barCount: number;
}

function chooseEnlargedWidth(line: TableLine, aspectRatio: number, bounds: Size): number {
  const shorterSide = Math.min(1, 1 / aspectRatio);
  const lineHeight = (line.bottomFraction - line.topFraction) / aspectRatio;
  const staffHeight =
    lineHeight > MAX_STAFF_RATIO * shorterSide ? SMALL_STAFF_RATIO * shorterSide : lineHeight;
  const wholeLineWidth = bounds.width / (line.rightFraction - line.leftFraction + 2 * LINE_START_PADDING);
  const maxWidth = (bounds.height * MAX_ROW_HEIGHT_RATIO * aspectRatio) / (line.cropBottom - line.cropTop);
  return Math.min(Math.max(STAFF_HEIGHT_PX / staffHeight, wholeLineWidth), maxWidth);
}

/** Cuts one line's bars into as few runs as fit `maxWidth`, a fraction of the page width. */
function packBars(line: TableLine, bars: PrintedBar[], maxWidth: number): Slice[] {
  const slices: Slice[] = [];
  for (const bar of bars) {
    const right =
      (bar === bars.at(-1) ? Math.max(bar.right, line.rightFraction) : bar.right) + BARLINE_PADDING;
    const slice = slices.at(-1);
    if (slice && right - slice.left <= maxWidth) {
      slice.right = right;
      slice.barCount += 1;
    } else {
      slices.push({
        left: slice ? bar.left - BARLINE_PADDING : line.leftFraction - LINE_START_PADDING,
        right,
        barCount: 1,
      });
    }
  }
  return slices;
}

/** Narrows the limit while the number of slices stays the same, so that the last one is not a lone bar. */
function cutLine(line: TableLine, bars: PrintedBar[], maxWidth: number): Slice[] {
  let slices = packBars(line, bars, maxWidth);
  for (let ratio = 1 - BALANCE_STEP; ratio > 0.5; ratio -= BALANCE_STEP) {
    const narrowerSlices = packBars(line, bars, maxWidth * ratio);
    if (narrowerSlices.length > slices.length) break;
    slices = narrowerSlices;
  }
  return slices;
}

/** Shows enlarged slices of the lines in one scrolling column. A bar that is too wide is scaled to fit. */
export function buildLineScene(table: BarTable, aspectRatios: number[], viewport: Size): Scene {
  const bounds = { ...viewport, width: viewport.width - 2 * SIDE_PADDING_PX };
  const scene: Scene = {
    mode: 'line',
    viewport,
    contentHeight: 0,
    spreadCount: 1,
    tiles: [],
    rows: [],
    rowIndexes: [],
  };
  for (const line of table.lines) {
    const aspectRatio = getItem(aspectRatios, line.pageIndex);
    const pageWidth = chooseEnlargedWidth(line, aspectRatio, bounds);
    for (const { left, right, barCount } of cutLine(line, line.bars, bounds.width / pageWidth)) {
      const crop = getLineCrop(line, left, right);
      const pageSize = getPageSize(Math.min(pageWidth, bounds.width / (right - left)), aspectRatio);
      const tile = createTile(line.pageIndex, 0, crop, pageSize, {
        x: SIDE_PADDING_PX,
        y: scene.contentHeight,
      });
      const tileIndex = scene.tiles.length;
      scene.tiles.push(tile);
      scene.rows.push(createRow(tile, tileIndex, line, crop));
      scene.rowIndexes.push(...Array.from({ length: barCount }, () => tileIndex));
      scene.contentHeight += tile.frame.height;
    }
  }
  return scene;
}

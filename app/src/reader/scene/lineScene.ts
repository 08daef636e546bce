import { getItem, MAX_CROP_MARGIN, type BarTable, type TableLine } from '@tactus/core';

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

/** Widens a line's margins from half to three quarters of the gap between two staves. */
const MARGIN_SCALE = 1.5;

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
function packBars(line: TableLine, maxWidth: number): Slice[] {
  const slices: Slice[] = [];
  for (const bar of line.bars) {
    const right =
      (bar === line.bars.at(-1) ? Math.max(bar.right, line.rightFraction) : bar.right) + BARLINE_PADDING;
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
function cutLine(line: TableLine, maxWidth: number): Slice[] {
  let slices = packBars(line, maxWidth);
  for (let ratio = 1 - BALANCE_STEP; ratio > 0.5; ratio -= BALANCE_STEP) {
    const narrowerSlices = packBars(line, maxWidth * ratio);
    if (narrowerSlices.length > slices.length) break;
    slices = narrowerSlices;
  }
  return slices;
}

/** Keeps ending brackets, ledger lines and dynamics that are nearer to the neighbouring staff than to their own. */
function widenMargins(line: TableLine): TableLine {
  const widenMargin = (margin: number) => Math.min(margin * MARGIN_SCALE, MAX_CROP_MARGIN);
  return {
    ...line,
    cropTop: line.topFraction - widenMargin(line.topFraction - line.cropTop),
    cropBottom: line.bottomFraction + widenMargin(line.cropBottom - line.bottomFraction),
  };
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
  const cutLines = table.lines.map((line) => {
    const aspectRatio = getItem(aspectRatios, line.pageIndex);
    const pageWidth = chooseEnlargedWidth(line, aspectRatio, bounds);
    return { line, aspectRatio, pageWidth, slices: cutLine(line, bounds.width / pageWidth) };
  });
  const sliceWidths = cutLines.flatMap(({ pageWidth, slices }) =>
    slices.map(({ left, right }) => (right - left) * pageWidth),
  );
  const columnLeft = Math.max(SIDE_PADDING_PX, (viewport.width - Math.max(0, ...sliceWidths)) / 2);
  for (const [lineIndex, { line, aspectRatio, pageWidth, slices }] of cutLines.entries()) {
    // Whole lines join up as on the page, so wider margins would show the ink between them twice.
    const isAmongWholeLines = cutLines
      .slice(Math.max(0, lineIndex - 1), lineIndex + 2)
      .every((neighbour) => neighbour.slices.length === 1);
    const shownLine = isAmongWholeLines ? line : widenMargins(line);
    for (const { left, right, barCount } of slices) {
      const crop = getLineCrop(shownLine, left, right);
      const pageSize = getPageSize(Math.min(pageWidth, bounds.width / (right - left)), aspectRatio);
      const tile = createTile(line.pageIndex, 0, crop, pageSize, {
        x: columnLeft,
        y: scene.contentHeight,
      });
      const tileIndex = scene.tiles.length;
      const overlap = {
        top: Math.round((line.cropTop - shownLine.cropTop) * pageSize.height),
        bottom: Math.round((shownLine.cropBottom - line.cropBottom) * pageSize.height),
      };
      scene.tiles.push({ ...tile, overlap });
      scene.rows.push(createRow(tile, tileIndex, line, getLineCrop(line, left, right)));
      scene.rowIndexes.push(...Array.from({ length: barCount }, () => tileIndex));
      scene.contentHeight += tile.frame.height;
    }
  }
  return scene;
}

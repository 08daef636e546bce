import { getItem, type BarTable, type TableLine } from '@tactus/core';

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

interface Slice {
  line: TableLine;
  pageWidth: number;
  left: number;
  right: number;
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

/** Cuts the lines at barlines into slices that fit the width. Also returns each bar's slice index. */
function cutSlices(table: BarTable, aspectRatios: number[], bounds: Size) {
  const slices: Slice[] = [];
  const sliceIndexes = table.bars.map((bar, barIndex) => {
    const line = getItem(table.lines, bar.lineIndex);
    const isLastBar = table.bars[barIndex + 1]?.lineIndex !== bar.lineIndex;
    const right = (isLastBar ? Math.max(bar.right, line.rightFraction) : bar.right) + BARLINE_PADDING;
    const slice = slices.at(-1);
    if (slice?.line === line && (right - slice.left) * slice.pageWidth <= bounds.width) {
      slice.right = right;
    } else {
      const left = slice?.line === line ? bar.left - BARLINE_PADDING : line.leftFraction - LINE_START_PADDING;
      slices.push({
        line,
        left,
        right,
        pageWidth: chooseEnlargedWidth(line, getItem(aspectRatios, line.pageIndex), bounds),
      });
    }
    return slices.length - 1;
  });
  return { slices, sliceIndexes };
}

/** Shows enlarged slices of the lines in one scrolling column. A bar that is too wide is scaled to fit. */
export function buildLineScene(table: BarTable, aspectRatios: number[], viewport: Size): Scene {
  const bounds = { ...viewport, width: viewport.width - 2 * SIDE_PADDING_PX };
  const { slices, sliceIndexes } = cutSlices(table, aspectRatios, bounds);
  const scene: Scene = {
    mode: 'line',
    viewport,
    contentHeight: 0,
    spreadCount: 1,
    tiles: [],
    rows: [],
    rowIndexes: sliceIndexes,
  };

  for (const [tileIndex, { line, left, right, pageWidth }] of slices.entries()) {
    const crop = getLineCrop(line, left, right);
    const pageSize = getPageSize(
      Math.min(pageWidth, bounds.width / (right - left)),
      getItem(aspectRatios, line.pageIndex),
    );
    const tile = createTile(line.pageIndex, 0, crop, pageSize, {
      x: SIDE_PADDING_PX,
      y: scene.contentHeight,
    });
    scene.tiles.push(tile);
    scene.rows.push(createRow(tile, tileIndex, line, crop));
    scene.contentHeight += tile.frame.height;
  }
  return scene;
}

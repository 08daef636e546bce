import { getItem, hasPrintedBars, type BarTable, type TableLine } from '@tactus/core';

import {
  createRow,
  createTile,
  fitPageWidth,
  getLineCrop,
  getPageSize,
  MAX_ROW_HEIGHT_RATIO,
  type Crop,
  type Scene,
  type Size,
} from './geometry';

const TWO_PAGE_MIN_WIDTH = 900;
const TWO_PAGE_MIN_ASPECT_RATIO = 1.3;

/** A page that would be narrower than this fills the width instead, and scrolls. */
const MIN_PAGE_WIDTH = 260;

/** The same in a slot more than twice as wide as it is high, as on a phone in landscape. */
const MIN_PAGE_WIDTH_IN_WIDE_SLOT = 420;

const FULL_PAGE: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
const CROP_PADDING = { left: 0.035, right: 0.02, vertical: 0.02 };
const ROW_PADDING = 0.008;

/** A taller line is a system of a score, which has instrument names in the left margin. */
const MAX_PART_LINE_HEIGHT = 0.12;

/** Crops the margins, but only around printed bars: evenly spread lines say little about where the ink is. */
function getPageCrop(lines: TableLine[], hasTitle: boolean): Crop {
  if (lines.length === 0 || !lines.every(hasPrintedBars)) return FULL_PAGE;
  const isScore = lines.some((line) => line.bottomFraction - line.topFraction > MAX_PART_LINE_HEIGHT);
  return {
    left: isScore ? 0 : Math.max(0, Math.min(...lines.map((line) => line.leftFraction)) - CROP_PADDING.left),
    right: Math.min(1, Math.max(...lines.map((line) => line.rightFraction)) + CROP_PADDING.right),
    top: hasTitle ? 0 : Math.max(0, Math.min(...lines.map((line) => line.cropTop)) - CROP_PADDING.vertical),
    bottom: Math.min(1, Math.max(...lines.map((line) => line.cropBottom)) + CROP_PADDING.vertical),
  };
}

function choosePageWidth(crop: Crop, aspectRatio: number, slot: Size): number {
  const wholePageWidth = fitPageWidth(crop, aspectRatio, slot);
  const isWideSlot = slot.width > 2 * slot.height;
  const minWidth = isWideSlot ? MIN_PAGE_WIDTH_IN_WIDE_SLOT : MIN_PAGE_WIDTH;
  return wholePageWidth < minWidth ? slot.width / (crop.right - crop.left) : wholePageWidth;
}

/** Returns the largest width at which a single page's tallest line leaves room to preview the next one. */
function getMaxSinglePageWidth(lines: TableLine[], aspectRatio: number, viewport: Size): number {
  const tallestLine = Math.max(0, ...lines.map((line) => line.cropBottom - line.cropTop));
  return (viewport.height * MAX_ROW_HEIGHT_RATIO * aspectRatio) / tallestLine;
}

/** Shows whole pages, one at a time or two side by side on a wide screen. */
export function buildPageScene(table: BarTable, aspectRatios: number[], viewport: Size): Scene {
  const isWide =
    viewport.width >= TWO_PAGE_MIN_WIDTH && viewport.width / viewport.height >= TWO_PAGE_MIN_ASPECT_RATIO;
  const pagesPerSpread = isWide && aspectRatios.length > 1 && aspectRatios.some((ratio) => ratio < 1) ? 2 : 1;
  const slot = { width: viewport.width / pagesPerSpread, height: viewport.height };

  const pages = aspectRatios.map((aspectRatio, pageIndex) => {
    const lines = table.lines.filter((line) => line.pageIndex === pageIndex);
    return { aspectRatio, lines, crop: getPageCrop(lines, pageIndex === table.lines[0]?.pageIndex) };
  });
  const tallestCrop = Math.max(
    0,
    ...pages.filter(({ lines }) => lines.length > 0).map(({ crop }) => crop.bottom - crop.top),
  );

  const tiles = pages.map(({ aspectRatio, lines, crop }, pageIndex) => {
    // A short last page is fitted as if it were full, so that the staves keep their size.
    const fittedCrop = { ...crop, bottom: Math.max(crop.bottom, crop.top + tallestCrop) };
    const maxWidth = pagesPerSpread === 1 ? getMaxSinglePageWidth(lines, aspectRatio, viewport) : Infinity;
    const pageSize = getPageSize(
      Math.min(choosePageWidth(fittedCrop, aspectRatio, slot), maxWidth),
      aspectRatio,
    );
    const x =
      slot.width * (pageIndex % pagesPerSpread) +
      (slot.width - pageSize.width * (crop.right - crop.left)) / 2;
    return createTile(pageIndex, Math.floor(pageIndex / pagesPerSpread), crop, pageSize, { x, y: 0 });
  });

  return {
    mode: 'page',
    viewport,
    contentHeight: Math.max(viewport.height, ...tiles.map((tile) => tile.frame.height)),
    spreadCount: Math.ceil(tiles.length / pagesPerSpread),
    tiles,
    rows: table.lines.map((line) => {
      const crop = getLineCrop(line, line.leftFraction - ROW_PADDING, line.rightFraction + ROW_PADDING);
      return createRow(getItem(tiles, line.pageIndex), line.pageIndex, line, crop);
    }),
    rowIndexes: table.bars.map((bar) => bar.lineIndex),
  };
}

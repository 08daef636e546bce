import { getMedian } from '@tactus/core';

import { getDensity, getInk, type Bitmap } from '../image/bitmap';
import { getMean, type Run } from '../series';
import { getLineOffsets, sampleStaffRegion, type Staff } from '../staves/staff';

/** Pixels per staff space in a strip. */
export const SPACE = 12;

/** The columns beside a barline that its blurred edge can reach. */
export const BARLINE_CLEARANCE = SPACE / 4;

// In staff spaces.
const HALF_HEIGHT = 4.5;
const SIDE_MARGIN = 2;

const MAX_LINE_RADIUS_PX = 3;
const MEDIAN_SAMPLE_STEP_PX = 19;

/** A staff straightened and scaled to `SPACE` pixels per staff space. */
export interface Strip {
  staff: Staff;
  image: Bitmap;
  /** The image without its staff lines. */
  symbols: Bitmap;
  /** The columns between the staff's ends. */
  columns: Run;
  /** The page column of the staff's left end and the page columns per staff space, as its system sees them. */
  projection: Pick<Staff, 'left' | 'space'>;
  /** How far a barline reaches from the middle line, in staff spaces. */
  barlineReach: number;
}

/** Returns the strip row that lies `offset` staff spaces below the middle line. */
export function getRow(offset: number): number {
  return Math.round((HALF_HEIGHT + offset) * SPACE);
}

/** Returns the strip rows between two offsets from the middle line, both included. */
export function getRows(topOffset: number, bottomOffset: number): Run {
  return { start: getRow(topOffset), end: getRow(bottomOffset) + 1 };
}

/** Returns the distance of a strip column from the staff's left end, in staff spaces. */
export function getStaffOffset(column: number): number {
  return column / SPACE - SIDE_MARGIN;
}

export function getPageX({ projection }: Strip, column: number): number {
  return projection.left + getStaffOffset(column) * projection.space;
}

export function getColumn({ projection }: Strip, pageX: number): number {
  return Math.round(((pageX - projection.left) / projection.space + SIDE_MARGIN) * SPACE);
}

/** Returns the strip columns inside the page columns `bar`, clear of its barlines. */
export function getBarColumns(strip: Strip, bar: Run): Run {
  return {
    start: getColumn(strip, bar.start) + BARLINE_CLEARANCE,
    end: getColumn(strip, bar.end) - BARLINE_CLEARANCE,
  };
}

/** Returns the mean ink of the symbols, from 0 to 1. */
export function getSymbolDensity({ symbols }: Strip, columns: Run, rows: Run): number {
  return getDensity(symbols, { left: columns.start, right: columns.end, top: rows.start, bottom: rows.end });
}

/** Returns the distance from the centre of a staff line to the first row that is clear of it. */
function measureLineRadius(image: Bitmap, lineRows: number[]): number {
  const sampleCount = Math.ceil(image.width / MEDIAN_SAMPLE_STEP_PX);
  const getRowLevel = (row: number) =>
    getMedian(
      Array.from({ length: sampleCount }, (_, index) => getInk(image, index * MEDIAN_SAMPLE_STEP_PX, row)),
    );
  const getLevel = (distance: number) =>
    getMean([Math.min(...lineRows) - distance, Math.max(...lineRows) + distance].map(getRowLevel));
  const clearLevel = getLevel(0) / 6;
  let radius = 2;
  while (radius < MAX_LINE_RADIUS_PX && getLevel(radius) > clearLevel) radius++;
  return radius;
}

/** Keeps ink on a staff line only where a symbol continues on both sides of it. Mutates `image`. */
function removeStaffLines(image: Bitmap, lineRows: number[]): void {
  const radius = measureLineRadius(image, lineRows);
  for (const lineRow of lineRows) {
    for (let x = 0; x < image.width; x++) {
      const ink = Math.min(getInk(image, x, lineRow - radius), getInk(image, x, lineRow + radius));
      for (let y = lineRow - radius + 1; y < lineRow + radius; y++) image.data[y * image.width + x] = ink;
    }
  }
}

export function createStrip(page: Bitmap, staff: Staff): Strip {
  const length = (staff.right - staff.left) / staff.space;
  const region = { left: -SIDE_MARGIN, right: length + SIDE_MARGIN, top: -HALF_HEIGHT, bottom: HALF_HEIGHT };
  const image = sampleStaffRegion(page, staff, region, SPACE);
  const symbols = { ...image, data: image.data.slice() };
  removeStaffLines(symbols, getLineOffsets(staff).map(getRow));
  return {
    staff,
    image,
    symbols,
    columns: { start: SIDE_MARGIN * SPACE, end: symbols.width - SIDE_MARGIN * SPACE },
    projection: staff,
    barlineReach: staff.lineCount === 1 ? 1 : 2,
  };
}

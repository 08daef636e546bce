import { clamp, getItem } from '@tactus/core';

import { createBitmap, type Bitmap, type Box } from '../image/bitmap';
import { resampleLine } from '../image/transforms';

/** The horizontal distance between the points of a staff's path. */
export const PATH_STEP_PX = 32;

export const FIVE_LINE_OFFSETS = [-2, -1, 0, 1, 2];

/** The middles of a five-line staff's four spaces, in staff spaces from its middle line. */
export const SPACE_OFFSETS = [-1.5, -0.5, 0.5, 1.5];

/** Between the middle lines of two five-line staves, in staff spaces. */
export const MIN_STAFF_DISTANCE = 5.8;

/** A staff in a deskewed page, in pixels. */
export interface Staff {
  lineCount: 1 | 5;
  /** The distance between two lines: the unit in which symbols are measured. */
  space: number;
  /** True if five lines of similar strength were tracked, false for a worn staff, and unset for a tracked single line. */
  isClear?: boolean;
  /** True if most of the page's staves end in the same column as this one. */
  endsAtMargin?: boolean;
  left: number;
  right: number;
  /** The middle line's y at the centre of each band of `PATH_STEP_PX`, across the whole page. */
  path: number[];
}

export function getPathY(path: readonly number[], x: number): number {
  const position = clamp(x / PATH_STEP_PX - 0.5, 0, path.length - 1);
  const before = getItem(path, Math.floor(position));
  return before + (getItem(path, Math.ceil(position)) - before) * (position % 1);
}

/** Returns the distance of each line from the middle one, in staff spaces. */
export function getLineOffsets({ lineCount }: Staff): number[] {
  return lineCount === 1 ? [0] : FIVE_LINE_OFFSETS;
}

export function getStaffLength(staff: Staff): number {
  return staff.right - staff.left;
}

/** Tells whether a staff along `path` would be too close to one of `staves` to be more than its ledger lines. */
export function overlapsStaff(path: readonly number[], space: number, staves: readonly Staff[]): boolean {
  return staves.some((staff) => {
    const distance = Math.abs(getPathY(path, (staff.left + staff.right) / 2) - getCentreY(staff));
    return distance < (MIN_STAFF_DISTANCE * (space + staff.space)) / 2;
  });
}

export function getTopY(staff: Staff, x: number): number {
  return getPathY(staff.path, x) - ((staff.lineCount - 1) / 2) * staff.space;
}

export function getBottomY(staff: Staff, x: number): number {
  return getPathY(staff.path, x) + ((staff.lineCount - 1) / 2) * staff.space;
}

export function getCentreY(staff: Staff): number {
  return getPathY(staff.path, (staff.left + staff.right) / 2);
}

/**
 * Resamples a region along the staff's path, which straightens a curved staff. `region` is in staff spaces
 * from the left end of the middle line, and `resolution` is in pixels per staff space.
 */
export function sampleStaffRegion(page: Bitmap, staff: Staff, region: Box, resolution: number): Bitmap {
  const width = Math.round((region.right - region.left) * resolution);
  const height = Math.round((region.bottom - region.top) * resolution);
  const patch = createBitmap(width, height);
  const step = staff.space / resolution;
  for (let column = 0; column < width; column++) {
    const x = staff.left + region.left * staff.space + column * step;
    const start = { x, y: getPathY(staff.path, x) + region.top * staff.space };
    resampleLine(page, start, { x: 0, y: step }, patch.data.subarray(column), width);
  }
  return patch;
}

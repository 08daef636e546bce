import type { TitleSize } from '@tactus/core';

import { getDensity } from './image/bitmap';
import { findBest, findRuns, getLength } from './series';
import { getTopY } from './staves/staff';
import type { PrintedPage } from './uprightPage';

/** Tempo marks and high notes stay within this many staff spaces of the first staff. */
const STAFF_CLEARANCE = 3;

/** The share of the first staff's length, on each side, where the instrument and the composer are printed. */
const SIDE_SHARE = 0.3;

const MIN_TEXT_DENSITY = 0.03;
/** A denser row is the black border of a scan. */
const MAX_TEXT_DENSITY = 0.7;
const MIN_LETTER_DENSITY = 0.12;

/** As a multiple of the text's height. */
const MAX_WORD_GAP = 1.5;

/** Measures the tallest centred row of text above the page's first staff. */
export function measureTitle({ bitmap, systems }: PrintedPage): TitleSize | undefined {
  const staff = systems[0]?.[0]?.staff;
  if (!staff) return undefined;
  const sideWidth = SIDE_SHARE * (staff.right - staff.left);
  const centre = { left: staff.left + sideWidth, right: staff.right - sideWidth };
  const header = { start: 0, end: getTopY(staff, centre.left) - STAFF_CLEARANCE * staff.space };
  const getRowDensity = (top: number, bottom: number) => getDensity(bitmap, { ...centre, top, bottom });
  const textRows = findRuns(header, (y) => getRowDensity(y, y + 1) >= MIN_TEXT_DENSITY).filter(
    ({ start, end }) => start > 0 && getRowDensity(start, end) <= MAX_TEXT_DENSITY,
  );
  const rows = findBest(textRows, getLength);
  if (!rows) return undefined;
  const hasText = (x: number) =>
    getDensity(bitmap, { left: x, right: x + 1, top: rows.start, bottom: rows.end }) >= MIN_LETTER_DENSITY;
  const columns = findBest(
    findRuns({ start: 0, end: bitmap.width }, hasText, MAX_WORD_GAP * getLength(rows)),
    ({ start, end }) => Math.min(end, centre.right) - Math.max(start, centre.left),
  );
  return columns
    ? { width: getLength(columns) / staff.space, height: getLength(rows) / staff.space }
    : undefined;
}

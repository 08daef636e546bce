import { getItem } from '@tactus/core';

import { getLength, type Run } from '../series';
import { SPACE_OFFSETS } from '../staves/staff';
import { getRows, getSymbolDensity, type Strip } from './strip';

/** Three rows in each staff space, clear of the staff lines. */
const SAMPLE_ROWS = SPACE_OFFSETS.flatMap((centre) => [centre - 0.15, centre, centre + 0.15]).map((offset) =>
  getRows(offset, offset),
);

/** How many of the thinnest rows are ignored as scan noise. */
const IGNORED_ROW_COUNT = 2;

/** Returns the thickness of a stroke on a five-line staff where it is thinnest, in strip pixels. */
export function measureMinThickness(strip: Strip, columns: Run): number {
  const widened = { start: columns.start - 1, end: columns.end + 1 };
  const densities = SAMPLE_ROWS.map((rows) => getSymbolDensity(strip, widened, rows));
  densities.sort((first, second) => first - second);
  return getItem(densities, IGNORED_ROW_COUNT) * getLength(widened);
}

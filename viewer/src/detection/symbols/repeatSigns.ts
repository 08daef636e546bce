import { getInk } from '../image/bitmap';
import { findRuns, getCentre, getLength, getShare, type Run } from '../series';
import { getColumn, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

const MIN_DOT_DENSITY = 0.45;
const MAX_PAPER_DENSITY = 0.25;
const MAX_GAP_INK = 190;

// In staff spaces.
const MIN_DOT_WIDTH = 0.25;
const MAX_DOT_WIDTH = 0.75;

/** Tells whether two dots lie on either side of the middle line, within `columns`. */
function hasRepeatDots(strip: Strip, columns: Run): boolean {
  const getDensityAt = (x: number, offset: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(offset - 0.1, offset + 0.1));
  const isDotColumn = (x: number) =>
    Math.min(getDensityAt(x, -0.5), getDensityAt(x, 0.5)) > MIN_DOT_DENSITY &&
    Math.max(getDensityAt(x, -1.5), getDensityAt(x, 1.5)) < MAX_PAPER_DENSITY;
  // The back of a C covers the same rows, but without a gap between them.
  const hasGap = (x: number) =>
    getShare(getRows(-0.25, 0.25), (y) => getInk(strip.symbols, x, y) < MAX_GAP_INK) > 0;
  return findRuns(columns, isDotColumn).some((run) => {
    const width = getLength(run) / SPACE;
    return width >= MIN_DOT_WIDTH && width < MAX_DOT_WIDTH && hasGap(Math.floor(getCentre(run)));
  });
}

/** Tells whether most staves have repeat dots beside `pageX`: to its left for a `direction` of -1. */
export function hasRepeatSign(strips: Strip[], pageX: number, direction: number): boolean {
  const dottedStrips = strips.filter((strip) => {
    const edge = getColumn(strip, pageX);
    const limit = edge + direction * SPACE;
    return hasRepeatDots(strip, { start: Math.min(edge, limit), end: Math.max(edge, limit) });
  });
  return dottedStrips.length > strips.length / 2;
}

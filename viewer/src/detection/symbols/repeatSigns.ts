import { findRuns, getLength, type Run } from '../series';
import { getColumn, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

/** Tells whether two dots lie on either side of the middle line, within `columns`. */
function hasRepeatDots(strip: Strip, columns: Run): boolean {
  const getDensityAt = (x: number, offset: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(offset - 0.1, offset + 0.1));
  const isDotColumn = (x: number) =>
    Math.min(getDensityAt(x, -0.5), getDensityAt(x, 0.5)) > 0.45 &&
    Math.max(getDensityAt(x, -1.5), getDensityAt(x, 1.5)) < 0.25;
  return findRuns(columns, isDotColumn).some(
    (run) => getLength(run) >= SPACE / 4 && getLength(run) < 0.75 * SPACE,
  );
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

import { getInk, hasInkInRow, SOLID_INK } from '../image/bitmap';
import { findBest, findRuns, getLength, getShare, type Run } from '../series';
import { getBarColumns, getRow, getRows, SPACE, type Strip } from './strip';

/** A run of strip columns that hold a symbol. `top` and `bottom` are staff spaces below the middle line. */
export interface Glyph extends Run {
  top: number;
  bottom: number;
}

const GLYPH_INK = SOLID_INK * 0.7;
const MIN_COLUMN_INK_PX = 2;
const MIN_SIZE_PX = SPACE / 4;

/** Splits `columns` into the symbols on the staff, from the left. A symbol may have gaps of `maxGap` pixels. */
export function findGlyphs({ symbols }: Strip, columns: Run, maxGap = 1): Glyph[] {
  const staffRows = getRows(-2.7, 2.7);
  const hasSymbol = (x: number) =>
    getShare(staffRows, (y) => getInk(symbols, x, y) >= GLYPH_INK) * getLength(staffRows) >=
    MIN_COLUMN_INK_PX;
  return findRuns(columns, hasSymbol, maxGap).flatMap((run) => {
    const hasInk = (y: number) => hasInkInRow(symbols, run, y, GLYPH_INK);
    const rows = findBest(
      findRuns({ start: 0, end: symbols.height }, hasInk, SPACE / 2),
      ({ start, end }) => Math.min(end, staffRows.end) - Math.max(start, staffRows.start),
    );
    if (!rows || Math.min(getLength(run), getLength(rows)) < MIN_SIZE_PX) return [];
    return [{ ...run, top: (rows.start - getRow(0)) / SPACE, bottom: (rows.end - getRow(0)) / SPACE }];
  });
}

function hasSolidInk({ symbols }: Strip, columns: Run, rows: Run): boolean {
  for (let y = rows.start; y < rows.end; y++) if (hasInkInRow(symbols, columns, y, SOLID_INK)) return true;
  return false;
}

/** Tells whether no staff has a symbol in the page columns `bar`. */
export function isBlankBar(strips: Strip[], bar: Run): boolean {
  return !strips.some((strip) => hasSolidInk(strip, getBarColumns(strip, bar), getRows(-4, 4)));
}

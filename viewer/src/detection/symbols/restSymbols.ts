import { FAINT_INK, getInk } from '../image/bitmap';
import { findBest, findRuns, getLength, getShare, type Run } from '../series';
import { findGlyphs, type Glyph } from './glyphs';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';

/** The strip columns of a symbol that stands for several measures of rest. */
export interface RestSymbol extends Run {
  style: 'horizontalBar' | 'church';
}

// In staff spaces.
const MIN_HORIZONTAL_BAR_LENGTH = 1.9;
const MAX_CLEF_CHANGE_WIDTH = 4;

function isSolid(strip: Strip, x: number, topOffset: number, bottomOffset: number): boolean {
  return getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(topOffset, bottomOffset)) >= 0.7;
}

/** Tells whether a stroke leaves the middle line and passes the end of a multi-bar rest's serifs. */
function hasStem({ symbols, staff }: Strip, x: number): boolean {
  const isStroke = (rows: Run) => getShare(rows, (y) => getInk(symbols, x, y) >= FAINT_INK) > 0.9;
  // On a one-line staff the rest's number stands where a rising stem would.
  return isStroke(getRows(0, 1.7)) || (staff.lineCount > 1 && isStroke(getRows(-1.7, 0)));
}

/** Finds a thick bar on the middle line. A beam there has stems, and a notehead is shorter. */
function findHorizontalBar(strip: Strip, columns: Run): Run | undefined {
  const bar = findBest(
    findRuns(columns, (x) => isSolid(strip, x, -0.2, 0.2), 1),
    getLength,
  );
  if (!bar || getLength(bar) < MIN_HORIZONTAL_BAR_LENGTH * SPACE) return undefined;
  const isClearBelow = (x: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(0.75, 1.8)) < 0.15;
  return getShare(bar, isClearBelow) > 0.6 && getShare(bar, (x) => hasStem(strip, x)) === 0 ? bar : undefined;
}

/** Tells whether the glyph is a breve or longa rest: a solid block that fills the space above the middle line. */
function isRestBlock(strip: Strip, glyph: Glyph): boolean {
  const width = getLength(glyph) / SPACE;
  const isFilled = (x: number) => isSolid(strip, x, glyph.top + 0.1, glyph.bottom - 0.2);
  return (
    width >= 0.35 &&
    width <= 1.05 &&
    glyph.top < -0.65 &&
    glyph.bottom > -0.25 &&
    getShare(glyph, isFilled) > 0.6
  );
}

/** Finds a bar's only content if it consists of longa, breve and whole rests. */
function findChurchRest(strip: Strip, columns: Run): Run | undefined {
  const isInsideStaff = (glyph: Glyph) => glyph.top > -1.35 && glyph.bottom < 1.35;
  const glyphs = findGlyphs(strip, columns).filter(
    (glyph) => isInsideStaff(glyph) || columns.end - glyph.start > MAX_CLEF_CHANGE_WIDTH * SPACE,
  );
  const first = glyphs[0];
  const last = glyphs.at(-1);
  if (!first || !last || !glyphs.every(isInsideStaff) || !isRestBlock(strip, first)) return undefined;
  return { start: first.start, end: last.end };
}

/** Finds the multi-bar rest in the columns of one bar, which exclude its barlines and signatures. */
export function findRestSymbol(strip: Strip, columns: Run): RestSymbol | undefined {
  const horizontalBar = findHorizontalBar(strip, columns);
  if (horizontalBar) return { ...horizontalBar, style: 'horizontalBar' };
  const churchRest = findChurchRest(strip, columns);
  return churchRest && { ...churchRest, style: 'church' };
}

import { FAINT_INK, getInk } from '../image/bitmap';
import { findRuns, getCentre, getLength, getShare, type Run } from '../series';
import { SPACE_OFFSETS } from '../staves/staff';
import { isSolid, type RestSymbol } from './restSymbols';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const MIN_THICK_BAR_LENGTH = 2.5;
const MIN_BLOCK_WIDTH = 0.3;
const THICK_BAR_CORE_HEIGHT = 0.33;
const REST_TOP = -1.1;

/** The offsets from the middle line at which the solid core of a level or slanted bar can start. */
const THICK_BAR_OFFSETS = [-0.67, -0.5, -0.33, -0.25, -0.17, -0.08, 0, 0.17, 0.33];

/** A stroke through all of these rows is longer than a serif. */
const STEM_ROWS = [getRows(-2.7, -1), getRows(1, 2.7)];

const MAX_BLANK_DENSITY = 0.35;
const MIN_SOLID_SHARE = 0.7;

/** Tells whether column `x` has ink in the middle of the staff space at `offset`, clear of uneven staff lines. */
function hasInkInSpace(strip: Strip, x: number, offset: number): boolean {
  return (
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(offset - 0.17, offset + 0.17)) >
    MAX_BLANK_DENSITY
  );
}

/** Finds a level or slanted bar. A beam has noteheads in the outer spaces, or stems that leave the staff. */
function findThickBar(strip: Strip, columns: Run): Run | undefined {
  const isThick = (x: number) =>
    THICK_BAR_OFFSETS.some((offset) => isSolid(strip, x, offset, offset + THICK_BAR_CORE_HEIGHT));
  const isBlank = (run: Run, offset: number) => getShare(run, (x) => hasInkInSpace(strip, x, offset)) === 0;
  const hasStem = (x: number) =>
    STEM_ROWS.some((rows) => getShare(rows, (y) => getInk(strip.image, x, y) >= FAINT_INK / 2) === 1);
  return findRuns(columns, isThick, 1).find((bar) => {
    if (getLength(bar) < MIN_THICK_BAR_LENGTH * SPACE) return false;
    const inside = { start: bar.start + SPACE / 2, end: bar.end - SPACE / 2 };
    // On a one-line staff the number stands directly on the bar.
    if (strip.staff.lineCount === 1) return isBlank(inside, 1.5);
    return (
      isBlank(inside, 1.5) &&
      isBlank(inside, -1.5) &&
      getShare({ start: bar.start - 1, end: bar.end + 1 }, hasStem) === 0
    );
  });
}

/** Finds blocks that hang from the fourth line, as a longa, a breve and a whole rest do, if the bar holds nothing else. */
function findOnlyBlocks(strip: Strip, columns: Run): Run | undefined {
  const hasInk = (x: number) => SPACE_OFFSETS.some((offset) => hasInkInSpace(strip, x, offset));
  const isBlockColumn = (x: number) =>
    isSolid(strip, x, -0.9, -0.6) &&
    !hasInkInSpace(strip, x, 1.5) &&
    (strip.staff.lineCount === 1 || !hasInkInSpace(strip, x, -1.5));
  const glyphs = findRuns(columns, hasInk, 1).filter((run) => getLength(run) >= MIN_BLOCK_WIDTH * SPACE);
  const first = glyphs[0];
  const last = glyphs.at(-1);
  const hasOnlyBlocks = glyphs.every((glyph) => getShare(glyph, isBlockColumn) >= MIN_SOLID_SHARE);
  // The two sides of a whole note are narrow blocks too, but a rest has only one besides its longas.
  const breves = glyphs.filter(
    (glyph) => getLength(glyph) < SPACE && !hasInkInSpace(strip, Math.floor(getCentre(glyph)), 0.5),
  );
  return first && last && hasOnlyBlocks && breves.length <= 1
    ? { start: first.start, end: last.end }
    : undefined;
}

/** Finds a rest in any edition's style, by a shape that no note has. Blocks imply one measure, as a whole rest does. */
export function findRestGlyph(strip: Strip, columns: Run): RestSymbol | undefined {
  const thickBar = findThickBar(strip, columns);
  const rest = thickBar ?? findOnlyBlocks(strip, columns);
  return rest && { ...rest, impliedCount: thickBar ? null : 1, top: REST_TOP, shift: 0 };
}

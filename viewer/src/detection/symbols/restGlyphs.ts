import { FAINT_INK, getInk, MAX_INK, SOLID_INK } from '../image/bitmap';
import { findRuns, getCentre, getLength, getShare, hasShare, type Run } from '../series';
import { SPACE_OFFSETS } from '../staves/staff';
import { hasStem, isSolid, type RestSymbol } from './restSymbols';
import { skipSignatures } from './signatures';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const MIN_THICK_BAR_LENGTH = 2.5;
const MIN_THIN_BAR_LENGTH = 3.5;
const MIN_THIN_BAR_THICKNESS = 0.21;
const MIN_BLOCK_WIDTH = 0.3;
const THICK_BAR_CORE_HEIGHT = 0.33;
const REST_TOP = -1.1;
const MIN_REST_GAP_WIDTH = 2;
const MAX_CLEF_WIDTH = 4.5;
const CLEF_CLEARANCE = 0.3;
const REPEAT_DOTS_WIDTH = 1.2;

/** Relative to the staff line that the bar is drawn on. */
const MIN_THIN_BAR_RATIO = 1.45;
const THIN_BAR_ROWS = getRows(-0.33, 0.33);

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

/** On a one-line staff the rest's number takes the place of the top space. */
function areOuterSpacesBlank(strip: Strip, x: number): boolean {
  return !hasInkInSpace(strip, x, 1.5) && (strip.staff.lineCount === 1 || !hasInkInSpace(strip, x, -1.5));
}

/** Returns the thickness of the ink on the middle line at column `x`, in staff spaces. */
function measureMiddleLine({ image }: Strip, x: number): number {
  let totalInk = 0;
  for (let y = THIN_BAR_ROWS.start; y < THIN_BAR_ROWS.end; y++)
    totalInk += getInk(image, x, y) + getInk(image, x + 1, y);
  return totalInk / (2 * MAX_INK * SPACE);
}

/** Finds a bar drawn with a pen, which only thickens the middle line of an otherwise blank staff. */
function findThinBar(strip: Strip, columns: Run): Run | undefined {
  if (strip.staff.lineCount === 1) return undefined;
  const lineThickness = Math.min(
    ...[columns.start + 2, columns.end - 3].map((x) => measureMiddleLine(strip, x)),
  );
  const minThickness = Math.max(MIN_THIN_BAR_THICKNESS, MIN_THIN_BAR_RATIO * lineThickness);
  const isBar = (x: number) =>
    measureMiddleLine(strip, x) >= minThickness &&
    !SPACE_OFFSETS.some((offset) => hasInkInSpace(strip, x, offset));
  return findRuns(columns, isBar, 2).find(
    (bar) =>
      getLength(bar) >= Math.max(MIN_THIN_BAR_LENGTH * SPACE, getLength(columns) / 4) &&
      getShare({ start: bar.start - SPACE / 2, end: getCentre(bar) }, (x) => hasStem(strip, x, 0)) === 0,
  );
}

function hasOuterStem({ image }: Strip, { start, end }: Run, minInk: number): boolean {
  const isStem = (x: number) =>
    STEM_ROWS.some((rows) => hasShare(rows, (y) => getInk(image, x, y) >= minInk, 1));
  return getShare({ start: start - 1, end: end + 1 }, isStem) > 0;
}

/** Finds a level or slanted bar. A beam has noteheads in the outer spaces, or stems that leave the staff. */
function findThickBar(strip: Strip, columns: Run): Run | undefined {
  const isThick = (x: number) =>
    THICK_BAR_OFFSETS.some((offset) => isSolid(strip, x, offset, offset + THICK_BAR_CORE_HEIGHT));
  const isBlank = (run: Run, offset: number) => getShare(run, (x) => hasInkInSpace(strip, x, offset)) === 0;
  return findRuns(columns, isThick, 1).find((bar) => {
    if (getLength(bar) < MIN_THICK_BAR_LENGTH * SPACE) return false;
    const inside = { start: bar.start + SPACE / 2, end: bar.end - SPACE / 2 };
    // On a one-line staff the number stands directly on the bar.
    if (strip.staff.lineCount === 1) return isBlank(inside, 1.5);
    return isBlank(inside, 1.5) && isBlank(inside, -1.5) && !hasOuterStem(strip, bar, FAINT_INK / 2);
  });
}

/** Finds blocks that hang from the fourth line, as a longa, a breve and a whole rest do, if the bar holds nothing else. */
function findOnlyBlocks(strip: Strip, columns: Run): Run | undefined {
  const hasInk = (x: number) => SPACE_OFFSETS.some((offset) => hasInkInSpace(strip, x, offset));
  const isBlockColumn = (x: number) => isSolid(strip, x, -0.9, -0.6) && areOuterSpacesBlank(strip, x);
  const glyphs = findRuns(columns, hasInk, 1).filter((run) => getLength(run) >= MIN_BLOCK_WIDTH * SPACE);
  const first = glyphs[0];
  const last = glyphs.at(-1);
  const hasOnlyBlocks = glyphs.every((glyph) => getShare(glyph, isBlockColumn) >= MIN_SOLID_SHARE);
  // The two sides of a whole note are narrow blocks too, but a rest has only one besides its longas.
  const breves = glyphs.filter(
    (glyph) => getLength(glyph) < SPACE && !hasInkInSpace(strip, Math.floor(getCentre(glyph)), 0.5),
  );
  if (!first || !last || !hasOnlyBlocks || breves.length > 1) return undefined;
  const blocks = { start: first.start, end: last.end };
  return strip.staff.lineCount > 1 && hasOuterStem(strip, blocks, SOLID_INK) ? undefined : blocks;
}

/** Finds a rest in any edition's style, by a shape that no note has. Blocks imply one measure, as a whole rest does. */
export function findRestGlyph(strip: Strip, columns: Run): RestSymbol | undefined {
  const bar = findThinBar(strip, columns) ?? findThickBar(strip, columns);
  const rest = bar ?? findOnlyBlocks(strip, columns);
  return rest && { ...rest, impliedCount: bar ? null : 1, top: REST_TOP, shift: 0 };
}

/** Returns the columns between a bar's signatures and its closing clef or repeat dots, if their outer spaces are blank. */
export function findInnerColumns(strip: Strip, columns: Run): Run | undefined {
  const gap = findRuns(columns, (x) => areOuterSpacesBlank(strip, x)).findLast(
    (run) => getLength(run) >= MIN_REST_GAP_WIDTH * SPACE,
  );
  if (!gap || columns.end - gap.end > MAX_CLEF_WIDTH * SPACE) return undefined;
  const end = Math.min(gap.end - CLEF_CLEARANCE * SPACE, columns.end - REPEAT_DOTS_WIDTH * SPACE);
  // Skipping signatures is slow, and most gaps are only the blank staff after a bar's last note.
  const isBlank = (x: number) => !hasInkInSpace(strip, x, -0.6) && !isSolid(strip, x, -0.1, 0.1);
  if (hasShare({ start: gap.start + SPACE / 2, end: gap.end }, isBlank, 1)) return undefined;
  const start = skipSignatures(strip, columns);
  return gap.start <= start + SPACE ? { start: Math.max(start, gap.start), end: Math.floor(end) } : undefined;
}

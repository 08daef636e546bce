import { FAINT_INK, hasInkInRow } from '../image/bitmap';
import { findBest, findRuns, getCentre, getLength, getShare, type Run } from '../series';
import { findGlyphs, type Glyph } from './glyphs';
import { getRow, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const MAX_CLEF_BODY_START = 2.7;
const MAX_CLEF_DOTS_START = 4.2;
const MAX_SIGNATURES_WIDTH = 18;
const MIN_ACCIDENTAL_HEIGHT = 1.5;
const MAX_ACCIDENTAL_HEIGHT = 3.3;
const MIN_STEM_LENGTH = 2.2;
const ACCIDENTAL_WIDTH = 0.9;
const MAX_FIRST_ACCIDENTAL_GAP = 2;
const MAX_ACCIDENTAL_GAP = 1.35;
const MAX_TIME_SIGNATURE_WIDTH = 4;
const MAX_TIME_SIGNATURE_GAP = 3;
const MIN_LONGA_WIDTH = 0.33;

/** In staff spaces. The stroke of a cut-time sign is a little shorter. */
const MIN_NUMBERS_HEIGHT = 3.6;

/** Stacked numbers are denser than a flagged note of the same size. */
const MIN_NUMBERS_DENSITY = 0.27;

const MIN_ARM_DENSITY = 0.04;

/** Removing the staff lines leaves gaps this wide in a flat or a C. */
const MAX_GLYPH_GAP_PX = 5;

/** Returns the rows of the longest vertical stroke within `columns`. */
function findUprightRows({ symbols }: Strip, columns: Run): Run {
  const hasInk = (y: number) => hasInkInRow(symbols, columns, y, FAINT_INK);
  return findBest(findRuns(getRows(-4.2, 3.5), hasInk), getLength) ?? { start: 0, end: 0 };
}

/** Tells an accidental's stroke from a stem, which has a notehead, and from a time signature's numbers. */
function isAccidental(strip: Strip, upright: Run): boolean {
  const rows = findUprightRows(strip, upright);
  // A longa rest and the back of a C span just the two middle spaces.
  if (rows.start >= getRow(-1.25) && rows.end <= getRow(1.35) && getLength(upright) >= 0.4 * SPACE)
    return false;
  const isSolid = (left: number, top: number) =>
    getSymbolDensity(strip, { start: left, end: left + 0.8 * SPACE }, { start: top, end: top + SPACE / 2 }) >
    0.8;
  const isStemShaped = getLength(upright) < SPACE / 2 && getLength(rows) > MIN_STEM_LENGTH * SPACE;
  if (
    isStemShaped &&
    (isSolid(upright.end, rows.start) || isSolid(upright.start - 0.8 * SPACE, rows.end - SPACE / 2))
  )
    return false;
  if (getLength(rows) <= MAX_ACCIDENTAL_HEIGHT * SPACE) return true;

  // Handwritten fonts have accidentals as tall as a half note, but with a bowl or crossbars on the right.
  const rightSide = { start: upright.end + 1, end: upright.end + SPACE / 2 };
  return (
    rows.end < getRow(1.6) &&
    getSymbolDensity(strip, rightSide, { ...rows, start: rows.start + 1.2 * SPACE }) > 0.15
  );
}

/** Tells a row of rests from a C, whose only solid block is its back and whose lower arm reaches its right side. */
function isChurchRest(strip: Strip, glyph: Glyph): boolean {
  const isSolid = (x: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(-0.75, 0.75)) > 0.85;
  const longas = findRuns(glyph, isSolid).filter((block) => getLength(block) >= MIN_LONGA_WIDTH * SPACE);
  const armDensity = getSymbolDensity(strip, { ...glyph, start: getCentre(glyph) }, getRows(0.25, 0.75));
  return longas.length > 1 || (longas.length === 1 && armDensity < MIN_ARM_DENSITY);
}

/** Tells whether the glyph is two stacked numbers or a C: centred on the staff, and wide in every space. */
function isTimeSignature(strip: Strip, glyph: Glyph): boolean {
  const height = glyph.bottom - glyph.top;
  const width = getLength(glyph) / SPACE;
  if (width < 1.25 || width > MAX_TIME_SIGNATURE_WIDTH || height < 1.5) return false;
  const isStacked = height >= MIN_NUMBERS_HEIGHT;
  const getInkWidth = (offset: number) =>
    width *
    getShare(
      glyph,
      (x) => getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(offset, offset + 1)) > 0.1,
    );
  if (isStacked && getSymbolDensity(strip, glyph, getRows(-2, 2)) < MIN_NUMBERS_DENSITY) return false;
  if (!isStacked && isChurchRest(strip, glyph)) return false;
  const isCentred = isStacked || Math.abs(glyph.top + glyph.bottom) < 0.6;
  return isCentred && (isStacked ? [-2, -1, 0, 1] : [-1, 0]).every((offset) => getInkWidth(offset) >= 0.55);
}

/** Returns the column after the time signature that follows column `start`, if there is one. */
function findTimeSignatureEnd(strip: Strip, { start, end }: Run): number | undefined {
  const limit = start + (MAX_TIME_SIGNATURE_GAP + MAX_TIME_SIGNATURE_WIDTH) * SPACE + 1;
  const [glyph] = findGlyphs(strip, { start, end: Math.min(end, limit) }, MAX_GLYPH_GAP_PX);
  return glyph && glyph.start - start <= MAX_TIME_SIGNATURE_GAP * SPACE && isTimeSignature(strip, glyph)
    ? glyph.end
    : undefined;
}

/** Returns the column after the key and time signatures that start `columns`; its start if there are none. */
export function skipSignatures(strip: Strip, columns: Run): number {
  const limit = Math.min(columns.end, columns.start + MAX_SIGNATURES_WIDTH * SPACE);
  const isUpright = (x: number) =>
    getLength(findUprightRows(strip, { start: x, end: x + 1 })) >= MIN_ACCIDENTAL_HEIGHT * SPACE;
  let keyEnd = columns.start;
  let searched = { start: keyEnd, end: keyEnd + MAX_FIRST_ACCIDENTAL_GAP * SPACE };
  // A one-line staff has no key signature.
  while (strip.staff.lineCount > 1) {
    const [upright] = findRuns({ ...searched, end: Math.min(limit, searched.end + SPACE) }, isUpright);
    if (!upright || upright.start > searched.end || !isAccidental(strip, upright)) break;
    const [accidental] = findGlyphs(
      strip,
      { start: upright.start, end: upright.end + ACCIDENTAL_WIDTH * SPACE },
      MAX_GLYPH_GAP_PX,
    );
    keyEnd = accidental?.end ?? upright.end;
    searched = { start: upright.end, end: upright.end + MAX_ACCIDENTAL_GAP * SPACE };
  }
  return findTimeSignatureEnd(strip, { start: keyEnd, end: limit }) ?? keyEnd;
}

/** Returns the column after the clef, key signature and time signature that open a staff. */
export function findHeaderEnd(strip: Strip): number {
  const { start, end } = strip.columns;
  const isClefPart = (glyph: Glyph) => {
    const isDots = getLength(glyph) < 0.7 * SPACE && glyph.bottom - glyph.top < 1.8;
    return glyph.start - start < (isDots ? MAX_CLEF_DOTS_START : MAX_CLEF_BODY_START) * SPACE;
  };
  const clefColumns = { start, end: start + (MAX_CLEF_DOTS_START + 0.5) * SPACE };
  const clefEnd = findGlyphs(strip, clefColumns).findLast(isClefPart)?.end ?? start;
  return skipSignatures(strip, { start: clefEnd, end });
}

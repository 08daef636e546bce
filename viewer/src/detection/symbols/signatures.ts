import { getInk, FAINT_INK } from '../image/bitmap';
import { findRuns, getLength, getShare, type Run } from '../series';
import { findGlyphs, type Glyph } from './glyphs';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const CLEF_WIDTH = 3.2;
const MAX_HEADER_WIDTH = 22;
const MAX_ACCIDENTAL_WIDTH = 1.25;
const MAX_FIRST_ACCIDENTAL_GAP = 1.7;
const MAX_ACCIDENTAL_GAP = 0.8;

/** Returns the runs of columns in which the glyph has an unbroken vertical stroke of `minLength` staff spaces. */
function findUprights({ symbols }: Strip, glyph: Glyph, minLength: number): Run[] {
  const rows = getRows(glyph.top, glyph.bottom);
  return findRuns(glyph, (x) =>
    findRuns(rows, (y) => getInk(symbols, x, y) >= FAINT_INK).some(
      (run) => getLength(run) >= minLength * SPACE,
    ),
  );
}

/** Tells whether the glyph is a sharp, flat or natural, or several that touch. */
function isAccidentals(strip: Strip, glyph: Glyph): boolean {
  const width = getLength(glyph) / SPACE;
  const uprights = findUprights(strip, glyph, 1.6);
  const startsWithUpright = uprights.some((upright) => upright.start - glyph.start <= 0.35 * SPACE);
  if (width <= MAX_ACCIDENTAL_WIDTH) return startsWithUpright && glyph.bottom - glyph.top <= 3.4;
  return (
    startsWithUpright &&
    uprights.length >= width / MAX_ACCIDENTAL_WIDTH &&
    findUprights(strip, glyph, 3.4).length === 0
  );
}

/** Tells whether the glyph is two stacked numbers or a C: centred on the staff, and wide in both halves. */
function isTimeSignature(strip: Strip, glyph: Glyph): boolean {
  const height = glyph.bottom - glyph.top;
  if (getLength(glyph) < 1.2 * SPACE || getLength(glyph) > 4 * SPACE || height < 1.6) return false;
  const reach = height < 3.4 ? 1 : 2;
  const bandOffsets = Array.from({ length: 2 * reach }, (_, index) => index - reach);
  const getInkWidth = (offset: number) =>
    getLength(glyph) *
    getShare(
      glyph,
      (x) => getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(offset, offset + 1)) > 0.12,
    );
  const isCentred = reach === 2 || Math.abs(glyph.top + glyph.bottom) < 0.6;
  return isCentred && bandOffsets.every((offset) => getInkWidth(offset) >= 0.65 * SPACE);
}

/** Returns the column after the key and time signatures that start `columns`; its start if there are none. */
export function skipSignatures(strip: Strip, columns: Run): number {
  let end = columns.start;
  for (const glyph of findGlyphs(strip, columns)) {
    const maxGap = end === columns.start ? MAX_FIRST_ACCIDENTAL_GAP : MAX_ACCIDENTAL_GAP;
    if (glyph.start - end > maxGap * SPACE || !isAccidentals(strip, glyph)) {
      return isTimeSignature(strip, glyph) ? glyph.end : end;
    }
    end = glyph.end;
  }
  return end;
}

/** Returns the column after the clef, key signature and time signature that open a staff. */
export function findHeaderEnd(strip: Strip): number {
  const { start } = strip.columns;
  const end = Math.min(strip.columns.end, start + MAX_HEADER_WIDTH * SPACE);
  const isClefPart = (glyph: Glyph) => {
    const isDots = getLength(glyph) < 0.7 * SPACE && glyph.bottom - glyph.top < 1.8;
    return glyph.start - start < (isDots ? CLEF_WIDTH + 1 : CLEF_WIDTH - 0.5) * SPACE;
  };
  const clefColumns = { start, end: Math.min(end, start + (CLEF_WIDTH + 1.5) * SPACE) };
  const clefEnd = findGlyphs(strip, clefColumns).findLast(isClefPart)?.end ?? start;
  return skipSignatures(strip, { start: clefEnd, end });
}

import { getItem, getMedian } from '@tactus/core';

import type { Bitmap } from './image/bitmap';
import { getLength } from './series';
import { ACCEPTED_CONFIDENCE, findBarlines, type Barline } from './symbols/barlines';
import { isBlankBar } from './symbols/glyphs';
import { findHeaderEnd, skipSignatures } from './symbols/signatures';
import {
  BARLINE_CLEARANCE,
  getColumn,
  getPageX,
  getRows,
  getSymbolDensity,
  type Strip,
} from './symbols/strip';
import { multiplyOdds } from './symbols/strokeShape';

// In staff spaces.
const MIN_BAR_WIDTH = 2.5;
const MIN_CLEF_WIDTH = 4.5;
/** Beyond this width, what follows the last barline and its courtesy signatures is a bar. */
const MAX_TRAILING_WIDTH = 7;

/** The confidence of a bar that the end of the staff closes without a barline. */
const OPEN_BAR_CONFIDENCE = 0.6;

/** The confidence of such a bar at the page's margin, where a copier cuts off the closing barlines. */
const CROPPED_BAR_CONFIDENCE = 0.95;

/** The confidence of such a bar if it is short enough for unrecognized signatures, or mostly a black border. */
const UNLIKELY_OPEN_BAR_CONFIDENCE = 0.4;

/** The confidence of a barline that counts only if the printed measure numbers call for it. */
const ALTERNATIVE_CONFIDENCE = 0.1;

/** Lowers the odds of a barline that leaves no room for a note: it is usually a time signature or a stem. */
const NARROW_BAR_FACTOR = 0.001;

const MIN_NOTES_DENSITY = 0.05;
const MIN_BORDER_DENSITY = 0.4;

/** The horizontal structure of a system, in page columns. */
export interface BarBoundaries {
  left: number;
  right: number;
  /** A narrower bar hardly holds a note. */
  minBarWidth: number;
  /** Where the music starts: the end of the clef and signatures, or a repeat sign after them. */
  opening: Barline;
  /** The candidates for each bar's right edge. */
  candidates: Barline[];
}

function createBoundary(x: number, confidence: number): Barline {
  return { start: x, end: x, confidence, isDouble: false, opensRepeat: false, closesRepeat: false };
}

export function isAccepted(barline: Barline): boolean {
  return barline.confidence >= ACCEPTED_CONFIDENCE;
}

/** Returns the page column after the key and time signatures that follow `barline`. */
function findSignaturesEnd(strips: Strip[], barline: Barline): number {
  const ends = strips.map((strip) => {
    const columns = { start: getColumn(strip, barline.end) + BARLINE_CLEARANCE, end: strip.columns.end };
    return getPageX(strip, skipSignatures(strip, columns));
  });
  return getMedian(ends);
}

/** Returns where the music starts after the last accepted barline so far. */
function findMusicStart(strips: Strip[], { opening, candidates }: BarBoundaries): number {
  const previous = candidates.findLast(isAccepted);
  return previous ? findSignaturesEnd(strips, previous) : opening.end;
}

/** Appends `barline` to the candidates unless it closes no bar. Mutates `boundaries`. */
function addBarline(strips: Strip[], boundaries: BarBoundaries, barline: Barline): void {
  const { left, right, minBarWidth, opening, candidates } = boundaries;
  const { space } = getItem(strips, 0).staff;
  const previous = candidates.findLast(isAccepted) ?? opening;
  const onlyOpensRepeat = barline.opensRepeat && !barline.closesRepeat && barline.end > opening.end - space;
  if (onlyOpensRepeat && barline.start - findMusicStart(strips, boundaries) < minBarWidth) {
    previous.opensRepeat = true;
    if (previous === opening) opening.end = barline.end;
    else candidates.push({ ...barline, confidence: ALTERNATIVE_CONFIDENCE });
    return;
  }

  const isInHeader =
    barline.start < left + MIN_CLEF_WIDTH * space ||
    (barline.isDouble && barline.start < opening.end + space);
  const isBeyondStaff = barline.start > right + space || right - previous.end < minBarWidth;
  if (isInHeader || isBeyondStaff || (barline.start <= opening.end && !isAccepted(barline))) return;
  // Notes that were taken for a signature must not hide the barline after them.
  if (barline.start < opening.end + space) opening.end = barline.start - minBarWidth / 2;
  candidates.push(barline);
  if (isAccepted(barline) && barline.start - previous.end < minBarWidth) {
    const weaker = previous.confidence < barline.confidence ? previous : barline;
    weaker.confidence = multiplyOdds(weaker.confidence, NARROW_BAR_FACTOR);
  }
}

/** Gives a full line of notes whose barlines are all lost one doubtful bar. Any other is blank paper or text. */
function closeUnbarredLine(strip: Strip, boundaries: BarBoundaries): BarBoundaries {
  const hasNotes = getSymbolDensity(strip, strip.columns, getRows(-2, 2)) >= MIN_NOTES_DENSITY;
  return strip.staff.lineCount === 5 && strip.staff.endsAtMargin && hasNotes
    ? { ...boundaries, candidates: [createBoundary(boundaries.right, OPEN_BAR_CONFIDENCE)] }
    : boundaries;
}

/** Adds a last bar if music follows the last barline. */
function closeOpenBar(strips: Strip[], boundaries: BarBoundaries): BarBoundaries {
  const { right, minBarWidth, candidates } = boundaries;
  const topStrip = getItem(strips, 0);
  const trailing = { start: findMusicStart(strips, boundaries), end: right };
  if (!candidates.some(isAccepted)) return closeUnbarredLine(topStrip, boundaries);
  if (getLength(trailing) <= minBarWidth) return boundaries;
  const isBorder = getSymbolDensity(topStrip, trailing, getRows(-4, 4)) >= MIN_BORDER_DENSITY;
  if (isBorder || getLength(trailing) <= MAX_TRAILING_WIDTH * topStrip.staff.space) {
    if (isBlankBar(strips, trailing)) return boundaries;
    return {
      ...boundaries,
      candidates: [...candidates, createBoundary(right, UNLIKELY_OPEN_BAR_CONFIDENCE)],
    };
  }
  const innerCandidates = candidates.filter((barline) => barline.end < right - minBarWidth);
  const confidence = topStrip.staff.endsAtMargin ? CROPPED_BAR_CONFIDENCE : OPEN_BAR_CONFIDENCE;
  return { ...boundaries, candidates: [...innerCandidates, createBoundary(right, confidence)] };
}

export function findBarBoundaries(page: Bitmap, strips: Strip[]): BarBoundaries {
  const minBarWidth = MIN_BAR_WIDTH * getItem(strips, 0).staff.space;
  const left = getMedian(strips.map(({ staff }) => staff.left));
  const right = getMedian(strips.map(({ staff }) => staff.right));
  const headerEnd = getMedian(strips.map((strip) => getPageX(strip, findHeaderEnd(strip))));
  const opening = createBoundary(Math.min(headerEnd, right - 2 * minBarWidth), 1);
  const boundaries = { left, right, minBarWidth, opening, candidates: [] };
  for (const barline of findBarlines(page, strips)) addBarline(strips, boundaries, barline);
  return closeOpenBar(strips, boundaries);
}

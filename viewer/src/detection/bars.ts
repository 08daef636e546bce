import { getItem, getMedian } from '@tactus/core';

import type { Bitmap } from './image/bitmap';
import { ACCEPTED_CONFIDENCE, findBarlines, type Barline } from './symbols/barlines';

import { findHeaderEnd, skipSignatures } from './symbols/signatures';
import { BARLINE_CLEARANCE, getColumn, getPageX, type Strip } from './symbols/strip';

// In staff spaces.
const MIN_BAR_WIDTH = 2.5;
const MIN_CLEF_WIDTH = 4.5;
/** Beyond this width, what follows the last barline and its courtesy signatures is a bar. */
const MAX_TRAILING_WIDTH = 7;

/** The confidence of a bar that the end of the staff closes without a barline. */
const OPEN_BAR_CONFIDENCE = 0.6;

/** The horizontal structure of a system, in page columns. */
export interface BarBoundaries {
  left: number;
  right: number;
  /** Where the music starts: the end of the clef and signatures, or a repeat sign after them. */
  opening: Barline;
  /** The candidates for each bar's right edge. */
  candidates: Barline[];
}

function createBoundary(x: number, confidence: number): Barline {
  return { start: x, end: x, confidence, isDouble: false, opensRepeat: false, closesRepeat: false };
}

function isAccepted(barline: Barline): boolean {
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

export function findBarBoundaries(page: Bitmap, strips: Strip[]): BarBoundaries {
  const { space } = getItem(strips, 0).staff;
  const left = getMedian(strips.map(({ staff }) => staff.left));
  const right = getMedian(strips.map(({ staff }) => staff.right));
  const opening = createBoundary(getMedian(strips.map((strip) => getPageX(strip, findHeaderEnd(strip)))), 1);
  const firstBarEnd = Math.max(opening.end + space, left + MIN_CLEF_WIDTH * space);

  const candidates: Barline[] = [];
  const getLastAccepted = () => candidates.findLast(isAccepted) ?? opening;
  const findMusicStart = () =>
    getLastAccepted() === opening ? opening.end : findSignaturesEnd(strips, getLastAccepted());
  const isBeyondStaff = ({ start }: Barline) =>
    start > right + space || right - getLastAccepted().end < MIN_BAR_WIDTH * space;
  for (const barline of findBarlines(page, strips)) {
    const onlyOpensRepeat = barline.opensRepeat && !barline.closesRepeat && barline.end > opening.end - space;
    if (onlyOpensRepeat && barline.start - findMusicStart() < MIN_BAR_WIDTH * space) {
      // Only signatures precede this repeat sign, so it closes no bar.
      getLastAccepted().opensRepeat = true;
      if (candidates.length === 0) opening.end = barline.end;
    } else if (barline.start >= firstBarEnd && !isBeyondStaff(barline)) candidates.push(barline);
  }

  // Lines without any barline are empty manuscript paper or text.
  const hasOpenBar = candidates.some(isAccepted) && right - findMusicStart() > MAX_TRAILING_WIDTH * space;
  if (!hasOpenBar) return { left, right, opening, candidates };
  const innerCandidates = candidates.filter((barline) => barline.end < right - MIN_BAR_WIDTH * space);
  return {
    left,
    right,
    opening,
    candidates: [...innerCandidates, createBoundary(right, OPEN_BAR_CONFIDENCE)],
  };
}

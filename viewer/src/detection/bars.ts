import { getItem, getMedian } from '@tactus/core';

import { ACCEPTED_CONFIDENCE, findBarlines, type Barline } from './symbols/barlines';
import { findHeaderEnd, skipSignatures } from './symbols/signatures';
import { getColumn, getPageX, type Strip } from './symbols/strip';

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

export function findBarBoundaries(strips: Strip[]): BarBoundaries {
  const { space } = getItem(strips, 0).staff;
  const left = getMedian(strips.map(({ staff }) => staff.left));
  const right = getMedian(strips.map(({ staff }) => staff.right));
  const headerEnd = getMedian(strips.map((strip) => getPageX(strip, findHeaderEnd(strip))));
  const firstBarEnd = Math.max(headerEnd + MIN_BAR_WIDTH * space, left + MIN_CLEF_WIDTH * space);

  const barlines = findBarlines(strips);
  const candidates = barlines.filter((barline) => barline.start >= firstBarEnd);
  const openingRepeat = barlines.find(
    (barline) => barline.opensRepeat && barline.start < firstBarEnd && barline.end > headerEnd - space,
  );
  const opening = openingRepeat ?? createBoundary(headerEnd, 1);

  const last = candidates.findLast((barline) => barline.confidence >= ACCEPTED_CONFIDENCE) ?? opening;
  const signatureEnds = strips.map((strip) =>
    getPageX(strip, skipSignatures(strip, { start: getColumn(strip, last.end) + 2, end: strip.columns.end })),
  );
  if (right - Math.max(...signatureEnds) <= MAX_TRAILING_WIDTH * space)
    return { left, right, opening, candidates };
  const innerCandidates = candidates.filter((barline) => barline.end < right - MIN_BAR_WIDTH * space);
  return {
    left,
    right,
    opening,
    candidates: [...innerCandidates, createBoundary(right, OPEN_BAR_CONFIDENCE)],
  };
}

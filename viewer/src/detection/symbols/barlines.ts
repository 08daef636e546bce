import { getItem } from '@tactus/core';

import { findRuns, getCentre, getLength, getMean, groupAdjacent, type Run } from '../series';
import { getColumn, getPageX, getRows, getSymbolDensity, SPACE, type Strip } from './strip';
import { findStrokes, type Stroke } from './strokes';

/** A single, double or repeat barline of a system. `start` and `end` are page columns. */
export interface Barline extends Stroke {
  isDouble: boolean;
  opensRepeat: boolean;
  closesRepeat: boolean;
}

/** A candidate counts as a barline from this confidence. */
export const ACCEPTED_CONFIDENCE = 0.5;

/** A candidate with less confidence is not even an alternative. */
const MIN_CONFIDENCE = 0.1;

// In staff spaces.
const MAX_MISALIGNMENT = 0.6;
const MAX_DOUBLE_BARLINE_GAP = 1.4;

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

function hasRepeatSign(strips: Strip[], pageX: number, direction: number): boolean {
  const dottedStrips = strips.filter((strip) => {
    const edge = getColumn(strip, pageX);
    const limit = edge + direction * SPACE;
    return hasRepeatDots(strip, { start: Math.min(edge, limit), end: Math.max(edge, limit) });
  });
  return dottedStrips.length > strips.length / 2;
}

/** Replaces each stroke's confidence with the mean over all staves, since a barline crosses every one. */
function voteOnStrokes(strokesByStaff: Stroke[][], space: number): Stroke[] {
  const getVote = (strokes: Stroke[], x: number) =>
    Math.max(
      0,
      ...strokes
        .filter((stroke) => Math.abs(getCentre(stroke) - x) <= MAX_MISALIGNMENT * space)
        .map((stroke) => stroke.confidence),
    );
  return strokesByStaff.flat().map((stroke) => {
    const votes = strokesByStaff.map((strokes) => getVote(strokes, getCentre(stroke)));
    return { ...stroke, confidence: votes.length === 1 ? stroke.confidence : getMean(votes) ** 1.5 };
  });
}

/** Merges the strokes of a double barline, leaving out weaker neighbours such as a stem or an accidental. */
function mergeStrokes(strips: Strip[], group: Stroke[]): Barline {
  const confidence = Math.max(...group.map((stroke) => stroke.confidence));
  const strokes = group.filter((stroke) => stroke.confidence >= Math.min(confidence, ACCEPTED_CONFIDENCE));
  const start = Math.min(...strokes.map((stroke) => stroke.start));
  const end = Math.max(...strokes.map((stroke) => stroke.end));
  return {
    start,
    end,
    confidence,
    isDouble: end - start > getItem(strips, 0).staff.space / 2,
    opensRepeat: hasRepeatSign(strips, end, 1),
    closesRepeat: hasRepeatSign(strips, start, -1),
  };
}

/** Returns the barline candidates of the system whose staves are `strips`, from the left. */
export function findBarlines(strips: Strip[]): Barline[] {
  const { space } = getItem(strips, 0).staff;
  const strokesByStaff = strips.map((strip, index) =>
    findStrokes(strip, { hasStaffAbove: index > 0, hasStaffBelow: index < strips.length - 1 }).map(
      (stroke) => ({
        ...stroke,
        start: getPageX(strip, stroke.start),
        end: getPageX(strip, stroke.end),
      }),
    ),
  );
  const strokes = voteOnStrokes(strokesByStaff, space)
    .filter((stroke) => stroke.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => first.start - second.start);
  return groupAdjacent(
    strokes,
    (left, right) => right.start - left.end <= MAX_DOUBLE_BARLINE_GAP * space,
  ).map((group) => mergeStrokes(strips, group));
}

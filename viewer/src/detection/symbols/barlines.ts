import { clamp, getItem } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { getCentre, groupAdjacent } from '../series';
import { hasConnector } from '../staves/systems';
import { hasRepeatSign } from './repeatSigns';
import type { Strip } from './strip';
import { findStrokes, type Stroke } from './strokes';
import { multiplyOdds, type StaffSide } from './strokeShape';

/** A single, double or repeat barline of a system. `start` and `end` are page columns. */
export interface Barline extends Stroke {
  isDouble: boolean;
  opensRepeat: boolean;
  closesRepeat: boolean;
}

/** A candidate counts as a barline from this confidence. */
export const ACCEPTED_CONFIDENCE = 0.5;

/** A candidate with less confidence is not even an alternative. */
const MIN_CONFIDENCE = 0.02;

const MIN_VOTE = 0.01;
const MAX_VOTE = 0.98;
const CONNECTOR_FACTOR = 30;

// In staff spaces.
const MAX_MISALIGNMENT = 0.6;
const MAX_DOUBLE_BARLINE_GAP = 1.4;

/** Multiplies the odds of each staff's vote, limited so that no staff decides alone. */
function combineVotes(votes: number[]): number {
  const odds = votes
    .map((vote) => clamp(vote, MIN_VOTE, MAX_VOTE))
    .reduce((product, vote) => (product * vote) / (1 - vote), 1);
  return odds / (1 + odds);
}

/** Replaces each stroke's confidence with that of all staves together, since a barline crosses every one. */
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
    return { ...stroke, confidence: votes.length === 1 ? stroke.confidence : combineVotes(votes) };
  });
}

/** Raises the confidence of an undecided stroke that continues across the gap between two staves. */
function addConnectorEvidence(page: Bitmap, strips: Strip[], stroke: Stroke): Stroke {
  if (stroke.confidence < MIN_CONFIDENCE || stroke.confidence > MAX_VOTE) return stroke;
  const isConnected = strips
    .slice(1)
    .some(({ staff }, index) =>
      hasConnector(page, getItem(strips, index).staff, staff, getCentre(stroke), MAX_MISALIGNMENT),
    );
  return isConnected ? { ...stroke, confidence: multiplyOdds(stroke.confidence, CONNECTOR_FACTOR) } : stroke;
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
export function findBarlines(page: Bitmap, strips: Strip[]): Barline[] {
  const { space } = getItem(strips, 0).staff;
  const strokesByStaff = strips.map((strip) => {
    const outerSides: StaffSide[] = [];
    if (strip === strips[0]) outerSides.push('above');
    if (strip === strips.at(-1)) outerSides.push('below');
    return findStrokes(strip, outerSides);
  });
  const strokes = voteOnStrokes(strokesByStaff, space)
    .map((stroke) => addConnectorEvidence(page, strips, stroke))
    .filter((stroke) => stroke.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => first.start - second.start);
  return groupAdjacent(
    strokes,
    (left, right) => right.start - left.end <= MAX_DOUBLE_BARLINE_GAP * space,
  ).map((group) => mergeStrokes(strips, group));
}

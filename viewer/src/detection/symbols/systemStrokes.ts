import { clamp, getItem } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { getCentre } from '../series';
import { hasConnector } from '../staves/systems';
import { getColumn, getRows, getSymbolDensity, SPACE, type Strip } from './strip';
import { findStrokes, MIN_CONFIDENCE, type Stroke } from './strokes';
import { multiplyOdds, type StaffSide } from './strokeShape';

const MIN_VOTE = 0.01;
const MAX_VOTE = 0.98;
const CONNECTOR_FACTOR = 30;
const BLANK_STAFF_FACTOR = 0.001;
const MAX_BLANK_DENSITY = 0.015;

/** In staff spaces, between the strokes of one barline in two staves. */
export const MAX_MISALIGNMENT = 0.6;

/** Multiplies the odds of each staff's vote, limited so that no staff decides alone. */
function combineVotes(votes: number[]): number {
  const odds = votes
    .map((vote) => clamp(vote, MIN_VOTE, MAX_VOTE))
    .reduce((product, vote) => (product * vote) / (1 - vote), 1);
  return odds / (1 + odds);
}

/** Replaces each stroke's confidence with that of all staves together, since a barline crosses every one. */
function voteOnStrokes(strokesByStaff: Stroke[][], space: number): Stroke[] {
  if (strokesByStaff.length === 1) return strokesByStaff.flat();
  // Most strokes are stems below `MIN_VOTE`, which count the same as no stroke.
  const votersByStaff = strokesByStaff.map((strokes) =>
    strokes.filter((stroke) => stroke.confidence > MIN_VOTE),
  );
  const getVote = (strokes: Stroke[], x: number) =>
    Math.max(
      0,
      ...strokes
        .filter((stroke) => Math.abs(getCentre(stroke) - x) <= MAX_MISALIGNMENT * space)
        .map((stroke) => stroke.confidence),
    );
  return strokesByStaff.flat().map((stroke) => {
    const votes = votersByStaff.map((strokes) => getVote(strokes, getCentre(stroke)));
    return { ...stroke, confidence: combineVotes(votes) };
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

/** Lowers the confidence of a stroke, such as an arpeggio, for each staff that is blank where it stands. */
function addGapEvidence(strips: Strip[], stroke: Stroke): Stroke {
  if (stroke.confidence < MIN_CONFIDENCE || strips.length === 1) return stroke;
  const blankStrips = strips.filter((strip) => {
    const column = getColumn(strip, getCentre(stroke));
    const columns = { start: column - SPACE / 2, end: column + SPACE / 2 };
    return getSymbolDensity(strip, columns, getRows(-2, 2)) < MAX_BLANK_DENSITY;
  });
  return { ...stroke, confidence: multiplyOdds(stroke.confidence, BLANK_STAFF_FACTOR ** blankStrips.length) };
}

/** Returns the strokes of a system that could be barlines, from the left, rated by all of its staves. */
export function findSystemStrokes(page: Bitmap, strips: Strip[]): Stroke[] {
  const { space } = getItem(strips, 0).staff;
  const strokesByStaff = strips.map((strip) => {
    const outerSides: StaffSide[] = [];
    if (strip === strips[0]) outerSides.push('above');
    if (strip === strips.at(-1)) outerSides.push('below');
    return findStrokes(strip, outerSides);
  });
  return voteOnStrokes(strokesByStaff, space)
    .map((stroke) => addGapEvidence(strips, stroke))
    .map((stroke) => addConnectorEvidence(page, strips, stroke))
    .filter((stroke) => stroke.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => first.start - second.start);
}

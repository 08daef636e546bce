import { getMedian } from '@tactus/core';

import barlineWeights from '../classifiers/barlineWeights.json';
import { extractStrokeFeatures } from '../classifiers/features';
import { classifyFeatures, decodeNetwork } from '../classifiers/network';
import type { Bitmap } from '../image/bitmap';
import { getCentre, getLength, type Run } from '../series';
import { selectOneLineBarlines } from './oneLineStrokes';
import { getPageX, SPACE, type Strip } from './strip';
import { findStrokeCandidates } from './strokeCandidates';
import { getNoteheadFactor, getShapeFactor, multiplyOdds, type StaffSide } from './strokeShape';
import { measureMinThickness } from './strokeThickness';

/** A candidate with less confidence is not even an alternative. */
export const MIN_CONFIDENCE = 0.02;

/** No alternative reading leaves out a barline with this confidence. */
export const CERTAIN_CONFIDENCE = 0.995;

/** One staff alone establishes a barline with this confidence. */
const MIN_CLEAR_CONFIDENCE = 0.95;

// The references for a stroke's thickness are the staff's certain barlines, without the heavy ones.
const MIN_REFERENCE_COUNT = 3;
const MAX_REFERENCE_WIDTH = SPACE / 2;
const MIN_THICKNESS_SHARE = 0.6;
const THIN_FACTOR = 0.1;

const BARLINE_CLASS = 1;

const barlineNetwork = decodeNetwork(barlineWeights);

interface Candidate {
  columns: Run;
  /** The classifier's result, once it is needed. */
  probability?: number;
}

/** Memoizes the candidates, because a staff is rated again for each system that it could belong to. */
const candidatesByImage = new WeakMap<Bitmap, Candidate[]>();

/** A vertical stroke that spans a staff. `start` and `end` are page columns. */
export interface Stroke extends Run {
  /** From 0 (certainly a stem or another symbol) to 1 (certainly a barline). */
  confidence: number;
}

function createStroke(strip: Strip, columns: Run, confidence: number): Stroke {
  return { start: getPageX(strip, columns.start), end: getPageX(strip, columns.end), confidence };
}

function getCandidates(strip: Strip): Candidate[] {
  const candidates =
    candidatesByImage.get(strip.image) ?? findStrokeCandidates(strip).map((columns) => ({ columns }));
  candidatesByImage.set(strip.image, candidates);
  return candidates;
}

function classifyStroke(strip: Strip, columns: Run): number {
  const features = extractStrokeFeatures(strip.image, Math.floor(getCentre(columns)));
  return classifyFeatures(barlineNetwork, features)[BARLINE_CLASS] ?? 0;
}

function rateStroke(strip: Strip, candidate: Candidate, outerSides: StaffSide[]): number {
  const shapeFactor = getShapeFactor(strip, candidate.columns, outerSides);
  if (shapeFactor === 0) return 0;
  candidate.probability ??= classifyStroke(strip, candidate.columns);
  const confidence = multiplyOdds(candidate.probability, shapeFactor);
  return confidence < MIN_CONFIDENCE
    ? confidence
    : multiplyOdds(confidence, getNoteheadFactor(strip, candidate.columns));
}

/** Rates the candidates of one staff, lowering the odds of those much thinner than its certain barlines. */
function rateStrokes(strip: Strip, outerSides: StaffSide[]): Stroke[] {
  const rated = getCandidates(strip).map((candidate) => ({
    columns: candidate.columns,
    confidence: rateStroke(strip, candidate, outerSides),
  }));
  const references = rated
    .filter(
      ({ columns, confidence }) =>
        confidence >= CERTAIN_CONFIDENCE && getLength(columns) < MAX_REFERENCE_WIDTH,
    )
    .map(({ columns }) => measureMinThickness(strip, columns));
  const minThickness =
    references.length >= MIN_REFERENCE_COUNT ? MIN_THICKNESS_SHARE * getMedian(references) : 0;
  return rated.map(({ columns, confidence }) => {
    const isUncertain = confidence >= MIN_CONFIDENCE && confidence < CERTAIN_CONFIDENCE;
    const isThin = isUncertain && measureMinThickness(strip, columns) < minThickness;
    return createStroke(strip, columns, isThin ? multiplyOdds(confidence, THIN_FACTOR) : confidence);
  });
}

/** Finds the strokes that span the staff, from the left, and rates each as a barline. */
export function findStrokes(strip: Strip, outerSides: StaffSide[]): Stroke[] {
  if (strip.staff.lineCount === 5) return rateStrokes(strip, outerSides);
  return selectOneLineBarlines(strip, findStrokeCandidates(strip)).map((columns) =>
    createStroke(strip, columns, 1),
  );
}

/** Returns the page column of each barline that one staff shows clearly; of a double barline, the last stroke's. */
export function listClearBarlineXs(strip: Strip): number[] {
  return findStrokes(strip, [])
    .filter(({ confidence }) => confidence >= MIN_CLEAR_CONFIDENCE)
    .map(getCentre)
    .filter((x, index, xs) => (xs[index + 1] ?? Infinity) - x > 2 * strip.staff.space);
}

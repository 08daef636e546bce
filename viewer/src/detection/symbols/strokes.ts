import barlineWeights from '../classifiers/barlineWeights.json';
import { extractStrokeFeatures } from '../classifiers/features';
import { classifyFeatures, decodeNetwork } from '../classifiers/network';
import { getCentre, type Run } from '../series';
import { getPageX, type Strip } from './strip';
import { findStrokeCandidates } from './strokeCandidates';

const BARLINE_CLASS = 1;

const barlineNetwork = decodeNetwork(barlineWeights);

/** A vertical stroke that spans a staff. `start` and `end` are page columns. */
export interface Stroke extends Run {
  /** From 0 (certainly a stem or another symbol) to 1 (certainly a barline). */
  confidence: number;
}

/** Finds the strokes that span the staff, from the left, and rates each as a barline. */
export function findStrokes(strip: Strip): Stroke[] {
  return findStrokeCandidates(strip).map((columns) => {
    const features = extractStrokeFeatures(strip.image, Math.floor(getCentre(columns)));
    return {
      start: getPageX(strip, columns.start),
      end: getPageX(strip, columns.end),
      confidence: classifyFeatures(barlineNetwork, features)[BARLINE_CLASS] ?? 0,
    };
  });
}

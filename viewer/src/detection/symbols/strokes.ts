import barlineWeights from '../classifiers/barlineWeights.json';
import { extractStrokeFeatures } from '../classifiers/features';
import { classifyFeatures, decodeNetwork } from '../classifiers/network';
import { getCentre, type Run } from '../series';
import { selectOneLineBarlines } from './oneLineStrokes';
import { getPageX, type Strip } from './strip';
import { findStrokeCandidates } from './strokeCandidates';

const BARLINE_CLASS = 1;

const barlineNetwork = decodeNetwork(barlineWeights);

/** A vertical stroke that spans a staff. `start` and `end` are page columns. */
export interface Stroke extends Run {
  /** From 0 (certainly a stem or another symbol) to 1 (certainly a barline). */
  confidence: number;
}

function rateStroke({ image }: Strip, columns: Run): number {
  const features = extractStrokeFeatures(image, Math.floor(getCentre(columns)));
  return classifyFeatures(barlineNetwork, features)[BARLINE_CLASS] ?? 0;
}

/** Finds the strokes that span the staff, from the left, and rates each as a barline. */
export function findStrokes(strip: Strip): Stroke[] {
  const candidates = findStrokeCandidates(strip);
  const isOneLine = strip.staff.lineCount === 1;
  return (isOneLine ? selectOneLineBarlines(strip, candidates) : candidates).map((columns) => ({
    start: getPageX(strip, columns.start),
    end: getPageX(strip, columns.end),
    confidence: isOneLine ? 1 : rateStroke(strip, columns),
  }));
}

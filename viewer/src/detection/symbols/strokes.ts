import barlineWeights from '../classifiers/barlineWeights.json';
import { extractStrokeFeatures } from '../classifiers/features';
import { classifyFeatures, decodeNetwork } from '../classifiers/network';
import { getCentre, type Run } from '../series';
import { selectOneLineBarlines } from './oneLineStrokes';
import { getPageX, type Strip } from './strip';
import { findStrokeCandidates } from './strokeCandidates';
import { getShapeFactor, multiplyOdds, type StaffSide } from './strokeShape';

const BARLINE_CLASS = 1;

const barlineNetwork = decodeNetwork(barlineWeights);

/** A vertical stroke that spans a staff. `start` and `end` are page columns. */
export interface Stroke extends Run {
  /** From 0 (certainly a stem or another symbol) to 1 (certainly a barline). */
  confidence: number;
}

function rateStroke(strip: Strip, columns: Run, outerSides: StaffSide[]): number {
  const shapeFactor = getShapeFactor(strip, columns, outerSides);
  if (shapeFactor === 0) return 0;
  const features = extractStrokeFeatures(strip.image, Math.floor(getCentre(columns)));
  const probability = classifyFeatures(barlineNetwork, features)[BARLINE_CLASS] ?? 0;
  return multiplyOdds(probability, shapeFactor);
}

/** Finds the strokes that span the staff, from the left, and rates each as a barline. */
export function findStrokes(strip: Strip, outerSides: StaffSide[]): Stroke[] {
  const candidates = findStrokeCandidates(strip);
  const isOneLine = strip.staff.lineCount === 1;
  return (isOneLine ? selectOneLineBarlines(strip, candidates) : candidates).map((columns) => ({
    start: getPageX(strip, columns.start),
    end: getPageX(strip, columns.end),
    confidence: isOneLine ? 1 : rateStroke(strip, columns, outerSides),
  }));
}

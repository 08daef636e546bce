import type { PieceStructure } from '../schemas/cue';
import type { Roadmap } from '../schemas/roadmap';

export function getFirstMeasure(roadmap: Roadmap): number {
  return roadmap.pickupBeats ? 0 : 1;
}

/** Returns a piece's last measure from the measure counts of its set-up sheets; 0 when there are none. */
export function getLastMeasure(roadmap: Roadmap, measureCounts: readonly number[]): number {
  return Math.max(0, ...measureCounts.map((count) => count - 1 + getFirstMeasure(roadmap)));
}

export function listMeasures({ roadmap, lastMeasure }: PieceStructure): number[] {
  const firstMeasure = getFirstMeasure(roadmap);
  return Array.from({ length: lastMeasure - firstMeasure + 1 }, (_, index) => firstMeasure + index);
}

/** Returns the sign with the highest measure at or before `measure`; of equals, the later in the list. */
export function findSignInEffect<Item extends { measure: number }>(
  signs: readonly Item[] | undefined,
  measure: number,
): Item | undefined {
  let latest: Item | undefined;
  for (const sign of signs ?? []) {
    if (sign.measure <= measure && sign.measure >= (latest?.measure ?? -Infinity)) latest = sign;
  }
  return latest;
}

export function getPrintedNumber(roadmap: Roadmap, measure: number): number {
  const numbering = findSignInEffect(roadmap.numbering, measure);
  return numbering ? numbering.printed + measure - numbering.measure : measure;
}

/** Of several measures with `printedNumber`, returns the one numbered in sequence with `currentMeasure`, else the first. */
export function findMeasureByPrintedNumber(
  piece: PieceStructure,
  printedNumber: number,
  currentMeasure: number,
): number | undefined {
  const { roadmap } = piece;
  const matches = listMeasures(piece).filter(
    (measure) => getPrintedNumber(roadmap, measure) === printedNumber,
  );
  const measureInSequence = currentMeasure + printedNumber - getPrintedNumber(roadmap, currentMeasure);
  return matches.includes(measureInSequence) ? measureInSequence : matches[0];
}

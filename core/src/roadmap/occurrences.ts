import { getItem } from '../numbers';
import type { MeasureOccurrence, MeasureRange } from '../schemas/cue';

export interface IndexRange {
  fromIndex: number;
  toIndex: number;
}

/** Lists the indexes at which `measure` occurs in a played order. */
export function listOccurrenceIndexes(order: readonly number[], measure: number): number[] {
  return order.flatMap((playedMeasure, index) => (playedMeasure === measure ? [index] : []));
}

/** Returns the index of an occurrence, or of the measure's last occurrence if it has fewer passes. */
export function findOccurrenceIndex(
  order: readonly number[],
  occurrence: MeasureOccurrence,
): number | undefined {
  const indexes = listOccurrenceIndexes(order, occurrence.measure);
  return indexes[occurrence.pass - 1] ?? indexes.at(-1);
}

export function getOccurrence(order: readonly number[], index: number): MeasureOccurrence {
  const measure = getItem(order, index);
  return { measure, pass: listOccurrenceIndexes(order, measure).indexOf(index) + 1 };
}

/**
 * Resolves a loop to indexes in the played order: the first span from `loop.from` to `loop.to` that
 * ends at or after `startIndex`, else the last one. A span contains each of its end measures once.
 */
export function findLoopRange(
  order: readonly number[],
  loop: MeasureRange,
  startIndex: number,
): IndexRange | undefined {
  let range: IndexRange | undefined;
  let fromIndex: number | undefined;
  for (const [index, measure] of order.entries()) {
    if (measure === loop.from) fromIndex = index;
    if (measure !== loop.to || fromIndex === undefined) continue;
    range = { fromIndex, toIndex: index };
    fromIndex = undefined;
    if (index >= startIndex) break;
  }
  return range;
}

/** Compresses a played order into its ranges of consecutive measures. */
export function listPlayedRanges(order: readonly number[]): MeasureRange[] {
  const ranges: MeasureRange[] = [];
  for (const measure of order) {
    const range = ranges.at(-1);
    if (range?.to === measure - 1) range.to = measure;
    else ranges.push({ from: measure, to: measure });
  }
  return ranges;
}

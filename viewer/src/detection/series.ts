import { getItem, sum } from '@tactus/core';

/** A range of indexes; `end` is exclusive. */
export interface Run {
  start: number;
  end: number;
}

export function getLength(run: Run): number {
  return run.end - run.start;
}

export function getCentre(run: Run): number {
  return (run.start + run.end) / 2;
}

/** Returns the maximal runs of indexes in `range` that satisfy `predicate`, bridging gaps up to `maxGap`. */
export function findRuns(range: Run, predicate: (index: number) => boolean, maxGap = 0): Run[] {
  const runs: Run[] = [];
  let current: Run | undefined;
  for (let index = Math.round(range.start); index < range.end; index++) {
    if (!predicate(index)) continue;
    if (current && index - current.end <= maxGap) current.end = index + 1;
    else runs.push((current = { start: index, end: index + 1 }));
  }
  return runs;
}

/** Returns the share of the indexes in `range` that satisfy `predicate`; 0 for an empty range. */
export function getShare(range: Run, predicate: (index: number) => boolean): number {
  const start = Math.round(range.start);
  const end = Math.round(range.end);
  let matchCount = 0;
  for (let index = start; index < end; index++) if (predicate(index)) matchCount++;
  return matchCount / Math.max(1, end - start);
}

/** Returns the arithmetic mean; 0 for an empty list. */
export function getMean(values: readonly number[]): number {
  return sum(values) / Math.max(1, values.length);
}

/** Returns each value minus its predecessor. */
export function listDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - getItem(values, index));
}

/** Returns the first item with the highest score. */
export function findBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Splits `items` into consecutive groups, continuing a group while `isJoined` holds for two neighbours. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  isJoined: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous !== undefined && isJoined(previous, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Tells whether `getShare(range, predicate)` reaches `minShare`, stopping as soon as it cannot. */
export function hasShare(range: Run, predicate: (index: number) => boolean, minShare: number): boolean {
  const start = Math.round(range.start);
  const end = Math.round(range.end);
  let possibleCount = end - start;
  const minCount = minShare * Math.max(1, possibleCount);
  for (let index = start; index < end && possibleCount >= minCount; index++)
    if (!predicate(index)) possibleCount--;
  return possibleCount >= minCount;
}

import { getItem, getNextIndex, locateMeasure, type BarTable, type Playback } from '@tactus/core';

import type { Scene, SceneRow } from './geometry';

/** Enough measures to leave any row, a long rest included. */
const MAX_LOOKAHEAD_MEASURES = 256;

/** Where the read line goes when it leaves its row or jumps inside it. */
export interface Destination {
  measure: number;
  barIndex: number;
  measuresAhead: number;
}

export function getBarRow(scene: Scene, barIndex: number): SceneRow {
  return getItem(scene.rows, getItem(scene.rowIndexes, barIndex));
}

export function findDestination(
  scene: Scene,
  table: BarTable,
  playback: Playback,
  currentIndex: number,
): Destination | undefined {
  const { order } = playback.timeline;
  const currentRow = getBarRow(scene, locateMeasure(table, getItem(order, currentIndex), 0).barIndex);
  let index = currentIndex;
  for (let measuresAhead = 1; measuresAhead <= MAX_LOOKAHEAD_MEASURES; measuresAhead += 1) {
    const nextIndex = getNextIndex(playback, index);
    if (nextIndex === null) return undefined;
    const measure = getItem(order, nextIndex);
    const { barIndex } = locateMeasure(table, measure, 0);
    const isJump = measure !== getItem(order, index) + 1;
    if (isJump || getBarRow(scene, barIndex) !== currentRow) return { measure, barIndex, measuresAhead };
    index = nextIndex;
  }
  return undefined;
}

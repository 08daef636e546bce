import { getItem } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { groupAdjacent } from '../series';
import { hasRepeatSign } from './repeatSigns';
import type { Strip } from './strip';
import type { Stroke } from './strokes';
import { findSystemStrokes } from './systemStrokes';

/** A single, double or repeat barline of a system. `start` and `end` are page columns. */
export interface Barline extends Stroke {
  isDouble: boolean;
  opensRepeat: boolean;
  closesRepeat: boolean;
}

/** A candidate counts as a barline from this confidence. */
export const ACCEPTED_CONFIDENCE = 0.5;

/** In staff spaces. */
const MAX_DOUBLE_BARLINE_GAP = 1.4;

/** Merges the strokes of a double barline, leaving out weaker neighbours such as a stem or an accidental. */
function mergeStrokes(strips: Strip[], group: Stroke[]): Barline {
  const confidence = Math.max(...group.map((stroke) => stroke.confidence));
  const strokes = group.filter((stroke) => stroke.confidence >= Math.min(confidence, ACCEPTED_CONFIDENCE));
  const start = Math.min(...strokes.map((stroke) => stroke.start));
  const end = Math.max(...strokes.map((stroke) => stroke.end));
  const isDouble = end - start > getItem(strips, 0).staff.space / 2;
  return {
    start,
    end,
    confidence,
    isDouble,
    // The crossbars of a natural pass for repeat dots, so a single thin barline has none.
    opensRepeat: isDouble && hasRepeatSign(strips, end, 1),
    closesRepeat: isDouble && hasRepeatSign(strips, start, -1),
  };
}

/** Returns the barline candidates of the system whose staves are `strips`, from the left. */
export function findBarlines(page: Bitmap, strips: Strip[]): Barline[] {
  const { space } = getItem(strips, 0).staff;
  const strokes = findSystemStrokes(page, strips);
  return groupAdjacent(
    strokes,
    (left, right) => right.start - left.end <= MAX_DOUBLE_BARLINE_GAP * space,
  ).map((group) => mergeStrokes(strips, group));
}

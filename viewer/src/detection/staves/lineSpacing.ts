import { getMedian } from '@tactus/core';

import { findBest, listDifferences } from '../series';

export const MIN_SPACE_PX = 4.5;

/** Rows of text are as faint as a worn staff, but farther apart. */
export const MAX_WORN_SPACE_PX = 22;

// In staff spaces, between two lines of one staff.
const MAX_GAP = 4;
const GAP_TOLERANCE = 0.1;

const MIN_MATCHING_GAP_COUNT = 4;

/** Returns the staff space implied by each of `gaps` that is an integer multiple of `space`. */
function listImpliedSpaces(gaps: number[], space: number): number[] {
  return gaps.flatMap((gap) => {
    const multiple = Math.round(gap / space);
    const isMatch = multiple >= 1 && multiple <= MAX_GAP && Math.abs(gap / space - multiple) <= GAP_TOLERANCE;
    return isMatch ? [gap / multiple] : [];
  });
}

/** Estimates the staff space from the gaps between the sorted `lineYs`; null if too few gaps agree. */
export function estimateStaffSpace(lineYs: number[]): number | null {
  const gaps = listDifferences(lineYs);
  const estimates = gaps
    .filter((gap) => gap >= MIN_SPACE_PX && gap <= MAX_WORN_SPACE_PX)
    .map((gap) => listImpliedSpaces(gaps, gap));
  const spaces = findBest(estimates, ({ length }) => length) ?? [];
  return spaces.length >= MIN_MATCHING_GAP_COUNT ? getMedian(spaces) : null;
}

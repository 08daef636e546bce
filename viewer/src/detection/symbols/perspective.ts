import { getItem } from '@tactus/core';

import { getMean } from '../series';
import { getCentreY, getStaffLength } from '../staves/staff';
import type { Strip } from './strip';
import { listClearBarlineXs } from './strokes';

/** With fewer pairs of strokes, a wrong pair would distort the mean. */
const MIN_PAIR_COUNT = 6;

/** A barline between two staves: its page column, and its slope in columns per row. */
interface BarlinePair {
  x: number;
  slope: number;
}

/** Pairs the clear barlines of two adjacent staves that are within a staff space of each other. */
export function pairBarlines(upper: Strip, lower: Strip): BarlinePair[] {
  const distance = getCentreY(lower.staff) - getCentreY(upper.staff);
  const lowerXs = listClearBarlineXs(lower);
  return listClearBarlineXs(upper).flatMap((x) =>
    lowerXs
      .filter((lowerX) => Math.abs(lowerX - x) <= upper.staff.space)
      .map((lowerX) => ({ x, slope: (lowerX - x) / distance })),
  );
}

function getMeanPair(pairs: BarlinePair[]): BarlinePair {
  return { x: getMean(pairs.map(({ x }) => x)), slope: getMean(pairs.map(({ slope }) => slope)) };
}

/**
 * Maps each strip of a system to the page columns at the system's middle row. Barlines that lean or converge,
 * as in a photograph, then have one column in all staves.
 */
export function correctPerspective(strips: Strip[]): Strip[] {
  const pairs = strips
    .slice(1)
    .flatMap((lower, index) => pairBarlines(getItem(strips, index), lower))
    .sort((first, second) => first.x - second.x);
  if (pairs.length < MIN_PAIR_COUNT) return strips;
  const topStaff = getItem(strips, 0).staff;
  const left = getMeanPair(pairs.slice(0, pairs.length / 2));
  const right = getMeanPair(pairs.slice(pairs.length / 2));
  const convergence = (right.slope - left.slope) / Math.max(right.x - left.x, getStaffLength(topStaff) / 4);
  const middleY = (getCentreY(topStaff) + getCentreY(getItem(strips, strips.length - 1).staff)) / 2;
  return strips.map((strip) => {
    const { staff } = strip;
    const distance = middleY - getCentreY(staff);
    const leftSlope = left.slope + convergence * (staff.left - left.x);
    const space = staff.space * (1 + convergence * distance);
    return { ...strip, projection: { left: staff.left + leftSlope * distance, space } };
  });
}

import { getItem } from '@tactus/core';

import { findBest, getMean } from '../series';
import { MIN_LINE_STRENGTH, sampleProfile, type RidgeProfile } from './profiles';
import { getLineOffsets, type Staff } from './staff';
import type { Seed } from './tracking';

const MAX_DEVIATION_PX = 24;
const STEPS_PX = [0, -1, 1, -2, 2, -3, 3];

/** The ridge strength that a step of one pixel between two bands costs. */
const STEP_COST = MIN_LINE_STRENGTH / 2;

/** The lines of a known staff are stronger evidence than a lone line, so its path bends more readily. */
const FIT_WEIGHT = 2;

/** The last point of the best path to one row of a band. */
interface PathNode {
  y: number;
  score: number;
  previous?: PathNode;
}

/**
 * Follows one line from `seed` to the right edge, and returns y by band. Notes and rests hide a single line for
 * several bands, so this is a Viterbi search for the path with the most ridge strength in total.
 */
export function trackSingleLine(profiles: RidgeProfile[], seed: Seed): number[] {
  let nodes = Array.from({ length: 2 * MAX_DEVIATION_PX + 1 }, (_, row): PathNode => ({
    y: seed.y + row - MAX_DEVIATION_PX,
    score: row === MAX_DEVIATION_PX ? 0 : -Infinity,
  }));
  for (const profile of profiles.slice(seed.band + 1)) {
    nodes = nodes.map(({ y }, row, previousNodes) => {
      const getScore = (step: number) =>
        (previousNodes[row + step]?.score ?? -Infinity) - STEP_COST * step ** 2;
      const step = STEPS_PX.reduce((best, candidate) =>
        getScore(candidate) > getScore(best) ? candidate : best,
      );
      return { y, score: getScore(step) + sampleProfile(profile, y), previous: previousNodes[row + step] };
    });
  }
  const path = profiles.map(() => seed.y);
  let band = profiles.length;
  for (let node = findBest(nodes, ({ score }) => score); node; node = node.previous) path[--band] = node.y;
  return path.map((_, index) => getMean(path.slice(Math.max(0, index - 1), index + 2)));
}

/** Returns a profile of the rows around `y` that has one ridge, where all the lines of `staff` fit. */
function combineLines(profile: RidgeProfile, y: number, staff: Staff): RidgeProfile {
  const lineOffsets = getLineOffsets(staff);
  return new Float32Array(2 * MAX_DEVIATION_PX + 1).map((_, row) => {
    let total = 0;
    for (const offset of lineOffsets)
      total += Math.sqrt(sampleProfile(profile, y + row - MAX_DEVIATION_PX + offset * staff.space));
    return FIT_WEIGHT * (total / lineOffsets.length) ** 2;
  });
}

/** Corrects the approximate path of `staff` by its lines, outwards from the band in which they fit best. */
export function fitPathToLines(profiles: RidgeProfile[], staff: Staff): number[] {
  const { path } = staff;
  const fits = profiles.map((profile, band) => combineLines(profile, getItem(path, band), staff));
  const pathFits = fits.map((fit) => sampleProfile(fit, MAX_DEVIATION_PX));
  const bestBand = pathFits.indexOf(Math.max(...pathFits));
  const seed = { band: 0, y: MAX_DEVIATION_PX };
  const leftRows = trackSingleLine(fits.slice(0, bestBand + 1).reverse(), seed).reverse();
  const rightRows = trackSingleLine(fits.slice(bestBand), seed).slice(1);
  return [...leftRows, ...rightRows].map((row, band) => getItem(path, band) + row - MAX_DEVIATION_PX);
}

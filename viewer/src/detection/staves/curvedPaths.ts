import { getItem } from '@tactus/core';

import { sampleProfile, type RidgeProfile } from './profiles';
import { MAX_DEVIATION_PX, trackSingleLine } from './singleLine';
import { FIVE_LINE_OFFSETS } from './staff';

/** A path that rises and falls by less is level, and needs no correction. */
const MIN_CURVE_HEIGHT_PX = 4;

/** Five lines are stronger evidence than one, so the path bends more readily. */
const FIT_WEIGHT = 2;

/** Returns a profile of the rows around `y` that has one ridge, where all five lines fit. */
function combineLines(profile: RidgeProfile, y: number, space: number): RidgeProfile {
  return new Float32Array(2 * MAX_DEVIATION_PX + 1).map((_, row) => {
    let total = 0;
    for (const offset of FIVE_LINE_OFFSETS)
      total += Math.sqrt(sampleProfile(profile, y + row - MAX_DEVIATION_PX + offset * space));
    return FIT_WEIGHT * (total / FIVE_LINE_OFFSETS.length) ** 2;
  });
}

/**
 * Corrects the `path` of a curved staff, which band-by-band tracking loses wherever notes hide faint lines.
 * Returns `path` itself if it is right within a pixel.
 */
export function refineCurvedPath(profiles: RidgeProfile[], path: number[], space: number): number[] {
  if (Math.max(...path) - Math.min(...path) < MIN_CURVE_HEIGHT_PX) return path;
  const fits = profiles.map((profile, band) => combineLines(profile, getItem(path, band), space));
  const pathFits = fits.map((fit) => sampleProfile(fit, MAX_DEVIATION_PX));
  const bestBand = pathFits.indexOf(Math.max(...pathFits));
  const seed = { band: 0, y: MAX_DEVIATION_PX };
  const leftRows = trackSingleLine(fits.slice(0, bestBand + 1).reverse(), seed).reverse();
  const rightRows = trackSingleLine(fits.slice(bestBand), seed).slice(1);
  const corrections = [...leftRows, ...rightRows].map((row) => row - MAX_DEVIATION_PX);
  if (corrections.every((correction) => Math.abs(correction) <= 1)) return path;
  return path.map((y, band) => y + getItem(corrections, band));
}

import { getItem, getMedian, sum } from '@tactus/core';

import { findBest } from '../series';
import { MIN_LINE_STRENGTH, sampleProfile, type RidgeProfile } from './profiles';
import { FIVE_LINE_OFFSETS } from './staff';

const STEP_OFFSETS_PX = [0, -0.5, 0.5, -1, 1];
const SLOPE_SMOOTHING = 0.3;
const SMOOTHING_RADIUS_BANDS = 2;

/** Following known lines takes less evidence than finding them. */
const MIN_TRACKED_STRENGTH = MIN_LINE_STRENGTH / 2;

const SURVIVING_LINE_COUNT = 2;

/** Notes pull a path off faint lines, so a curved path must fit this many times as well as a level one. */
const MIN_CURVE_GAIN = 1.15;

/** A position at which a staff was seen. */
export interface Seed {
  band: number;
  y: number;
}

/** Returns the y near `y` at which the lines fit `profile` best, or null where most lines are hidden. */
function fitLines(profile: RidgeProfile, y: number, lineOffsets: number[]): number | null {
  const getStrengths = (shift: number) =>
    lineOffsets.map((offset) => sampleProfile(profile, y + shift + offset));
  // Square roots keep one strong ridge, such as a beam, from outweighing the other lines.
  const getFit = (shift: number) =>
    lineOffsets.reduce((total, offset) => total + Math.sqrt(sampleProfile(profile, y + shift + offset)), 0);
  const shift = findBest(STEP_OFFSETS_PX, getFit) ?? 0;
  return getMedian(getStrengths(shift)) >= MIN_TRACKED_STRENGTH ? y + shift : null;
}

/** Follows parallel lines, `lineOffsets` pixels from `seed`, to both edges of the page. Returns y by band. */
export function trackPath(profiles: RidgeProfile[], seed: Seed, lineOffsets: number[]): number[] {
  const path = profiles.map(() => seed.y);
  for (const direction of [-1, 1]) {
    let slope = 0;
    for (let band = seed.band + direction; band >= 0 && band < profiles.length; band += direction) {
      const previousY = getItem(path, band - direction);
      const y = fitLines(getItem(profiles, band), previousY + slope, lineOffsets) ?? previousY;
      slope += SLOPE_SMOOTHING * (y - previousY - slope);
      path[band] = y;
    }
  }
  return path.map((_, band) =>
    getMedian(path.slice(Math.max(0, band - SMOOTHING_RADIUS_BANDS), band + SMOOTHING_RADIUS_BANDS + 1)),
  );
}

/** Returns the path of a worn staff whose middle line is near `y`: along its surviving lines, or else level. */
export function trackWornStaff(profiles: RidgeProfile[], y: number, space: number): number[] {
  const levelPath = profiles.map(() => y);
  const measureLine = (path: number[], offset: number) =>
    sum(profiles.map((profile, band) => sampleProfile(profile, getItem(path, band) + offset)));
  const lineOffsets = FIVE_LINE_OFFSETS.map((offset) => offset * space)
    .sort((first, second) => measureLine(levelPath, second) - measureLine(levelPath, first))
    .slice(0, SURVIVING_LINE_COUNT);
  const bandFits = profiles.map((profile) =>
    Math.min(...lineOffsets.map((offset) => sampleProfile(profile, y + offset))),
  );
  const curvedPath = trackPath(profiles, { band: bandFits.indexOf(Math.max(...bandFits)), y }, lineOffsets);
  const measurePath = (path: number[]) => sum(lineOffsets.map((offset) => measureLine(path, offset)));
  return measurePath(curvedPath) > MIN_CURVE_GAIN * measurePath(levelPath) ? curvedPath : levelPath;
}

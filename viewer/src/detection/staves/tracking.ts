import { getItem, getMedian } from '@tactus/core';

import { findBest } from '../series';
import { MIN_LINE_STRENGTH, sampleProfile, type RidgeProfile } from './profiles';

const STEP_OFFSETS_PX = [0, -0.5, 0.5, -1, 1];
const SLOPE_SMOOTHING = 0.3;
const SMOOTHING_RADIUS_BANDS = 2;

/** Following known lines takes less evidence than finding them. */
const MIN_TRACKED_STRENGTH = MIN_LINE_STRENGTH / 2;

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

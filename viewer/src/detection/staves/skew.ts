import { getItem } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { computeRidgeProfiles, type RidgeProfile } from './profiles';

const BAND_WIDTH_PX = 16;

/** About 10 degrees. */
const MAX_SLOPE = 0.18;

/** Distances in bands at which profiles are compared. Each refines the slope from the one before. */
const BAND_DISTANCES = [3, 12, 36];

/** Staff tracking absorbs a smaller slope, which saves resampling the page. */
const MIN_SLOPE = 0.002;

export interface SkewEstimate {
  /** The clockwise angle of the staff lines, in radians. */
  angle: number;
  /** The amount of long, thin lines at that angle; comparable between rotations of one page. */
  strength: number;
}

function correlateProfiles(profiles: RidgeProfile[], bandDistance: number, shift: number): number {
  let total = 0;
  for (let band = 0; band + bandDistance < profiles.length; band += 2) {
    const left = getItem(profiles, band);
    const right = getItem(profiles, band + bandDistance);
    const end = Math.min(left.length, left.length - shift);
    for (let y = Math.max(0, -shift); y < end; y++) total += (left[y] ?? 0) * (right[y + shift] ?? 0);
  }
  return total;
}

/** Finds the slope at which thin horizontal lines continue from one band of the page to another. */
export function estimateSkew(bitmap: Bitmap): SkewEstimate {
  const profiles = computeRidgeProfiles(bitmap, BAND_WIDTH_PX);
  let slope = 0;
  let tolerance = MAX_SLOPE;
  let strength = 0;
  for (const bandDistance of BAND_DISTANCES) {
    const distancePx = bandDistance * BAND_WIDTH_PX;
    const lastShift = Math.round((slope + tolerance) * distancePx);
    // A staff shorter than the distance leaves only noise to correlate, which must not move the estimate.
    let bestCorrelation = strength / 20;
    for (let shift = Math.round((slope - tolerance) * distancePx); shift <= lastShift; shift++) {
      const correlation = correlateProfiles(profiles, bandDistance, shift);
      if (correlation <= bestCorrelation) continue;
      bestCorrelation = correlation;
      slope = shift / distancePx;
    }
    strength += bestCorrelation;
    tolerance = 1 / distancePx;
  }
  return { angle: Math.abs(slope) < MIN_SLOPE ? 0 : Math.atan(slope), strength };
}

import { getItem } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { computeRidgeProfiles, findPeaks, MIN_LINE_STRENGTH, type RidgeProfile } from './profiles';

const BAND_WIDTH_PX = 16;

/** About 10 degrees. */
const MAX_SLOPE = 0.18;

/** Distances in bands at which profiles are compared. Each refines the slope from the one before, so that no search spans a staff space. */
const BAND_DISTANCES = [1, 3, 12, 36];

const MIN_CORRELATION_RATIO = 0.1;

/** Staff tracking absorbs a smaller slope, which saves resampling the page. */
const MIN_SLOPE = 0.002;

export interface SkewEstimate {
  /** The clockwise angle of the staff lines, in radians. */
  angle: number;
  /** The amount of long, thin lines at that angle; comparable between rotations of one page. */
  strength: number;
}

interface Band {
  profile: RidgeProfile;
  lineRows: number[];
}

function correlateBands(bands: Band[], bandDistance: number, shift: number): number {
  let total = 0;
  for (let index = 0; index + bandDistance < bands.length; index++) {
    const left = getItem(bands, index);
    const right = getItem(bands, index + bandDistance);
    for (const y of left.lineRows) {
      if (y + shift < 0 || y + shift >= right.profile.length) continue;
      total += (left.profile[y] ?? 0) * (right.profile[y + shift] ?? 0);
    }
  }
  return total;
}

/** Finds the slope at which thin horizontal lines continue from one band of the page to another. `isTurned` measures the page after a quarter turn. */
export function estimateSkew(bitmap: Bitmap, isTurned = false): SkewEstimate {
  const bands = computeRidgeProfiles(bitmap, { bandWidth: BAND_WIDTH_PX, sampleStep: 4, isTurned }).map(
    (profile) => ({
      profile,
      lineRows: findPeaks(profile, MIN_LINE_STRENGTH).map(Math.round),
    }),
  );
  let slope = 0;
  let tolerance = MAX_SLOPE;
  let strength = 0;
  let bestCorrelation = 0;
  for (const bandDistance of BAND_DISTANCES) {
    const distancePx = bandDistance * BAND_WIDTH_PX;
    const lastShift = Math.round((slope + tolerance) * distancePx);
    // A staff shorter than the distance leaves only noise to correlate, which must not move the estimate.
    bestCorrelation *= MIN_CORRELATION_RATIO;
    for (let shift = Math.round((slope - tolerance) * distancePx); shift <= lastShift; shift++) {
      const correlation = correlateBands(bands, bandDistance, shift);
      if (correlation <= bestCorrelation) continue;
      bestCorrelation = correlation;
      slope = shift / distancePx;
    }
    strength += bestCorrelation * Math.sqrt(bandDistance);
    tolerance = 1 / distancePx;
  }
  return { angle: Math.abs(slope) < MIN_SLOPE ? 0 : Math.atan(slope), strength };
}

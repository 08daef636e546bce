import type { Bitmap } from '../image/bitmap';

/** A staff line is thinner than twice this, and the next line is farther away. */
const RIDGE_RADIUS_PX = 3;

/** The ridge strength below which a row holds no line. */
export const MIN_LINE_STRENGTH = 20;

/** For each row of a vertical band of the page, how strongly a thin horizontal line shows there (0 to 255). */
export type RidgeProfile = Float32Array;

/** Converts the mean ink of each row to its excess over the rows `RIDGE_RADIUS_PX` above and below. */
function filterRidges(means: Float32Array): RidgeProfile {
  const profile = new Float32Array(means.length);
  for (let y = RIDGE_RADIUS_PX; y < means.length - RIDGE_RADIUS_PX; y++) {
    const mean = means[y] ?? 0;
    if (mean === 0) continue;
    profile[y] = Math.max(
      0,
      mean - Math.max(means[y - RIDGE_RADIUS_PX] ?? 0, means[y + RIDGE_RADIUS_PX] ?? 0),
    );
  }
  return profile;
}

interface BandOptions {
  bandWidth: number;
  /** Only every `sampleStep`-th column of a band is read. */
  sampleStep: number;
  /** Reads the bitmap as if it were rotated 90 degrees clockwise, which saves copying it. */
  isTurned?: boolean;
}

/** Splits the bitmap into vertical bands and returns the profile of each. */
export function computeRidgeProfiles(
  { width, height, data }: Bitmap,
  { bandWidth, sampleStep, isTurned }: BandOptions,
): RidgeProfile[] {
  const [origin, strideX, strideY] = isTurned ? [(height - 1) * width, -width, 1] : [0, 1, width];
  const sampleCount = bandWidth / sampleStep;
  const means = new Float32Array(isTurned ? width : height);
  const profiles: RidgeProfile[] = [];
  for (let left = 0; left + bandWidth <= (isTurned ? height : width); left += bandWidth) {
    for (let y = 0; y < means.length; y++) {
      let index = origin + left * strideX + y * strideY;
      let total = 0;
      for (let sample = 0; sample < sampleCount; sample++, index += sampleStep * strideX)
        total += data[index] ?? 0;
      means[y] = total / sampleCount;
    }
    profiles.push(filterRidges(means));
  }
  return profiles;
}

/** Returns the linearly interpolated strength at a fractional row. */
export function sampleProfile(profile: RidgeProfile, y: number): number {
  if (y < 0 || y >= profile.length - 1) return 0;
  const row = Math.floor(y);
  return (profile[row] ?? 0) * (row + 1 - y) + (profile[row + 1] ?? 0) * (y - row);
}

/** Returns the centroid row of each local maximum that reaches `minStrength`, from the top. */
export function findPeaks(profile: RidgeProfile, minStrength: number): number[] {
  const peaks: number[] = [];
  for (let y = RIDGE_RADIUS_PX; y < profile.length - RIDGE_RADIUS_PX; y++) {
    const strength = profile[y] ?? 0;
    if (strength < minStrength || strength <= (profile[y - 1] ?? 0) || strength < (profile[y + 1] ?? 0))
      continue;
    let total = 0;
    let moment = 0;
    for (let row = y - RIDGE_RADIUS_PX + 1; row < y + RIDGE_RADIUS_PX; row++) {
      total += profile[row] ?? 0;
      moment += row * (profile[row] ?? 0);
    }
    peaks.push(moment / total);
  }
  return peaks;
}

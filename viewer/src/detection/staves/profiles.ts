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
  const profileLength = isTurned ? width : height;
  const bandCount = Math.ceil((isTurned ? height : width) / bandWidth);
  const means = new Float32Array(bandCount * profileLength);
  const weight = sampleStep / bandWidth;
  const stepX = isTurned ? 1 : sampleStep;
  for (let y = 0; y < height; y += isTurned ? sampleStep : 1) {
    const rowStart = y * width;
    for (let x = 0; x < width; x += stepX) {
      const ink = data[rowStart + x] ?? 0;
      if (ink === 0) continue;
      const band = ((isTurned ? height - 1 - y : x) / bandWidth) | 0;
      const index = band * profileLength + (isTurned ? x : y);
      means[index] = (means[index] ?? 0) + ink * weight;
    }
  }
  return Array.from({ length: bandCount }, (_, band) =>
    filterRidges(means.subarray(band * profileLength, (band + 1) * profileLength)),
  );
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

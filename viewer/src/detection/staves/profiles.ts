import type { Bitmap } from '../image/bitmap';

/** A staff line is thinner than twice this, and the next line is farther away. */
const RIDGE_RADIUS_PX = 3;

/** The ridge strength below which a row holds no line. */
export const MIN_LINE_STRENGTH = 20;

/** For each row of a vertical band of the page, how strongly a thin horizontal line shows there (0 to 255). */
export type RidgeProfile = Float32Array;

/** Splits the bitmap into vertical bands `bandWidth` pixels wide and returns the profile of each. */
export function computeRidgeProfiles({ width, height, data }: Bitmap, bandWidth: number): RidgeProfile[] {
  const bandCount = Math.floor(width / bandWidth);
  const means = new Float32Array(bandCount * height);
  for (let y = 0; y < height; y++) {
    for (let band = 0; band < bandCount; band++) {
      const start = y * width + band * bandWidth;
      let total = 0;
      for (let index = start; index < start + bandWidth; index += 2) total += data[index] ?? 0;
      means[band * height + y] = (2 * total) / bandWidth;
    }
  }
  return Array.from({ length: bandCount }, (_, band) => {
    const profile = new Float32Array(height);
    for (let y = RIDGE_RADIUS_PX; y < height - RIDGE_RADIUS_PX; y++) {
      const index = band * height + y;
      const surround = ((means[index - RIDGE_RADIUS_PX] ?? 0) + (means[index + RIDGE_RADIUS_PX] ?? 0)) / 2;
      profile[y] = Math.max(0, (means[index] ?? 0) - surround);
    }
    return profile;
  });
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

import { clamp, getItem } from '@tactus/core';

import type { Bitmap } from './image/bitmap';
import { findBest, findRuns, getLength, getMean } from './series';
import { computeRidgeProfiles } from './staves/profiles';

const BAND_WIDTH_PX = 16;

/** Where the gutter of an open book can be, as fractions of the width. */
const GUTTER_RANGE = { start: 0.4, end: 0.6 };

/** The strength of the lines across a gutter, such as the paper's edges, relative to the pages' mean. */
const MAX_GUTTER_STRENGTH_SHARE = 0.08;

/** Returns the strength of the thin horizontal lines that continue from each vertical band into the next. */
function measureLineStrengths(page: Bitmap): number[] {
  const profiles = computeRidgeProfiles(page, { bandWidth: BAND_WIDTH_PX, sampleStep: 4 });
  return profiles.map((profile, band) => {
    const nextProfile = profiles[band + 1] ?? profile;
    return profile.reduce((total, strength, y) => total + Math.min(strength, nextProfile[y] ?? 0), 0);
  });
}

/** Returns the column between the two pages of an open book, or null if the deskewed `page` is a single page. */
export function findGutter(page: Bitmap): number | null {
  if (page.width <= page.height) return null;
  const strengths = measureLineStrengths(page);
  const bands = { start: GUTTER_RANGE.start * strengths.length, end: GUTTER_RANGE.end * strengths.length };
  const sides = [strengths.slice(0, bands.start), strengths.slice(bands.end)];
  const maxStrength = MAX_GUTTER_STRENGTH_SHARE * getMean(sides.flat());
  const gaps = findRuns(bands, (band) => getItem(strengths, band) < maxStrength);
  const gutter = findBest(gaps, getLength);
  if (!gutter) return null;
  // The gap takes in a nearly empty page, so its centre can be on a staff.
  const margin = getLength(gutter) / 4;
  return clamp(strengths.length / 2, gutter.start + margin, gutter.end - margin) * BAND_WIDTH_PX;
}

/** Returns two copies of `ink`, each blank on one side of the line that passes `gutterX` at `skewAngle`. */
export function splitAtGutter(ink: Bitmap, gutterX: number, skewAngle: number): Bitmap[] {
  const { width, height } = ink;
  const leftPage = { ...ink, data: ink.data.slice() };
  const rightPage = { ...ink, data: ink.data.slice() };
  for (let y = 0; y < height; y++) {
    const gutterIndex = y * width + Math.round(gutterX - (y - height / 2) * Math.tan(skewAngle));
    leftPage.data.fill(0, gutterIndex, (y + 1) * width);
    rightPage.data.fill(0, y * width, gutterIndex);
  }
  return [leftPage, rightPage];
}

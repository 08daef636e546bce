import { getItem, getMedian } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { getLength, getShare } from '../series';
import { findStaffExtent, hasLineInk } from './extent';
import { fitPathToLines } from './pathFitting';
import { findPeaks, MIN_LINE_STRENGTH, sampleProfile, type RidgeProfile } from './profiles';
import { FIVE_LINE_OFFSETS, getPathY, getStaffLength, overlapsStaff, type Staff } from './staff';
import { trackPath, type Seed } from './tracking';

const MIN_SPACE_PX = 4.5;
const MAX_SPACE_PX = 60;

/** Rows of text are as faint as a worn staff, but farther apart. */
const MAX_WORN_SPACE_PX = 22;
const MIN_WORN_LINE_STRENGTH = 5;

/** How far a line may be from its evenly spaced position, in staff spaces. */
const SPACING_TOLERANCE = 0.14;
const MIN_SEED_COUNT = 3;

const SCORING_STEP_PX = 7;

/** A track is clear if its weakest line is at least this share of its strongest. */
const MIN_CLEAR_LINE_SHARE = 0.6;

/** Breaks a tie in favour of the track that more bands agree with. */
const SEED_SCORE = 0.001;

/** A path that rises and falls by less is level. */
const MIN_CURVE_HEIGHT_PX = 4;

/** Bounds the work on a page of hatching or noise. */
const MAX_TRACK_COUNT = 400;

interface StaffSeed extends Seed {
  space: number;
}

interface Track {
  path: number[];
  spaces: number[];
}

/** Finds each set of five evenly spaced lines in one band. */
function findSeeds(profile: RidgeProfile, band: number, minStrength: number): StaffSeed[] {
  const peaks = findPeaks(profile, minStrength);
  const seeds: StaffSeed[] = [];
  peaks.forEach((top, index) => {
    // A slur or a beam can add up to two peaks between the lines.
    const nearby = peaks.slice(index, index + FIVE_LINE_OFFSETS.length + 2);
    for (const bottom of nearby.slice(FIVE_LINE_OFFSETS.length - 1)) {
      const space = (bottom - top) / (FIVE_LINE_OFFSETS.length - 1);
      const y = (top + bottom) / 2;
      if (space < MIN_SPACE_PX || space > MAX_SPACE_PX) continue;
      const hasLine = (offset: number) =>
        nearby.some((peak) => Math.abs((peak - y) / space - offset) <= SPACING_TOLERANCE);
      if (FIVE_LINE_OFFSETS.every(hasLine)) seeds.push({ band, y, space });
    }
  });
  return seeds;
}

function isOnTrack({ path, spaces }: Track, seed: StaffSeed): boolean {
  const outerLineError =
    Math.abs(getItem(path, seed.band) - seed.y) + 2 * Math.abs(getItem(spaces, 0) - seed.space);
  return outerLineError < 2 * SPACING_TOLERANCE * seed.space;
}

function trackSeeds(profiles: RidgeProfile[]): Track[] {
  const tracks: Track[] = [];
  const getStrength = ({ band, y, space }: StaffSeed) =>
    Math.min(
      ...FIVE_LINE_OFFSETS.map((offset) => sampleProfile(getItem(profiles, band), y + offset * space)),
    );
  const seeds = profiles
    .flatMap((profile, band) => findSeeds(profile, band, MIN_LINE_STRENGTH))
    .map((seed) => ({ ...seed, strength: getStrength(seed) }));
  for (const seed of seeds.sort((first, second) => second.strength - first.strength)) {
    const track = tracks.find((candidate) => isOnTrack(candidate, seed));
    if (track) track.spaces.push(seed.space);
    else if (tracks.length < MAX_TRACK_COUNT) {
      const lineOffsets = FIVE_LINE_OFFSETS.map((offset) => offset * seed.space);
      tracks.push({ path: trackPath(profiles, seed, lineOffsets), spaces: [seed.space] });
    }
  }
  return tracks.filter((track) => track.spaces.length >= MIN_SEED_COUNT);
}

function averageProfiles(profiles: RidgeProfile[]): RidgeProfile {
  const { length } = getItem(profiles, 0);
  const mean = new Float32Array(length);
  for (const profile of profiles) {
    for (let y = 0; y < length; y++) mean[y] = (mean[y] ?? 0) + (profile[y] ?? 0) / profiles.length;
  }
  return mean;
}

/** Finds staves whose lines are too worn to show in any one band, from the mean of all bands. */
function findWornTracks(profiles: RidgeProfile[]): Track[] {
  return findSeeds(averageProfiles(profiles), 0, MIN_WORN_LINE_STRENGTH)
    .filter(({ space }) => space <= MAX_WORN_SPACE_PX)
    .map(({ y, space }) => ({ path: profiles.map(() => y), spaces: [space] }));
}

/** Scores a track by its weakest line, so that four lines and a row of ledger lines lose to the real five. */
function scoreTrack(page: Bitmap, { path, spaces }: Track) {
  const space = getMedian(spaces);
  const coverages = FIVE_LINE_OFFSETS.map((offset) =>
    getShare({ start: 0, end: page.width / SCORING_STEP_PX }, (index) => {
      const x = index * SCORING_STEP_PX;
      return hasLineInk(page, x, getPathY(path, x) + offset * space);
    }),
  );
  const isClear = Math.min(...coverages) >= MIN_CLEAR_LINE_SHARE * Math.max(...coverages);
  return { path, space, isClear, score: Math.min(...coverages) + SEED_SCORE * spaces.length };
}

/** Fits a curved staff again, because band-by-band tracking loses it wherever notes hide faint lines. */
function extendCurvedStaff(page: Bitmap, profiles: RidgeProfile[], staff: Staff): Staff {
  if (Math.max(...staff.path) - Math.min(...staff.path) < MIN_CURVE_HEIGHT_PX) return staff;
  const path = fitPathToLines(profiles, staff);
  const extent = findStaffExtent(page, path, staff.space);
  return extent && getLength(extent) > getStaffLength(staff) + staff.space
    ? { ...staff, path, left: extent.start, right: extent.end }
    : staff;
}

/** Returns the best of each group of overlapping tracks that follows a five-line staff. */
export function findFiveLineStaves(page: Bitmap, profiles: RidgeProfile[]): Staff[] {
  const candidates = [...trackSeeds(profiles), ...findWornTracks(profiles)]
    .map((track) => scoreTrack(page, track))
    .sort((first, second) => Number(second.isClear) - Number(first.isClear) || second.score - first.score);
  const staves: Staff[] = [];
  for (const { path, space, isClear } of candidates) {
    const extent = overlapsStaff(path, space, staves) ? null : findStaffExtent(page, path, space);
    if (extent) staves.push({ lineCount: 5, space, path, isClear, left: extent.start, right: extent.end });
  }
  return staves.map((staff) => extendCurvedStaff(page, profiles, staff));
}

import { getItem, getMedian } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { findBest, getShare } from '../series';
import { refineCurvedPath } from './curvedPaths';
import { findStaffExtent, hasLineInk } from './extent';
import { addIncompleteStaves } from './incompleteStaves';
import { estimateStaffSpace, MAX_WORN_SPACE_PX, MIN_SPACE_PX } from './lineSpacing';
import { findPeaks, MIN_LINE_STRENGTH, sampleProfile, type RidgeProfile } from './profiles';
import { selectStaves } from './selection';
import { FIVE_LINE_OFFSETS, getPathY, type Staff } from './staff';
import { trackPath, trackWornStaff, type Seed } from './tracking';

const MAX_SPACE_PX = 60;

const MIN_WORN_LINE_STRENGTH = 5;

/** How far a line may be from its evenly spaced position, in staff spaces. */
const SPACING_TOLERANCE = 0.14;
const MIN_SEED_COUNT = 3;

const SCORING_STEP_PX = 7;

/** A track is clear if its weakest line is at least this share of its strongest. */
const MIN_CLEAR_LINE_SHARE = 0.6;

/** Breaks a tie in favour of the track that more bands agree with. */
const SEED_SCORE = 0.001;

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

function averageProfiles(profiles: RidgeProfile[], length: number): RidgeProfile {
  const mean = new Float32Array(length);
  for (const profile of profiles) {
    for (let y = 0; y < length; y++) mean[y] = (mean[y] ?? 0) + (profile[y] ?? 0) / profiles.length;
  }
  return mean;
}

/** Finds staves whose lines are too worn to show in any one band, from the mean of all bands. */
function findWornTracks(profiles: RidgeProfile[], meanProfile: RidgeProfile): Track[] {
  return findSeeds(meanProfile, 0, MIN_WORN_LINE_STRENGTH)
    .filter(({ space }) => space <= MAX_WORN_SPACE_PX)
    .map(({ y, space }) => ({ path: trackWornStaff(profiles, y, space), spaces: [space] }));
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

function refineStaff(page: Bitmap, profiles: RidgeProfile[], staff: Staff): Staff {
  const path = refineCurvedPath(profiles, staff.path, staff.space);
  const extent = path === staff.path ? null : findStaffExtent(page, path, staff.space);
  return extent ? { ...staff, path, left: extent.start, right: extent.end } : staff;
}

export function findFiveLineStaves(page: Bitmap, profiles: RidgeProfile[]): Staff[] {
  const meanProfile = averageProfiles(profiles, page.height);
  const tracks = [...trackSeeds(profiles), ...findWornTracks(profiles, meanProfile)];
  const candidates = tracks.map((track) => scoreTrack(page, track));

  const clearStaves = selectStaves(
    page,
    candidates.filter(({ isClear }) => isClear),
  ).map((staff) => refineStaff(page, profiles, staff));
  const lineYs = findPeaks(meanProfile, MIN_LINE_STRENGTH);
  const trackedSpace = findBest(candidates, ({ score }) => score)?.space;
  const space = clearStaves.length > 0 ? trackedSpace : (estimateStaffSpace(lineYs) ?? trackedSpace);
  if (space === undefined) return [];
  // A weak candidate may be a few lines off, so staves that barlines locate take precedence over it.
  return selectStaves(
    page,
    candidates.filter(({ isClear }) => !isClear),
    addIncompleteStaves(page, profiles, lineYs, clearStaves, space),
  );
}

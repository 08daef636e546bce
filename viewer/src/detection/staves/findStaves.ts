import type { Bitmap } from '../image/bitmap';
import { findFiveLineStaves } from './fiveLineStaves';
import { findOneLineStaves } from './oneLineStaves';
import { computeRidgeProfiles } from './profiles';
import { getCentreY, PATH_STEP_PX, type Staff } from './staff';

/** Returns the staves of a deskewed page, from the top. */
export function findStaves(page: Bitmap): Staff[] {
  const profiles = computeRidgeProfiles(page, PATH_STEP_PX);
  const fiveLineStaves = findFiveLineStaves(page, profiles);
  return [...fiveLineStaves, ...findOneLineStaves(page, profiles, fiveLineStaves)].sort(
    (first, second) => getCentreY(first) - getCentreY(second),
  );
}

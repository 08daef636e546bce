import { getMedian } from '@tactus/core';

import type { Bitmap } from '../image/bitmap';
import { findBest } from '../series';
import { addFadedStaves } from './fadedStaves';
import { findFiveLineStaves } from './fiveLineStaves';
import { completeStaves, markMarginEnds } from './margins';
import { findOneLineStaves } from './oneLineStaves';
import { computeRidgeProfiles } from './profiles';
import { getCentreY, getStaffLength, PATH_STEP_PX, type Staff } from './staff';

// Relative to the longest staff of the page.
const MAX_OSSIA_SIZE = 0.87;
const MAX_OSSIA_LENGTH = 0.7;

/** Relative to the median staff of the page. */
const MAX_SIZE_RATIO = 1.8;

// In staff spaces from the real staff.
const MAX_LEDGER_STACK_DISTANCE = 8.5;
const MIN_LEDGER_STACK_INDENT = 5;

/** Removes rows of notes with five ledger lines, which lie close to a staff and start after its clef. */
function removeLedgerStacks(staves: Staff[]): Staff[] {
  const isLedgerStackOf = (stack: Staff, staff: Staff) =>
    Math.abs(getCentreY(stack) - getCentreY(staff)) < MAX_LEDGER_STACK_DISTANCE * staff.space &&
    stack.left - staff.left > MIN_LEDGER_STACK_INDENT * staff.space &&
    stack.right < staff.right - staff.space / 2;
  return staves.filter((stack) => !staves.some((staff) => isLedgerStackOf(stack, staff)));
}

/** Removes small, short staves: ossias, cues and footnotes, whose bars are not part of the piece. */
function removeOssias(staves: Staff[]): Staff[] {
  const longest = findBest(staves, getStaffLength);
  if (!longest) return [];
  return staves.filter(
    (staff) =>
      staff.space > MAX_OSSIA_SIZE * longest.space ||
      getStaffLength(staff) > MAX_OSSIA_LENGTH * getStaffLength(longest),
  );
}

/** Removes staves of a very different size, whose lines are rows of text, beams or every other staff line. */
function removeSizeOutliers(staves: Staff[]): Staff[] {
  if (staves.length === 0) return [];
  const medianSpace = getMedian(staves.map(({ space }) => space));
  return staves.filter(({ space }) => Math.max(space / medianSpace, medianSpace / space) <= MAX_SIZE_RATIO);
}

/** Returns the staves of a deskewed page, from the top. */
export function findStaves(page: Bitmap): Staff[] {
  const profiles = computeRidgeProfiles(page, { bandWidth: PATH_STEP_PX, sampleStep: 2 });
  const fiveLineStaves = removeOssias(
    removeLedgerStacks(removeSizeOutliers(findFiveLineStaves(page, profiles))),
  );
  const trackedStaves = [...fiveLineStaves, ...findOneLineStaves(page, profiles, fiveLineStaves)];
  const staves = completeStaves(page, profiles, addFadedStaves(page, trackedStaves));
  return markMarginEnds(staves).sort((first, second) => getCentreY(first) - getCentreY(second));
}

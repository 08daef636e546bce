import type { Bitmap } from '../image/bitmap';
import { findStaffExtent } from './extent';
import { overlapsStaff, type Staff } from './staff';

export interface StaffCandidate extends Pick<Staff, 'path' | 'space' | 'isClear'> {
  score: number;
}

/** Adds to `knownStaves` the best of each group of overlapping candidates that follows a five-line staff. */
export function selectStaves(page: Bitmap, candidates: StaffCandidate[], knownStaves: Staff[] = []): Staff[] {
  const staves = [...knownStaves];
  for (const { path, space, isClear } of candidates.toSorted((first, second) => second.score - first.score)) {
    const extent = overlapsStaff(path, space, staves) ? null : findStaffExtent(page, path, space);
    if (extent) staves.push({ lineCount: 5, space, path, isClear, left: extent.start, right: extent.end });
  }
  return staves;
}

import { expect, test } from 'vitest';

import { SPACE_PX, STAFF_RIGHT, SyntheticPage } from '../testing/syntheticPage';
import { fitPathToLines } from './pathFitting';
import { computeRidgeProfiles } from './profiles';
import { getPathY, PATH_STEP_PX } from './staff';

test('returns a path that drifted by a whole line to its staff', () => {
  const { bitmap } = new SyntheticPage().drawStaff(20, [40]);
  const profiles = computeRidgeProfiles(bitmap, { bandWidth: PATH_STEP_PX, sampleStep: 2 });
  const driftingPath = profiles.map((_, band) => 20 * SPACE_PX + Math.max(0, band - 14));
  const path = fitPathToLines(profiles, {
    lineCount: 5,
    space: SPACE_PX,
    left: 0,
    right: bitmap.width,
    path: driftingPath,
  });
  expect(Math.abs(getPathY(path, (STAFF_RIGHT - 3) * SPACE_PX) - 20 * SPACE_PX)).toBeLessThan(2);
});

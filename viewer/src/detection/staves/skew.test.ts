import { expect, test } from 'vitest';

import { deskewBitmap } from '../image/transforms';
import { SyntheticPage } from '../testing/syntheticPage';
import { estimateSkew } from './skew';

const { bitmap } = new SyntheticPage().drawStaff(20, [30]).drawStaff(40, [50]);

test.each([-0.1, -0.02, 0, 0.05])('measures an angle of %f radians', (angle) => {
  expect(estimateSkew(deskewBitmap(bitmap, -angle)).angle).toBeCloseTo(angle, 2);
});

test('reports more strength along the staff lines than across them', () => {
  expect(estimateSkew(bitmap).strength).toBeGreaterThan(estimateSkew(bitmap, true).strength);
});

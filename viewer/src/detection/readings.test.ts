import { expect, test } from 'vitest';

import { listReadings } from './readings';

function createBarline(x: number, confidence: number) {
  return { start: x, end: x, confidence, isDouble: false, opensRepeat: false, closesRepeat: false };
}

test.each([
  [0.1, false],
  [0.3, true],
  [0.9, true],
  [0.99, false],
])('a candidate with confidence %f gives isDoubtful %s', (confidence, expected) => {
  const candidates = [createBarline(50, confidence), createBarline(100, 1)];
  const boundaries = { left: 0, right: 100, minBarWidth: 10, opening: createBarline(0, 1), candidates };
  const readings = listReadings(boundaries, () => ({ value: 1, isDoubtful: false, alternatives: [] }));
  expect(readings?.isDoubtful).toBe(expected);
});

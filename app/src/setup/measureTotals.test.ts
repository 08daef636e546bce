import { describeTotalMismatch, findReviewReason } from './measureTotals';

const createSheets = (measureCounts) =>
  measureCounts.map((measureCount, index) => ({
    id: `part-${index}`,
    instrument: `Horn ${index + 1}`,
    measureCount,
  }));

test.each([
  [[], null],
  [[40, 40], null],
  [[40, 39], 'Horn 2 has 39'],
  [[41, 41], 'The other parts have 41'],
  [[41, 41, 40], 'Most other parts have 41'],
  [[38, 39], 'Differs from 2 other parts'],
])('the warning for 40 measures beside %j is %j', (otherCounts, expected) => {
  expect(describeTotalMismatch(40, createSheets(otherCounts))).toBe(expected);
});

test.each([
  [[40], false, null],
  [[40, 40, 39], false, null],
  [[40, 40], true, '1 line to check'],
  [[39, 40, 40], false, '39 measures · The other parts have 40'],
  [[39, 40], false, '39 measures · Horn 2 has 40'],
  [[0, 40], false, 'No lines found'],
])('the first of %j with doubtful=%j has the review reason %j', (measureCounts, doubtful, expected) => {
  const sheets = createSheets(measureCounts);
  expect(findReviewReason(sheets[0], [{ rotation: 0, lines: [{ doubtful }] }], sheets)).toBe(expected);
});

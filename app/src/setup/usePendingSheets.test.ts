import { findNextReview } from './usePendingSheets';

const SHEETS = [{ id: 'flute' }, { id: 'oboe' }, { id: 'tuba' }];
const REVIEWS = [SHEETS[0], SHEETS[2]].map((sheet) => ({ sheet, reason: 'No lines found' }));

it('continues with a later sheet although an earlier one still needs a review', () => {
  expect(findNextReview(REVIEWS, SHEETS, 'oboe').sheet.id).toBe('tuba');
});

it('ends after the last sheet', () => {
  expect(findNextReview(REVIEWS, SHEETS, 'tuba')).toBeUndefined();
});

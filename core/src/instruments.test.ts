import { expect, test } from 'vitest';

import { findOwnPart, getInstrumentKey } from '.';

test.each([
  ['Violin II', 'violin 2'],
  ['B♭ Clarinet 1', '1st Clarinet in B-flat'],
  ['Flûte', 'Flute'],
])('%s and %s name the same part', (first, second) => {
  expect(getInstrumentKey(first)).toBe(getInstrumentKey(second));
});

test.each([
  ['Violin 1', 'Violin 2'],
  ['Clarinet in A', 'Clarinet in Bb'],
  ['フルート', 'ホルン'],
])('%s and %s name different parts', (first, second) => {
  expect(getInstrumentKey(first)).not.toBe(getInstrumentKey(second));
});

const PARTS = [
  { id: 'flute', instrument: 'Flute' },
  { id: 'piccolo', instrument: 'Piccolo' },
];
const FLUTIST = { partId: 'flute-of-another-piece', instrument: 'flute' };

test('a student gets the part named as their instrument', () => {
  expect(findOwnPart(PARTS, FLUTIST, []).id).toBe('flute');
});

test('a pick for the piece overrides the instrument', () => {
  expect(findOwnPart(PARTS, FLUTIST, [{ partId: 'piccolo' }]).id).toBe('piccolo');
});

test('a student whose instrument is not in the piece has no part', () => {
  expect(findOwnPart(PARTS, { partId: null, instrument: 'Tuba' }, [])).toBeUndefined();
});

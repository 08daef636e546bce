import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyPiece, createEndingPair, MINUET, PROPERTY_OPTIONS } from '../../test/fixtures';
import { findRoadmapError, listPlayedRanges, playedOrder } from '..';

function formatOrder(roadmap, lastMeasure) {
  return listPlayedRanges(playedOrder(roadmap, lastMeasure))
    .map(({ from, to }) => (from === to ? from : `${from}-${to}`))
    .join(' ');
}

const STRAIN = { repeats: [{ from: 1, to: 6 }], endings: createEndingPair(6) };

test.each([
  ['no signs', {}, '1-16'],
  ['a pickup', { pickupBeats: 2 }, '0-16'],
  ['a repeat played three times', { repeats: [{ from: 2, to: 3, times: 3 }] }, '1-3 2-3 2-16'],
  ['two endings', STRAIN, '1-6 1-5 7-16'],
  ['a first ending alone', { ...STRAIN, endings: [STRAIN.endings[0]] }, '1-6 1-5 7-16'],
  [
    'an ending for two passes',
    {
      ...STRAIN,
      endings: [
        { from: 6, to: 6, passes: [1, 2] },
        { from: 7, to: 7, passes: [3] },
      ],
    },
    '1-6 1-6 1-5 7-16',
  ],
  [
    'three separate endings',
    { ...STRAIN, endings: [...STRAIN.endings, { from: 8, to: 8, passes: [3] }] },
    '1-6 1-5 7 1-5 8-16',
  ],
  [
    'a repeat that starts in a second ending',
    {
      repeats: [
        { from: 1, to: 6 },
        { from: 7, to: 9 },
      ],
      endings: STRAIN.endings,
    },
    '1-6 1-5 7-9 7-16',
  ],
  [
    'a D.C. after the repeat that closes in its measure',
    { repeats: [{ from: 9, to: 16 }], jumps: [{ at: 16, to: 1, fine: 8 }] },
    '1-16 9-16 1-8',
  ],
  ['the last ending after a D.C.', { ...STRAIN, jumps: [{ at: 16, to: 1, fine: 7 }] }, '1-6 1-5 7-16 1-5 7'],
  [
    'a Fine on the last pass of a D.C. with repeats',
    { repeats: [{ from: 1, to: 8 }], jumps: [{ at: 16, to: 1, fine: 8, withRepeats: true }] },
    '1-8 1-16 1-8 1-8',
  ],
  [
    'a repeat inside a coda',
    { repeats: [{ from: 13, to: 14 }], jumps: [{ at: 12, to: 5, toCoda: 8, coda: 13 }] },
    '1-12 5-8 13-14 13-16',
  ],
])('plays %s', (_name, roadmap, expectedOrder) => {
  expect(formatOrder(roadmap, 16)).toBe(expectedOrder);
});

test('plays a minuet and trio', () => {
  expect(formatOrder(MINUET.roadmap, 82)).toBe('0-10 0-9 11-45 12-44 46-55 48-54 56-82 0-9 11-44 46');
});

test.each([
  [{ repeats: [{ from: 5, to: 17 }] }, 'Measure 17: the repeat is outside the piece'],
  [{ marks: [{ measure: 0, label: 'A' }] }, 'Measure 0: the rehearsal mark is outside the piece'],
  [{ repeats: [{ from: 8, to: 4 }] }, 'Measure 8: the repeat ends before it starts'],
  [
    {
      repeats: [
        { from: 1, to: 8 },
        { from: 8, to: 12 },
      ],
    },
    'Measure 8: the repeat overlaps another',
  ],
  [{ endings: createEndingPair(4) }, 'Measure 4: the ending has no closing repeat sign'],
  [{ jumps: [{ at: 8, to: 1, toCoda: 4, coda: 8 }] }, 'Measure 8: the Coda must come after'],
  [{ jumps: [{ at: 8, to: 1, toCoda: 4 }] }, 'Measure 8: a jump al Coda needs both'],
  [{ jumps: [{ at: 4, to: 8 }] }, 'Measure 4: a D.S. must go back'],
  [{ tempos: [{ measure: 9, bpm: 80 }] }, 'Measure 9: a tempo change needs an opening tempo'],
  [{ tempos: [{ rampFrom: 15, measure: 17, bpm: 80 }] }, 'Measure 15: a tempo change needs an opening tempo'],
  [{ numbering: [{ measure: 1, printed: 101 }], repeats: [{ from: 8, to: 4 }] }, 'Measure 108:'],
])('refuses %j', (roadmap, expectedMessage) => {
  expect(() => playedOrder(roadmap, 16)).toThrow(expectedMessage);
});

test('accepts 5,000 measures that unroll to 20,000', () => {
  expect(playedOrder({ repeats: [{ from: 1, to: 5000, times: 4 }] }, 5000)).toHaveLength(20_000);
});

test('refuses 5,001 measures', () => {
  expect(() => playedOrder({}, 5001)).toThrow('5,000 measures at most');
});

test('refuses 20,001 played measures', () => {
  expect(() => playedOrder({ repeats: [{ from: 1, to: 4000, times: 5 }] }, 4001)).toThrow(
    '20,000 measures at most',
  );
});

test('any roadmap ends within the piece or is refused with a measure number', () => {
  fc.assert(
    fc.property(anyPiece, (piece) => {
      const error = findRoadmapError(piece);
      if (error) return /^Measure \d+: /.test(error.message);
      const order = playedOrder(piece.roadmap, piece.lastMeasure);
      return order.length > 0 && order.every((measure) => measure >= 0 && measure <= piece.lastMeasure);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});

import { expect, test } from 'vitest';

import { createPlayback, MINUET } from '../../test/fixtures';
import { listClicks } from '..';

/** Formats each click as its time in seconds, with ">" before a downbeat. */
function formatClicks(options, fromSeconds, toSeconds) {
  return listClicks(createPlayback(options), fromSeconds * 1000, toSeconds * 1000)
    .map(({ atServerMs, isDownbeat }) => `${isDownbeat ? '>' : ''}${Math.round(atServerMs) / 1000}`)
    .join(' ');
}

test.each([
  ['accents each downbeat', { beatsPerMeasure: 3 }, '>0 1 2 >3 4 5 >6 7'],
  ['stops at the end of the piece', { lastMeasure: 1 }, '>0 1 2 3'],
  ['counts in up to a pickup', { ...MINUET, countInBars: 1 }, '>0 1 2 >3 4 5 >6 7'],
  ['keeps the beat through a split bar', { ...MINUET, measure: 46 }, '>0 1 2 >3 4 5 >6 7'],
  [
    'is silent during a timed fermata',
    { roadmap: { holds: [{ measure: 1, beat: 3, beats: 2 }] } },
    '>0 1 2 5 >6 7',
  ],
  ['stops at an open fermata', { roadmap: { holds: [{ measure: 1, beat: 3 }] } }, '>0 1 2'],
  ['continues around a loop', { beatsPerMeasure: 2, loop: { from: 1, to: 1 } }, '>0 1 >2 3 >4 5 >6 7'],
])('the click %s', (_name, options, expectedClicks) => {
  expect(formatClicks(options, -2, 7.5)).toBe(expectedClicks);
});

test('a window late in a loop lists only its own clicks', () => {
  expect(formatClicks({ loop: { from: 1, to: 2 } }, 802.5, 805.5)).toBe('803 >804 805');
});

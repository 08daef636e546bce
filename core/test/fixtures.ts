import fc from 'fast-check';

import { compilePlayback, createTransport, findRoadmapError, getFirstMeasure, startTransport } from '../src';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

/** Beethoven's Symphony No. 8, third movement, in 3/4. */
export const MINUET = {
  lastMeasure: 82,
  roadmap: {
    pickupBeats: 1,
    meters: [
      { measure: 1, beats: 3 },
      { measure: 10, beats: 2, once: true },
      { measure: 46, beats: 1.5, once: true },
      { measure: 47, beats: 1.5, once: true },
      { measure: 82, beats: 2, once: true },
    ],
    repeats: [
      { from: 0, to: 10 },
      { from: 12, to: 45 },
      { from: 48, to: 55 },
    ],
    endings: [10, 45, 55].flatMap(createEndingPair),
    jumps: [{ at: 82, to: 0, fine: 46 }],
  },
};

export function createEndingPair(measure) {
  return [
    { from: measure, to: measure, passes: [1] },
    { from: measure + 1, to: measure + 1, passes: [2] },
  ];
}

/** Starts a piece at time 0. The default of 60 BPM in 4/4 makes a beat last one second. */
export function createPlayingCue({
  roadmap = {},
  lastMeasure = 32,
  measure = getFirstMeasure(roadmap),
  pass = 1,
  ...overrides
} = {}) {
  const piece = { roadmap, lastMeasure };
  const settings = { tempoBpm: 60, beatsPerMeasure: 4, countInBars: 0, loop: null, ...overrides };
  return startTransport(createTransport(piece, 4), piece, settings, { measure, pass }, 0);
}

export const createPlayback = (options) => compilePlayback(createPlayingCue(options));

const LAST_MEASURE = 16;
const measure = fc.integer({ min: 1, max: LAST_MEASURE });
const beats = fc.constantFrom(1, 1.5, 2, 3, 3.5, 4, 6);
const createList = (item) => fc.array(item, { maxLength: 2 });
const section = fc.record({
  from: measure,
  length: fc.nat(4),
  times: fc.integer({ min: 1, max: 4 }),
  hasEndings: fc.boolean(),
});

/** Arbitrary pieces, many of which cannot be played. */
export const anyPiece = fc
  .record({
    pickupBeats: fc.constantFrom(undefined, 0.5, 1),
    sections: createList(section),
    meters: createList(fc.record({ measure, beats, once: fc.boolean() })),
    tempos: createList(
      fc.record(
        { measure, bpm: fc.integer({ min: 30, max: 240 }), rampFrom: measure },
        { requiredKeys: ['measure', 'bpm'] },
      ),
    ),
    jumps: createList(
      fc.record(
        {
          at: measure,
          to: measure,
          fine: measure,
          toCoda: measure,
          coda: measure,
          withRepeats: fc.boolean(),
        },
        { requiredKeys: ['at', 'to'] },
      ),
    ),
    holds: createList(fc.record({ measure, beat: beats, beats }, { requiredKeys: ['measure', 'beat'] })),
  })
  .map(({ sections, tempos, ...signs }) => ({
    lastMeasure: LAST_MEASURE,
    roadmap: {
      ...signs,
      tempos: [{ measure: 1, bpm: 100 }, ...tempos],
      repeats: sections.map(({ from, length, times }) => ({ from, to: from + length, times })),
      endings: sections.flatMap(({ from, length, hasEndings }) =>
        hasEndings ? createEndingPair(from + length) : [],
      ),
    },
  }));

export const playablePiece = anyPiece.filter((piece) => !findRoadmapError(piece));

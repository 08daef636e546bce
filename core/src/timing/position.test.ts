import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createPlayback, MINUET, PROPERTY_OPTIONS } from '../../test/fixtures';
import { getPosition } from '..';

const getPositionAt = (seconds, options) => getPosition(createPlayback(options), seconds * 1000);

test('without a roadmap, the position is elapsed beats divided by beats per measure', () => {
  const cue = fc.record({
    tempoBpm: fc.integer({ min: 30, max: 240 }),
    beatsPerMeasure: fc.integer({ min: 1, max: 12 }),
    measure: fc.integer({ min: 1, max: 50 }),
  });
  fc.assert(
    fc.property(cue, fc.nat(60_000), (options, elapsedMs) => {
      const { measure, fraction } = getPosition(createPlayback({ ...options, lastMeasure: 300 }), elapsedMs);
      const elapsedMeasures = (elapsedMs * options.tempoBpm) / (60_000 * options.beatsPerMeasure);
      expect(measure).toBe(options.measure + Math.floor(elapsedMeasures));
      expect(fraction).toBeCloseTo(elapsedMeasures % 1, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no beats have elapsed before the start time', () => {
  expect(getPositionAt(-1, { measure: 5 })).toMatchObject({ phase: 'countdown', measure: 5, beat: 0 });
});

test('the position stays at the end of the last measure', () => {
  expect(getPositionAt(999, { lastMeasure: 8 })).toMatchObject({ phase: 'ended', measure: 8, fraction: 1 });
});

describe('meters', () => {
  test.each([
    [14.999, { measure: 10 }],
    [15, { measure: 0, beat: 0, index: 11 }],
  ])('the minuet at 120 BPM is back at its pickup after exactly 15 s (at %f s)', (seconds, expected) => {
    expect(getPositionAt(seconds, { ...MINUET, tempoBpm: 120 })).toMatchObject(expected);
  });

  test('a pickup falls on the last beat of the bar', () => {
    expect(getPositionAt(0, MINUET)).toMatchObject({ pulse: 2, pulseCount: 3 });
  });

  test('the second half of a split bar continues its beat count', () => {
    expect(getPositionAt(2, { ...MINUET, measure: 46 })).toMatchObject({ measure: 47, beat: 0.5, pulse: 2 });
  });

  test('a meter lasts until the next one', () => {
    const meters = [
      { measure: 2, beats: 3 },
      { measure: 4, beats: 2 },
    ];
    expect(getPositionAt(4 + 3 + 3 + 2, { roadmap: { meters } })).toMatchObject({ measure: 5, beat: 0 });
  });
});

describe('tempos', () => {
  const OPENING_TEMPO = { measure: 1, bpm: 120 };
  const RITARDANDO = { rampFrom: 1, measure: 3, bpm: 60 };
  // The integral of 60 / bpm over 8 beats in which bpm falls linearly from 120 to 60.
  const RITARDANDO_SECONDS = 8 * Math.LN2;

  test('written tempos scale with the cue', () => {
    const tempos = [OPENING_TEMPO, { measure: 2, bpm: 180 }];
    expect(getPositionAt(4 + 2, { roadmap: { tempos } })).toMatchObject({
      measure: 2,
      beat: 3,
      tempoBpm: 90,
    });
  });

  test("the cue's tempo applies at its start measure", () => {
    const tempos = [OPENING_TEMPO, { measure: 2, bpm: 180 }];
    expect(getPositionAt(1, { roadmap: { tempos }, measure: 5 }).beat).toBeCloseTo(1);
  });

  test('a ramp is linear in BPM per beat', () => {
    const { beat, measure, tempoBpm } = getPositionAt(3, {
      roadmap: { tempos: [OPENING_TEMPO, RITARDANDO] },
      tempoBpm: 120,
    });
    expect(tempoBpm).toBeCloseTo(120 - 7.5 * (4 * (measure - 1) + beat));
  });

  test('a plain tempo where a ramp ends is an a tempo', () => {
    const tempos = [OPENING_TEMPO, { measure: 3, bpm: 120 }, RITARDANDO];
    const position = getPositionAt(RITARDANDO_SECONDS + 1, { roadmap: { tempos }, tempoBpm: 120 });
    expect(position).toMatchObject({ measure: 3, beat: expect.closeTo(2) });
  });

  test('a ramp can run to the end of the piece', () => {
    const options = { roadmap: { tempos: [OPENING_TEMPO, RITARDANDO] }, tempoBpm: 120, lastMeasure: 2 };
    expect(getPositionAt(RITARDANDO_SECONDS - 0.001, options)).toMatchObject({
      phase: 'playing',
      tempoBpm: expect.closeTo(60, 1),
    });
  });
});

describe('fermatas', () => {
  const TIMED = { roadmap: { holds: [{ measure: 1, beat: 3, beats: 2 }] } };

  test('a timed fermata stays on its beat', () => {
    expect(getPositionAt(3.9, TIMED)).toMatchObject({ phase: 'timedHold', measure: 1, beat: 2 });
  });

  test('a timed fermata delays what follows by its length', () => {
    expect(getPositionAt(6, TIMED)).toMatchObject({ phase: 'playing', measure: 2, beat: 0 });
  });

  test('a fermata without a length waits', () => {
    expect(getPositionAt(999, { roadmap: { holds: [{ measure: 2, beat: 1 }] } })).toMatchObject({
      phase: 'openHold',
      measure: 2,
      beat: 0,
    });
  });

  test('a loop reaches a fermata that lies before its start measure', () => {
    const options = { roadmap: { holds: [{ measure: 2, beat: 4 }] }, loop: { from: 2, to: 4 }, measure: 3 };
    expect(getPositionAt(11, options)).toMatchObject({ phase: 'openHold', measure: 2 });
  });
});

describe('count-in and loop', () => {
  test('a count-in counts beats at the start measure', () => {
    expect(getPositionAt(6.5, { countInBars: 2, measure: 9 })).toMatchObject({
      phase: 'countIn',
      measure: 9,
      pulse: 2,
    });
  });

  test('the music starts when the count-in ends', () => {
    expect(getPositionAt(8, { countInBars: 2 })).toMatchObject({ phase: 'playing', measure: 1, beat: 0 });
  });

  test('a device that joins during the hundredth pass of a loop is on the beat', () => {
    expect(getPositionAt(99 * 16 + 5, { loop: { from: 5, to: 8 }, measure: 5 })).toMatchObject({
      measure: 6,
      beat: 1,
    });
  });
});

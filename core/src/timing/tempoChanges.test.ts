import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPlayingCue, playablePiece, PROPERTY_OPTIONS } from '../../test/fixtures';
import { addTempoStep, applySpeedTrainer, compilePlayback, getPosition, scaleTempo } from '..';

test('a tempo step takes effect at the first barline after the earliest time', () => {
  expect(addTempoStep(createPlayingCue(), 120, 4001).tempoSteps).toEqual([
    { atServerMs: 8000, tempoBpm: 120 },
  ]);
});

test('the music continues at the new tempo after a step', () => {
  const playback = compilePlayback(addTempoStep(createPlayingCue(), 120, 1500));
  expect(getPosition(playback, 6000)).toMatchObject({ phase: 'playing', measure: 3, beat: 0 });
});

test('a second step before the same barline replaces the first', () => {
  const cue = addTempoStep(addTempoStep(createPlayingCue(), 64, 1500), 68, 1800);
  expect(cue.tempoSteps).toEqual([{ atServerMs: 4000, tempoBpm: 68 }]);
});

test.each([
  ['an open fermata', { roadmap: { holds: [{ measure: 1, beat: 4 }] } }, 3000],
  ['the end', { lastMeasure: 1 }, 4000],
])('a step with no barline before %s takes effect there', (_name, piece, atServerMs) => {
  expect(addTempoStep(createPlayingCue(piece), 64, 1500).tempoSteps).toEqual([{ atServerMs, tempoBpm: 64 }]);
});

test('a step requested after the end takes effect at the earliest time', () => {
  expect(addTempoStep(createPlayingCue({ lastMeasure: 1 }), 64, 5000).tempoSteps).toEqual([
    { atServerMs: 5000, tempoBpm: 64 },
  ]);
});

test('Faster and Slower never make the position jump', () => {
  const presses = fc.array(
    fc.record({ delayMs: fc.nat(9000), tempoBpm: fc.integer({ min: 30, max: 240 }) }),
    { minLength: 1 },
  );
  const options = fc.record({ countInBars: fc.nat(2), loop: fc.constantFrom(null, { from: 1, to: 1 }) });
  fc.assert(
    fc.property(playablePiece, options, presses, (piece, cueOptions, tempoPresses) => {
      let cue = createPlayingCue({ ...piece, ...cueOptions });
      let earliestMs = 0;
      for (const { delayMs, tempoBpm } of tempoPresses) {
        earliestMs += delayMs;
        const steppedCue = addTempoStep(cue, tempoBpm, earliestMs);
        const stepMs = Math.max(earliestMs, steppedCue.tempoSteps.at(-1)?.atServerMs ?? 0);
        for (const serverMs of [earliestMs - 1500, earliestMs, stepMs - 0.01, stepMs + 0.01]) {
          const { index, beat } = getPosition(compilePlayback(cue), serverMs);
          expect(getPosition(compilePlayback(steppedCue), serverMs)).toMatchObject({
            index,
            beat: expect.closeTo(beat, 2),
          });
        }
        cue = steppedCue;
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

test('the speed trainer raises the tempo on each pass up to the goal', () => {
  const cue = applySpeedTrainer(createPlayingCue({ loop: { from: 1, to: 2 } }), {
    incrementBpm: 20,
    goalBpm: 90,
  });
  expect(cue.tempoSteps).toEqual([
    { atServerMs: 8000, tempoBpm: 80 },
    { atServerMs: 14_000, tempoBpm: 90 },
  ]);
});

test('the speed trainer schedules no step past an open fermata', () => {
  const roadmap = { holds: [{ measure: 1, beat: 3 }] };
  const cue = createPlayingCue({ roadmap, measure: 2, loop: { from: 1, to: 2 } });
  expect(applySpeedTrainer(cue, { incrementBpm: 20, goalBpm: 120 }).tempoSteps).toEqual([
    { atServerMs: 4000, tempoBpm: 80 },
  ]);
});

test('a rehearsal tempo keeps its ratio to the written tempo in another section', () => {
  const cue = createPlayingCue({
    roadmap: {
      tempos: [
        { measure: 1, bpm: 60 },
        { measure: 9, bpm: 140 },
      ],
    },
  });
  expect(scaleTempo(cue, 54, 1, 9)).toBe(126);
});

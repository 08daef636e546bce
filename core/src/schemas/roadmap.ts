import * as z from 'zod';

import { LIMITS } from '../limits';
import { createIntegerSchema, createTextSchema, measureSchema as measure, tempoSchema } from './fields';

export const MAX_REPEAT_PASSES = 99;

const beatsMessage = `Beats must be from 0.25 to ${LIMITS.beatsPerMeasure}.`;
export const beatCountSchema = z
  .number(beatsMessage)
  .min(0.25, beatsMessage)
  .max(LIMITS.beatsPerMeasure, beatsMessage);

export const markLabelSchema = createTextSchema('Enter the letter or number of the mark.', 12);

function createSignListSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .array(z.strictObject(shape))
    .max(LIMITS.signsPerKind, `A roadmap can have ${LIMITS.signsPerKind} signs of one kind at most.`)
    .optional();
}

export const roadmapSchema = z.strictObject({
  pickupBeats: beatCountSchema.optional(),
  /** `once` limits the meter to that measure. */
  meters: createSignListSchema({ measure, beats: beatCountSchema, once: z.boolean().optional() }),
  /** `rampFrom` is the measure at which a rit. or accel. towards `bpm` begins. */
  tempos: createSignListSchema({ measure, bpm: tempoSchema, rampFrom: measure.optional() }),
  /** `to` is the measure with the closing sign. */
  repeats: createSignListSchema({
    from: measure,
    to: measure,
    times: createIntegerSchema('Times', 1, MAX_REPEAT_PASSES).optional(),
  }),
  endings: createSignListSchema({
    from: measure,
    to: measure,
    passes: z
      .array(createIntegerSchema('An ending number', 1, MAX_REPEAT_PASSES))
      .min(1)
      .max(MAX_REPEAT_PASSES),
  }),
  jumps: createSignListSchema({
    at: measure,
    to: measure,
    fine: measure.optional(),
    toCoda: measure.optional(),
    coda: measure.optional(),
    withRepeats: z.boolean().optional(),
  }),
  /** `beat` counts from 1. `beats` is the added length; without it, playback waits for the next cue. */
  holds: createSignListSchema({ measure, beat: beatCountSchema, beats: beatCountSchema.optional() }),
  marks: createSignListSchema({ measure, label: markLabelSchema }),
  /** From `measure` onwards, printed numbers count up from `printed`. */
  numbering: createSignListSchema({ measure, printed: measure }),
});

/** Repeat signs that the instructor removed or left out. `measureIndex` is 0 for the first measure or pickup. */
export const removedRepeatSignsSchema = z
  .array(z.strictObject({ type: z.enum(['repeatStart', 'repeatEnd']), measureIndex: measure }))
  .max(2 * LIMITS.measuresPerPiece);

export type RepeatSign = z.infer<typeof removedRepeatSignsSchema>[number];
export type Roadmap = z.infer<typeof roadmapSchema>;
export type SignKind = Exclude<keyof Roadmap, 'pickupBeats'>;
export type Sign<Kind extends SignKind> = NonNullable<Roadmap[Kind]>[number];

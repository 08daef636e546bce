import * as z from 'zod';

import { beatsPerMeasureSchema, measureSchema, tempoSchema } from './fields';
import { roadmapSchema } from './roadmap';

/** A measure and which of its occurrences in the played order is meant, counted from 1. */
export const measureOccurrenceSchema = z.object({ measure: measureSchema, pass: z.int().min(1) });

export const cueSettingsSchema = z.object({
  /** Tempo at the cue's start measure; written tempos scale with it. */
  tempoBpm: tempoSchema,
  beatsPerMeasure: beatsPerMeasureSchema,
  countInBars: z.literal([0, 1, 2]).default(0),
  loop: z.object({ from: measureSchema, to: measureSchema }).nullable().default(null),
});

/** Everything that a device needs to compute the position at any time. */
export const cueSchema = cueSettingsSchema.extend({
  roadmap: roadmapSchema,
  lastMeasure: measureSchema,
  startMeasure: measureSchema,
  /** Index of the start measure in the played order. */
  startIndex: z.int().min(0),
  /** Beats of the start measure that precede the start; above 0 only after a fermata. */
  startBeat: z.number().min(0),
  /** When the count-in begins, or the music if there is no count-in. */
  startAtServerMs: z.number(),
  /** Later values of `tempoBpm`, in time order. */
  tempoSteps: z.array(z.object({ atServerMs: z.number(), tempoBpm: tempoSchema })),
});

/** A cue with its play state. Live sessions store one; practice keeps one on the device. */
export const transportSchema = cueSchema.extend({
  state: z.enum(['idle', 'playing', 'stopped', 'ended']),
  lastStart: measureOccurrenceSchema.nullable(),
  lastStop: measureOccurrenceSchema.nullable(),
});

export type MeasureOccurrence = z.infer<typeof measureOccurrenceSchema>;
export type CueSettings = z.infer<typeof cueSettingsSchema>;
export type MeasureRange = NonNullable<CueSettings['loop']>;
export type Cue = z.infer<typeof cueSchema>;
export type Transport = z.infer<typeof transportSchema>;

/** The fields of a piece that determine its played order. */
export type PieceStructure = Pick<Cue, 'roadmap' | 'lastMeasure'>;

import * as z from 'zod';

import { LIMITS } from '../limits';
import { beatsPerMeasureSchema, createIntegerSchema, linesPerPageSchema } from './fields';

const fraction = z.number().min(0).max(1);
const measureCount = createIntegerSchema('A measure count', 1, LIMITS.measuresPerPiece);
const barIndexes = z.array(z.int().min(0)).max(LIMITS.barsPerLine);

export const rotationSchema = z.literal([0, 90, 180, 270]);

/** One system of music. Coordinates are fractions of the page after rotation. */
export const staffLineSchema = z.object({
  /** Total for the line; equals the sum of `measuresPerBar` when that is not empty. */
  measures: measureCount,
  /** The outer staff lines, halfway between `leftFraction` and `rightFraction`. */
  topFraction: fraction,
  bottomFraction: fraction,
  /** The ends of the staff, clef included. */
  leftFraction: fraction,
  rightFraction: fraction,
  /** The start of the music after the clef and key, then each printed bar's right edge. Empty: even spacing. */
  barlines: z.array(fraction).max(LIMITS.barsPerLine + 1),
  /** Measures in each printed bar: more than 1 for a multi-bar rest. Empty when `barlines` is. */
  measuresPerBar: z.array(measureCount).max(LIMITS.barsPerLine),
  /** Slope of the staff: page-height fraction per page-width fraction, positive downwards. */
  skew: z.number().min(-1).max(1),
  /** Indexes of the printed bars that open and close a repeat, as detected. */
  repeatStarts: barIndexes,
  repeatEnds: barIndexes,
  /** `manual` lines were entered or corrected by the instructor; detection never replaces them. */
  source: z.enum(['detected', 'manual']),
  doubtful: z.boolean(),
});

export const layoutSettingsSchema = z.object({
  orientation: z.enum(['portrait', 'landscape']),
  linesPerPage: linesPerPageSchema,
  beatsPerMeasure: beatsPerMeasureSchema,
});

export type Rotation = z.infer<typeof rotationSchema>;
export type StaffLine = z.infer<typeof staffLineSchema>;
export type LayoutSettings = z.infer<typeof layoutSettingsSchema>;
export type Orientation = LayoutSettings['orientation'];

export interface PageLayout {
  /** Clockwise rotation that makes the displayed PDF page upright. */
  rotation: Rotation;
  lines: StaffLine[];
}

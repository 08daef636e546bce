import type { Rotation, StaffLine } from '../schemas/layout';

/** One interpretation of a line's bars. */
export type BarReading = Pick<
  StaffLine,
  'measures' | 'barlines' | 'measuresPerBar' | 'repeatStarts' | 'repeatEnds'
>;

/** A line as read from its own page; `doubtful` reflects only that evidence. */
export interface DetectedLine extends StaffLine {
  /** The measure number printed at the start of the line, if one was read. */
  printedNumber: number | null;
  /** Less likely readings, each differing in one barline or one multi-bar rest, most likely first. */
  alternatives: BarReading[];
  /** Indexes of the printed bars that are blank or hold a multi-bar rest whose number was not clearly legible. */
  uncertainRests: number[];
  /** Printed bars that the engraver may not have numbered, such as the upbeat after a double barline. */
  upbeatCount: number;
  /** True if the last bar closes with a double or final barline. */
  endsSection?: boolean;
}

/** In staff spaces. */
export interface TitleSize {
  width: number;
  height: number;
}

export interface DetectedPage {
  rotation: Rotation;
  lines: DetectedLine[];
  /** The tallest centred text above the first line, if there is any. */
  title?: TitleSize;
}

import { sum } from '../numbers';
import type { BarReading, DetectedLine } from './detectedPage';

/** The mutable state of one line during reconciliation. */
export interface LineCheck {
  line: DetectedLine;
  reading: BarReading;
  isDoubtful: boolean;
  /** True once printed measure numbers on both sides agree with `reading`. */
  isVerified: boolean;
}

export function sumMeasures(checks: readonly LineCheck[]): number {
  return sum(checks.map((check) => check.reading.measures));
}

/** Lists the alternative readings that alone would bring the total of `checks` up by `difference`. */
export function listCorrections(checks: readonly LineCheck[], difference: number) {
  return checks.flatMap((check) =>
    check.line.alternatives
      .filter((reading) => reading.measures - check.reading.measures === difference)
      .map((reading) => ({ check, reading })),
  );
}

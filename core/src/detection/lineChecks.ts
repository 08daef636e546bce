import { LIMITS } from '../limits';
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

function listMatchingAlternatives({ line }: LineCheck, measures: number): BarReading[] {
  return line.alternatives.filter((reading) => reading.measures === measures);
}

function listRestAdjustments({ line }: LineCheck, measures: number): BarReading[] {
  return line.uncertainRests.flatMap((restIndex) => {
    const measuresPerBar = line.measuresPerBar.map((count, index) =>
      index === restIndex ? count + measures - line.measures : count,
    );
    const isValid = measures <= LIMITS.measuresPerPiece && measuresPerBar.every((count) => count >= 1);
    return isValid ? [{ ...line, measures, measuresPerBar }] : [];
  });
}

/**
 * Lists the changes to one line that would raise the total of `checks` by `difference`. A change is certain
 * if it is the only one and the page itself suggested it.
 */
export function listCorrections(checks: readonly LineCheck[], difference: number) {
  const collectCorrections = (listReadings: typeof listMatchingAlternatives) =>
    checks.flatMap((check) =>
      listReadings(check, check.reading.measures + difference).map((reading) => ({ check, reading })),
    );
  const alternatives = collectCorrections(listMatchingAlternatives);
  const corrections = alternatives.length > 0 ? alternatives : collectCorrections(listRestAdjustments);
  return corrections.map((correction) => ({ ...correction, isCertain: alternatives.length === 1 }));
}

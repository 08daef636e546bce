import { staffLineSchema, type PageLayout } from '../schemas/layout';
import { findConsensusMeasureCount } from './consensus';
import type { DetectedLine, DetectedPage } from './detectedPage';
import { listCorrections, sumMeasures, type LineCheck } from './lineChecks';
import { applyPrintedNumbers } from './printedNumbers';

function createLineCheck(line: DetectedLine): LineCheck {
  return { line, reading: line, isDoubtful: line.doubtful, isVerified: false };
}

/** Compares the part's total with the other parts'. Mutates `checks`. */
function applyExpectedTotal(checks: readonly LineCheck[], expectedTotal: number): void {
  const difference = expectedTotal - sumMeasures(checks);
  const unverified = checks.filter((check) => !check.isVerified);
  const doubtful = unverified.filter((check) => check.isDoubtful);
  const [correction, ...otherCorrections] = difference === 0 ? [] : listCorrections(doubtful, difference);
  if (correction && otherCorrections.length === 0) correction.check.reading = correction.reading;

  if (difference === 0 || correction?.isCertain) {
    for (const check of doubtful) check.isDoubtful = false;
  } else if (doubtful.length === 0) {
    for (const check of unverified) check.isDoubtful = true;
  }
}

/**
 * Turns the detected pages of one part into its layout. Printed measure numbers and the consensus of
 * `otherMeasureCounts` (the other parts' totals) correct lines, clear doubt and add doubt.
 */
export function reconcileDetection(
  pages: readonly DetectedPage[],
  otherMeasureCounts: readonly number[],
): PageLayout[] {
  const checkedPages = pages.map(({ rotation, lines }) => ({ rotation, checks: lines.map(createLineCheck) }));
  const allChecks = checkedPages.flatMap((page) => page.checks);
  applyPrintedNumbers(allChecks);
  const expectedTotal = findConsensusMeasureCount(otherMeasureCounts);
  if (expectedTotal !== null) applyExpectedTotal(allChecks, expectedTotal);

  return checkedPages.map(({ rotation, checks }) => ({
    rotation,
    // Parsing strips the evidence, which is not stored.
    lines: checks.map(({ line, reading, isDoubtful }) =>
      staffLineSchema.parse({ ...line, ...reading, doubtful: isDoubtful }),
    ),
  }));
}

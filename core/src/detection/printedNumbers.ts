import { sum } from '../numbers';
import { listCorrections, sumMeasures, type LineCheck } from './lineChecks';

/** A line whose first measure number is known. */
interface Anchor {
  lineIndex: number;
  measureNumber: number;
}

/** The lines from one anchor up to the next. */
interface Span {
  checks: LineCheck[];
  /** Measures by the printed numbers minus measures read. */
  difference: number;
  /** How many more measures than the printed numbers give may be read without any error. */
  allowedExcess: number;
  /** True where the numbers start again, as they do in a new movement. */
  isRestart: boolean;
}

/** How many consecutive printed numbers may be discarded as misread. */
const MAX_MISREAD_ANCHORS = 3;

function listAnchors(checks: readonly LineCheck[]): Anchor[] {
  const printedAnchors = checks.flatMap(({ line }, lineIndex) =>
    line.printedNumber === null ? [] : [{ lineIndex, measureNumber: line.printedNumber }],
  );
  return [{ lineIndex: 0, measureNumber: 1 }, ...printedAnchors];
}

function createSpan(allChecks: readonly LineCheck[], start: Anchor, end: Anchor): Span {
  const checks = allChecks.slice(start.lineIndex, end.lineIndex);
  return {
    checks,
    difference: end.measureNumber - start.measureNumber - sumMeasures(checks),
    allowedExcess: sum(checks.map(({ line }) => line.upbeatCount)) + (start.lineIndex === 0 ? 1 : 0),
    isRestart:
      end.measureNumber <= start.measureNumber ||
      checks.some((_, index) => index > 0 && sumMeasures(checks.slice(index)) === end.measureNumber - 1),
  };
}

function isConsistent({ difference, allowedExcess }: Span): boolean {
  return difference <= 0 && -difference <= allowedExcess;
}

function markVerified(checks: readonly LineCheck[]): void {
  for (const check of checks) {
    check.isVerified = true;
    check.isDoubtful = false;
  }
}

function resolveSpan(span: Span): void {
  if (span.difference === 0) return markVerified(span.checks);
  if (span.isRestart) return;

  const corrections = listCorrections(span.checks, span.difference);
  if (isConsistent(span)) {
    // An unnumbered upbeat explains the difference, but so would each of these misreadings.
    for (const { check } of corrections) check.isDoubtful = true;
    return;
  }
  const [correction] = corrections;
  if (correction) correction.check.reading = correction.reading;
  if (correction?.isCertain) return markVerified(span.checks);
  for (const check of span.checks) check.isDoubtful = true;
}

/** Verifies, corrects or doubts the lines between printed measure numbers. Mutates `checks`. */
export function applyPrintedNumbers(checks: readonly LineCheck[]): void {
  let anchors = listAnchors(checks);
  for (;;) {
    const [start, ...following] = anchors;
    if (!start) return;
    const spans = following.slice(0, MAX_MISREAD_ANCHORS + 1).map((end) => createSpan(checks, start, end));
    const misreadCount = Math.max(0, spans.findIndex(isConsistent));
    const span = spans[misreadCount];
    if (span) resolveSpan(span);
    anchors = following.slice(misreadCount);
  }
}

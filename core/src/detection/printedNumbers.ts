import { getItem, sum } from '../numbers';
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

/** False barlines do not triple a count, so a number that advances by a smaller share of the bars is no continuation. */
const MIN_NUMBERED_BAR_SHARE = 1 / 3;

/** Tells whether `anchor` has only the first or last digits of the number that `reference` implies for its line. */
function isTruncated(checks: readonly LineCheck[], anchor: Anchor, reference: Anchor): boolean {
  const countBefore = ({ lineIndex }: Anchor) => sumMeasures(checks.slice(0, lineIndex));
  const expected = reference.measureNumber + countBefore(anchor) - countBefore(reference);
  const digits = String(anchor.measureNumber);
  return (
    expected > anchor.measureNumber &&
    (String(expected).startsWith(digits) || String(expected).endsWith(digits))
  );
}

function listAnchors(checks: readonly LineCheck[]): Anchor[] {
  const printedAnchors = checks.flatMap(({ line }, lineIndex) =>
    line.printedNumber === null ? [] : [{ lineIndex, measureNumber: line.printedNumber }],
  );
  const wholeAnchors = printedAnchors.filter((anchor, index) => {
    const nearbyAnchors = printedAnchors.slice(
      Math.max(0, index - MAX_MISREAD_ANCHORS),
      index + MAX_MISREAD_ANCHORS + 1,
    );
    return (
      isCorroborated(checks, printedAnchors.slice(index)) ||
      !nearbyAnchors.some((reference) => isTruncated(checks, anchor, reference))
    );
  });
  return [{ lineIndex: 0, measureNumber: 1 }, ...wholeAnchors];
}

function createSpan(allChecks: readonly LineCheck[], start: Anchor, end: Anchor): Span {
  const checks = allChecks.slice(start.lineIndex, end.lineIndex);
  const barCount = sum(checks.map(({ reading }) => reading.measuresPerBar.length));
  return {
    checks,
    difference: end.measureNumber - start.measureNumber - sumMeasures(checks),
    allowedExcess: sum(checks.map(({ line }) => line.upbeatCount)) + (start.lineIndex === 0 ? 1 : 0),
    isRestart:
      end.measureNumber - start.measureNumber < Math.max(1, MIN_NUMBERED_BAR_SHARE * barCount) ||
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

/** Tells whether the first two of `anchors` agree with the measures between them. */
function isCorroborated(checks: readonly LineCheck[], [anchor, next]: Anchor[]): boolean {
  return anchor !== undefined && next !== undefined && createSpan(checks, anchor, next).difference === 0;
}

/** Verifies, corrects or doubts the lines between printed measure numbers. Mutates `checks`. */
export function applyPrintedNumbers(checks: readonly LineCheck[]): void {
  let anchors = listAnchors(checks);
  for (;;) {
    const [start, ...following] = anchors;
    if (!start) return;
    const spans = following.slice(0, MAX_MISREAD_ANCHORS + 1).map((end) => createSpan(checks, start, end));
    // Two numbers in a row can share a misread tens digit, but not a misread last one.
    const isReadRight = isCorroborated(checks, following) && getItem(spans, 0).difference % 10 !== 0;
    const misreadCount = isReadRight ? 0 : Math.max(0, spans.findIndex(isConsistent));
    const span = spans[misreadCount];
    if (span) resolveSpan(span);
    anchors = following.slice(misreadCount);
  }
}

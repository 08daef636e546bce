import { getMedian, sum } from '../numbers';

export const PINGS_PER_ROUND = 5;

const PPM = 1e-6;
const DRIFT_CANDIDATES = Array.from({ length: 13 }, (_, index) => (index - 6) * 10 * PPM);

/** One ping: at local time `atMs`, the offset (server minus local) was between `lowerMs` and `upperMs`. */
export interface OffsetBound {
  atMs: number;
  lowerMs: number;
  upperMs: number;
}

/** The offset at local time `atMs`, and its change per local millisecond. */
export interface ClockEstimate {
  atMs: number;
  offsetMs: number;
  drift: number;
}

/** True when no plausible drift explains both bounds, which means that a clock has stepped. */
export function areContradictory(first: OffsetBound, second: OffsetBound): boolean {
  const toleranceMs = 2 + 100 * PPM * Math.abs(second.atMs - first.atMs);
  return second.lowerMs - first.upperMs > toleranceMs || first.lowerMs - second.upperMs > toleranceMs;
}

function intersectBounds(bounds: readonly OffsetBound[], drift: number, atMs: number) {
  const lowerMs = Math.max(...bounds.map((bound) => bound.lowerMs + (drift - 5 * PPM) * (atMs - bound.atMs)));
  const upperMs = Math.min(...bounds.map((bound) => bound.upperMs + (drift + 5 * PPM) * (atMs - bound.atMs)));
  return { drift, gapMs: upperMs - lowerMs, offsetMs: (lowerMs + upperMs) / 2 };
}

/** Returns null before the first round is complete, then its median, then the fit to all bounds. */
export function estimateClock(bounds: readonly OffsetBound[], atMs: number): ClockEstimate | null {
  if (bounds.length < PINGS_PER_ROUND) return null;
  if (bounds.length === PINGS_PER_ROUND) {
    return {
      atMs,
      drift: 0,
      offsetMs: getMedian(bounds.map((bound) => (bound.lowerMs + bound.upperMs) / 2)),
    };
  }
  const candidates = DRIFT_CANDIDATES.map((drift) => intersectBounds(bounds, drift, atMs));
  const widestMs = Math.max(...candidates.map(({ gapMs }) => gapMs));
  const weighted = candidates.map((candidate) => ({
    ...candidate,
    weight: Math.exp((candidate.gapMs - widestMs) / Math.max(0.5, 0.03 * widestMs)),
  }));
  const totalWeight = sum(weighted.map(({ weight }) => weight));
  return {
    atMs,
    offsetMs: sum(weighted.map(({ offsetMs, weight }) => offsetMs * weight)) / totalWeight,
    drift: sum(weighted.map(({ drift, weight }) => drift * weight)) / totalWeight,
  };
}

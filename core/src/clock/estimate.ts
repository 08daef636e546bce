import { getMedian, sum } from '../numbers';

export const PINGS_PER_ROUND = 5;

const PPM = 1e-6;
const MAX_DRIFT_PPM = 200;
const DRIFT_STEP_PPM = 4;
/** Quartz stays within this rate. A faster drift means that the operating system is slewing the clock. */
const QUARTZ_DRIFT_PPM = 60;
const SLEWING_PRIOR = 0.02;
/** A bound widens at this rate as it ages, which covers the drifts between two candidates. */
const BOUND_WIDENING = (DRIFT_STEP_PPM / 2) * PPM;
/** Both clocks count whole milliseconds. */
const ROUNDING_TOLERANCE_MS = 2;

const DRIFT_CANDIDATES = Array.from({ length: (2 * MAX_DRIFT_PPM) / DRIFT_STEP_PPM + 1 }, (_, index) => {
  const driftPpm = index * DRIFT_STEP_PPM - MAX_DRIFT_PPM;
  return { drift: driftPpm * PPM, prior: Math.abs(driftPpm) <= QUARTZ_DRIFT_PPM ? 1 : SLEWING_PRIOR };
});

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
  const toleranceMs = ROUNDING_TOLERANCE_MS + MAX_DRIFT_PPM * PPM * Math.abs(second.atMs - first.atMs);
  return second.lowerMs - first.upperMs > toleranceMs || first.lowerMs - second.upperMs > toleranceMs;
}

/** Projects every bound to `atMs` at the rate `drift`, and returns the width and midpoint of their overlap. */
function intersectBounds(bounds: readonly OffsetBound[], drift: number, atMs: number) {
  let lowerMs = -Infinity;
  let upperMs = Infinity;
  for (const bound of bounds) {
    const ageMs = atMs - bound.atMs;
    lowerMs = Math.max(lowerMs, bound.lowerMs + (drift - BOUND_WIDENING) * ageMs);
    upperMs = Math.min(upperMs, bound.upperMs + (drift + BOUND_WIDENING) * ageMs);
  }
  return { widthMs: upperMs - lowerMs, offsetMs: (lowerMs + upperMs) / 2 };
}

/** A wrong drift narrows the intersection, so each candidate is weighted by how close to the widest it is. */
function fitBounds(bounds: readonly OffsetBound[], atMs: number): ClockEstimate {
  const candidates = DRIFT_CANDIDATES.map(({ drift, prior }) => {
    const { widthMs, offsetMs } = intersectBounds(bounds, drift, atMs);
    return { drift, prior, widthMs, offsetMs };
  });
  const maxWidthMs = Math.max(...candidates.map(({ widthMs }) => widthMs));
  const widthScaleMs = Math.max(0.5, 0.02 * maxWidthMs);
  const weighted = candidates.map(({ drift, prior, widthMs, offsetMs }) => ({
    drift,
    offsetMs,
    weight: prior * Math.exp((widthMs - maxWidthMs) / widthScaleMs),
  }));
  const totalWeight = sum(weighted.map(({ weight }) => weight));
  return {
    atMs,
    offsetMs: sum(weighted.map(({ offsetMs, weight }) => offsetMs * weight)) / totalWeight,
    drift: sum(weighted.map(({ drift, weight }) => drift * weight)) / totalWeight,
  };
}

/** Returns null before the first round is complete, then its median, then the fit to all bounds. */
export function estimateClock(bounds: readonly OffsetBound[], atMs: number): ClockEstimate | null {
  if (bounds.length < PINGS_PER_ROUND) return null;
  if (bounds.length > PINGS_PER_ROUND) return fitBounds(bounds, atMs);
  return { atMs, drift: 0, offsetMs: getMedian(bounds.map((bound) => (bound.lowerMs + bound.upperMs) / 2)) };
}

import { clamp } from '../numbers';
import {
  areContradictory,
  estimateClock,
  PINGS_PER_ROUND,
  type ClockEstimate,
  type OffsetBound,
} from './estimate';

const MAX_BOUND_COUNT = 40 * PINGS_PER_ROUND;
/** With fewer bounds, a new estimate is usually less accurate than the offset from before a reset. */
const SETTLED_BOUND_COUNT = 4 * PINGS_PER_ROUND;

/** Holds the bounds measured since the last reset, and the estimate that they give. */
export function createOffsetTracker() {
  let bounds: OffsetBound[] = [];
  let estimate: ClockEstimate | null = null;
  /** The offset from before the last reset, moved as little as the bounds since then require. */
  let retainedOffsetMs: number | null = null;

  function getEstimatedOffsetMs(localMs: number): number | null {
    return estimate && estimate.offsetMs + estimate.drift * (localMs - estimate.atMs);
  }

  function getContinuousOffsetMs(localMs: number): number | null {
    return retainedOffsetMs ?? getEstimatedOffsetMs(localMs);
  }

  function reset(offsetMs: number | null): void {
    bounds = [];
    estimate = null;
    retainedOffsetMs = offsetMs;
  }

  function addBound(bound: OffsetBound): void {
    if (bounds.some((earlier) => areContradictory(earlier, bound))) reset(getContinuousOffsetMs(bound.atMs));
    // A whole round is dropped at a time, so that the count still shows where a round ends.
    if (bounds.length === MAX_BOUND_COUNT) bounds = bounds.slice(PINGS_PER_ROUND);
    bounds.push(bound);
    estimate = estimateClock(bounds, bound.atMs);
    retainedOffsetMs =
      retainedOffsetMs !== null && bounds.length < SETTLED_BOUND_COUNT
        ? clamp(retainedOffsetMs, bound.lowerMs, bound.upperMs)
        : null;
  }

  return { addBound, reset, getEstimatedOffsetMs, getContinuousOffsetMs, getBoundCount: () => bounds.length };
}

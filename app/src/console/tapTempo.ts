import { clampTempo, getItem, LIMITS, MINUTE_MS } from '@tactus/core';

const MIN_TAP_COUNT = 3;
const MAX_TAP_COUNT = 8;

/** A longer interval than this starts a new series of taps. */
const MAX_INTERVAL_MS = (1.1 * MINUTE_MS) / LIMITS.minTempoBpm;

export function addTap(tapTimesMs: number[], tapMs: number): number[] {
  const isSameSeries = tapMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_INTERVAL_MS;
  return isSameSeries ? [...tapTimesMs, tapMs].slice(-MAX_TAP_COUNT) : [tapMs];
}

export function getTappedTempo(tapTimesMs: number[]): number | undefined {
  if (tapTimesMs.length < MIN_TAP_COUNT) return undefined;
  const intervalCount = tapTimesMs.length - 1;
  return clampTempo(
    (intervalCount * MINUTE_MS) / (getItem(tapTimesMs, intervalCount) - getItem(tapTimesMs, 0)),
  );
}

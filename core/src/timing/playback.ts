import { MINUTE_MS } from '../limits';
import { getItem } from '../numbers';
import { findLoopRange, type IndexRange } from '../roadmap/occurrences';
import type { Cue } from '../schemas/cue';
import { buildTimeline, getOffset, type Segment, type Timeline } from './timeline';

// "Progress" is an offset that keeps growing when a loop wraps. The two are equal without a loop.

/** A period of constant tempo. `rate` is in offset units per minute. */
interface RatePeriod {
  atServerMs: number;
  progress: number;
  rate: number;
}

/** A cue compiled for look-up by time. It is plain data, so a worklet can read it. */
export interface Playback {
  cue: Cue;
  timeline: Timeline;
  /** The first period begins when the music does, after the count-in. */
  periods: RatePeriod[];
  loop: (IndexRange & { fromOffset: number; length: number }) | null;
  /** The first fermata without a length that playback reaches. */
  openHold: { segment: Segment; progress: number } | null;
}

function resolveLoop(cue: Cue, timeline: Timeline): Playback['loop'] {
  const range = cue.loop && findLoopRange(timeline.order, cue.loop, cue.startIndex);
  if (!range) return null;
  const fromOffset = getOffset(timeline, range.fromIndex, 0);
  return { ...range, fromOffset, length: getOffset(timeline, range.toIndex + 1, 0) - fromOffset };
}

function findOpenHold(timeline: Timeline, loop: Playback['loop'], startOffset: number): Playback['openHold'] {
  const holds = timeline.segments.filter(
    ({ kind, index }) => kind === 'openHold' && (!loop || (index >= loop.fromIndex && index <= loop.toIndex)),
  );
  const nextHold = holds.find((segment) => segment.offset >= startOffset);
  if (nextHold) return { segment: nextHold, progress: nextHold.offset };
  const [firstHold] = holds;
  return loop && firstHold ? { segment: firstHold, progress: firstHold.offset + loop.length } : null;
}

function advanceProgress(period: RatePeriod, serverMs: number): number {
  'worklet';
  return period.progress + ((serverMs - period.atServerMs) / MINUTE_MS) * period.rate;
}

export function compilePlayback(cue: Cue): Playback {
  const timeline = buildTimeline(cue, cue.beatsPerMeasure);
  const { meterBeats, leadingBeats, speed } = getItem(timeline.measures, cue.startIndex);
  const startOffset = getOffset(timeline, cue.startIndex, cue.startBeat);
  const hasCountIn = cue.countInBars > 0 && startOffset < timeline.endOffset;
  // The count-in runs on to a start inside a bar, so that a pickup falls on its own beat.
  const countInBeats = hasCountIn ? cue.countInBars * meterBeats + leadingBeats + cue.startBeat : 0;

  let period: RatePeriod = {
    atServerMs: cue.startAtServerMs + (countInBeats * MINUTE_MS) / cue.tempoBpm,
    progress: startOffset,
    rate: cue.tempoBpm / speed,
  };
  const periods = [period];
  for (const { atServerMs, tempoBpm } of cue.tempoSteps) {
    period = { atServerMs, progress: advanceProgress(period, atServerMs), rate: tempoBpm / speed };
    periods.push(period);
  }
  const loop = resolveLoop(cue, timeline);
  return { cue, timeline, periods, loop, openHold: findOpenHold(timeline, loop, startOffset) };
}

export function findPeriod(playback: Playback, key: 'atServerMs' | 'progress', value: number): RatePeriod {
  'worklet';
  let index = playback.periods.length - 1;
  while (index > 0 && getItem(playback.periods, index)[key] > value) index -= 1;
  return getItem(playback.periods, index);
}

export function getProgress(playback: Playback, serverMs: number): number {
  'worklet';
  return advanceProgress(findPeriod(playback, 'atServerMs', serverMs), serverMs);
}

/** Inverse of `getProgress`. */
export function getServerMs(playback: Playback, progress: number): number {
  const period = findPeriod(playback, 'progress', progress);
  return period.atServerMs + ((progress - period.progress) / period.rate) * MINUTE_MS;
}

/** Returns the progress that completed passes of the loop account for. */
export function getLoopedProgress({ loop }: Playback, progress: number): number {
  'worklet';
  return loop ? Math.max(0, Math.floor((progress - loop.fromOffset) / loop.length)) * loop.length : 0;
}

/** Returns the index that is played after `index`, or null at the end of the piece. */
export function getNextIndex({ loop, timeline }: Playback, index: number): number | null {
  'worklet';
  if (loop && index === loop.toIndex) return loop.fromIndex;
  return index + 1 < timeline.order.length ? index + 1 : null;
}

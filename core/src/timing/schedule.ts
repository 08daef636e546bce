import { MINUTE_MS } from '../limits';
import { getItem } from '../numbers';
import { getLoopedProgress, getNextIndex, getProgress, getServerMs, type Playback } from './playback';
import { getPosition, OFFSET_EPSILON } from './position';
import { getOffset } from './timeline';

export interface Click {
  atServerMs: number;
  isDownbeat: boolean;
}

/** Yields the measures played from `serverMs` on. Adding `loopedProgress` to an offset gives its progress. */
function* iterateMeasures(playback: Playback, serverMs: number) {
  const { timeline, loop, openHold } = playback;
  let index: number | null = getPosition(playback, serverMs).index;
  let loopedProgress = getLoopedProgress(playback, getProgress(playback, serverMs) + OFFSET_EPSILON);
  while (index !== null) {
    const progress = loopedProgress + getOffset(timeline, index, 0);
    if (openHold && progress > openHold.progress + OFFSET_EPSILON) return;
    yield { index, loopedProgress, atServerMs: getServerMs(playback, progress) };
    if (index === loop?.toIndex) loopedProgress += loop.length;
    index = getNextIndex(playback, index);
  }
}

/**
 * Returns the first time at or after `serverMs` at which the tempo may change: the next barline or, if none
 * remains, the time at which playback halts at an open fermata or the end.
 */
export function findTempoStepMs(playback: Playback, serverMs: number): number {
  const earliestMs = Math.max(serverMs, getItem(playback.periods, 0).atServerMs);
  for (const { atServerMs } of iterateMeasures(playback, earliestMs)) {
    if (atServerMs >= earliestMs) return atServerMs;
  }
  const haltProgress = playback.openHold?.progress ?? playback.timeline.endOffset;
  return Math.max(earliestMs, getServerMs(playback, haltProgress));
}

function listCountInClicks({ cue, timeline, periods }: Playback): Click[] {
  const { meterBeats } = getItem(timeline.measures, cue.startIndex);
  const clicks: Click[] = [];
  for (let bar = 0; bar <= cue.countInBars; bar += 1) {
    for (let pulse = 0; pulse < meterBeats; pulse += 1) {
      const atServerMs = cue.startAtServerMs + ((bar * meterBeats + pulse) * MINUTE_MS) / cue.tempoBpm;
      if (atServerMs < getItem(periods, 0).atServerMs) clicks.push({ atServerMs, isDownbeat: pulse === 0 });
    }
  }
  return clicks;
}

/** Lists the metronome's clicks in [fromServerMs, toServerMs), the count-in included. */
export function listClicks(playback: Playback, fromServerMs: number, toServerMs: number): Click[] {
  const firstProgress = getItem(playback.periods, 0).progress - OFFSET_EPSILON;
  const lastProgress = (playback.openHold?.progress ?? Infinity) + OFFSET_EPSILON;
  const clicks = listCountInClicks(playback);
  for (const { index, loopedProgress, atServerMs } of iterateMeasures(playback, fromServerMs)) {
    if (atServerMs >= toServerMs) break;
    const { leadingBeats, beatCount } = getItem(playback.timeline.measures, index);
    for (let pulse = Math.ceil(leadingBeats); pulse < leadingBeats + beatCount; pulse += 1) {
      const progress = loopedProgress + getOffset(playback.timeline, index, pulse - leadingBeats);
      if (progress < firstProgress || progress > lastProgress) continue;
      clicks.push({ atServerMs: getServerMs(playback, progress), isDownbeat: pulse === 0 });
    }
  }
  return clicks.filter(({ atServerMs }) => atServerMs >= fromServerMs && atServerMs < toServerMs);
}

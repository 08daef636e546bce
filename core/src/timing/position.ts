import { MINUTE_MS } from '../limits';
import { getItem } from '../numbers';
import { findPeriod, getLoopedProgress, getProgress, type Playback } from './playback';
import { findSegment, getBeatAfter, getSpeed } from './timeline';

/** Absorbs rounding error, so that a time exactly on a barline belongs to the new measure. */
export const OFFSET_EPSILON = 1e-5;

export interface Position {
  phase: 'countdown' | 'countIn' | 'playing' | 'timedHold' | 'openHold' | 'ended';
  /** Index of the measure in the played order. */
  index: number;
  measure: number;
  /** Beats elapsed in the measure. */
  beat: number;
  /** `beat` as a fraction of the measure. */
  fraction: number;
  /** The conducted beat of the bar or of the count-in, from 0, and how many the bar has. */
  pulse: number;
  pulseCount: number;
  tempoBpm: number;
}

function createPosition(
  playback: Playback,
  serverMs: number,
  phase: Position['phase'],
  index: number,
  beat: number,
): Position {
  'worklet';
  const written = getItem(playback.timeline.measures, index);
  const pulseCount = Math.ceil(Math.max(written.meterBeats, written.beatCount));
  return {
    phase,
    index,
    measure: written.measure,
    beat,
    fraction: beat / written.beatCount,
    pulse: Math.min(Math.floor(written.leadingBeats + beat + OFFSET_EPSILON), pulseCount - 1),
    pulseCount,
    tempoBpm: findPeriod(playback, 'atServerMs', serverMs).rate * getSpeed(written, beat),
  };
}

function getPositionBeforeMusic(playback: Playback, serverMs: number): Position {
  'worklet';
  const { startAtServerMs, startIndex, startBeat, tempoBpm } = playback.cue;
  if (serverMs < startAtServerMs)
    return createPosition(playback, serverMs, 'countdown', startIndex, startBeat);
  const position = createPosition(playback, serverMs, 'countIn', startIndex, startBeat);
  const countedBeats = ((serverMs - startAtServerMs) / MINUTE_MS) * tempoBpm;
  position.pulse = Math.floor(countedBeats % getItem(playback.timeline.measures, startIndex).meterBeats);
  return position;
}

export function getPosition(playback: Playback, serverMs: number): Position {
  'worklet';
  const { timeline, openHold } = playback;
  if (serverMs < getItem(playback.periods, 0).atServerMs) return getPositionBeforeMusic(playback, serverMs);

  const progress = getProgress(playback, serverMs);
  if (openHold && progress + OFFSET_EPSILON >= openHold.progress) {
    return createPosition(playback, serverMs, 'openHold', openHold.segment.index, openHold.segment.startBeat);
  }
  const offset = progress - getLoopedProgress(playback, progress + OFFSET_EPSILON);
  const segment = findSegment(timeline.segments, offset + OFFSET_EPSILON);
  const written = getItem(timeline.measures, segment.index);
  if (!playback.loop && offset + OFFSET_EPSILON >= timeline.endOffset) {
    return createPosition(playback, serverMs, 'ended', segment.index, written.beatCount);
  }
  if (segment.kind === 'timedHold') {
    return createPosition(playback, serverMs, 'timedHold', segment.index, segment.startBeat);
  }
  const beat = getBeatAfter(written, segment.startBeat, Math.max(0, offset - segment.offset));
  return createPosition(playback, serverMs, 'playing', segment.index, beat);
}

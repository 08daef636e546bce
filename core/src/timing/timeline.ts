import { clamp, getItem } from '../numbers';
import { getFirstMeasure } from '../roadmap/numbering';
import { playedOrder } from '../roadmap/playedOrder';
import type { PieceStructure } from '../schemas/cue';
import { listWrittenMeasures, type WrittenMeasure } from './writtenMeasures';

// An "offset" is a time from the start of the piece, in beats of the opening tempo. It does not
// depend on the tempo that the piece is played at.

/** A part of one played measure with no fermata inside it, or a fermata. */
export interface Segment {
  kind: 'beats' | 'timedHold' | 'openHold';
  /** Index of the measure in the played order. */
  index: number;
  startBeat: number;
  offset: number;
}

/** A piece unrolled into a table that converts between offsets and beats. */
export interface Timeline {
  order: number[];
  /** The written measure at each index of `order`. */
  measures: WrittenMeasure[];
  segments: Segment[];
  endOffset: number;
}

export function getSpeed(measure: WrittenMeasure, beat: number): number {
  'worklet';
  return measure.speed + measure.speedSlope * beat;
}

/** Integrates 1 / speed over a range of beats. */
function getDuration(measure: WrittenMeasure, fromBeat: number, toBeat: number): number {
  if (measure.speedSlope === 0) return (toBeat - fromBeat) / measure.speed;
  return Math.log(getSpeed(measure, toBeat) / getSpeed(measure, fromBeat)) / measure.speedSlope;
}

/** Inverse of `getDuration`. */
export function getBeatAfter(measure: WrittenMeasure, fromBeat: number, duration: number): number {
  'worklet';
  if (measure.speedSlope === 0) return fromBeat + duration * measure.speed;
  return (
    fromBeat + (getSpeed(measure, fromBeat) * Math.expm1(measure.speedSlope * duration)) / measure.speedSlope
  );
}

export function buildTimeline(piece: PieceStructure, beatsPerMeasure: number): Timeline {
  const order = playedOrder(piece.roadmap, piece.lastMeasure);
  const writtenMeasures = listWrittenMeasures(piece, beatsPerMeasure);
  const measures = order.map((measure) => getItem(writtenMeasures, measure - getFirstMeasure(piece.roadmap)));
  const holds = [...(piece.roadmap.holds ?? [])].sort((left, right) => left.beat - right.beat);

  const segments: Segment[] = [];
  let offset = 0;
  for (const [index, measure] of measures.entries()) {
    let startBeat = 0;
    for (const hold of holds.filter((candidate) => candidate.measure === measure.measure)) {
      const holdBeat = clamp(hold.beat - 1, 0, Math.ceil(measure.beatCount) - 1);
      if (holdBeat > startBeat) segments.push({ kind: 'beats', index, startBeat, offset });
      offset += getDuration(measure, startBeat, holdBeat);
      startBeat = holdBeat;
      segments.push({ kind: hold.beats ? 'timedHold' : 'openHold', index, startBeat, offset });
      offset += (hold.beats ?? 0) / getSpeed(measure, holdBeat);
    }
    segments.push({ kind: 'beats', index, startBeat, offset });
    offset += getDuration(measure, startBeat, measure.beatCount);
  }
  return { order, measures, segments, endOffset: offset };
}

/** Returns the offset at which a beat begins. An index past the last measure gives the end offset. */
export function getOffset(timeline: Timeline, index: number, beat: number): number {
  const measure = timeline.measures[index];
  if (!measure) return timeline.endOffset;
  let offset = 0;
  // A measure has at least one segment, so its segments are at or after position `index`.
  for (let cursor = index; cursor < timeline.segments.length; cursor += 1) {
    const segment = getItem(timeline.segments, cursor);
    if (segment.index < index) continue;
    if (segment.index > index || segment.startBeat > beat) break;
    if (segment.startBeat === beat) return segment.offset;
    offset = segment.offset + getDuration(measure, segment.startBeat, beat);
  }
  return offset;
}

/** Returns the last segment that starts at or before `offset`, by binary search. */
export function findSegment(segments: readonly Segment[], offset: number): Segment {
  'worklet';
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getItem(segments, middle).offset <= offset) low = middle;
    else high = middle - 1;
  }
  return getItem(segments, low);
}

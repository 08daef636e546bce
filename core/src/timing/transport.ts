import { UserFacingError } from '../errors';
import { LIMITS } from '../limits';
import { getItem } from '../numbers';
import { getFirstMeasure, getPrintedNumber } from '../roadmap/numbering';
import { findLoopRange, findOccurrenceIndex, getOccurrence } from '../roadmap/occurrences';
import { playedOrder } from '../roadmap/playedOrder';
import { RoadmapError } from '../roadmap/RoadmapError';
import type {
  Cue,
  CueSettings,
  MeasureOccurrence,
  MeasureRange,
  PieceStructure,
  Transport,
} from '../schemas/cue';
import { compilePlayback, getNextIndex, type Playback } from './playback';
import { getPosition, type Position } from './position';
import { scaleTempo } from './tempoChanges';
import { getOpeningTempo } from './writtenMeasures';

type CueStart = MeasureOccurrence & { beat?: number };

/** A piece with no set-up sheet has no known end, so it plays up to the measure limit. */
export function getPlayableStructure({ roadmap, lastMeasure }: PieceStructure): PieceStructure {
  return { roadmap, lastMeasure: lastMeasure || LIMITS.measuresPerPiece };
}

export function getCueSettings({ tempoBpm, beatsPerMeasure, countInBars, loop }: CueSettings): CueSettings {
  return { tempoBpm, beatsPerMeasure, countInBars, loop };
}

/** Builds a cue at `start`, or at the start of the loop if `start` is outside it. */
function createCue(
  piece: PieceStructure,
  settings: CueSettings,
  start: CueStart,
  startAtServerMs: number,
): Cue {
  const { roadmap, lastMeasure } = getPlayableStructure(piece);
  const order = playedOrder(roadmap, lastMeasure);
  const requestedIndex = findOccurrenceIndex(order, start);
  if (requestedIndex === undefined) {
    throw new UserFacingError(`This piece doesn't play measure ${getPrintedNumber(roadmap, start.measure)}.`);
  }
  const range = settings.loop && findLoopRange(order, settings.loop, requestedIndex);
  if (settings.loop && !range) {
    const [from, to] = [settings.loop.from, settings.loop.to].map((measure) =>
      getPrintedNumber(roadmap, measure),
    );
    throw new UserFacingError(`The loop can't be played: measure ${to} never follows measure ${from}.`);
  }
  const isOutsideLoop = range && (requestedIndex < range.fromIndex || requestedIndex > range.toIndex);
  const startIndex = isOutsideLoop ? range.fromIndex : requestedIndex;
  return {
    ...getCueSettings(settings),
    roadmap,
    lastMeasure,
    startIndex,
    startMeasure: getItem(order, startIndex),
    startBeat: isOutsideLoop ? 0 : (start.beat ?? 0),
    startAtServerMs,
    tempoSteps: [],
  };
}

/** Returns an idle transport at the top of a piece. */
export function createTransport(piece: PieceStructure, beatsPerMeasure: number): Transport {
  const settings: CueSettings = {
    tempoBpm: getOpeningTempo(piece.roadmap),
    beatsPerMeasure,
    countInBars: 0,
    loop: null,
  };
  const start = { measure: getFirstMeasure(piece.roadmap), pass: 1 };
  return { ...createCue(piece, settings, start, 0), state: 'idle', lastStart: null, lastStop: null };
}

export function seekTransport(
  transport: Transport,
  piece: PieceStructure,
  settings: CueSettings,
  start: MeasureOccurrence,
): Transport {
  const state = transport.state === 'idle' ? 'idle' : 'stopped';
  return { ...transport, ...createCue(piece, settings, start, 0), state };
}

/** Returns `loop` if it contains `start`, and null otherwise. */
export function getEnclosingLoop(
  order: number[],
  loop: MeasureRange | null,
  start: MeasureOccurrence,
): MeasureRange | null {
  const index = findOccurrenceIndex(order, start) ?? 0;
  const range = loop && findLoopRange(order, loop, index);
  return range && range.fromIndex <= index && index <= range.toIndex ? loop : null;
}

/**
 * Moves an idle or stopped transport onto the current structure of its piece. A playing transport is
 * returned as it is, because all devices must play from the same version.
 */
export function rebaseTransport(transport: Transport, piece: PieceStructure): Transport {
  if (transport.state === 'playing' || findRoadmapError(piece)) return transport;
  const { roadmap, lastMeasure } = getPlayableStructure(piece);
  const order = playedOrder(roadmap, lastMeasure);
  const cued = getOccurrence(playedOrder(transport.roadmap, transport.lastMeasure), transport.startIndex);
  const start = transport.startIndex > 0 && order.includes(cued.measure) ? cued : getOccurrence(order, 0);
  const loop = getEnclosingLoop(order, transport.loop, start);
  return seekTransport(transport, piece, { ...transport, loop }, start);
}

export function startTransport(
  transport: Transport,
  piece: PieceStructure,
  settings: CueSettings,
  start: MeasureOccurrence,
  startAtServerMs: number,
): Transport {
  return {
    ...transport,
    ...createCue(piece, settings, start, startAtServerMs),
    state: 'playing',
    lastStart: start,
  };
}

/**
 * Returns the start of the measure that is playing or, at an open fermata, the beat after the fermata.
 * Before the music starts and after it ends, it returns the position itself.
 */
export function getRecueStart(
  playback: Playback,
  { phase, index, beat }: Position,
): CueStart & { isAtEnd?: boolean } {
  const { order, measures } = playback.timeline;
  const occurrence = getOccurrence(order, index);
  if (phase === 'playing' || phase === 'timedHold') return occurrence;
  const { beatCount } = getItem(measures, index);
  const startBeat = phase === 'openHold' ? beat + 1 : beat;
  if (startBeat < beatCount) return { ...occurrence, beat: startBeat };
  const nextIndex = getNextIndex(playback, index);
  return nextIndex === null
    ? { ...occurrence, beat: beatCount, isAtEnd: true }
    : getOccurrence(order, nextIndex);
}

/** Restarts a playing transport from its position at `serverMs`, after `leadMs`. */
export function recueTransport(
  transport: Transport,
  piece: PieceStructure,
  settings: CueSettings,
  serverMs: number,
  leadMs: number,
): Transport {
  if (transport.state !== 'playing') return transport;
  const playback = compilePlayback(transport);
  const start = getRecueStart(playback, getPosition(playback, serverMs));
  return { ...transport, ...createCue(piece, settings, start, start.isAtEnd ? serverMs : serverMs + leadMs) };
}

/**
 * Stops at the start of the measure that is playing at `serverMs`.
 * @param steppedTempoBpm the transport's `tempoBpm` after the tempo steps that the next cue keeps.
 */
export function stopTransport(transport: Transport, serverMs: number, steppedTempoBpm: number): Transport {
  if (transport.state !== 'playing') return transport;
  const playback = compilePlayback(transport);
  const lastStop = getOccurrence(playback.timeline.order, getPosition(playback, serverMs).index);
  const tempoBpm = scaleTempo(transport, steppedTempoBpm, transport.startMeasure, lastStop.measure);
  return { ...seekTransport(transport, transport, { ...transport, tempoBpm }, lastStop), lastStop };
}

/** Returns why a piece cannot be played, or undefined if it can. */
export function findRoadmapError(piece: PieceStructure): RoadmapError | undefined {
  const { roadmap, lastMeasure } = getPlayableStructure(piece);
  try {
    playedOrder(roadmap, lastMeasure);
    return undefined;
  } catch (error) {
    if (error instanceof RoadmapError) return error;
    throw error;
  }
}

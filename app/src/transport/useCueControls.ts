import {
  findLoopRange,
  getCueSettings,
  getEnclosingLoop,
  getOccurrence,
  getRecueStart,
  playedOrder,
  scaleTempo,
  type CueSettings,
  type MeasureOccurrence,
  type MeasureRange,
  type PieceStructure,
  type Position,
  type Transport,
} from '@tactus/core';
import { useMemo, useState } from 'react';

import { readPosition, usePositionSelector, type Playhead } from './playhead';
import { useTempoAnchor, type TempoAtMeasure } from './useTempoAnchor';

/** The session's functions in the console, and their local counterparts in practice. */
export interface TransportCommands {
  /** A null `start` re-cues from the current measure, or continues after a fermata. */
  play(settings: CueSettings, start: MeasureOccurrence | null): void;
  seek(settings: CueSettings, start: MeasureOccurrence): void;
  stop(): void;
  isPending: boolean;
}

interface CueControlsOptions {
  transport: Transport;
  /** The transport's `tempoBpm` after the tempo steps that the next cue keeps. */
  steppedTempoBpm: number;
  playhead: Playhead;
  /** The playable structure that the next cue will have. */
  piece: PieceStructure;
  commands: TransportCommands;
  /** Where Play starts. */
  start: MeasureOccurrence;
  onStartChange?: (start: MeasureOccurrence) => void;
}

/** What the last command asked for, until it is in the transport. The tempo applies at `measure`. */
interface SentCommand {
  /** The transport at the time of sending. */
  transport: Transport;
  settings: CueSettings;
  measure: number;
  isPlay: boolean;
  /** Null when the command keeps the current position. */
  target: MeasureOccurrence | null;
}

export type CueControls = ReturnType<typeof useCueControls>;

/**
 * The controls that the console and practice share. The tempo shown is the one at the current measure
 * until the music ends and at `start` otherwise; each command converts it to the measure that it starts from.
 */
export function useCueControls({
  transport,
  steppedTempoBpm,
  playhead,
  piece,
  commands,
  start: requestedStart,
  onStartChange,
}: CueControlsOptions) {
  const order = useMemo(
    () => playedOrder(piece.roadmap, piece.lastMeasure),
    [piece.roadmap, piece.lastMeasure],
  );
  // A roadmap or layout edit can remove a measure that was chosen before it.
  const resolveOccurrence = (occurrence: MeasureOccurrence) =>
    order.includes(occurrence.measure) ? occurrence : getOccurrence(order, 0);
  const start = resolveOccurrence(requestedStart);
  const isPlaying = transport.state === 'playing';
  const [sent, setSent] = useState<SentCommand>();
  if (sent && !commands.isPending && sent.transport !== transport) setSent(undefined);
  // A command supersedes a pending one, so it must build on what that one asked for.
  const pending = commands.isPending ? sent : undefined;
  const isStarting = !isPlaying && pending?.transport === transport && pending.isPlay;
  const base = sent ?? {
    settings: { ...getCueSettings(transport), tempoBpm: steppedTempoBpm },
    measure: transport.startMeasure,
  };

  const nextStructure = { ...piece, beatsPerMeasure: transport.beatsPerMeasure };
  const convertTempo = ({ tempoBpm, measure }: TempoAtMeasure, toMeasure: number) =>
    scaleTempo(nextStructure, tempoBpm, measure, toMeasure);
  const [tempoAnchor, setTempoAnchor] = useTempoAnchor(
    { tempoBpm: base.settings.tempoBpm, measure: base.measure },
    sent ? nextStructure : transport,
  );
  const getSettingsAt = (measure: number) => ({
    ...base.settings,
    tempoBpm: convertTempo(tempoAnchor, measure),
  });
  const getTempoMeasure = ({ measure, phase }: Position) =>
    isPlaying && phase !== 'ended' ? measure : start.measure;

  const { tempoBpm, isAtFermata, isAtEnd } = usePositionSelector(playhead, (position) => ({
    tempoBpm: convertTempo(tempoAnchor, getTempoMeasure(position)),
    isAtFermata: position.phase === 'openHold',
    isAtEnd: position.phase === 'ended',
  }));
  const isRunning = isPlaying && !isAtFermata && !isAtEnd;

  /** Plays or seeks. A loop that does not contain `target` is cleared. */
  function sendCue(command: 'play' | 'seek', target: MeasureOccurrence, loop = base.settings.loop): void {
    const settings = { ...getSettingsAt(target.measure), loop: getEnclosingLoop(order, loop, target) };
    setSent({ transport, settings, measure: target.measure, isPlay: command === 'play', target });
    onStartChange?.(target);
    commands[command](settings, target);
  }

  /** Continues after a fermata, or stops. */
  function sendAtPosition(command: 'play' | 'stop'): void {
    const { measure } = getRecueStart(playhead.playback, readPosition(playhead));
    const settings = getSettingsAt(measure);
    setSent({ transport, settings, measure, isPlay: command === 'play', target: null });
    if (command === 'play') commands.play(settings, null);
    else commands.stop();
  }

  /** Re-cues during play. At a fermata the change waits for Play on, because a re-cue would end the fermata. */
  function changeSettings(change: Partial<CueSettings>): void {
    const position = readPosition(playhead);
    const { isPlay, target } = pending ?? { isPlay: isPlaying, target: null };
    const current = resolveOccurrence(getOccurrence(playhead.playback.timeline.order, position.index));
    const { measure } = target ?? (isPlay ? getRecueStart(playhead.playback, position) : current);
    const tempo = change.tempoBpm
      ? { tempoBpm: change.tempoBpm, measure: getTempoMeasure(position) }
      : tempoAnchor;
    const settings = { ...base.settings, ...change, tempoBpm: convertTempo(tempo, measure) };
    setTempoAnchor(tempo);
    setSent({ transport, settings, measure, isPlay, target });
    if (!isPlay) commands.seek(settings, target ?? current);
    else if (pending || isRunning) commands.play(settings, target);
  }

  function jumpTo(target: MeasureOccurrence, loop?: MeasureRange): void {
    const shouldPlay = pending ? pending.isPlay : isPlaying && !isAtEnd;
    sendCue(shouldPlay ? 'play' : 'seek', target, loop);
  }

  function changeLoop(loop: MeasureRange | null): void {
    const range = loop && findLoopRange(order, loop, readPosition(playhead).index);
    if (range) jumpTo(getOccurrence(order, range.fromIndex), loop);
    else changeSettings({ loop: null });
  }

  /** The action of the main button and the space bar. */
  function togglePlay(): void {
    if (isAtFermata) sendAtPosition('play');
    else if (isStarting || (isPlaying && !isAtEnd)) sendAtPosition('stop');
    else sendCue('play', start);
  }

  return {
    piece,
    order,
    start,
    settings: { ...base.settings, tempoBpm },
    isAtFermata,
    /** True while a Play is pending. The main button then cancels it. */
    isStarting,
    /** True while the main button stops the music. */
    isRunning,
    isCuePending: pending !== undefined,
    changeSettings,
    changeLoop,
    jumpTo,
    playFrom: (target: MeasureOccurrence) => sendCue('play', target),
    stop: () => sendAtPosition('stop'),
    togglePlay,
  };
}

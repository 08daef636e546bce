import {
  findLoopRange,
  findOccurrenceIndex,
  getCueSettings,
  getOccurrence,
  getTargetTempo,
  playedOrder,
  scaleTempo,
  type CueSettings,
  type MeasureOccurrence,
  type MeasureRange,
  type PieceStructure,
  type Transport,
} from '@tactus/core';
import { useMemo, useState } from 'react';

import { readPosition, usePositionSelector, type Playhead } from './playhead';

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
  playhead: Playhead;
  /** The playable structure that the next cue will have. */
  piece: PieceStructure;
  commands: TransportCommands;
  /** Where Play starts. */
  start: MeasureOccurrence;
  onStartChange?: (start: MeasureOccurrence) => void;
}

/** Settings that have been sent but are not yet in `transport`. Their tempo applies at `measure`. */
interface SentSettings {
  transport: Transport;
  settings: CueSettings;
  measure: number;
  isPlay?: boolean;
}

export type CueControls = ReturnType<typeof useCueControls>;

function isInsideLoop(order: number[], loop: MeasureRange, start: MeasureOccurrence): boolean {
  const index = findOccurrenceIndex(order, start) ?? 0;
  const range = findLoopRange(order, loop, index);
  return range !== undefined && range.fromIndex <= index && index <= range.toIndex;
}

/**
 * The controls that the console and practice share. The tempo shown is the one at the current measure
 * during play and at `start` otherwise; each command converts it to the measure that it starts from.
 */
export function useCueControls({
  transport,
  playhead,
  piece,
  commands,
  start,
  onStartChange,
}: CueControlsOptions) {
  const order = useMemo(
    () => playedOrder(piece.roadmap, piece.lastMeasure),
    [piece.roadmap, piece.lastMeasure],
  );
  const isPlaying = transport.state === 'playing';
  const [sent, setSent] = useState<SentSettings>();
  const isStarting =
    !isPlaying && commands.isPending && sent?.transport === transport && sent.isPlay === true;
  const base =
    sent && (commands.isPending || sent.transport === transport)
      ? sent
      : {
          settings: { ...getCueSettings(transport), tempoBpm: getTargetTempo(transport) },
          measure: transport.startMeasure,
        };

  function convertTempo(tempoBpm: number, fromMeasure: number, toMeasure: number): number {
    return scaleTempo(
      { ...piece, beatsPerMeasure: transport.beatsPerMeasure },
      tempoBpm,
      fromMeasure,
      toMeasure,
    );
  }

  const getSettingsAt = (measure: number) => ({
    ...base.settings,
    tempoBpm: convertTempo(base.settings.tempoBpm, base.measure, measure),
  });

  const { tempoBpm, isAtFermata, isAtEnd } = usePositionSelector(playhead, ({ measure, phase }) => ({
    tempoBpm: getSettingsAt(isPlaying ? measure : start.measure).tempoBpm,
    isAtFermata: phase === 'openHold',
    isAtEnd: phase === 'ended',
  }));

  /** Plays or seeks. A loop that does not contain `target` is cleared. */
  function sendCue(command: 'play' | 'seek', target: MeasureOccurrence, loop = base.settings.loop): void {
    const settings = {
      ...getSettingsAt(target.measure),
      loop: loop && isInsideLoop(order, loop, target) ? loop : null,
    };
    setSent({ transport, settings, measure: target.measure, isPlay: command === 'play' });
    onStartChange?.(target);
    commands[command](settings, target);
  }

  /** Re-cues during play. At a fermata the change waits for Continue, because a re-cue would end the fermata. */
  function changeSettings(change: Partial<CueSettings>): void {
    const { index, measure } = readPosition(playhead);
    const settings = { ...getSettingsAt(measure), ...change };
    if (change.tempoBpm && !isPlaying)
      settings.tempoBpm = convertTempo(change.tempoBpm, start.measure, measure);
    setSent({ transport, settings, measure });
    if (!isPlaying) commands.seek(settings, getOccurrence(playhead.playback.timeline.order, index));
    else if (!isAtFermata && !isAtEnd) commands.play(settings, null);
  }

  const jumpTo = (target: MeasureOccurrence, loop?: MeasureRange) =>
    sendCue(isPlaying && !isAtEnd ? 'play' : 'seek', target, loop);

  function changeLoop(loop: MeasureRange | null): void {
    const range = loop && findLoopRange(order, loop, readPosition(playhead).index);
    if (range) jumpTo(getOccurrence(order, range.fromIndex), loop);
    else changeSettings({ loop: null });
  }

  /** The action of the main button and the space bar. */
  function togglePlay(): void {
    if (isAtFermata) commands.play(getSettingsAt(readPosition(playhead).measure), null);
    else if (isStarting || (isPlaying && !isAtEnd)) commands.stop();
    else sendCue('play', start);
  }

  return {
    piece,
    order,
    start,
    settings: { ...base.settings, tempoBpm },
    isAtFermata,
    /** True while a Play is on its way. The main button then cancels it. */
    isStarting,
    /** True while the main button stops the music. */
    isRunning: isPlaying && !isAtFermata && !isAtEnd,
    convertTempo,
    changeSettings,
    changeLoop,
    jumpTo,
    playFrom: (target: MeasureOccurrence) => sendCue('play', target),
    togglePlay,
  };
}

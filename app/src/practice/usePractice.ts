import { clampTempo, getOccurrence, getTempoAt, scaleTempo, type PieceStructure } from '@tactus/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Sheet } from '../data/sheets';
import { practiceStates } from '../offline/tables';
import { readPosition, usePlayhead, usePositionSelector, type Playhead } from '../transport/playhead';
import { useCueControls } from '../transport/useCueControls';
import { createPracticeStore } from './practiceStore';

/** Stores the tempo and the measure as they change. After the end, the next practice starts where this one did. */
function useStoredProgress(partId: string, playhead: Playhead, startMeasure: number): void {
  useEffect(() => {
    function storeProgress(): void {
      const { phase, measure, tempoBpm } = readPosition(playhead);
      const { cue } = playhead.playback;
      const state =
        phase === 'ended'
          ? {
              tempoBpm: scaleTempo(cue, cue.tempoBpm, cue.startMeasure, startMeasure),
              lastMeasure: startMeasure,
            }
          : { tempoBpm: clampTempo(tempoBpm), lastMeasure: measure };
      void practiceStates.set(partId, { partId, ...state });
    }
    storeProgress();
    return playhead.changeTimeStore.subscribe(storeProgress);
  }, [partId, playhead, startMeasure]);
}

/** Practice on one sheet. `piece` is read once, so mount the caller anew when it changes. */
export function usePractice(sheet: Sheet, piece: PieceStructure) {
  const [store] = useState(() =>
    createPracticeStore(piece, sheet.beatsPerMeasure, practiceStates.getEntries()[sheet.id]),
  );
  const practice = useStore(store);
  const { transport } = practice;
  const playhead = usePlayhead(transport, 0);
  // A re-cue moves the cue's start, but Play after the end must repeat the whole run.
  const start =
    transport.state === 'playing' && transport.lastStart
      ? transport.lastStart
      : getOccurrence(playhead.playback.timeline.order, transport.startIndex);
  useStoredProgress(sheet.id, playhead, start.measure);
  // The cue holds the speed trainer's future steps too.
  const steppedTempoBpm = usePositionSelector(playhead, (_, serverMs) => getTempoAt(transport, serverMs));
  const controls = useCueControls({
    transport,
    steppedTempoBpm,
    playhead,
    piece: transport,
    commands: practice,
    start,
  });
  return { practice, playhead, controls };
}

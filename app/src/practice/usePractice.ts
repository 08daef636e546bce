import { clampTempo, getOccurrence, type PieceStructure } from '@tactus/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Sheet } from '../data/sheets';
import { practiceStates } from '../offline/tables';
import { readPosition, usePlayhead, type Playhead } from '../transport/playhead';
import { useCueControls } from '../transport/useCueControls';
import { createPracticeStore } from './practiceStore';

/** Stores the tempo and the measure as they change. After the end, the next practice starts where this one did. */
function useStoredProgress(partId: string, playhead: Playhead): void {
  useEffect(() => {
    function storeProgress(): void {
      const { phase, measure, tempoBpm } = readPosition(playhead);
      const { cue } = playhead.playback;
      const state =
        phase === 'ended'
          ? { tempoBpm: cue.tempoBpm, lastMeasure: cue.startMeasure }
          : { tempoBpm: clampTempo(tempoBpm), lastMeasure: measure };
      void practiceStates.set(partId, { partId, ...state });
    }
    storeProgress();
    return playhead.changeTimeStore.subscribe(storeProgress);
  }, [partId, playhead]);
}

/** Practice on one sheet. `piece` is read once, so mount the caller anew when it changes. */
export function usePractice(sheet: Sheet, piece: PieceStructure) {
  const [store] = useState(() =>
    createPracticeStore(piece, sheet.beatsPerMeasure, practiceStates.getEntries()[sheet.id]),
  );
  const practice = useStore(store);
  const { transport } = practice;
  const playhead = usePlayhead(transport, 0);
  useStoredProgress(sheet.id, playhead);
  const start = getOccurrence(playhead.playback.timeline.order, transport.startIndex);
  const controls = useCueControls({ transport, playhead, piece: transport, commands: practice, start });
  return { practice, playhead, controls };
}

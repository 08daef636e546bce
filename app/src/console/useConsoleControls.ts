import {
  clampTempo,
  findRoadmapError,
  getOccurrence,
  getPlayableStructure,
  getTargetTempo,
  type LiveSession,
  type MeasureOccurrence,
  type Piece,
} from '@tactus/core';
import { useMemo, useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from '../live/commandSender';
import type { SessionCommands } from '../live/useSessionCommands';
import type { Playhead } from '../transport/playhead';
import { useCueControls } from '../transport/useCueControls';

const TEMPO_STEP_BPM = 4;

export type ConsoleControls = ReturnType<typeof useConsoleControls>;

/** Returns where Play starts on a console that has just opened: the last start, unless a seek came after the stop. */
function getInitialStart(session: LiveSession, playhead: Playhead): MeasureOccurrence {
  const cued = getOccurrence(playhead.playback.timeline.order, session.startIndex);
  const isAtLastStop = cued.measure === session.lastStop?.measure && cued.pass === session.lastStop.pass;
  return session.lastStart && (session.state === 'playing' || isAtLastStop) ? session.lastStart : cued;
}

/** The shared cue controls, with the console's own. Mount the caller anew for each piece. */
export function useConsoleControls(
  session: LiveSession,
  piece: Piece | undefined,
  playhead: Playhead,
  commands: SessionCommands,
) {
  const [start, setStart] = useState(() => getInitialStart(session, playhead));
  const roadmapError = useMemo(() => piece && findRoadmapError(piece), [piece]);
  const controls = useCueControls({
    transport: session,
    playhead,
    piece: getPlayableStructure(piece && !roadmapError ? piece : session),
    commands,
    start,
    onStartChange: setStart,
  });
  const lastStepRef = useRef<{ tempoBpm: number; startAtServerMs: number }>(undefined);
  const [isToggleLocked, setIsToggleLocked] = useState(false);

  return {
    ...controls,
    roadmapError,

    /** During play this re-cues from the current measure and keeps `newStart` for the next Play. */
    changeStart(newStart: MeasureOccurrence): void {
      setStart(newStart);
      if (controls.isRunning) controls.changeSettings({});
      else if (!controls.isAtFermata) controls.jumpTo(newStart);
    },

    stepTempo(direction: 1 | -1): void {
      const { startAtServerMs } = session;
      const lastStep = lastStepRef.current;
      const isStepPending = commands.isPending && lastStep?.startAtServerMs === startAtServerMs;
      const tempoBpm = clampTempo(
        (isStepPending ? lastStep.tempoBpm : getTargetTempo(session)) + direction * TEMPO_STEP_BPM,
      );
      lastStepRef.current = { tempoBpm, startAtServerMs };
      commands.stepTempo(tempoBpm);
    },

    /** Play and Stop share a button, so it is locked while the second tap of a double tap could land. */
    isToggleLocked,
    togglePlay(): void {
      if (isToggleLocked) return;
      setIsToggleLocked(true);
      setTimeout(() => setIsToggleLocked(false), DOUBLE_TAP_MS);
      controls.togglePlay();
    },
  };
}

import {
  clampTempo,
  findRoadmapError,
  getOccurrence,
  getPlayableStructure,
  getTargetTempo,
  LIMITS,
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

function isSameOccurrence(left: MeasureOccurrence | null, right: MeasureOccurrence | null): boolean {
  return left?.measure === right?.measure && left?.pass === right?.pass;
}

/** Holds where Play starts. It follows each start and seek of the session, which another console may send. */
function useStart(session: LiveSession, playhead: Playhead, isPending: boolean) {
  const { timeline, cue } = playhead.playback;
  const cued = getOccurrence(timeline.order, cue.startIndex);
  const seekTarget = isSameOccurrence(cued, session.lastStop) ? null : cued;
  const sessionStart = session.state === 'playing' ? session.lastStart : seekTarget;
  const [start, setStart] = useState(sessionStart ?? session.lastStart ?? cued);
  const [previousSessionStart, setPreviousSessionStart] = useState(sessionStart);
  if (!isSameOccurrence(sessionStart, previousSessionStart)) {
    setPreviousSessionStart(sessionStart);
    if (sessionStart && !isPending) setStart(sessionStart);
  }
  return [start, setStart] as const;
}

/** The shared cue controls, with the console's own. Mount the caller anew for each piece. */
export function useConsoleControls(
  session: LiveSession,
  piece: Piece | undefined,
  playhead: Playhead,
  commands: SessionCommands,
) {
  const [start, setStart] = useStart(session, playhead, commands.isPending);
  const roadmapError = useMemo(() => piece && findRoadmapError(piece), [piece]);
  const controls = useCueControls({
    transport: session,
    steppedTempoBpm: getTargetTempo(session),
    playhead,
    piece: getPlayableStructure(piece && !roadmapError ? piece : session),
    commands,
    start,
    onStartChange: setStart,
  });
  const lastStepRef = useRef<{ tempoBpm: number; startAtServerMs: number }>(undefined);
  const [isToggleLocked, setIsToggleLocked] = useState(false);

  function sendTempoStep(direction: 1 | -1): void {
    const { startAtServerMs } = session;
    const lastStep = lastStepRef.current;
    const isStepPending = commands.isPending && lastStep?.startAtServerMs === startAtServerMs;
    // A cue's tempo is that of its start measure, whose written tempo may differ from the current one.
    const stepBpm = Math.max(
      1,
      Math.round((TEMPO_STEP_BPM * getTargetTempo(session)) / controls.settings.tempoBpm),
    );
    const tempoBpm = clampTempo(
      (isStepPending ? lastStep.tempoBpm : getTargetTempo(session)) + direction * stepBpm,
    );
    lastStepRef.current = { tempoBpm, startAtServerMs };
    commands.stepTempo(tempoBpm);
  }

  return {
    ...controls,
    roadmapError,

    /** During play this re-cues from the current measure and keeps `newStart` for the next Play. */
    changeStart(newStart: MeasureOccurrence): void {
      setStart(newStart);
      if (controls.isRunning) controls.changeSettings({});
      else if (!controls.isAtFermata) controls.jumpTo(newStart);
    },

    canStepTempo(direction: 1 | -1): boolean {
      const limitBpm = direction > 0 ? LIMITS.maxTempoBpm : LIMITS.minTempoBpm;
      if (controls.settings.tempoBpm === limitBpm) return false;
      return !controls.isRunning || (!controls.isCuePending && getTargetTempo(session) !== limitBpm);
    },

    /** While the music is not running, this sets the tempo of the next cue. */
    stepTempo(direction: 1 | -1): void {
      if (controls.isRunning) return sendTempoStep(direction);
      const tempoBpm = clampTempo(controls.settings.tempoBpm + direction * TEMPO_STEP_BPM);
      controls.changeSettings({ tempoBpm });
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

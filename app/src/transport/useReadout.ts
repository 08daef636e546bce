import { CUE_LEAD_MS, getOccurrence, getPrintedNumber, type BarTable } from '@tactus/core';

import { formatOrdinal } from '../components/format';
import { getCountdownSeconds, usePositionSelector, type Playhead } from './playhead';
import { describeLoop, describePosition } from './status';

/** Returns the measure, tempo, loop and status to display. Only live cues count down. */
export function useReadout(playhead: Playhead, isLive: boolean, table?: BarTable) {
  const { playback, isPlaying } = playhead;
  const { roadmap, loop } = playback.cue;
  return usePositionSelector(playhead, (position, serverMs) => {
    // For one frame after a new cue, `serverMs` is still the time of the previous cue's last change.
    const countdownSeconds = isLive
      ? Math.min(getCountdownSeconds(playback, serverMs), Math.ceil(CUE_LEAD_MS / 1000))
      : 0;
    const status = isPlaying ? describePosition(playback, position, countdownSeconds, table) : undefined;
    const { pass } = getOccurrence(playback.timeline.order, position.index);
    return {
      printedMeasure: getPrintedNumber(roadmap, position.measure),
      passLabel: pass > 1 ? `${formatOrdinal(pass)} time` : undefined,
      loopLabel: loop ? describeLoop(roadmap, loop) : undefined,
      tempoBpm: Math.round(position.tempoBpm),
      message: status?.message,
      isUrgent: status?.isUrgent,
    };
  });
}

import { CUE_LEAD_MS, getPrintedNumber, type BarTable } from '@tactus/core';

import { getCountdownSeconds, usePositionSelector, type Playhead } from './playhead';
import { describePosition } from './status';

/** Returns the printed measure number, the tempo and the status to display. Only live cues count down. */
export function useReadout(playhead: Playhead, isLive: boolean, table?: BarTable) {
  const { playback, isPlaying } = playhead;
  return usePositionSelector(playhead, (position, serverMs) => {
    // For one frame after a new cue, `serverMs` is still the time of the previous cue's last change.
    const countdownSeconds = isLive
      ? Math.min(getCountdownSeconds(playback, serverMs), Math.ceil(CUE_LEAD_MS / 1000))
      : 0;
    const status = isPlaying ? describePosition(playback, position, countdownSeconds, table) : undefined;
    return {
      printedMeasure: getPrintedNumber(playback.cue.roadmap, position.measure),
      tempoBpm: Math.round(position.tempoBpm),
      message: status?.message,
      isUrgent: status?.isUrgent,
    };
  });
}

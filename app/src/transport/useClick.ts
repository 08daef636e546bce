import { listClicks } from '@tactus/core';
import { useEffect, useState } from 'react';

import { viewer } from '../viewer/viewerClient';
import type { Playhead } from './playhead';

/** The timer only refills the schedule. The viewer's audio clock times each click. */
const REFILL_INTERVAL_MS = 1000;
const HORIZON_MS = 4000;

/** Practice starts at once, so its first click is already this overdue, at most, when it is scheduled. */
const MAX_LATENESS_MS = 100;

/** Sounds the metronome while `isOn`. Returns a message while the sound is blocked, as it is by autoplay rules. */
export function useClick(
  { playback, isPlaying, clockOffsetMs }: Playhead,
  isOn: boolean,
): string | undefined {
  const [isBlocked, setIsBlocked] = useState(false);
  const isSounding = isOn && isPlaying;

  useEffect(() => {
    if (!isSounding) return undefined;
    async function refillClicks(): Promise<void> {
      const serverMs = Date.now() + clockOffsetMs;
      const clicks = listClicks(playback, serverMs - MAX_LATENESS_MS, serverMs + HORIZON_MS).map(
        ({ atServerMs, isDownbeat }) => ({
          id: Math.round(atServerMs),
          atEpochMs: atServerMs - clockOffsetMs,
          isDownbeat,
        }),
      );
      setIsBlocked(!(await viewer.scheduleClicks(clicks).catch(() => false)));
    }
    void refillClicks();
    const timer = setInterval(refillClicks, REFILL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clockOffsetMs, isSounding, playback]);

  useEffect(() => (isSounding ? () => void viewer.scheduleClicks.asEvent([]) : undefined), [isSounding]);

  return isSounding && isBlocked ? 'Tap the screen for sound' : undefined;
}

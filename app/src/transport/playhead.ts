import {
  compilePlayback,
  getPosition,
  getTempoAt,
  type Playback,
  type Position,
  type Transport,
} from '@tactus/core';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** A time before any cue starts. At it, the position is the cue's start. */
const BEFORE_START_MS = -Infinity;

/** A transport that is being followed in time. */
export interface Playhead {
  playback: Playback;
  /** Differs for each cue, also for a repeated one. A worklet cannot compare the cues, which are copied to it. */
  cueId: string;
  isPlaying: boolean;
  /** Server time minus `Date.now()`. */
  clockOffsetMs: number;
  /** The position on the UI thread, updated on every frame. */
  position: DerivedValue<Position>;
  /** Server time at which the measure, phase, tempo step or countdown last changed. React renders from it. */
  changeTimeStore: StoreApi<number>;
}

export function getCountdownSeconds({ cue }: Playback, serverMs: number): number {
  'worklet';
  return Math.max(0, Math.ceil((cue.startAtServerMs - serverMs) / 1000));
}

/** @param clockOffsetMs null while the clock is not synchronized; the playhead then stays at the cue's start. */
export function usePlayhead(transport: Transport, clockOffsetMs: number | null): Playhead {
  const { playback, cueId } = useMemo(
    () => ({ playback: compilePlayback(transport), cueId: randomUUID() }),
    [transport],
  );
  const isPlaying = transport.state === 'playing' && clockOffsetMs !== null;
  const offsetMs = clockOffsetMs ?? 0;

  const frameCount = useSharedValue(0);
  const countFrame = useCallback(() => {
    'worklet';
    frameCount.set(frameCount.get() + 1);
  }, [frameCount]);
  const { setActive } = useFrameCallback(countFrame, false);
  useEffect(() => setActive(isPlaying), [isPlaying, setActive]);

  const serverMs = useDerivedValue(() => {
    // Reading the frame count makes this value depend on it.
    frameCount.get();
    return isPlaying ? Date.now() + offsetMs : BEFORE_START_MS;
  });
  // A separate worklet keeps Reanimated from searching the whole timeline for shared values.
  const getPositionAt = useCallback(
    (atMs: number) => {
      'worklet';
      return getPosition(playback, atMs);
    },
    [playback],
  );
  const position = useDerivedValue(() => getPositionAt(isPlaying ? serverMs.get() : BEFORE_START_MS));

  const [changeTimeStore] = useState(() => createStore(() => BEFORE_START_MS));
  // The timeout moves React's render out of the frame; in a browser the two share a thread.
  const setChangeTime = useCallback(
    (atMs: number) => void setTimeout(() => changeTimeStore.setState(atMs)),
    [changeTimeStore],
  );
  useAnimatedReaction(
    () => {
      const { index, phase } = position.get();
      const tempoBpm = getTempoAt(playback.cue, serverMs.get());
      const countdownSeconds = getCountdownSeconds(playback, serverMs.get());
      return `${playback.cue.startAtServerMs} ${index} ${phase} ${tempoBpm} ${countdownSeconds}`;
    },
    (changeKey, previousKey) => {
      if (changeKey !== previousKey) scheduleOnRN(setChangeTime, serverMs.get());
    },
  );

  return useMemo(
    () => ({ playback, cueId, isPlaying, clockOffsetMs: offsetMs, position, changeTimeStore }),
    [playback, cueId, isPlaying, offsetMs, position, changeTimeStore],
  );
}

/** Selects from the position for React. The component renders only when the selection changes. */
export function usePositionSelector<Selection>(
  playhead: Playhead,
  select: (position: Position, serverMs: number) => Selection,
): Selection {
  return useStore(
    playhead.changeTimeStore,
    useShallow((changeMs) => {
      const serverMs = playhead.isPlaying ? changeMs : BEFORE_START_MS;
      return select(getPosition(playhead.playback, serverMs), serverMs);
    }),
  );
}

/** Returns the position now, for event handlers. */
export function readPosition({ playback, isPlaying, clockOffsetMs }: Playhead): Position {
  return getPosition(playback, isPlaying ? Date.now() + clockOffsetMs : BEFORE_START_MS);
}

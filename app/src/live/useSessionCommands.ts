import { getCueSettings, type CueSettings, type LiveSession, type MeasureOccurrence } from '@tactus/core';
import { hashKey, onlineManager, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useServices } from '../config/services';
import { callFunction, useCallable } from '../data/callables';
import { useCacheSession } from '../data/liveSessions';
import { fetchServerTime } from '../data/serverTime';
import { createCommandSender, DOUBLE_TAP_MS, type Command } from './commandSender';
import { useLiveStore } from './liveStore';

function useCommandSender() {
  const { functions } = useServices();
  const cacheSession = useCacheSession();
  const [sendCommand] = useState(() =>
    createCommandSender({
      async call({ name, fields }, envelope, timeoutMs) {
        const { session } = await callFunction(functions, name, { ...fields, ...envelope }, timeoutMs);
        cacheSession(session);
        return session;
      },
      async getServerTime(timeoutMs) {
        const { clockOffsetMs } = useLiveStore.getState();
        return clockOffsetMs === null ? fetchServerTime(functions, timeoutMs) : Date.now() + clockOffsetMs;
      },
      isOnline: () => onlineManager.isOnline(),
    }),
  );
  return sendCommand;
}

/** Returns the console's commands. `error` holds the last failure until the next command. */
export function useSessionCommands(session: LiveSession) {
  const sendCommand = useCommandSender();
  const endSession = useCallable('sessionEnd');
  const cacheSession = useCacheSession();
  // The mutation's own `error` would omit the failure of a command that a later one overlaps.
  const [error, setError] = useState<Error | null>(null);
  const { mutate, mutateAsync, isPending } = useMutation({
    mutationFn: (request: () => Promise<void>) => request(),
    onMutate: () => setError(null),
    onError: (failure) => setError(failure),
  });
  const lastPressRef = useRef({ commandKey: '', atMs: 0, isPending: false });

  function submitCommand(command: Command): void {
    const lastPress = lastPressRef.current;
    const press = { commandKey: hashKey([command]), atMs: performance.now(), isPending: true };
    const isRecent = lastPress.isPending || press.atMs - lastPress.atMs < DOUBLE_TAP_MS;
    if (isRecent && press.commandKey === lastPress.commandKey) return;
    lastPressRef.current = press;
    mutate(() => sendCommand(command, session).finally(() => (press.isPending = false)));
  }

  return {
    /** A null `start` re-cues from the current measure. */
    play: (settings: CueSettings, start: MeasureOccurrence | null) =>
      submitCommand({ name: 'sessionPlay', fields: { ...getCueSettings(settings), start } }),
    seek: (settings: CueSettings, start: MeasureOccurrence) =>
      submitCommand({ name: 'sessionSeek', fields: { ...getCueSettings(settings), start } }),
    stepTempo: (tempoBpm: number) => submitCommand({ name: 'sessionStepTempo', fields: { tempoBpm } }),
    selectPiece: (pieceId: string) => submitCommand({ name: 'sessionSelectPiece', fields: { pieceId } }),
    stop: () => submitCommand({ name: 'sessionStop', fields: {} }),
    /** Rejects on failure, besides setting `error`. */
    end: () => mutateAsync(async () => cacheSession((await endSession({ sessionId: session.id })).session)),
    isPending,
    error,
  };
}

export type SessionCommands = ReturnType<typeof useSessionCommands>;

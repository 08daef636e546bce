import { getCueSettings, MINUTE_MS, type LiveSession } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../config/services';
import { callFunction } from '../data/callables';
import type { Command } from './commandSender';

/** Cloud Run keeps an idle instance for 15 minutes at most. */
const WARM_UP_INTERVAL_MS = 10 * MINUTE_MS;

function listWarmUpCommands(session: LiveSession): Command[] {
  const cueFields = { ...getCueSettings(session), start: { measure: session.startMeasure, pass: 1 } };
  return [
    { name: 'sessionPlay', fields: cueFields },
    { name: 'sessionStop', fields: {} },
    { name: 'sessionSeek', fields: cueFields },
    { name: 'sessionStepTempo', fields: { tempoBpm: session.tempoBpm } },
    { name: 'sessionSelectPiece', fields: { pieceId: session.pieceId } },
  ];
}

/**
 * Prevents cold starts of the command functions, each of which is a separate service. A command with
 * sequence number 0 opens the function's connections to Auth and Firestore, and is never applied.
 */
export function useFunctionWarmUp(session: LiveSession): void {
  const { functions } = useServices();
  useQuery({
    queryKey: ['functionWarmUp'],
    queryFn: () =>
      Promise.all(
        listWarmUpCommands(session).map(({ name, fields }) =>
          callFunction(functions, name, { ...fields, sessionId: session.id, sequence: 0 }),
        ),
      ),
    staleTime: MINUTE_MS,
    refetchInterval: WARM_UP_INTERVAL_MS,
  });
}

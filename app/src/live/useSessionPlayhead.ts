import { rebaseTransport, type LiveSession, type PieceStructure } from '@tactus/core';
import { useMemo } from 'react';

import { usePlayhead, type Playhead } from '../transport/playhead';

/** Follows `session`. An edit of `piece` shows at once while the session is idle or stopped. */
export function useSessionPlayhead(
  session: LiveSession,
  piece: PieceStructure | undefined,
  clockOffsetMs: number | null,
): Playhead {
  const transport = useMemo(() => (piece ? rebaseTransport(session, piece) : session), [piece, session]);
  return usePlayhead(transport, clockOffsetMs);
}

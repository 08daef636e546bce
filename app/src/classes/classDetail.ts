import type { LiveSession, Piece } from '@tactus/core';

import type { ClassMusic } from '../data/classMusic';

export interface ClassDetailProps {
  music: ClassMusic;
  /** The selected piece. */
  piece: Piece;
  /** Null when no session is open or it cannot be reached, and undefined while loading. */
  session: LiveSession | null | undefined;
  onSelectPiece: (pieceId: string) => void;
}

import type { Piece } from '@tactus/core';
import { useState, type ReactNode } from 'react';

import { Chip } from '../components/Chip';
import { Row } from '../components/Row';

const COLLAPSED_PIECE_COUNT = 6;

interface PieceChipsProps {
  pieces: Piece[];
  selectedId: string;
  onSelect: (pieceId: string) => void;
  /** Chips after the pieces. */
  children?: ReactNode;
}

export function PieceChips({ pieces, selectedId, onSelect, children }: PieceChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePieces = pieces.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_PIECE_COUNT || id === selectedId,
  );
  const hiddenCount = pieces.length - visiblePieces.length;

  function selectPiece(pieceId: string): void {
    setIsExpanded(false);
    onSelect(pieceId);
  }

  return (
    <Row role="group" aria-label="Pieces">
      {visiblePieces.map(({ id, title }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          isSelected={id === selectedId}
          onPress={() => selectPiece(id)}
        />
      ))}
      {hiddenCount > 0 && <Chip label={`${hiddenCount} more`} onPress={() => setIsExpanded(true)} />}
      {children}
    </Row>
  );
}

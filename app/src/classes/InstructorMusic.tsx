import type { Piece } from '@tactus/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Chip } from '../components/Chip';
import { Section, SectionLink } from '../components/Section';
import { listPieceSheets } from '../data/classMusic';
import { RoadmapCard } from '../roadmap/RoadmapCard';
import { PendingSetup } from '../setup/PendingSetup';
import type { ClassDetailProps } from './classDetail';
import { PieceChips } from './PieceChips';
import { AddPieceDialog } from './PieceDialogs';
import { PieceMenu } from './PieceMenu';
import { SheetList } from './SheetList';

export function InstructorMusic({ music, piece, onSelectPiece }: ClassDetailProps) {
  const [isAddingPiece, setIsAddingPiece] = useState(false);
  // Held apart from `piece`, so that the menu never acts on the piece that is selected after a deletion.
  const [menuPiece, setMenuPiece] = useState<Piece>();
  const { classId } = piece;
  const pieceSheets = listPieceSheets(music, piece.id);

  function openMenu(): void {
    // Without a selection the first piece is shown, and a move would change which one that is.
    onSelectPiece(piece.id);
    setMenuPiece(piece);
  }

  return (
    <Section title="Music" action={<SectionLink label="Edit piece" icon={Pencil} onPress={openMenu} />}>
      <PieceChips pieces={music.pieces} selectedId={piece.id} onSelect={onSelectPiece}>
        <Chip label="New piece" icon={Plus} onPress={() => setIsAddingPiece(true)} />
      </PieceChips>
      <PendingSetup key={piece.id} music={music} piece={piece} />
      <RoadmapCard piece={piece} pieceSheets={pieceSheets} />
      <SheetList piece={piece} pieceSheets={pieceSheets} />
      {isAddingPiece && (
        <AddPieceDialog classId={classId} onCreated={onSelectPiece} onClose={() => setIsAddingPiece(false)} />
      )}
      {menuPiece && (
        <PieceMenu piece={menuPiece} pieces={music.pieces} onClose={() => setMenuPiece(undefined)} />
      )}
    </Section>
  );
}

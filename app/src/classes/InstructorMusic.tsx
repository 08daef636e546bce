import { useNavigation } from '@react-navigation/native';
import { pieceTitleSchema, type Piece } from '@tactus/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { Chip } from '../components/Chip';
import { ListRow } from '../components/ListRow';
import { PromptDialog } from '../components/PromptDialog';
import { Section } from '../components/Section';
import { useCallable } from '../data/callables';
import { listPieceSheets } from '../data/classMusic';
import { useRequestIds } from '../data/requestIds';
import { PendingSetup } from '../setup/PendingSetup';
import type { ClassDetailProps } from './classDetail';
import { PieceChips } from './PieceChips';
import { PieceMenu } from './PieceMenu';
import { SheetList } from './SheetList';

interface AddPieceDialogProps {
  classId: string;
  onCreated: (pieceId: string) => void;
  onClose: () => void;
}

function AddPieceDialog({ classId, onCreated, onClose }: AddPieceDialogProps) {
  const createPiece = useCallable('createPiece');
  const addRequestId = useRequestIds();

  async function addPiece(title: string): Promise<void> {
    const { pieceId } = await createPiece(addRequestId({ classId, title }));
    onCreated(pieceId);
  }

  return (
    <PromptDialog
      title="New piece"
      label="Title"
      schema={pieceTitleSchema}
      submitLabel="Add piece"
      onSubmit={addPiece}
      onClose={onClose}
    />
  );
}

export function InstructorMusic({ music, piece, onSelectPiece }: ClassDetailProps) {
  const navigation = useNavigation();
  const [isAddingPiece, setIsAddingPiece] = useState(false);
  // Held apart from `piece`, so that the menu never acts on the piece that is selected after a deletion.
  const [menuPiece, setMenuPiece] = useState<Piece>();
  const { classId } = piece;
  return (
    <Section
      title="Music"
      action={
        <Button
          label="Edit piece"
          variant="link"
          icon={Pencil}
          style={styles.editButton}
          onPress={() => setMenuPiece(piece)}
        />
      }
    >
      <PieceChips pieces={music.pieces} selectedId={piece.id} onSelect={onSelectPiece}>
        <Chip label="New piece" icon={Plus} onPress={() => setIsAddingPiece(true)} />
      </PieceChips>
      <PendingSetup key={piece.id} music={music} piece={piece} />
      <SheetList piece={piece} pieceSheets={listPieceSheets(music, piece.id)} />
      <ListCard>
        <ListRow
          title="Roadmap"
          subtitle="Repeats, tempos and marks"
          icon={Route}
          onPress={() => navigation.navigate('Roadmap', { classId, pieceId: piece.id })}
        />
      </ListCard>
      {isAddingPiece && (
        <AddPieceDialog classId={classId} onCreated={onSelectPiece} onClose={() => setIsAddingPiece(false)} />
      )}
      {menuPiece && (
        <PieceMenu piece={menuPiece} pieces={music.pieces} onClose={() => setMenuPiece(undefined)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  editButton: { marginVertical: -12, paddingHorizontal: 4 },
});

import { pieceTitleSchema, type Piece } from '@tactus/core';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { PromptDialog } from '../components/PromptDialog';
import { useServices } from '../config/services';
import { useCallable } from '../data/callables';
import { renamePiece } from '../data/pieces';
import { useRequestIds } from '../data/requestIds';

interface AddPieceDialogProps {
  classId: string;
  onCreated: (pieceId: string) => void;
  onClose: () => void;
}

export function AddPieceDialog({ classId, onCreated, onClose }: AddPieceDialogProps) {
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

export interface PieceDialogProps {
  piece: Piece;
  onClose: () => void;
}

export function RenamePieceDialog({ piece, onClose }: PieceDialogProps) {
  const { firestore } = useServices();
  return (
    <PromptDialog
      title="Rename piece"
      label="Title"
      initialText={piece.title}
      schema={pieceTitleSchema}
      submitLabel="Save"
      onSubmit={(title) => renamePiece(firestore, piece.id, title)}
      onClose={onClose}
    />
  );
}

export function DeletePieceDialog({ piece, onClose }: PieceDialogProps) {
  const deletePiece = useCallable('deletePiece');
  return (
    <ConfirmDialog
      title={`Delete ${piece.title}?`}
      message="Its score, parts, roadmap and markings are deleted for everyone. Students keep their instruments."
      confirmLabel="Delete piece"
      onConfirm={() => deletePiece({ pieceId: piece.id })}
      onClose={onClose}
    />
  );
}

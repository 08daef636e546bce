import type { Piece } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { AppText } from '../components/AppText';
import { ListCard } from '../components/Card';
import { Dialog } from '../components/Dialog';
import { ErrorNotice } from '../components/Notice';
import { useServices } from '../config/services';
import { savePieceOrder } from '../data/pieces';
import { ActionRow } from './ActionRow';
import { CopyPieceDialog } from './CopyPieceDialog';
import { DeletePieceDialog, RenamePieceDialog, type PieceDialogProps } from './PieceDialogs';

const ACTION_DIALOGS = { rename: RenamePieceDialog, copy: CopyPieceDialog, delete: DeletePieceDialog };

export function PieceMenu({ piece, pieces, onClose }: PieceDialogProps & { pieces: Piece[] }) {
  const { firestore } = useServices();
  const [action, setAction] = useState<keyof typeof ACTION_DIALOGS>();
  const index = pieces.findIndex(({ id }) => id === piece.id);
  const move = useMutation({
    mutationFn(targetIndex: number) {
      const orderedPieces = [...pieces];
      const movedPieces = orderedPieces.splice(index, 1);
      orderedPieces.splice(targetIndex, 0, ...movedPieces);
      return savePieceOrder(firestore, orderedPieces);
    },
  });

  if (action) {
    const ActionDialog = ACTION_DIALOGS[action];
    return <ActionDialog piece={piece} onClose={onClose} />;
  }
  const hasOtherPieces = pieces.length > 1;
  return (
    <Dialog title={piece.title} onClose={onClose}>
      <AppText aria-live="polite" variant="caption" color="muted">
        {hasOtherPieces ? `Piece ${index + 1} of ${pieces.length}` : "A class's only piece can't be deleted."}
      </AppText>
      <ErrorNotice error={move.error} />
      <ListCard>
        <ActionRow label="Rename" icon={Pencil} onPress={() => setAction('rename')} />
        {hasOtherPieces && (
          <ActionRow
            label="Move earlier"
            icon={ArrowLeft}
            isDisabled={index <= 0}
            onPress={() => move.mutate(index - 1)}
          />
        )}
        {hasOtherPieces && (
          <ActionRow
            label="Move later"
            icon={ArrowRight}
            isDisabled={index < 0 || index === pieces.length - 1}
            onPress={() => move.mutate(index + 1)}
          />
        )}
        <ActionRow label="Copy to another class" icon={Copy} onPress={() => setAction('copy')} />
        {hasOtherPieces && (
          <ActionRow label="Delete piece" icon={Trash} isDestructive onPress={() => setAction('delete')} />
        )}
      </ListCard>
    </Dialog>
  );
}

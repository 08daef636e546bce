import { useNavigation } from '@react-navigation/native';
import { getInstrumentKey, instrumentSchema } from '@tactus/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { ListCard } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { PromptDialog } from '../components/PromptDialog';
import { useServices } from '../config/services';
import { useCallable } from '../data/callables';
import { renamePart, type Sheet } from '../data/sheets';
import { ActionRow } from './ActionRow';

const DELETION_MESSAGES = {
  part: 'Its PDF, setup and markings are deleted for everyone. Students who play it are asked to pick again.',
  score: 'Its PDF, setup and markings are deleted for everyone.',
};

interface SheetMenuProps {
  sheet: Sheet;
  pieceSheets: Sheet[];
  onClose: () => void;
}

function RenamePartDialog({ sheet, pieceSheets, onClose }: SheetMenuProps) {
  const { firestore } = useServices();
  const takenKeys = pieceSheets
    .filter(({ id }) => id !== sheet.id)
    .map(({ instrument }) => getInstrumentKey(instrument));
  const schema = instrumentSchema.refine(
    (instrument) => !takenKeys.includes(getInstrumentKey(instrument)),
    'This piece already has a part with that name.',
  );
  return (
    <PromptDialog
      title="Rename part"
      label="Instrument"
      initialText={sheet.instrument}
      schema={schema}
      submitLabel="Save"
      onSubmit={(instrument) => renamePart(firestore, sheet.id, instrument)}
      onClose={onClose}
    />
  );
}

function DeleteSheetDialog({ sheet, onClose }: SheetMenuProps) {
  const deletePart = useCallable('deletePart');
  const deleteScore = useCallable('deleteScore');
  return (
    <ConfirmDialog
      title={`Delete ${sheet.instrument}?`}
      message={DELETION_MESSAGES[sheet.kind]}
      confirmLabel={`Delete ${sheet.kind}`}
      onConfirm={() =>
        sheet.kind === 'part' ? deletePart({ partId: sheet.id }) : deleteScore({ scoreId: sheet.id })
      }
      onClose={onClose}
    />
  );
}

export function SheetMenu(props: SheetMenuProps) {
  const { sheet, onClose } = props;
  const { classId, pieceId, kind } = sheet;
  const navigation = useNavigation();
  const [action, setAction] = useState<'rename' | 'delete'>();

  function openReader(): void {
    onClose();
    navigation.navigate('PracticeReader', { classId, sheetId: sheet.id });
  }

  function openUpload(): void {
    onClose();
    navigation.navigate('AddMusic', {
      classId,
      pieceId,
      kind,
      ...(kind === 'part' && { replacesPartId: sheet.id }),
    });
  }

  if (action === 'rename') return <RenamePartDialog {...props} />;
  if (action === 'delete') return <DeleteSheetDialog {...props} />;
  return (
    <Dialog title={sheet.instrument} onClose={onClose}>
      <ListCard>
        <ActionRow label="Open in the reader" icon={BookOpen} onPress={openReader} />
        {kind === 'part' && <ActionRow label="Rename" icon={Pencil} onPress={() => setAction('rename')} />}
        <ActionRow label="Replace PDF" icon={Upload} onPress={openUpload} />
        <ActionRow label={`Delete ${kind}`} icon={Trash} isDestructive onPress={() => setAction('delete')} />
      </ListCard>
    </Dialog>
  );
}

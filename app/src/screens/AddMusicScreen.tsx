import type { Piece } from '@tactus/core';
import FileX from 'lucide-react-native/icons/file-x';

import { ClassGate } from '../components/ClassGate';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { EmptyState } from '../components/StateView';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import type { Sheet } from '../data/sheets';
import type { RouteParams, ScreenProps } from '../navigation/routes';
import type { PickedFile } from '../platform/pickedFiles';
import { useDetectionPrefetch } from '../setup/detection/pieceDetection';
import { PendingSetup } from '../setup/PendingSetup';
import { FileChooser } from '../upload/FileChooser';
import { listEditedOutputs } from '../upload/formValidation';
import { OutputList } from '../upload/OutputList';
import type { FixedTarget } from '../upload/outputs';
import { UploadCard } from '../upload/UploadCard';
import { UploadFooter } from '../upload/UploadFooter';
import { useUploadQueue } from '../upload/useUploadQueue';

const TEXTS = {
  part: {
    title: 'Add parts',
    introduction:
      'Choose one PDF for each instrument, or one PDF that holds every part. Tactus finds the names, lines and bars.',
  },
  score: { title: 'Upload score', introduction: 'Choose the PDF of the full score.' },
  replacement: {
    title: 'Replace PDF',
    introduction: 'Choose the new PDF. The students who play this part keep it.',
  },
};

/** Returns null when the screen accepts any sheets, and undefined when the part to replace does not exist. */
function findFixedTarget(
  { kind, replacesPartId }: RouteParams['AddMusic'],
  sheets: Sheet[],
): FixedTarget | null | undefined {
  if (kind === 'score') {
    return {
      kind,
      instrument: '',
      replacesSheetId: sheets.find((sheet) => sheet.kind === 'score')?.id ?? null,
    };
  }
  if (replacesPartId === undefined) return null;
  const part = sheets.find((sheet) => sheet.id === replacesPartId);
  return part && { kind: part.kind, instrument: part.instrument, replacesSheetId: part.id };
}

interface AddMusicFormProps {
  music: ClassMusic;
  piece: Piece;
  target: FixedTarget | null;
  title: string;
  introduction: string;
}

function AddMusicForm({ music, piece, target, title, introduction }: AddMusicFormProps) {
  const { queue, items } = useUploadQueue(piece);
  const sheets = listPieceSheets(music, piece.id);
  const allOutputs = listEditedOutputs(items);
  const hasUploaded = items.some(({ status }) => status === 'uploaded');
  const isUploading = items.some(({ status }) => status === 'uploading' || status === 'finalizing');
  const hasUnfinishedItems = items.some(({ status }) => status !== 'uploaded' && status !== 'refused');
  const isPieceReady = sheets.length > 0 && sheets.every((sheet) => sheet.setupComplete);
  useDetectionPrefetch(sheets, isUploading);

  function addFiles(files: PickedFile[]): void {
    if (target) queue.removeAllItems();
    void queue.addFiles(files, target);
  }

  return (
    <Screen
      // Remounting when the uploads end scrolls back to the top, where the next step is shown.
      key={isUploading ? 'uploading' : 'idle'}
      title={title}
      footer={
        items.length > 0 && <UploadFooter items={items} pieceSheets={sheets} onUpload={queue.uploadItems} />
      }
    >
      <Section title={piece.title}>
        {hasUploaded && !isUploading && <PendingSetup music={music} piece={piece} />}
        {hasUploaded && !hasUnfinishedItems && isPieceReady && (
          <Notice tone="success" message="Everything is set up and ready to play." />
        )}
        {items.map((item) => (
          <UploadCard
            key={item.requestId}
            item={item}
            onCancel={() => queue.cancelUpload(item)}
            onRemove={() => queue.removeItem(item)}
          >
            <OutputList
              item={item}
              allOutputs={allOutputs}
              pieceSheets={sheets}
              isTargetFixed={target !== null}
              onChange={(outputs) => queue.setOutputs(item, outputs)}
            />
          </UploadCard>
        ))}
        {(target === null || !(hasUploaded || isUploading)) && (
          <FileChooser
            introduction={introduction}
            allowsMultiple={target === null}
            hasFiles={items.length > 0}
            onChoose={addFiles}
          />
        )}
      </Section>
      <UnsavedChangesGuard hasChanges={hasUnfinishedItems} message="Some files haven't been uploaded yet." />
    </Screen>
  );
}

export function AddMusicScreen({ route: { params } }: ScreenProps<'AddMusic'>) {
  const partTexts = params.replacesPartId === undefined ? TEXTS.part : TEXTS.replacement;
  const texts = params.kind === 'score' ? TEXTS.score : partTexts;

  function renderForm(music: ClassMusic) {
    const piece = music.pieces.find(({ id }) => id === params.pieceId);
    const target = findFixedTarget(params, listPieceSheets(music, params.pieceId));
    if (piece && target !== undefined)
      return <AddMusicForm key={piece.id} music={music} piece={piece} target={target} {...texts} />;
    return (
      <Screen title={texts.title} layout="fill">
        <EmptyState
          icon={FileX}
          message={`This ${piece ? 'part' : 'piece'} has been deleted. Go back to the class.`}
        />
      </Screen>
    );
  }

  return (
    <ClassGate classId={params.classId} title={texts.title} isInstructorOnly>
      {renderForm}
    </ClassGate>
  );
}

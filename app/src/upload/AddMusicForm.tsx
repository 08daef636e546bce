import type { Piece } from '@tactus/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { RenamePieceDialog } from '../classes/PieceDialogs';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section, SectionLink } from '../components/Section';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import type { PickedFile } from '../platform/pickedFiles';
import { RoadmapCard } from '../roadmap/RoadmapCard';
import { useDetectionPrefetch } from '../setup/detection/pieceDetection';
import { PendingSetup } from '../setup/PendingSetup';
import { FileChooser } from './FileChooser';
import { listEditedOutputs } from './formValidation';
import { OutputList } from './OutputList';
import type { FixedTarget } from './outputs';
import { UploadCard } from './UploadCard';
import { UploadFooter } from './UploadFooter';
import { useUploadQueue } from './useUploadQueue';

interface AddMusicFormProps {
  music: ClassMusic;
  piece: Piece;
  target: FixedTarget | null;
  title: string;
  introduction: string;
}

export function AddMusicForm({ music, piece, target, title, introduction }: AddMusicFormProps) {
  const { queue, items } = useUploadQueue(piece);
  const [isRenaming, setIsRenaming] = useState(false);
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
    <>
      <Screen
        // Remounting when the uploads end scrolls back to the top, where the next step is shown.
        key={isUploading ? 'uploading' : 'idle'}
        title={title}
        footer={
          items.length > 0 && <UploadFooter items={items} pieceSheets={sheets} onUpload={queue.uploadItems} />
        }
      >
        <Section
          title={piece.title}
          action={<SectionLink label="Rename piece" icon={Pencil} onPress={() => setIsRenaming(true)} />}
        >
          {hasUploaded && !isUploading && <PendingSetup music={music} piece={piece} />}
          {hasUploaded && !hasUnfinishedItems && isPieceReady && (
            <>
              <Notice tone="success" message="Everything is set up." />
              <RoadmapCard piece={piece} pieceSheets={sheets} />
            </>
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
        <UnsavedChangesGuard
          hasChanges={hasUnfinishedItems}
          message="Some files haven't been uploaded yet."
        />
      </Screen>
      {isRenaming && <RenamePieceDialog piece={piece} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

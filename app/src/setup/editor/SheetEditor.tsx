import { countMeasures } from '@tactus/core';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SaveConflictDialog } from '../../components/SaveConflictDialog';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ConflictError } from '../../data/errors';
import type { PieceSheets } from '../../data/layouts';
import type { SavedSheet } from '../../offline/tables';
import { createLayout } from '../draft/draft';
import { listOtherTotals } from '../measureTotals';
import { EditorPanes } from './EditorPanes';
import { MeasureTotal } from './MeasureTotal';
import { useLayoutEditor } from './useLayoutEditor';
import { useLayoutSave } from './useLayoutSave';

interface SheetEditorProps {
  /** The sheet as it was when the editor opened. */
  savedSheet: SavedSheet;
  pieceSheets: PieceSheets;
  saveLabel: string;
  onSaved: () => void;
  /** Called when another device has saved a layout and the draft has no edits to keep. */
  onOutdated: () => void;
}

export function SheetEditor({ savedSheet, pieceSheets, saveLabel, onSaved, onOutdated }: SheetEditorProps) {
  const { sheet } = savedSheet;
  const otherTotals = useMemo(
    () => listOtherTotals(pieceSheets.sheets, sheet.id),
    [pieceSheets.sheets, sheet.id],
  );
  const otherMeasureCounts = useMemo(() => otherTotals.map((other) => other.measureCount), [otherTotals]);
  const editor = useLayoutEditor(savedSheet, otherMeasureCounts);
  const { draft, revision, detection } = editor;
  const currentSheet = pieceSheets.sheets.find(({ id }) => id === sheet.id) ?? sheet;
  const save = useLayoutSave(currentSheet, revision);
  const { mutation, isSaved, isPublished } = save;

  // The next screen reads the sheet from its listener, so it opens only once that has reported the save.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isPublished) notifySaved();
  }, [isPublished]);

  const isOutdated = save.isOutdated && mutation.isIdle && !editor.canUndo;
  const notifyOutdated = useEffectEvent(onOutdated);
  useEffect(() => {
    if (isOutdated) notifyOutdated();
  }, [isOutdated]);

  const footer = (
    <>
      <ErrorNotice error={editor.editError} />
      {mutation.error instanceof ConflictError ? (
        <SaveConflictDialog
          message={mutation.error.message}
          onOverwrite={() => save.overwriteLayout(createLayout(draft))}
          onDiscardEdits={onOutdated}
          onClose={mutation.reset}
        />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Row>
        <MeasureTotal
          measureCount={countMeasures(draft.pages)}
          otherTotals={otherTotals}
          isCounting={detection.isRunning}
        />
        <Button
          label={saveLabel}
          requiresValidFields
          isBusy={mutation.isPending || isSaved}
          isDisabled={detection.isRunning}
          onPress={() => save.submitLayout(createLayout(draft))}
          style={styles.saveButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={sheet.instrument}
      layout="fill"
      actions={<IconButton label="Undo" icon={Undo} isDisabled={!editor.canUndo} onPress={editor.undoEdit} />}
      footer={footer}
    >
      <EditorPanes editor={editor} />
      <UnsavedChangesGuard hasChanges={editor.canUndo && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 130 },
});

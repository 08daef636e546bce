import { countMeasures } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useServices } from '../../config/services';
import { saveLayout, type Layout, type PieceSheets } from '../../data/layouts';
import type { SavedSheet } from '../../offline/tables';
import { createLayout } from '../draft/draft';
import { listOtherTotals } from '../measureTotals';
import { EditorPanes } from './EditorPanes';
import { MeasureTotal } from './MeasureTotal';
import { useLayoutEditor } from './useLayoutEditor';

export interface SheetEditorProps {
  /** The sheet as it was when the editor opened. */
  savedSheet: SavedSheet;
  pieceSheets: PieceSheets;
  saveLabel: string;
  onSaved: () => void;
}

export function SheetEditor({ savedSheet, pieceSheets, saveLabel, onSaved }: SheetEditorProps) {
  const { firestore } = useServices();
  const { sheet } = savedSheet;
  const otherTotals = useMemo(
    () => listOtherTotals(pieceSheets.sheets, sheet.id),
    [pieceSheets.sheets, sheet.id],
  );
  const otherMeasureCounts = useMemo(() => otherTotals.map((other) => other.measureCount), [otherTotals]);
  const editor = useLayoutEditor(savedSheet, otherMeasureCounts);
  const { draft, revision, detection } = editor;
  const save = useMutation({
    mutationFn: ({ layout }: { layout: Layout; revision: number }) =>
      saveLayout(firestore, pieceSheets, sheet, layout),
  });
  // An edit made while the save was in flight keeps the editor open.
  const isSaved = save.isSuccess && save.variables.revision === revision;

  // Navigating from an effect lets the guard see `isSaved` first.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  const footer = (
    <>
      <ErrorNotice error={editor.editError} />
      <ErrorNotice error={save.error} />
      <Row>
        <MeasureTotal
          measureCount={countMeasures(draft.pages)}
          otherTotals={otherTotals}
          isCounting={detection.isRunning}
        />
        <Button
          label={saveLabel}
          requiresValidFields
          isBusy={save.isPending}
          isDisabled={detection.isRunning}
          onPress={() => save.mutate({ layout: createLayout(draft), revision })}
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

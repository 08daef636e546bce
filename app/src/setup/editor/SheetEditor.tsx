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

interface SheetEditorProps {
  /** The sheet as it was when the editor opened. */
  savedSheet: SavedSheet;
  pieceSheets: PieceSheets;
  saveLabel: string;
  onSaved: () => void;
  /** Called when another device has saved a layout and the draft has no edits. */
  onOutdated: () => void;
}

/** A layout, with the draft's revision and the sheet's layout version at the time of the request. */
interface SaveRequest {
  layout: Layout;
  revision: number;
  layoutVersion: string | null;
}

export function SheetEditor({ savedSheet, pieceSheets, saveLabel, onSaved, onOutdated }: SheetEditorProps) {
  const { functions } = useServices();
  const { sheet } = savedSheet;
  const otherTotals = useMemo(
    () => listOtherTotals(pieceSheets.sheets, sheet.id),
    [pieceSheets.sheets, sheet.id],
  );
  const otherMeasureCounts = useMemo(() => otherTotals.map((other) => other.measureCount), [otherTotals]);
  const editor = useLayoutEditor(savedSheet, otherMeasureCounts);
  const { draft, revision, detection } = editor;
  const { layoutVersion, setupComplete } = pieceSheets.sheets.find(({ id }) => id === sheet.id) ?? sheet;
  const save = useMutation({
    mutationFn: ({ layout }: SaveRequest) => saveLayout(functions, sheet, layout),
  });
  // An edit made while the save was in flight keeps the editor open.
  const isSaved = save.isSuccess && save.variables.revision === revision;

  // The next screen reads the sheet from its listener, which reports the save after the commit has resolved.
  const isPublished = isSaved && save.variables.layoutVersion !== layoutVersion;
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isPublished) notifySaved();
  }, [isPublished]);

  const isOutdated = save.isIdle && !editor.canUndo && setupComplete && layoutVersion !== sheet.layoutVersion;
  const notifyOutdated = useEffectEvent(onOutdated);
  useEffect(() => {
    if (isOutdated) notifyOutdated();
  }, [isOutdated]);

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
          isBusy={save.isPending || isSaved}
          isDisabled={detection.isRunning}
          onPress={() => save.mutate({ layout: createLayout(draft), revision, layoutVersion })}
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

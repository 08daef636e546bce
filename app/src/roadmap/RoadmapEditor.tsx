import { getFirstMeasure, type MeasureRange, type Piece } from '@tactus/core';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../components/Button';
import { formatCount } from '../components/format';
import { ErrorNotice, Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { SaveConflictDialog } from '../components/SaveConflictDialog';
import { Screen } from '../components/Screen';
import { Column, ScrollArea } from '../components/ScreenFrame';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { ConflictError } from '../data/errors';
import type { Sheet } from '../data/sheets';
import { useDeviceCopy } from '../offline/savedSheets';
import { SheetDownload } from '../reader/SheetDownload';
import { useBarTable } from '../reader/useBarTable';
import { createStyles } from '../theme';
import type { BarSign } from './barSigns';
import { listDetectedSigns } from './listSigns';
import { RoadmapMusic } from './RoadmapMusic';
import { getDefaultSheet } from './roadmapSheets';
import { RoadmapSummary } from './RoadmapSummary';
import { SignDialog } from './SignDialog';
import { useRoadmapDraft, type RoadmapDraft } from './useRoadmapDraft';

function EditorFooter({ draft, onAddSign }: { draft: RoadmapDraft; onAddSign: () => void }) {
  const { save, hasChanges, roadmapError } = draft;
  return (
    <>
      {save.error instanceof ConflictError ? (
        <SaveConflictDialog
          message={save.error.message}
          onOverwrite={draft.overwriteRoadmap}
          onDiscardEdits={draft.discardChanges}
          onClose={save.reset}
        />
      ) : (
        <ErrorNotice error={roadmapError ?? save.error} />
      )}
      <Row>
        <Button label="Add sign" variant="secondary" icon={Plus} onPress={onAddSign} />
        <Button
          label={save.isSuccess ? 'Saved' : 'Save'}
          isBusy={save.isPending}
          isDisabled={!hasChanges || roadmapError !== undefined}
          onPress={draft.saveChanges}
          style={useStyles().saveButton}
        />
      </Row>
    </>
  );
}

function RepeatSuggestion({ draft, signs, sheet }: { draft: RoadmapDraft; signs: BarSign[]; sheet: Sheet }) {
  const styles = useStyles();
  return (
    <View>
      <Notice
        icon={Sparkles}
        message={`Found ${formatCount(signs.length, 'repeat sign')} in ${sheet.instrument}.`}
      />
      <Row style={styles.suggestionActions}>
        <Button label="Ignore them" variant="link" onPress={() => draft.removeSigns(signs)} />
        <Button label="Add them" variant="link" icon={Plus} onPress={() => draft.addSigns(signs)} />
      </Row>
    </View>
  );
}

/** @param sheets the piece's set-up sheets; at least one. */
export function RoadmapEditor({ piece, sheets }: { piece: Piece; sheets: Sheet[] }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const draft = useRoadmapDraft(piece);
  const [shownSheetId, setShownSheetId] = useState<string>();
  const [editedBar, setEditedBar] = useState<MeasureRange>();
  const sheet = sheets.find(({ id }) => id === shownSheetId) ?? getDefaultSheet(sheets);
  const savedSheet = useDeviceCopy(sheet.id);
  const table = useBarTable(savedSheet, draft.numbering);
  const firstMeasure = getFirstMeasure(draft.numbering);
  const suggestedSigns = draft.listSuggestions(table ? listDetectedSigns(table) : []);

  return (
    <Screen
      title={`Roadmap: ${piece.title}`}
      layout="fill"
      footer={
        <EditorFooter
          draft={draft}
          onAddSign={() => setEditedBar({ from: firstMeasure, to: firstMeasure })}
        />
      }
    >
      <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
        <View style={styles.music}>
          {savedSheet && table ? (
            <RoadmapMusic
              savedSheet={savedSheet}
              table={table}
              numbering={draft.numbering}
              signs={draft.signs}
              onBarPress={setEditedBar}
            />
          ) : (
            <SheetDownload sheet={sheet} piece={piece} />
          )}
        </View>
        <View style={isSideBySide ? styles.sideSummary : styles.bottomSummary}>
          <ScrollArea>
            <Column>
              {suggestedSigns.length > 0 && (
                <RepeatSuggestion draft={draft} signs={suggestedSigns} sheet={sheet} />
              )}
              <RoadmapSummary
                draft={draft}
                sheets={sheets}
                shownSheet={sheet}
                onShowSheet={setShownSheetId}
              />
            </Column>
          </ScrollArea>
        </View>
      </View>
      {editedBar && (
        <SignDialog
          piece={{ roadmap: draft.numbering, lastMeasure: draft.lastMeasure }}
          initialBar={editedBar}
          signs={draft.signs}
          onAdd={(sign) => draft.addSigns([sign])}
          onRemove={(sign) => draft.removeSigns([sign])}
          onClose={() => setEditedBar(undefined)}
        />
      )}
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  music: { flex: 2 },
  sideSummary: { width: 340, maxWidth: '45%', borderLeftWidth: 1, borderColor: palette.border },
  bottomSummary: { flex: 1, borderTopWidth: 1, borderColor: palette.border },
  suggestionActions: { justifyContent: 'flex-end' },
  saveButton: { flexGrow: 1 },
}));

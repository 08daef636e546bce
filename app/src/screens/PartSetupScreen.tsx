import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import { EmptyState, PendingState } from '../components/StateView';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import type { PieceSheets } from '../data/layouts';
import type { Sheet } from '../data/sheets';
import type { ScreenProps } from '../navigation/routes';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { useSavedSheet } from '../offline/savedSheets';
import type { SavedSheet } from '../offline/tables';
import { SheetEditor } from '../setup/editor/SheetEditor';
import { getInitialBeatsPerMeasure } from '../setup/inheritedMeter';
import { findNextReview, usePendingSheets } from '../setup/usePendingSheets';

const TITLE = 'Part Setup';

interface SheetSetupProps {
  sheet: Sheet;
  pieceSheets: PieceSheets;
  /** True to continue with the next sheet that needs a review after saving. */
  isReview: boolean;
}

/** Opens the editor once the device has the sheet's current layout. A newer layout never replaces edits. */
function SheetSetup({ sheet, pieceSheets, isReview }: SheetSetupProps) {
  const navigation = useNavigation<ScreenProps<'PartSetup'>['navigation']>();
  const closeScreen = useCloseScreen();
  const { savedSheet, query } = useSavedSheet(sheet, pieceSheets.piece);
  const { reviews } = usePendingSheets(isReview ? pieceSheets.sheets : []);
  const nextSheet = findNextReview(reviews, pieceSheets.sheets, sheet.id)?.sheet;

  const [openedSheet, setOpenedSheet] = useState<SavedSheet>();
  const [reopenCount, setReopenCount] = useState(0);
  const isCurrent =
    savedSheet?.sheet.storageKey === sheet.storageKey &&
    savedSheet.sheet.layoutVersion === sheet.layoutVersion;
  if (!openedSheet && isCurrent) {
    const beatsPerMeasure = getInitialBeatsPerMeasure(sheet, pieceSheets.sheets);
    setOpenedSheet({ ...savedSheet, sheet: { ...sheet, beatsPerMeasure }, piece: pieceSheets.piece });
  }

  function reopenEditor(): void {
    setOpenedSheet(undefined);
    setReopenCount(reopenCount + 1);
  }

  if (!openedSheet) {
    return (
      <Screen title={sheet.instrument} layout="fill">
        <PendingState queries={[query]} loadingMessage="Opening the PDF…" />
      </Screen>
    );
  }
  return (
    <SheetEditor
      key={reopenCount}
      savedSheet={openedSheet}
      pieceSheets={pieceSheets}
      saveLabel={nextSheet ? 'Save and next' : 'Save'}
      onSaved={() => (nextSheet ? navigation.setParams({ sheetId: nextSheet.id }) : closeScreen())}
      onOutdated={reopenEditor}
    />
  );
}

export function PartSetupScreen({ route: { params } }: ScreenProps<'PartSetup'>) {
  function renderSetup(music: ClassMusic) {
    const sheet = music.sheets.find(({ id }) => id === params.sheetId);
    const piece = music.pieces.find(({ id }) => id === sheet?.pieceId);
    if (!sheet || !piece) {
      return (
        <Screen title={TITLE} layout="fill">
          <EmptyState icon={FileX} message="This part has been deleted. Go back to the class." />
        </Screen>
      );
    }
    const pieceSheets = { piece, sheets: listPieceSheets(music, piece.id) };
    return (
      <SheetSetup
        key={sheet.storageKey}
        sheet={sheet}
        pieceSheets={pieceSheets}
        isReview={params.mode === 'review'}
      />
    );
  }

  return (
    <ClassGate classId={params.classId} title={TITLE} isInstructorOnly>
      {renderSetup}
    </ClassGate>
  );
}

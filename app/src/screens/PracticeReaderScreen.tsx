import FileX from 'lucide-react-native/icons/file-x';

import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import type { ScreenProps } from '../navigation/routes';
import { useDeviceCopy } from '../offline/savedSheets';
import { PracticeReader } from '../practice/PracticeReader';
import { SheetDownload } from '../reader/SheetDownload';
import { useWakeLock } from '../transport/useWakeLock';

/** Opens the device's copy without waiting for the network; `SavedSheetSync` keeps that copy current. */
export function PracticeReaderScreen({ route }: ScreenProps<'PracticeReader'>) {
  const { classId, sheetId } = route.params;
  const savedSheet = useDeviceCopy(sheetId);
  useWakeLock();

  if (savedSheet) {
    const { sheet, piece } = savedSheet;
    return (
      <PracticeReader
        key={JSON.stringify([
          sheet.id,
          sheet.layoutVersion,
          sheet.beatsPerMeasure,
          piece.lastMeasure,
          piece.roadmap,
        ])}
        savedSheet={savedSheet}
      />
    );
  }
  return (
    <ClassGate classId={classId} title="Practice">
      {({ sheets, pieces }) => {
        const sheet = sheets.find(({ id }) => id === sheetId);
        const piece = pieces.find(({ id }) => id === sheet?.pieceId);
        return (
          <Screen title={sheet?.instrument ?? 'Practice'} layout="fill">
            {sheet && piece ? (
              <SheetDownload sheet={sheet} piece={piece} />
            ) : (
              <EmptyState icon={FileX} message="This part has been deleted. Go back to choose another." />
            )}
          </Screen>
        );
      }}
    </ClassGate>
  );
}

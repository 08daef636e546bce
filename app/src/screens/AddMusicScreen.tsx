import FileX from 'lucide-react-native/icons/file-x';

import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { listPieceSheets, type ClassMusic } from '../data/classMusic';
import type { Sheet } from '../data/sheets';
import type { RouteParams, ScreenProps } from '../navigation/routes';
import { AddMusicForm } from '../upload/AddMusicForm';
import type { FixedTarget } from '../upload/outputs';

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

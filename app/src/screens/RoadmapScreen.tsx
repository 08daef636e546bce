import Route from 'lucide-react-native/icons/route';

import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { listPieceSheets } from '../data/classMusic';
import type { ScreenProps } from '../navigation/routes';
import { RoadmapEditor } from '../roadmap/RoadmapEditor';
import { listRoadmapSheets } from '../roadmap/roadmapSheets';

export function RoadmapScreen({ route }: ScreenProps<'Roadmap'>) {
  const { classId, pieceId } = route.params;
  return (
    <ClassGate classId={classId} title="Roadmap" isInstructorOnly>
      {(music) => {
        const piece = music.pieces.find(({ id }) => id === pieceId);
        const sheets = listRoadmapSheets(listPieceSheets(music, pieceId));
        if (piece && sheets.length > 0) return <RoadmapEditor key={pieceId} piece={piece} sheets={sheets} />;
        return (
          <Screen title="Roadmap">
            <EmptyState
              icon={Route}
              message={
                piece
                  ? 'Set up a part or the score first. You then enter the roadmap by tapping its bars.'
                  : 'This piece has been deleted.'
              }
            />
          </Screen>
        );
      }}
    </ClassGate>
  );
}

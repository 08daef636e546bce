import type { ClassDetailProps } from '../classes/classDetail';
import { InstructorDetail } from '../classes/InstructorDetail';
import { StudentDetail } from '../classes/StudentDetail';
import { ClassGate } from '../components/ClassGate';
import { Screen } from '../components/Screen';
import { LoadingState } from '../components/StateView';
import { useIsOnline } from '../data/connection';
import { useOpenSession } from '../data/liveSessions';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Class';

type RoleDetailProps = Pick<ClassDetailProps, 'music' | 'onSelectPiece'> & { pieceId?: string };

function RoleDetail({ music, pieceId, onSelectPiece }: RoleDetailProps) {
  const isOnline = useIsOnline();
  const openSession = useOpenSession(music.classRecord);
  const session = isOnline && !openSession.error ? openSession.data : null;
  const piece = music.pieces.find(({ id }) => id === (pieceId ?? session?.pieceId)) ?? music.pieces[0];
  // A class has no piece only while it is being deleted.
  if (!piece) {
    return (
      <Screen title={TITLE}>
        <LoadingState />
      </Screen>
    );
  }
  const Detail = music.membership.role === 'instructor' ? InstructorDetail : StudentDetail;
  return <Detail music={music} piece={piece} session={session} onSelectPiece={onSelectPiece} />;
}

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>) {
  return (
    <ClassGate classId={route.params.classId} title={TITLE}>
      {(music) => (
        <RoleDetail
          music={music}
          pieceId={route.params.pieceId}
          onSelectPiece={(pieceId) => navigation.setParams({ pieceId })}
        />
      )}
    </ClassGate>
  );
}

import { Button } from '../components/Button';
import { ClassGate } from '../components/ClassGate';
import { SessionGate } from '../live/SessionGate';
import type { ScreenProps } from '../navigation/routes';
import { LiveReader } from '../reader/LiveReader';

export function LiveReaderScreen({ navigation, route }: ScreenProps<'LiveReader'>) {
  const { classId } = route.params;
  return (
    <ClassGate classId={classId} title="Live">
      {(music) => (
        <SessionGate
          music={music}
          emptyMessage="The session has ended."
          emptyAction={
            <Button
              label="Back to the class"
              variant="secondary"
              onPress={() => navigation.popTo('ClassDetail', { classId })}
            />
          }
        >
          {(session) => <LiveReader key={session.id} music={music} session={session} />}
        </SessionGate>
      )}
    </ClassGate>
  );
}

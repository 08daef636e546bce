import { getItem } from '@tactus/core';

import { Button } from '../components/Button';
import { ClassGate } from '../components/ClassGate';
import { ErrorNotice } from '../components/Notice';
import { LiveConsole } from '../console/LiveConsole';
import { useStartSession } from '../data/liveSessions';
import { SessionGate } from '../live/SessionGate';
import type { ScreenProps } from '../navigation/routes';

export function LiveConsoleScreen({ navigation, route }: ScreenProps<'LiveConsole'>) {
  const { classId } = route.params;
  const sessionStart = useStartSession();
  return (
    <ClassGate classId={classId} title="Live Console" isInstructorOnly>
      {(music) => (
        <SessionGate
          music={music}
          emptyMessage="No session is running."
          emptyAction={
            <>
              <ErrorNotice error={sessionStart.error} />
              <Button
                label="Start session"
                isBusy={sessionStart.isPending}
                onPress={() => sessionStart.mutate({ classId, pieceId: getItem(music.pieces, 0).id })}
              />
            </>
          }
        >
          {(session) => (
            <LiveConsole
              key={session.id}
              music={music}
              session={session}
              onEnded={() => navigation.popTo('ClassDetail', { classId })}
            />
          )}
        </SessionGate>
      )}
    </ClassGate>
  );
}

import type { LiveSession } from '@tactus/core';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';
import { EmptyState, PendingState } from '../components/StateView';
import type { ClassMusic } from '../data/classMusic';
import { useOpenSession } from '../data/liveSessions';
import { useWakeLock } from '../transport/useWakeLock';

interface SessionGateProps {
  music: ClassMusic;
  /** Shown, with `emptyAction`, while the class has no open session. */
  emptyMessage: string;
  emptyAction: ReactNode;
  children: (session: LiveSession) => ReactNode;
}

/** Renders a live screen while the class has an open session, and keeps the display on. */
export function SessionGate({ music, emptyMessage, emptyAction, children }: SessionGateProps) {
  const session = useOpenSession(music.classRecord);
  useWakeLock();
  if (session.data) return children(session.data);
  return (
    <Screen title={music.classRecord.name} layout="fill">
      {session.data === null ? (
        <EmptyState icon={Radio} message={emptyMessage}>
          {emptyAction}
        </EmptyState>
      ) : (
        <PendingState queries={[session]} />
      )}
    </Screen>
  );
}

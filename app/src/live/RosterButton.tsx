import type { LiveSession } from '@tactus/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../components/Badge';
import { Dialog } from '../components/Dialog';
import { EmptyState, PendingState } from '../components/StateView';
import { Touchable } from '../components/Touchable';
import { SIZE } from '../theme';
import type { LiveConnection } from './liveStore';
import { RosterList } from './RosterList';
import { useJoinedCount, useRoster } from './useRoster';

interface RosterProps {
  session: LiveSession;
  joinCode: string;
  connection: LiveConnection;
}

function RosterContent({ session, joinCode, connection }: RosterProps) {
  const { roster, queries } = useRoster(session, connection.clockOffsetMs);
  // A disconnected console receives no heartbeats, so it would report every student as lost.
  if (connection.isReconnecting) {
    return <EmptyState icon={WifiOff} tone="neutral" message="The roster will show when you reconnect." />;
  }
  return roster ? <RosterList roster={roster} joinCode={joinCode} /> : <PendingState queries={queries} />;
}

/** The count of joined devices in the console's hero. It opens the roster. */
export function RosterButton(props: RosterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const joinedCount = useJoinedCount(props.session, props.connection);
  const label = joinedCount === undefined ? 'Roster' : `${joinedCount} joined`;

  return (
    <>
      <Touchable
        aria-label={`${label}. See who is ready`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Badge label={label} tone="hero" />
      </Touchable>
      {isOpen && (
        <Dialog title="Who is ready" isTopAligned onClose={() => setIsOpen(false)}>
          <RosterContent {...props} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center', paddingHorizontal: 8 },
});

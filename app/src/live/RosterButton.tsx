import type { LiveSession } from '@tactus/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../components/Badge';
import { Dialog } from '../components/Dialog';
import { EmptyState, PendingState } from '../components/StateView';
import { Touchable } from '../components/Touchable';
import type { ClassMusic } from '../data/classMusic';
import { SIZE } from '../theme';
import { useLiveStore } from './liveStore';
import { countJoinedDevices } from './roster';
import { RosterList } from './RosterList';
import { useRoster } from './useRoster';

interface RosterButtonProps {
  session: LiveSession;
  music: ClassMusic;
  clockOffsetMs: number | null;
}

/** The count of joined devices in the console's hero. It opens the roster. */
export function RosterButton({ session, music, clockOffsetMs }: RosterButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { roster, queries } = useRoster(session, clockOffsetMs);
  // A disconnected console receives no heartbeats, so it would report every student as lost.
  const isReconnecting = useLiveStore((connection) => connection.isReconnecting);
  const label = roster && !isReconnecting ? `${countJoinedDevices(roster)} joined` : 'Roster';

  function renderContent() {
    if (isReconnecting) {
      return <EmptyState icon={WifiOff} tone="neutral" message="The roster will show when you reconnect." />;
    }
    if (!roster) return <PendingState queries={queries} />;
    return <RosterList roster={roster} joinCode={music.classRecord.joinCode} />;
  }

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
        <Dialog title="Who is ready" onClose={() => setIsOpen(false)}>
          {renderContent()}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZE.target, minWidth: SIZE.target, justifyContent: 'center', paddingHorizontal: 8 },
});

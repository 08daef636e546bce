import { useNavigation } from '@react-navigation/native';
import type { LiveSession } from '@tactus/core';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { findOwnSheet, listPieceParts, type ClassMusic } from '../data/classMusic';
import { useLiveConnection } from '../live/useLiveConnection';
import { useSessionPlayhead } from '../live/useSessionPlayhead';
import { usePreference } from '../offline/preferences';
import { useDeviceCopy } from '../offline/savedSheets';
import { Readout } from '../transport/Readout';
import { describeConnection } from '../transport/status';
import { useClick } from '../transport/useClick';
import { Reader } from './Reader';
import { SheetDownload } from './SheetDownload';
import { useBarTable } from './useBarTable';

interface LiveReaderProps {
  music: ClassMusic;
  session: LiveSession;
}

function InstrumentPrompt({ music, session: { classId, pieceId } }: LiveReaderProps) {
  const navigation = useNavigation();
  if (listPieceParts(music, pieceId).length === 0) {
    return <EmptyState icon={Music} message="Your instructor hasn't added parts to this piece yet." />;
  }
  return (
    <EmptyState icon={Music} message="Choose your part in this piece to follow along.">
      <Button
        label="Pick an instrument"
        onPress={() => navigation.navigate('PickInstrument', { classId, pieceId })}
      />
    </EmptyState>
  );
}

/** The Part Reader in live mode. It shows the student's own part of whichever piece the session is on. */
export function LiveReader({ music, session }: LiveReaderProps) {
  const sheet = findOwnSheet(music, session.pieceId);
  const piece = music.pieces.find(({ id }) => id === session.pieceId);
  const savedSheet = useDeviceCopy(sheet?.id);
  const downloadStatus = savedSheet?.sheet.layoutVersion === sheet?.layoutVersion ? 'ready' : 'downloading';
  const connection = useLiveConnection(session.id, sheet ? downloadStatus : 'noPart');
  const playhead = useSessionPlayhead(session, piece, connection.clockOffsetMs);
  const table = useBarTable(savedSheet, playhead.playback.cue.roadmap);
  const [hasClick, toggleClick] = usePreference('hasLiveClick');
  const clickMessage = useClick(playhead, hasClick);

  const stateMessage = session.state === 'playing' ? clickMessage : 'Waiting for instructor';
  const frameProps = {
    titleAccessory: <Badge label="Live" tone="live" />,
    actions: (
      <IconButton label="Click" icon={hasClick ? Volume2 : VolumeX} isOn={hasClick} onPress={toggleClick} />
    ),
    footer: (
      <Readout
        isLive
        playhead={playhead}
        table={table}
        overrideMessage={describeConnection(session, connection) ?? stateMessage}
      />
    ),
  };
  if (savedSheet)
    return (
      <Reader
        key={savedSheet.sheet.id}
        savedSheet={savedSheet}
        table={table}
        playhead={playhead}
        {...frameProps}
      />
    );
  return (
    <Screen title={sheet?.instrument ?? piece?.title ?? music.classRecord.name} layout="fill" {...frameProps}>
      {sheet && piece ? (
        <SheetDownload sheet={sheet} piece={piece} />
      ) : (
        <InstrumentPrompt music={music} session={session} />
      )}
    </Screen>
  );
}

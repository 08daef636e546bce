import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { HeroScreen } from '../components/HeroScreen';
import { ListRow } from '../components/ListRow';
import { Notice, OfflineNotice } from '../components/Notice';
import { useCallable } from '../data/callables';
import { findOwnSheet, type ClassMusic } from '../data/classMusic';
import { useIsOnline } from '../data/connection';
import { useOpenSession } from '../data/liveSessions';
import { FirstPagePreload } from '../offline/FirstPagePreload';
import { useBackgroundSave, useDeviceCopy } from '../offline/savedSheets';
import type { ClassDetailProps } from './classDetail';
import { ClassHero } from './ClassHero';
import { listOwnSheets } from './instrumentChoices';
import { LiveBanner } from './LiveBanner';
import { PickPrompt } from './PickPrompt';
import { StudentMusic } from './StudentMusic';
import { useClassExit } from './useClassExit';

const IDLE_STATUS = { title: 'No rehearsal right now', icon: Radio };
const LOADING_STATUS = { title: 'Checking for a rehearsal…', icon: Radio };
const ARCHIVED_STATUS = { title: 'This class is archived', icon: Archive };

function SessionStatus({ music: { classRecord, pieces }, session }: ClassDetailProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { error, refetch } = useOpenSession(classRecord);
  const openReader = () => navigation.navigate('LiveReader', { classId: classRecord.id });
  if (!isOnline) return <OfflineNotice />;
  if (error) {
    return (
      <Notice
        tone="danger"
        message="Couldn't check for a rehearsal."
        action={<Button label="Try again" variant="link" onPress={refetch} />}
      />
    );
  }
  if (session) return <LiveBanner label="Join live" session={session} pieces={pieces} onPress={openReader} />;
  const activeStatus = session === undefined ? LOADING_STATUS : IDLE_STATUS;
  return (
    <ListCard>
      <ListRow
        {...(classRecord.archived ? ARCHIVED_STATUS : activeStatus)}
        subtitle="Open a part to play on your own."
        iconTone="neutral"
      />
    </ListCard>
  );
}

function LeaveClassDialog({ music, onClose }: { music: ClassMusic; onClose: () => void }) {
  const { classId, userId } = music.membership;
  const removeMember = useCallable('removeMember');
  const exitClass = useClassExit(classId);
  return (
    <ConfirmDialog
      title={`Leave ${music.classRecord.name}?`}
      message="Its music is removed from your devices, and your markings on it are deleted. You'll need the code to join again."
      confirmLabel="Leave class"
      onConfirm={() => exitClass(removeMember({ classId, userId }))}
      onClose={onClose}
    />
  );
}

export function StudentDetail(props: ClassDetailProps) {
  const { music, piece, session } = props;
  const { classId, instrument } = music.membership;
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const hasParts = music.sheets.some((sheet) => sheet.kind === 'part');
  const openPicker = () => navigation.navigate('PickInstrument', { classId });
  const currentPieceId = session?.pieceId ?? piece.id;
  const likelySheet = useDeviceCopy(findOwnSheet(music, currentPieceId)?.id);
  // Downloads run in the order in which they are queued, so none is queued until the live piece is known.
  useBackgroundSave(session === undefined ? [] : listOwnSheets(music, currentPieceId), music.pieces);

  const hero = (
    <ClassHero name={music.classRecord.name}>
      <AppText variant="label" color="heroMuted">
        {instrument === null ? 'No instrument yet' : `You play ${instrument}`}
      </AppText>
    </ClassHero>
  );
  return (
    <HeroScreen hero={hero}>
      <SessionStatus {...props} />
      <PickPrompt {...props} />
      <StudentMusic {...props} />
      {hasParts && instrument !== null && (
        <Button label="Change instrument" variant="secondary" onPress={openPicker} />
      )}
      <Button label="Leave class" variant="dangerLink" onPress={() => setIsLeaving(true)} />
      {likelySheet && <FirstPagePreload savedSheet={likelySheet} />}
      {isLeaving && <LeaveClassDialog music={music} onClose={() => setIsLeaving(false)} />}
    </HeroScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { HeroScreen } from '../components/HeroScreen';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { ErrorNotice, OfflineNotice } from '../components/Notice';
import { listPieceSheets } from '../data/classMusic';
import { useStartSession } from '../data/liveSessions';
import type { ClassDetailProps } from './classDetail';
import { ClassHero } from './ClassHero';
import { InstructorMusic } from './InstructorMusic';
import { QrDialog, ShareDialog } from './InvitationDialogs';
import { JoinCodeBar } from './JoinCodeBar';
import { LiveBanner } from './LiveBanner';
import { MemberSection } from './MemberSection';
import { NextStepCard } from './NextStepCard';

function SessionAction({ music, piece, session }: ClassDetailProps) {
  const navigation = useNavigation();
  const sessionStart = useStartSession();
  const { classId } = piece;
  const openConsole = () => navigation.navigate('LiveConsole', { classId });
  if (session)
    return <LiveBanner label="Open console" session={session} pieces={music.pieces} onPress={openConsole} />;
  return (
    <>
      <Button
        label="Start session"
        icon={Radio}
        isBusy={sessionStart.isPending}
        onPress={() => sessionStart.mutate({ classId, pieceId: piece.id }, { onSuccess: openConsole })}
      />
      <ErrorNotice error={sessionStart.error} />
    </>
  );
}

export function InstructorDetail(props: ClassDetailProps) {
  const { music, piece } = props;
  const { classRecord } = music;
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'share' | 'qrCode'>();
  const closeDialog = () => setDialog(undefined);
  const openSettings = () => navigation.navigate('ClassSettings', { classId: classRecord.id });
  const hero = (
    <ClassHero
      name={classRecord.name}
      action={<IconButton label="Class settings" icon={Settings} color="onFill" onPress={openSettings} />}
    >
      <JoinCodeBar
        joinCode={classRecord.joinCode}
        onShare={() => setDialog('share')}
        onShowQrCode={() => setDialog('qrCode')}
      />
    </ClassHero>
  );
  return (
    <HeroScreen hero={hero}>
      {classRecord.archived ? (
        <ListCard>
          <ListRow
            title="This class is archived"
            subtitle="Restore it to rehearse or to let students join."
            icon={Archive}
            iconTone="neutral"
            onPress={openSettings}
          />
        </ListCard>
      ) : (
        <>
          <SessionAction {...props} />
          <NextStepCard
            piece={piece}
            pieceSheets={listPieceSheets(music, piece.id)}
            onInvite={() => setDialog('share')}
          />
        </>
      )}
      <OfflineNotice />
      <InstructorMusic {...props} />
      <MemberSection classId={classRecord.id} />
      {dialog === 'share' && <ShareDialog classRecord={classRecord} onClose={closeDialog} />}
      {dialog === 'qrCode' && <QrDialog classRecord={classRecord} onClose={closeDialog} />}
    </HeroScreen>
  );
}

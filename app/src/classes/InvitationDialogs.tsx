import type { ClassRecord } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { ErrorNotice, Notice } from '../components/Notice';
import { useServices } from '../config/services';
import { captureSvg, shareImage } from '../platform/shareImage';
import { RADIUS } from '../theme';
import { getJoinLink, parseWebAppUrl } from './invitation';
import { CARD_SIZE, InvitationCard, JoinQrCode } from './InvitationCard';
import { useClipboardCopy } from './useClipboardCopy';

interface InvitationDialogProps {
  classRecord: ClassRecord;
  onClose: () => void;
}

function CopyLinkButton({ joinCode }: { joinCode: string }) {
  const joinLink = getJoinLink(useServices().webAppUrl, joinCode);
  const { copyText, isCopied, hasFailed } = useClipboardCopy(joinLink);
  return (
    <>
      {hasFailed && <Notice tone="danger" message={`Couldn't copy ${joinLink}`} />}
      <Button
        label={isCopied ? 'Link copied' : 'Copy link'}
        variant="secondary"
        icon={isCopied ? Check : Link}
        onPress={copyText}
      />
    </>
  );
}

export function ShareDialog({ classRecord, onClose }: InvitationDialogProps) {
  const cardRef = useRef<Svg>(null);
  const sharing = useMutation({
    async mutationFn() {
      if (!cardRef.current) return;
      const pngBase64 = await captureSvg(cardRef.current, CARD_SIZE);
      await shareImage({ pngBase64, fileName: 'tactus-invitation.png', title: `Join ${classRecord.name}` });
    },
  });
  return (
    <Dialog title="Invite students" onClose={onClose}>
      <View style={styles.cardColumn}>
        <View
          accessible
          role="img"
          aria-label={`Invitation to ${classRecord.name} with the code ${classRecord.joinCode}`}
          style={styles.card}
        >
          <InvitationCard ref={cardRef} classRecord={classRecord} />
        </View>
      </View>
      <ErrorNotice error={sharing.error} />
      <Button label="Share invitation" icon={Share2} isBusy={sharing.isPending} onPress={sharing.mutate} />
      <CopyLinkButton joinCode={classRecord.joinCode} />
    </Dialog>
  );
}

export function QrDialog({ classRecord: { joinCode }, onClose }: InvitationDialogProps) {
  const { host } = parseWebAppUrl(useServices().webAppUrl);
  return (
    <Dialog title="Scan to join" onClose={onClose}>
      <View accessible role="img" aria-label={`QR code for ${joinCode}`} style={styles.qrCode}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <JoinQrCode joinCode={joinCode} size={100} />
        </Svg>
      </View>
      <AppText color="muted" isCentered>
        Or enter the code at {host}
      </AppText>
      <AppText variant="number" isCentered style={styles.joinCode}>
        {joinCode}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A separate view, because Yoga applies `aspectRatio` before `maxWidth`.
  cardColumn: { width: '100%', maxWidth: 280, alignSelf: 'center' },
  card: {
    width: '100%',
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  qrCode: { width: '100%', aspectRatio: 1 },
  joinCode: { letterSpacing: 6 },
});

import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@tactus/core';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { useMembers } from '../data/memberships';
import type { Sheet } from '../data/sheets';
import { getNextStep } from './nextStep';

const STEP_ROWS = {
  addMusic: { icon: Upload, title: 'Next: add your music', subtitle: 'Upload a PDF for each instrument.' },
  invite: { icon: UserPlus, title: 'Next: invite your students', subtitle: 'Send them the code.' },
};

interface NextStepCardProps {
  piece: Piece;
  pieceSheets: Sheet[];
  onInvite: () => void;
}

export function NextStepCard({ piece: { id: pieceId, classId }, pieceSheets, onInvite }: NextStepCardProps) {
  const navigation = useNavigation();
  const nextStep = getNextStep(pieceSheets, useMembers(classId).data?.length);
  const openUpload = () => navigation.navigate('AddMusic', { classId, pieceId, kind: 'part' });

  if (!nextStep) return null;
  return (
    <ListCard>
      <ListRow
        {...STEP_ROWS[nextStep]}
        iconTone="warning"
        onPress={nextStep === 'invite' ? onInvite : openUpload}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';

import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import type { ClassDetailProps } from './classDetail';
import { isPickNeeded } from './instrumentChoices';

/** Asks a student who has no part in some piece to pick one. `StudentMusic` asks for the selected piece. */
export function PickPrompt({ music, piece }: ClassDetailProps) {
  const navigation = useNavigation();
  const { classId, instrument } = music.membership;
  const pendingPiece = music.pieces.find(({ id }) => isPickNeeded(music, id));
  if (!pendingPiece || (instrument !== null && isPickNeeded(music, piece.id))) return null;

  const title = instrument === null ? 'Pick your instrument' : `Pick your part in ${pendingPiece.title}`;
  const params = instrument === null ? { classId } : { classId, pieceId: pendingPiece.id };
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle="You need a part to follow rehearsals."
        icon={Music}
        iconTone="warning"
        onPress={() => navigation.navigate('PickInstrument', params)}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';

import { Button } from '../components/Button';
import { Card, ListCard } from '../components/Card';
import { formatCount } from '../components/format';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { EmptyState } from '../components/StateView';
import { findOwnSheet, listPieceParts, listPieceSheets } from '../data/classMusic';
import type { Sheet } from '../data/sheets';
import { savedSheets } from '../offline/tables';
import { ActionRow } from './ActionRow';
import type { ClassDetailProps } from './classDetail';
import { isPickNeeded } from './instrumentChoices';
import { PieceChips } from './PieceChips';

const OWN_APPEARANCE = { icon: Music, badge: { label: 'Your part', tone: 'info' } } as const;
const OTHER_APPEARANCE = { icon: FileText, iconTone: 'neutral' } as const;

function SheetRow({ sheet, isOwn }: { sheet: Sheet; isOwn?: boolean }) {
  const navigation = useNavigation();
  const isSaved = savedSheets.useEntries((entries) => sheet.id in entries);
  return (
    <ListRow
      title={sheet.instrument}
      subtitle={isSaved ? 'Saved for offline' : formatCount(sheet.pageCount, 'page')}
      {...(isOwn ? OWN_APPEARANCE : OTHER_APPEARANCE)}
      onPress={() => navigation.navigate('PracticeReader', { classId: sheet.classId, sheetId: sheet.id })}
    />
  );
}

export function StudentMusic({ music, piece, onSelectPiece }: ClassDetailProps) {
  const navigation = useNavigation();
  const { instrument } = music.membership;
  const sheets = listPieceSheets(music, piece.id);
  const ownSheet = findOwnSheet(music, piece.id);
  const partCount = listPieceParts(music, piece.id).length;
  const isInstrumentMissing = instrument !== null && isPickNeeded(music, piece.id);
  const canPickOtherPart = ownSheet !== undefined && partCount > 1 && music.pieces.length > 1;
  const openPicker = () =>
    navigation.navigate('PickInstrument', { classId: piece.classId, pieceId: piece.id });
  return (
    <Section title="Music">
      <PieceChips pieces={music.pieces} selectedId={piece.id} onSelect={onSelectPiece} />
      {isInstrumentMissing && (
        <>
          <Notice tone="warning" message={`This piece has no ${instrument} part.`} />
          <Button label="Pick a part for this piece" onPress={openPicker} />
        </>
      )}
      {sheets.length === 0 ? (
        <Card>
          <EmptyState icon={Music} message="No music here yet. It appears when your instructor adds it." />
        </Card>
      ) : (
        <ListCard>
          {ownSheet && <SheetRow sheet={ownSheet} isOwn />}
          {sheets.map((sheet) => sheet !== ownSheet && <SheetRow key={sheet.id} sheet={sheet} />)}
          {canPickOtherPart && (
            <ActionRow label="Switch part for this piece" icon={Repeat} onPress={openPicker} />
          )}
        </ListCard>
      )}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Piece, SheetKind } from '@tactus/core';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { ListCard } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import type { Sheet } from '../data/sheets';
import { ActionRow } from './ActionRow';
import { SheetMenu } from './SheetMenu';
import { describeMeasureMismatch, describeSheet } from './sheetSummaries';

const READY_BADGE = { label: 'Ready', tone: 'success' } as const;
const NEEDS_SETUP_BADGE = { label: 'Needs setup', tone: 'warning' } as const;

/** The instructor's list of one piece's score and parts. */
export function SheetList({ piece, pieceSheets }: { piece: Piece; pieceSheets: Sheet[] }) {
  const navigation = useNavigation();
  const [menuSheet, setMenuSheet] = useState<Sheet>();
  const { classId } = piece;
  const mismatch = describeMeasureMismatch(pieceSheets);
  const hasScore = pieceSheets.some((sheet) => sheet.kind === 'score');
  const openUpload = (kind: SheetKind) =>
    navigation.navigate('AddMusic', { classId, pieceId: piece.id, kind });
  return (
    <>
      {mismatch !== null && <Notice tone="warning" message={mismatch} />}
      <ListCard>
        {pieceSheets.map((sheet) => (
          <ListRow
            key={sheet.id}
            title={sheet.instrument}
            subtitle={describeSheet(sheet)}
            badge={sheet.setupComplete ? READY_BADGE : NEEDS_SETUP_BADGE}
            onPress={() => navigation.navigate('PartSetup', { classId, sheetId: sheet.id })}
            action={
              <IconButton
                label={`Options for ${sheet.instrument}`}
                icon={EllipsisVertical}
                color="muted"
                onPress={() => setMenuSheet(sheet)}
              />
            }
          />
        ))}
        <ActionRow label="Add part" icon={Plus} onPress={() => openUpload('part')} />
        {!hasScore && <ActionRow label="Upload score" icon={Upload} onPress={() => openUpload('score')} />}
      </ListCard>
      {menuSheet && (
        <SheetMenu sheet={menuSheet} pieceSheets={pieceSheets} onClose={() => setMenuSheet(undefined)} />
      )}
    </>
  );
}

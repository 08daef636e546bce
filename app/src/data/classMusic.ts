import { findOwnPart, type ClassRecord, type Membership, type PartPick, type Piece } from '@tactus/core';

import { useClass } from './classes';
import { useOwnMembership, useOwnPicks } from './memberships';
import { usePieces } from './pieces';
import { useSheets, type Sheet } from './sheets';

/** The records that the screens of one class work from. */
export interface ClassMusic {
  classRecord: ClassRecord;
  membership: Membership;
  picks: PartPick[];
  pieces: Piece[];
  sheets: Sheet[];
}

/** `music` is undefined until every record has loaded, and null when the user is not in the class. */
export function useClassMusic(classId: string) {
  const classRecord = useClass(classId);
  const membership = useOwnMembership(classId);
  const picks = useOwnPicks(classId);
  const pieces = usePieces(classId);
  const sheets = useSheets(classId);

  const queries = [classRecord, membership, picks, pieces, sheets];
  if (classRecord.data === null || membership.data === null) return { music: null, queries };
  if (!classRecord.data || !membership.data || !picks.data || !pieces.data || !sheets.data)
    return { music: undefined, queries };
  const music: ClassMusic = {
    classRecord: classRecord.data,
    membership: membership.data,
    picks: picks.data,
    pieces: pieces.data,
    sheets: sheets.data,
  };
  return { music, queries };
}

export function listPieceSheets({ sheets }: Pick<ClassMusic, 'sheets'>, pieceId: string): Sheet[] {
  return sheets.filter((sheet) => sheet.pieceId === pieceId);
}

export function listPieceParts(music: Pick<ClassMusic, 'sheets'>, pieceId: string): Sheet[] {
  return listPieceSheets(music, pieceId).filter((sheet) => sheet.kind === 'part');
}

export function findOwnSheet(music: ClassMusic, pieceId: string): Sheet | undefined {
  return findOwnPart(listPieceParts(music, pieceId), music.membership, music.picks);
}

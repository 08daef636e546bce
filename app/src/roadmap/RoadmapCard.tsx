import { useNavigation } from '@react-navigation/native';
import { buildBarTable, type Piece } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';

import { ListCard } from '../components/Card';
import { formatCount } from '../components/format';
import { ListRow } from '../components/ListRow';
import { useServices } from '../config/services';
import { createLayoutQuery } from '../data/layouts';
import type { Sheet } from '../data/sheets';
import { excludeSigns, listDetectedSigns, listPieceSigns } from './listSigns';
import { getDefaultSheet, listRoadmapSheets } from './roadmapSheets';

function RoadmapRow({ piece, sheet }: { piece: Piece; sheet: Sheet }) {
  const navigation = useNavigation();
  const { firestore } = useServices();
  const signCount = listPieceSigns(piece).length;
  const hasRepeats = Boolean(piece.roadmap.repeats?.length);
  const { data: pages = [] } = useQuery({ ...createLayoutQuery(firestore, sheet), enabled: !hasRepeats });
  const suggestedSigns = excludeSigns(
    listDetectedSigns(buildBarTable(pages, 1)),
    piece.removedRepeatSigns ?? [],
  );
  const needsRepeats = !hasRepeats && suggestedSigns.some(({ type }) => type === 'repeatEnd');
  const summary = signCount === 0 ? 'Repeats, tempos and marks' : formatCount(signCount, 'sign');
  return (
    <ListRow
      title="Roadmap"
      subtitle={needsRepeats ? 'This music has repeats. Add them so that the read line takes them.' : summary}
      icon={Route}
      iconTone={needsRepeats ? 'warning' : 'info'}
      onPress={() => navigation.navigate('Roadmap', { classId: piece.classId, pieceId: piece.id })}
    />
  );
}

/** Opens the roadmap editor. Renders nothing until one of `pieceSheets` is set up, because the editor needs one. */
export function RoadmapCard({ piece, pieceSheets }: { piece: Piece; pieceSheets: Sheet[] }) {
  const sheets = listRoadmapSheets(pieceSheets);
  if (sheets.length === 0) return null;
  return (
    <ListCard>
      <RoadmapRow piece={piece} sheet={getDefaultSheet(sheets)} />
    </ListCard>
  );
}

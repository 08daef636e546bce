import { getFirstMeasure, type Piece } from '@tactus/core';
import { View } from 'react-native';

import { Notice } from '../components/Notice';
import type { Sheet } from '../data/sheets';
import { usePencil } from '../markings/usePencil';
import { useDeviceCopy } from '../offline/savedSheets';
import type { SavedSheet } from '../offline/tables';
import { MusicView } from '../reader/MusicView';
import { SheetDownload } from '../reader/SheetDownload';
import { useBarTable } from '../reader/useBarTable';
import { createStyles } from '../theme';
import type { Playhead } from '../transport/playhead';

interface ScoreProps {
  piece: Piece;
  playhead: Playhead;
  onMeasurePress: (measure: number) => void;
}

function SavedScore({
  savedSheet,
  piece,
  playhead,
  onMeasurePress,
}: ScoreProps & { savedSheet: SavedSheet }) {
  const cuedRoadmap = playhead.playback.cue.roadmap;
  const table = useBarTable(savedSheet, cuedRoadmap);
  // Not 0 when a pickup has been added or removed during play.
  const measureOffset = getFirstMeasure(piece.roadmap) - getFirstMeasure(cuedRoadmap);
  const { renderMarkings } = usePencil(savedSheet);
  return (
    <>
      {!table && (
        <Notice tone="warning" message="Set up the score to see the read line and cue from its bars." />
      )}
      <MusicView
        savedSheet={savedSheet}
        table={table}
        playhead={playhead}
        renderOverlay={renderMarkings}
        onBarPress={(bar) => onMeasurePress(bar.firstMeasure + measureOffset)}
      />
    </>
  );
}

/** The score with the read line. A tap on a bar cues from there. */
export function ConductorScore({ sheet, ...scoreProps }: ScoreProps & { sheet: Sheet }) {
  const savedSheet = useDeviceCopy(sheet.id);
  return (
    <View style={useStyles().pane}>
      {savedSheet ? (
        <SavedScore savedSheet={savedSheet} {...scoreProps} />
      ) : (
        <SheetDownload sheet={sheet} piece={scoreProps.piece} />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pane: { flex: 1, backgroundColor: palette.surface },
}));

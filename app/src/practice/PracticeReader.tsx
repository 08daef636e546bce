import { findRoadmapError, getLastMeasure } from '@tactus/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { usePreference } from '../offline/preferences';
import type { SavedSheet } from '../offline/tables';
import { Reader } from '../reader/Reader';
import { useBarTable } from '../reader/useBarTable';
import { useClick } from '../transport/useClick';
import { useCueDialogs } from '../transport/useCueDialogs';
import { useKeys } from '../transport/useKeys';
import { PracticeFooter } from './PracticeFooter';
import { PracticeOptionsDialog } from './PracticeOptionsDialog';
import { usePractice } from './usePractice';

/** A changed layout can leave the roadmap outside the piece; practice then runs straight through and says so. */
function resolvePiece({ sheet, piece }: SavedSheet) {
  const ownLastMeasure = getLastMeasure(piece.roadmap, sheet.setupComplete ? [sheet.measureCount] : []);
  const lastMeasure = Math.max(piece.lastMeasure, ownLastMeasure);
  const roadmapError = findRoadmapError({ roadmap: piece.roadmap, lastMeasure });
  const roadmap = roadmapError ? { pickupBeats: piece.roadmap.pickupBeats } : piece.roadmap;
  return { piece: { roadmap, lastMeasure }, roadmapError };
}

/** The Part Reader in practice mode. It reads the piece once, so mount it anew when the piece changes. */
export function PracticeReader({ savedSheet }: { savedSheet: SavedSheet }) {
  const [{ piece, roadmapError }] = useState(() => resolvePiece(savedSheet));
  const { practice, playhead, controls } = usePractice(savedSheet.sheet, piece);
  const table = useBarTable(savedSheet, piece.roadmap);
  const dialogs = useCueDialogs(controls);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const [hasClick] = usePreference('hasPracticeClick');
  const clickMessage = useClick(playhead, hasClick);
  useKeys({ ' ': table && controls.togglePlay });

  return (
    <Reader
      savedSheet={savedSheet}
      table={table}
      playhead={playhead}
      onBarPress={(bar) => dialogs.chooseMeasure(bar.firstMeasure)}
      actions={
        table && (
          <IconButton
            label="Practice options"
            icon={SlidersHorizontal}
            onPress={() => setIsOptionsOpen(true)}
          />
        )
      }
      footer={
        table && (
          <>
            {roadmapError && (
              <Notice
                tone="warning"
                message={`Playing straight through until the instructor fixes the roadmap. ${roadmapError.message}`}
              />
            )}
            <PracticeFooter
              controls={controls}
              playhead={playhead}
              table={table}
              overrideMessage={controls.isAtFermata ? 'Fermata · press Play' : clickMessage}
            />
            {isOptionsOpen && (
              <PracticeOptionsDialog
                practice={practice}
                controls={controls}
                dialogs={dialogs}
                onClose={() => setIsOptionsOpen(false)}
              />
            )}
            {dialogs.element}
          </>
        )
      }
    />
  );
}

import {
  getFirstMeasure,
  getLastMeasure,
  playedOrder,
  RoadmapError,
  type Piece,
  type RepeatSign,
  type Roadmap,
} from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCallable } from '../data/callables';
import { addSigns, isRepeatSign, type BarSign } from './barSigns';
import { buildNumbering, buildRoadmap } from './buildRoadmap';
import { describePlayedOrder } from './describeOrder';
import { excludeSigns, listPieceSigns, listRoadmapSigns } from './listSigns';

export type RoadmapDraft = ReturnType<typeof useRoadmapDraft>;

interface DraftSigns {
  signs: BarSign[];
  removedRepeatSigns: RepeatSign[];
}

function getDraftSigns(piece: Piece): DraftSigns {
  return { signs: listPieceSigns(piece), removedRepeatSigns: piece.removedRepeatSigns ?? [] };
}

/** Adds the repeat signs among `signs` to `repeatSigns`, without duplicates. */
function addRepeatSigns(repeatSigns: RepeatSign[], signs: BarSign[]): RepeatSign[] {
  const newSigns = excludeSigns(signs, repeatSigns).filter(isRepeatSign);
  return [...repeatSigns, ...newSigns.map(({ type, measureIndex }) => ({ type, measureIndex }))];
}

function evaluateSigns(
  signs: BarSign[],
  lastMeasure: number,
): { description?: string; roadmapError?: RoadmapError } {
  try {
    const roadmap = buildRoadmap(signs);
    return { description: describePlayedOrder(roadmap, playedOrder(roadmap, lastMeasure)) };
  } catch (error) {
    if (error instanceof RoadmapError) return { roadmapError: error };
    throw error;
  }
}

/** The signs being edited. They follow `piece` unless they have unsaved changes. */
export function useRoadmapDraft(piece: Piece) {
  const [loadedPiece, setLoadedPiece] = useState(piece);
  const [baseRoadmap, setBaseRoadmap] = useState(piece.roadmap);
  const [savedDraft, setSavedDraft] = useState(() => getDraftSigns(piece));
  const [draft, setDraft] = useState(savedDraft);
  const { signs, removedRepeatSigns } = draft;
  const hasChanges = draft !== savedDraft;
  if (!hasChanges && piece !== loadedPiece) {
    const serverDraft = getDraftSigns(piece);
    setLoadedPiece(piece);
    setBaseRoadmap(piece.roadmap);
    setSavedDraft(serverDraft);
    setDraft(serverDraft);
  }

  const numbering = useMemo(() => buildNumbering(signs), [signs]);
  const measureCount = piece.lastMeasure - getFirstMeasure(piece.roadmap) + 1;
  const lastMeasure = getLastMeasure(numbering, [measureCount]);
  const evaluation = useMemo(() => evaluateSigns(signs, lastMeasure), [signs, lastMeasure]);

  const saveRoadmap = useCallable('saveRoadmap');
  const save = useMutation({
    async mutationFn(replacedRoadmap: Roadmap) {
      const roadmap = buildRoadmap(signs);
      // Stored as removed, an implied opening sign does not turn into an entered one when the roadmap is loaded.
      const impliedSigns = excludeSigns(listRoadmapSigns(roadmap), signs);
      await saveRoadmap({
        pieceId: piece.id,
        roadmap,
        removedRepeatSigns: addRepeatSigns(removedRepeatSigns, impliedSigns),
        baseRoadmap: replacedRoadmap,
      });
      // `piece` is older than this save, so it must not be loaded.
      setLoadedPiece(piece);
      setBaseRoadmap(roadmap);
      setSavedDraft(draft);
    },
  });

  function changeDraft(newDraft: DraftSigns): void {
    save.reset();
    setDraft(newDraft);
  }

  /** Removes signs of the draft, or suggested ones. Repeat signs among them are not suggested again. */
  function removeSigns(removedSigns: BarSign[]): void {
    changeDraft({
      signs: signs.filter((sign) => !removedSigns.includes(sign)),
      removedRepeatSigns: addRepeatSigns(removedRepeatSigns, removedSigns),
    });
  }

  return {
    ...evaluation,
    signs,
    numbering,
    lastMeasure,
    save,
    hasChanges,
    addSigns: (addedSigns: BarSign[]) =>
      changeDraft({
        signs: addSigns(signs, addedSigns),
        removedRepeatSigns: excludeSigns(removedRepeatSigns, addedSigns),
      }),
    removeSigns,
    /** Lists the `detectedSigns` that the instructor has neither added nor removed. */
    listSuggestions: (detectedSigns: BarSign[]) =>
      excludeSigns(detectedSigns, [...signs, ...removedRepeatSigns]),
    saveChanges: () => save.mutate(baseRoadmap),
    overwriteRoadmap: () => save.mutate(piece.roadmap),
    discardChanges: () => changeDraft(savedDraft),
  };
}

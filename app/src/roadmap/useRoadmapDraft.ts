import { getFirstMeasure, getLastMeasure, playedOrder, RoadmapError, type Piece } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCallable } from '../data/callables';
import { addSigns, isSameSlot, type BarSign } from './barSigns';
import { buildNumbering, buildRoadmap } from './buildRoadmap';
import { describePlayedOrder } from './describeOrder';
import { listRoadmapSigns } from './listSigns';

export type RoadmapDraft = ReturnType<typeof useRoadmapDraft>;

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

/** The signs being edited. They follow `piece.roadmap` unless they have unsaved changes. */
export function useRoadmapDraft(piece: Piece) {
  const [loadedRoadmap, setLoadedRoadmap] = useState(piece.roadmap);
  const [savedSigns, setSavedSigns] = useState(() => listRoadmapSigns(piece.roadmap));
  const [signs, setSigns] = useState(savedSigns);
  const [removedSigns, setRemovedSigns] = useState<BarSign[]>([]);
  const hasChanges = signs !== savedSigns;
  if (!hasChanges && piece.roadmap !== loadedRoadmap) {
    const serverSigns = listRoadmapSigns(piece.roadmap);
    setLoadedRoadmap(piece.roadmap);
    setSavedSigns(serverSigns);
    setSigns(serverSigns);
  }

  const numbering = useMemo(() => buildNumbering(signs), [signs]);
  const measureCount = piece.lastMeasure - getFirstMeasure(piece.roadmap) + 1;
  const lastMeasure = getLastMeasure(numbering, [measureCount]);
  const evaluation = useMemo(() => evaluateSigns(signs, lastMeasure), [signs, lastMeasure]);

  const saveRoadmap = useCallable('saveRoadmap');
  const save = useMutation({
    async mutationFn() {
      await saveRoadmap({ pieceId: piece.id, roadmap: buildRoadmap(signs) });
      setSavedSigns(signs);
    },
  });

  function changeSigns(newSigns: BarSign[]): void {
    save.reset();
    setSigns(newSigns);
  }

  function removeSign(removedSign: BarSign): void {
    changeSigns(signs.filter((sign) => sign !== removedSign));
    setRemovedSigns([...removedSigns, removedSign]);
  }

  /** Lists the `detectedSigns` that the instructor has neither added nor removed. */
  function listSuggestions(detectedSigns: BarSign[]): BarSign[] {
    const reviewedSigns = [...signs, ...removedSigns];
    return detectedSigns.filter((detected) => !reviewedSigns.some((sign) => isSameSlot(sign, detected)));
  }

  return {
    ...evaluation,
    signs,
    numbering,
    lastMeasure,
    save,
    hasChanges,
    addSigns: (addedSigns: BarSign[]) => changeSigns(addSigns(signs, addedSigns)),
    removeSign,
    listSuggestions,
  };
}

import { getFirstMeasure, getLastMeasure, playedOrder, RoadmapError, type Piece } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCallable } from '../data/callables';
import { addSigns, type BarSign } from './barSigns';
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

/** The signs being edited. They stay as they are when a save is refused or fails. */
export function useRoadmapDraft(piece: Piece) {
  const [savedSigns, setSavedSigns] = useState(() => listRoadmapSigns(piece.roadmap));
  const [signs, setSigns] = useState(savedSigns);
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

  return {
    ...evaluation,
    signs,
    numbering,
    lastMeasure,
    save,
    hasChanges: signs !== savedSigns,
    addSigns: (addedSigns: BarSign[]) => changeSigns(addSigns(signs, addedSigns)),
    removeSign: (removedSign: BarSign) => changeSigns(signs.filter((sign) => sign !== removedSign)),
  };
}

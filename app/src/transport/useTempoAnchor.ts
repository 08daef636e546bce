import { scaleTempo, type Cue, type PieceStructure } from '@tactus/core';
import { useState } from 'react';

export interface TempoAtMeasure {
  tempoBpm: number;
  measure: number;
}

/**
 * Holds the tempo as it was chosen, for as long as it converts to `current`. Conversion between written
 * tempos rounds and clamps, so converting each cue's tempo from the previous cue's would make it drift.
 */
export function useTempoAnchor(
  current: TempoAtMeasure,
  piece: PieceStructure & Pick<Cue, 'beatsPerMeasure'>,
) {
  const [anchor, setAnchor] = useState(current);
  const convertedBpm = scaleTempo(piece, anchor.tempoBpm, anchor.measure, current.measure);
  if (convertedBpm !== current.tempoBpm) setAnchor(current);
  return [anchor, setAnchor] as const;
}

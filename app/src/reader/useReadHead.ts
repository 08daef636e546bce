import { getItem, locateMeasure, type BarTable, type Position } from '@tactus/core';
import { useCallback } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Playhead } from '../transport/playhead';
import { getRowOffset } from './scene/camera';
import type { Scene, SceneRow } from './scene/geometry';

/** The head of the read line, on the UI thread. */
export interface ReadHead {
  row: DerivedValue<SceneRow>;
  /** Content pixels from the start of the row. */
  rowOffset: DerivedValue<number>;
}

/** Stands for the head of a sheet that has no read line. */
const NO_HEAD: { row: SceneRow; rowOffset: number } = {
  row: {
    tileIndex: 0,
    spreadIndex: 0,
    crop: { left: 0, top: 0, right: 1, bottom: 1 },
    frame: { x: 0, y: 0, width: 0, height: 0 },
    angle: 0,
  },
  rowOffset: 0,
};

export function useReadHead(
  { rows, rowIndexes }: Scene,
  table: BarTable | undefined,
  { position }: Playhead,
): ReadHead {
  // A separate worklet, because Reanimated searches every object that a derived value captures for shared values.
  const locateHead = useCallback(
    ({ measure, fraction }: Position) => {
      'worklet';
      if (!table) return NO_HEAD;
      const { barIndex, x } = locateMeasure(table, measure, fraction);
      const row = getItem(rows, getItem(rowIndexes, barIndex));
      return { row, rowOffset: getRowOffset(row, x) };
    },
    [rowIndexes, rows, table],
  );
  const head = useDerivedValue(() => locateHead(position.get()));
  // Split, so that styles which depend only on the row are not recomputed on every frame.
  return {
    row: useDerivedValue(() => head.get().row),
    rowOffset: useDerivedValue(() => head.get().rowOffset),
  };
}

import { getItem, locateMeasure, type BarTable } from '@tactus/core';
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

export function useReadHead({ rows, rowIndexes }: Scene, table: BarTable, { position }: Playhead): ReadHead {
  const head = useDerivedValue(() => {
    const { measure, fraction } = position.get();
    const { barIndex, x } = locateMeasure(table, measure, fraction);
    const row = getItem(rows, getItem(rowIndexes, barIndex));
    return { row, rowOffset: getRowOffset(row, x) };
  });
  // Split, so that styles which depend only on the row are not recomputed on every frame.
  return {
    row: useDerivedValue(() => head.get().row),
    rowOffset: useDerivedValue(() => head.get().rowOffset),
  };
}

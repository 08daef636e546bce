import type { Bitmap } from './image/bitmap';
import type { Run } from './series';
import { findRestSymbol } from './symbols/restSymbols';
import { getColumn, type Strip } from './symbols/strip';

export interface MeasureCount {
  value: number;
  isDoubtful: boolean;
  alternatives: number[];
}

export function countBarMeasures(_page: Bitmap, strips: Strip[], bar: Run): MeasureCount {
  const isRest = strips.every((strip) =>
    findRestSymbol(strip, { start: getColumn(strip, bar.start) + 3, end: getColumn(strip, bar.end) - 3 }),
  );
  return { value: isRest ? 2 : 1, isDoubtful: isRest, alternatives: [] };
}

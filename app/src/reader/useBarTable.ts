import { buildBarTable, getFirstMeasure, type BarTable, type Roadmap } from '@tactus/core';
import { useMemo } from 'react';

import type { SavedSheet } from '../offline/tables';

/** Returns the sheet's bars, numbered for `roadmap`, or undefined if the sheet is not set up. */
export function useBarTable(savedSheet: SavedSheet | undefined, roadmap: Roadmap): BarTable | undefined {
  const firstMeasure = getFirstMeasure(roadmap);
  const pages =
    savedSheet?.sheet.setupComplete && savedSheet.sheet.lineCount > 0 ? savedSheet.pages : undefined;
  return useMemo(() => pages && buildBarTable(pages, firstMeasure), [pages, firstMeasure]);
}

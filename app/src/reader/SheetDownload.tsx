import type { Piece } from '@tactus/core';

import { PendingState } from '../components/StateView';
import type { Sheet } from '../data/sheets';
import { useSavedSheet } from '../offline/savedSheets';

/** Saves a sheet that is not on the device yet, and shows how that is going. */
export function SheetDownload({ sheet, piece }: { sheet: Sheet; piece: Piece }) {
  return (
    <PendingState
      queries={[useSavedSheet(sheet, piece).query]}
      loadingMessage={`Downloading ${sheet.instrument}…`}
    />
  );
}

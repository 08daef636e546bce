import type { Sheet } from '../data/sheets';

/** Returns the beats per measure to offer for `sheet`. Until it is set up, it follows a sheet that is. */
export function getInitialBeatsPerMeasure(sheet: Sheet, pieceSheets: Sheet[]): number {
  const sourceSheet = [sheet, ...pieceSheets].find(({ setupComplete }) => setupComplete) ?? sheet;
  return sourceSheet.beatsPerMeasure;
}

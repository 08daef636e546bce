import type { Sheet } from '../data/sheets';

/**
 * Returns what the instructor must do next, or null if nothing remains. It is also null while a sheet needs
 * setup, because `PendingSetup` shows that step.
 * @param memberCount includes the instructor; undefined while the members are loading.
 */
export function getNextStep(
  pieceSheets: Sheet[],
  memberCount: number | undefined,
): 'addMusic' | 'invite' | null {
  if (pieceSheets.some((sheet) => !sheet.setupComplete)) return null;
  if (!pieceSheets.some((sheet) => sheet.kind === 'part')) return 'addMusic';
  return memberCount === 1 ? 'invite' : null;
}

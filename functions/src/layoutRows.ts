import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { runTransaction } from './common/database';
import { getSheetReference, type SheetKey } from './sheets';

export const LAYOUT_COLLECTIONS = ['pageSettings', 'lineSettings'];

/**
 * Returns a sheet's page and line rows, of any layout version, with only the `layoutVersion` field. It takes
 * no locks: a transaction that changes rows reads their sheet first, which excludes other writers.
 */
export async function listLayoutRows(sheet: SheetKey): Promise<QueryDocumentSnapshot[]> {
  const snapshots = await Promise.all(
    LAYOUT_COLLECTIONS.map((name) => getSheetReference(sheet).collection(name).select('layoutVersion').get()),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs);
}

/** Deletes the rows that are not of the sheet's current layout, which is all of them if it has none. */
export function deleteStaleRows(sheet: SheetKey): Promise<void> {
  return runTransaction(async (transaction) => {
    const storedSheet = await transaction.get(getSheetReference(sheet));
    for (const row of await listLayoutRows(sheet)) {
      if (row.get('layoutVersion') !== storedSheet.get('layoutVersion')) transaction.delete(row.ref);
    }
  });
}

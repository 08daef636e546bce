// A sheet's markings are the server's last known set with the device's unsynced changes applied.
import type { Marking } from '@tactus/core';
import { useEffect, useMemo } from 'react';

import { useServices, type Services } from '../config/services';
import { useUserId } from '../data/currentUser';
import { hasErrorCode } from '../data/errors';
import { deleteMarking, subscribeToMarkings, writeMarking } from '../data/markings';
import type { Sheet } from '../data/sheets';
import { savedSheets, syncedMarkings, unsyncedMarkings, type MarkingChange } from '../offline/tables';

function applyChanges(markings: Marking[], changes: MarkingChange[]): Marking[] {
  const markingsById = new Map(markings.map((marking) => [marking.id, marking]));
  for (const { marking, isDeletion } of changes) {
    if (isDeletion) markingsById.delete(marking.id);
    else markingsById.set(marking.id, marking);
  }
  return [...markingsById.values()];
}

function updateSyncedMarkings(sheetId: string, update: (markings: Marking[]) => Marking[]): Promise<void> {
  return syncedMarkings.set(sheetId, update(syncedMarkings.getEntries()[sheetId] ?? []));
}

/** Returns the user's and the shared markings of a sheet, and follows the server's while mounted. */
export function useMarkings({ id, classId, storageKey }: Sheet): Marking[] {
  const { firestore } = useServices();
  const userId = useUserId();

  useEffect(() => {
    const replaceMarkings = (isOwn: boolean) => (received: Marking[]) => {
      const isReplaced = (marking: Marking) => (marking.authorId === userId) === isOwn;
      void updateSyncedMarkings(id, (stored) => [
        ...stored.filter((marking) => !isReplaced(marking)),
        ...received.filter(isReplaced),
      ]);
    };
    const subscriptions = [
      subscribeToMarkings(firestore, { id, classId }, ['authorId', userId], replaceMarkings(true)),
      subscribeToMarkings(firestore, { id, classId }, ['shared', true], replaceMarkings(false)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [classId, firestore, id, userId]);

  const synced = syncedMarkings.useEntries((entries): Marking[] | undefined => entries[id]);
  const changes = unsyncedMarkings.useEntries();
  return useMemo(
    () =>
      applyChanges(synced ?? [], Object.values(changes)).filter(
        (marking) => marking.storageKey === storageKey,
      ),
    [changes, storageKey, synced],
  );
}

async function uploadChange(firestore: Services['firestore'], change: MarkingChange): Promise<void> {
  const { marking, isDeletion } = change;
  const isLatestChange = () => unsyncedMarkings.getEntries()[marking.id] === change;
  try {
    await (isDeletion ? deleteMarking(firestore, marking) : writeMarking(firestore, marking));
    if (isLatestChange())
      await updateSyncedMarkings(marking.partId, (stored) => applyChanges(stored, [change]));
  } catch (error) {
    // A refused change is dropped only once its file has left the device. Otherwise the next start tries again.
    const isFileGone = savedSheets.getEntries()[marking.partId]?.sheet.storageKey !== marking.storageKey;
    if (!hasErrorCode(error, 'permission-denied') || !isFileGone) return;
  }
  if (isLatestChange()) await unsyncedMarkings.remove(marking.id);
}

/** Sends each unsynced change, those from before a restart included. */
export function useMarkingUpload(): void {
  const { firestore } = useServices();
  useEffect(() => {
    const sentChanges = new WeakSet<MarkingChange>();
    function sendNewChanges(): void {
      for (const change of Object.values(unsyncedMarkings.getEntries())) {
        if (!sentChanges.has(change)) void uploadChange(firestore, change);
        sentChanges.add(change);
      }
    }
    sendNewChanges();
    return unsyncedMarkings.useEntries.subscribe(sendNewChanges);
  }, [firestore]);
}

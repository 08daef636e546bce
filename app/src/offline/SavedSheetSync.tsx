import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../config/services';
import { useOwnMemberships } from '../data/memberships';
import { usePieces } from '../data/pieces';
import { getKeyClassId } from '../data/queryKeys';
import { useSheets, type Sheet } from '../data/sheets';
import { useMarkingUpload } from '../markings/markingStore';
import { removeSavedSheet, useBackgroundSave } from './savedSheets';
import { savedSheets } from './tables';

/** Returns a query's data once the server has confirmed it. Restored data can be older than a saved sheet. */
function useConfirmedData<Data>({ data, dataUpdatedAt }: { data: Data | undefined; dataUpdatedAt: number }) {
  const [restoredAt] = useState(dataUpdatedAt);
  return dataUpdatedAt === restoredAt ? undefined : data;
}

function listSavedSheets(): Sheet[] {
  return Object.values(savedSheets.getEntries()).map(({ sheet }) => sheet);
}

function ClassSheetSync({ classId }: { classId: string }) {
  const services = useServices();
  const client = useQueryClient();
  const entries = savedSheets.useEntries();
  const sheets = useSheets(classId);
  const confirmedSheets = useConfirmedData(sheets);
  useBackgroundSave(sheets.data?.filter((sheet) => sheet.id in entries) ?? [], usePieces(classId).data ?? []);

  useEffect(() => {
    if (!confirmedSheets) return;
    const sheetIds = new Set(confirmedSheets.map((sheet) => sheet.id));
    for (const sheet of listSavedSheets()) {
      if (sheet.classId === classId && !sheetIds.has(sheet.id))
        void removeSavedSheet(services, client, sheet);
    }
  }, [classId, client, confirmedSheets, services]);
  return null;
}

/** Keeps the device's copies current, and removes those of deleted sheets and of classes that the user has left. */
export function SavedSheetSync() {
  const services = useServices();
  const client = useQueryClient();
  const entries = savedSheets.useEntries();
  const memberships = useConfirmedData(useOwnMemberships());
  useMarkingUpload();

  useEffect(() => {
    if (!memberships) return;
    const isFormerClass = (classId: string | undefined) =>
      classId !== undefined && !memberships.some((membership) => membership.classId === classId);
    client.removeQueries({ predicate: ({ queryKey }) => isFormerClass(getKeyClassId(queryKey)) });
    for (const { sheet } of Object.values(entries)) {
      if (isFormerClass(sheet.classId)) void removeSavedSheet(services, client, sheet);
    }
  }, [client, entries, memberships, services]);

  const classIds = new Set(Object.values(entries).map(({ sheet }) => sheet.classId));
  return [...classIds].map((classId) => <ClassSheetSync key={classId} classId={classId} />);
}

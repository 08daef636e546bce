import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import { compareNames } from '../data/sorting';
import { getImageDirectory } from '../offline/pageImages';
import { savedSheets, type SavedSheet } from '../offline/tables';
import { deviceFiles } from '../platform/deviceFiles';

export interface StoredSheet extends SavedSheet {
  /** Size of the PDF and of its drawn pages. */
  byteSize: number;
}

/** Lists the sheets on the device, in the order of their pieces. */
export function useStoredSheets(): StoredSheet[] {
  const isFocused = useIsFocused();
  const entries = Object.values(savedSheets.useEntries()).sort(
    (left, right) =>
      left.piece.order - right.piece.order || compareNames(left.sheet.instrument, right.sheet.instrument),
  );
  const imageSizes = useQueries({
    queries: entries.map(({ sheet }) => ({
      queryKey: ['imageByteSize', sheet.storageKey],
      queryFn: () => deviceFiles.getByteSize(getImageDirectory(sheet.storageKey)),
      networkMode: 'always' as const,
      enabled: isFocused,
    })),
  });
  return entries.map((entry, index) => ({
    ...entry,
    byteSize: entry.sheet.byteSize + (imageSizes[index]?.data ?? 0),
  }));
}

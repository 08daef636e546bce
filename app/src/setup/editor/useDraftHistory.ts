import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServices } from '../../config/services';
import type { SavedSheet } from '../../offline/tables';
import { detectPages, useDetectedPageCounts } from '../detection/pageDetection';
import { createDraft, type Draft } from '../draft/draft';
import { listPendingPages, mergeDetection } from '../draft/mergeDetection';

interface DraftHistory {
  previous: Draft[];
  current: Draft;
  /** Increases with each edit and each undo. */
  revision: number;
}

/** Holds a draft and its undo history, and detects the pages that await it. Detection is not an undo step. */
export function useDraftHistory(savedSheet: SavedSheet, otherMeasureCounts: readonly number[]) {
  const { mediaStore } = useServices();
  const { storageKey } = savedSheet.sheet;
  const [{ previous, current, revision }, setHistory] = useState<DraftHistory>(() => ({
    previous: [],
    current: createDraft(savedSheet),
    revision: 0,
  }));

  const pendingPages = listPendingPages(current);
  const {
    data: detectedPages,
    isFetching,
    error,
    refetch,
  } = useQuery({
    queryKey: ['detectedPages', storageKey, pendingPages],
    queryFn: ({ client, signal }) => detectPages({ client, mediaStore, signal }, storageKey, pendingPages),
    enabled: pendingPages.length > 0,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  const detectedPageCount = useDetectedPageCounts((counts) => counts[storageKey] ?? 0);
  const draft = useMemo(
    () => (detectedPages ? mergeDetection(current, detectedPages, otherMeasureCounts) : current),
    [current, detectedPages, otherMeasureCounts],
  );

  return {
    draft,
    revision,
    canUndo: previous.length > 0,
    pushDraft: (nextDraft: Draft) =>
      setHistory({ previous: [...previous, draft], current: nextDraft, revision: revision + 1 }),
    popDraft: () =>
      setHistory({
        previous: previous.slice(0, -1),
        current: previous.at(-1) ?? current,
        revision: revision + 1,
      }),
    detection: {
      isRunning: isFetching,
      progress: Math.min(1, detectedPageCount / Math.max(1, pendingPages.length)),
      error,
      retry: refetch,
    },
  };
}

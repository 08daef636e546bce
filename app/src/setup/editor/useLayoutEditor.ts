import { getFirstMeasure, UserFacingError } from '@tactus/core';
import { useState } from 'react';

import type { SavedSheet } from '../../offline/tables';
import type { Draft } from '../draft/draft';
import { findNextDoubtful, listLineEntries } from '../draft/lineList';
import { editLine, type LineEdit } from '../draft/pageEdits';
import { useDraftHistory } from './useDraftHistory';

interface Selection {
  pageIndex: number;
  lineId: number | null;
}

export type LayoutEditor = ReturnType<typeof useLayoutEditor>;

/** The state of Part Setup: the draft, the selected page and line, and the reason an edit was refused. */
export function useLayoutEditor(savedSheet: SavedSheet, otherMeasureCounts: readonly number[]) {
  const { draft, revision, canUndo, pushDraft, popDraft, detection } = useDraftHistory(
    savedSheet,
    otherMeasureCounts,
  );
  const [chosenSelection, setChosenSelection] = useState<Selection>();
  /** The selection before each edit that can be undone. */
  const [previousSelections, setPreviousSelections] = useState<Selection[]>([]);
  const [editError, setEditError] = useState<UserFacingError>();

  const { roadmap } = savedSheet.piece;
  const lineEntries = listLineEntries(draft, getFirstMeasure(roadmap));
  const firstPageWithLines = { pageIndex: lineEntries[0]?.pageIndex ?? 0, lineId: null };
  const selection = chosenSelection ?? findNextDoubtful(lineEntries) ?? firstPageWithLines;
  const pageEntries = lineEntries.filter(({ pageIndex }) => pageIndex === selection.pageIndex);
  const selectedEntry = pageEntries.find(({ lineId }) => lineId === selection.lineId);

  function setSelection({ pageIndex, lineId }: Selection): void {
    setChosenSelection({ pageIndex, lineId });
    setEditError(undefined);
  }

  function editDraft(edit: (draft: Draft) => Draft, nextSelection: Selection = selection): void {
    try {
      pushDraft(edit(draft));
      setPreviousSelections([...previousSelections, selection]);
      setSelection(nextSelection);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setEditError(error);
    }
  }

  return {
    storageKey: savedSheet.sheet.storageKey,
    roadmap,
    draft,
    revision,
    detection,
    canUndo,
    editError,
    lineEntries,
    pageIndex: selection.pageIndex,
    pageEntries,
    selectedEntry,
    setSelection,
    editDraft,

    editSelectedLine(edit: LineEdit): void {
      if (selectedEntry) editDraft((current) => editLine(current, selectedEntry, edit));
    },

    undoEdit(): void {
      popDraft();
      setPreviousSelections(previousSelections.slice(0, -1));
      setSelection(previousSelections.at(-1) ?? selection);
    },
  };
}

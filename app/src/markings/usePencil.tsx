import { getItem, locateMeasure, type BarTable, type Marking } from '@tactus/core';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import { useUserId } from '../data/currentUser';
import { useOwnMembership } from '../data/memberships';
import { getPageAspectRatio } from '../offline/savedSheets';
import { unsyncedMarkings, type MarkingChange, type SavedSheet } from '../offline/tables';
import { getPageSize, type Point, type Tile } from '../reader/scene/geometry';
import { createBarStroke, encodePoints, findErasedMarkings, fitTextOnPage } from './markingGeometry';
import { MarkingLayer } from './MarkingLayer';
import { useMarkings } from './markingStore';
import type { PencilTool } from './strokes';

export type Pencil = ReturnType<typeof usePencil>;

const createWrite = (marking: Marking): MarkingChange => ({ marking, isDeletion: false });
const createDeletion = (marking: Marking): MarkingChange => ({ marking, isDeletion: true });

/** Stores changes on the device, from where they are uploaded, and keeps their inverses for undo. */
function useMarkingHistory() {
  const [undoStack, setUndoStack] = useState<MarkingChange[][]>([]);
  const [saveError, setSaveError] = useState<unknown>();

  function storeChanges(changes: MarkingChange[]): void {
    Promise.all(changes.map((change) => unsyncedMarkings.set(change.marking.id, change))).then(
      () => setSaveError(undefined),
      setSaveError,
    );
  }

  return {
    saveError,
    canUndo: undoStack.length > 0,
    commitChanges(changes: MarkingChange[], inverseChanges: MarkingChange[]): void {
      if (changes.length === 0) return;
      storeChanges(changes);
      setUndoStack((stack) => [...stack, inverseChanges]);
    },
    undoChanges(): void {
      storeChanges(undoStack.at(-1) ?? []);
      setUndoStack(undoStack.slice(0, -1));
    },
  };
}

/** A sheet's markings and the tools that edit the user's own. */
export function usePencil(savedSheet: SavedSheet) {
  const { sheet, pages } = savedSheet;
  const userId = useUserId();
  const markings = useMarkings(sheet);
  const ownMarkings = markings.filter((marking) => marking.authorId === userId);
  const { commitChanges, ...history } = useMarkingHistory();
  const [tool, selectTool] = useState<PencilTool | null>(null);
  const [textDraft, setTextDraft] = useState<Marking>();
  const [sharesFirstMarking, setSharesFirstMarking] = useState(false);
  const isSharing =
    ownMarkings.length === 0 ? sharesFirstMarking : ownMarkings.some((marking) => marking.shared);

  const addMarking = (marking: Marking) => commitChanges([createWrite(marking)], [createDeletion(marking)]);

  function applyStroke(pageIndex: number, points: Point[]): void {
    const { rotation } = getItem(pages, pageIndex);
    if (tool === 'eraser') {
      const erased = findErasedMarkings(
        ownMarkings.filter((marking) => marking.pageIndex === pageIndex),
        points,
        rotation,
        getPageSize(1, getPageAspectRatio(savedSheet, pageIndex)),
      );
      commitChanges(erased.map(createDeletion), erased.map(createWrite));
    } else if (tool) {
      const marking: Marking = {
        id: randomUUID(),
        classId: sheet.classId,
        partId: sheet.id,
        storageKey: sheet.storageKey,
        pageIndex,
        authorId: userId,
        shared: isSharing,
        tool,
        points: encodePoints(tool === 'text' ? points.slice(0, 1) : points, rotation),
        text: '',
      };
      if (tool === 'text') setTextDraft(marking);
      else addMarking(marking);
    }
  }

  function addText(draft: Marking, text: string): void {
    addMarking({
      ...draft,
      text,
      points: fitTextOnPage(draft.points, text, getItem(pages, draft.pageIndex)),
    });
  }

  function applyToMeasure(table: BarTable, measure: number): void {
    const { pageIndex, lineIndex, barIndex } = locateMeasure(table, measure, 0);
    if (tool)
      applyStroke(
        pageIndex,
        createBarStroke(tool, getItem(table.bars, barIndex), getItem(table.lines, lineIndex)),
      );
  }

  function toggleSharing(): void {
    setSharesFirstMarking(!isSharing);
    commitChanges(
      ownMarkings.map((marking) => createWrite({ ...marking, shared: !isSharing })),
      ownMarkings.map(createWrite),
    );
  }

  const renderMarkings = useCallback(
    (tile: Tile) => (
      <MarkingLayer
        tile={tile}
        rotation={getItem(pages, tile.pageIndex).rotation}
        markings={markings.filter((marking) => marking.pageIndex === tile.pageIndex)}
      />
    ),
    [markings, pages],
  );

  return {
    ...history,
    tool,
    selectTool,
    applyStroke,
    applyToMeasure,
    renderMarkings,
    /** A text marking that has a position and is waiting for its text. */
    textDraft,
    discardTextDraft: () => setTextDraft(undefined),
    addText,
    canShare: useOwnMembership(sheet.classId).data?.role === 'instructor',
    isSharing,
    toggleSharing,
  };
}
